export const radii = {
  checkbox: 7,
  tile: 12,
  input: 14,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const spacing = { screen: 18, card: 16, gap: 12, touch: 44, control: 52 } as const;

export const shadows = {
  medium: '0px 3px 12px rgba(17, 40, 44, 0.07)',
  high: '0px 8px 24px rgba(17, 40, 44, 0.16)',
} as const;

export const motion = { pressScale: 0.97, pressDurationMs: 120, sheetDurationMs: 260 } as const;
