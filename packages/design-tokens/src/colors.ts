export type ColorScheme = 'light' | 'dark';

const fixedColors = {
  brand: '#07565F',
  brandGradientStart: '#0A6B76',
  brandGradientEnd: '#053E45',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C9E3E6',
  onBrandOverlay: '#FFFFFF26',
  scrim: '#04141699',
  videoBackground: '#000000',
};

const lightColors = {
  ...fixedColors,
  background: '#F2F6F6',
  surface: '#FFFFFF',
  surfaceAlt: '#F7FAFA',
  text: '#11282C',
  textSecondary: '#54686C',
  border: '#DCE5E6',
  inputBorder: '#7F9397',
  primary: '#07565F',
  primaryContainer: '#E1EFF0',
  onPrimary: '#FFFFFF',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C9E3E6',
  veryLow: '#8F1419',
  veryLowContainer: '#FBDCDC',
  low: '#BE2429',
  lowContainer: '#FDE8E7',
  inRange: '#15703A',
  inRangeContainer: '#E0F4E6',
  high: '#8A5A00',
  highContainer: '#FDF1CF',
  veryHigh: '#AD3F06',
  veryHighContainer: '#FEE7D6',
  neutral: '#54686C',
  neutralContainer: '#E9EFEF',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  ...fixedColors,
  background: '#0B1517',
  surface: '#132124',
  surfaceAlt: '#1A2B2F',
  text: '#E3EDEE',
  textSecondary: '#98ABAE',
  border: '#2A3C40',
  inputBorder: '#64797D',
  primary: '#5BC0C9',
  primaryContainer: '#173438',
  onPrimary: '#04262A',
  onHero: '#E3EDEE',
  onHeroSecondary: '#98ABAE',
  veryLow: '#FF8A8A',
  veryLowContainer: '#4A1719',
  low: '#F6A09C',
  lowContainer: '#3D1A1C',
  inRange: '#7FD6A0',
  inRangeContainer: '#143222',
  high: '#EFC868',
  highContainer: '#382C10',
  veryHigh: '#F8A66E',
  veryHighContainer: '#40230F',
  neutral: '#A9BABD',
  neutralContainer: '#243539',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

/** A foreground colour that has a matching `<tone>Container` background. */
export const TONES = [
  'primary',
  'neutral',
  'veryLow',
  'low',
  'inRange',
  'high',
  'veryHigh',
] as const;
export type Tone = (typeof TONES)[number];
