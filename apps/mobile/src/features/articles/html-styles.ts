import { fontSizes, type Palette } from '@miqdar/design-tokens';
import type { MixedStyleDeclaration, MixedStyleRecord } from 'react-native-render-html';
import { isRtlLanguage, type Language } from '../../i18n';
import { getFontStyle, START_ALIGNMENT } from '../../ui';

/** Long-form text takes more leading than the kit's labels. */
export const READING_LINE_HEIGHTS: Record<Language, number> = { ar: 31, en: 26 };

type HtmlStyles = { baseStyle: MixedStyleDeclaration; tagsStyles: MixedStyleRecord };

/** No style sets fontWeight or fontStyle, for which Android replaces a static font with its own. */
export function createHtmlStyles(language: Language, colors: Palette): HtmlStyles {
  const semibold = getFontStyle({ language, size: 'subheading', weight: 'semibold' });
  return {
    baseStyle: {
      ...getFontStyle({ language, size: 'subheading' }),
      lineHeight: READING_LINE_HEIGHTS[language],
      color: colors.text,
      textAlign: START_ALIGNMENT ?? 'auto',
      writingDirection: isRtlLanguage(language) ? 'rtl' : 'ltr',
    },
    tagsStyles: {
      h2: {
        ...getFontStyle({ language, size: 'heading', weight: 'bold' }),
        marginTop: fontSizes.subheading,
      },
      h3: { ...semibold, color: colors.primary, marginTop: fontSizes.subheading / 2 },
      strong: { fontFamily: semibold.fontFamily },
      em: { fontFamily: semibold.fontFamily },
      a: { color: colors.primary, textDecorationLine: 'underline' },
    },
  };
}
