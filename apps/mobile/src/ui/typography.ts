import { fontFamilies, fontSizes, type FontSizeName, type FontWeight } from '@miqdar/design-tokens';
import type { Language } from '../i18n/language';

type FontOptions = {
  language: Language;
  size: FontSizeName;
  weight?: FontWeight;
  isMono?: boolean;
};

export type FontStyle = { fontFamily: string; fontSize: number; lineHeight: number };

const SCRIPTS = { ar: 'arabic', en: 'latin' } as const;

const LINE_HEIGHT_RATIOS = {
  // Phones clip text to its lines, and below 1.6 that cuts the dots under a final ي.
  arabic: { text: 1.65, heading: 1.6 },
  latin: { text: 1.4, heading: 1.25 },
  mono: { text: 1.4, heading: 1.2 },
};

export function getFontStyle({
  language,
  size,
  weight = 'regular',
  isMono = false,
}: FontOptions): FontStyle {
  const script = isMono ? 'mono' : SCRIPTS[language];
  const fontSize = fontSizes[size];
  const lineHeightRatio =
    LINE_HEIGHT_RATIOS[script][fontSize < fontSizes.heading ? 'text' : 'heading'];
  return {
    fontFamily: fontFamilies[script][weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

/** Large type is already legible, and would clip figures if it followed the system scale fully. */
export function getMaxFontScale(size: FontSizeName): number {
  return fontSizes[size] < fontSizes.heading ? 2 : 1.3;
}
