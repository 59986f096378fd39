export type FontWeight = 'regular' | 'semibold' | 'bold';

/** A static font registers one family per weight, so weight is selected by family name. */
export const fontFamilies = {
  arabic: {
    regular: 'IBMPlexSansArabic-Regular',
    semibold: 'IBMPlexSansArabic-SemiBold',
    bold: 'IBMPlexSansArabic-Bold',
  },
  latin: { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' },
  mono: {
    regular: 'IBMPlexMono-Regular',
    semibold: 'IBMPlexMono-SemiBold',
    bold: 'IBMPlexMono-SemiBold',
  },
} as const satisfies Record<string, Record<FontWeight, string>>;

export const fontSizes = {
  caption: 12,
  label: 13,
  body: 15,
  subheading: 16,
  heading: 20,
  figure: 22,
  title: 26,
  display: 36,
  result: 56,
} as const;

export type FontSizeName = keyof typeof fontSizes;
