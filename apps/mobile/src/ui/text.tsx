import type { ColorName, FontSizeName, FontWeight } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { isRtlLanguage, type Language } from '../i18n/language';
import { useTranslation } from '../i18n/use-translation';
import { useTheme } from './theme';
import { getFontStyle, getMaxFontScale } from './typography';

export type TextProps = NativeTextProps & {
  size?: FontSizeName;
  weight?: FontWeight;
  color?: ColorName;
  /** Sets clinical figures and formulas in the monospaced font, left to right. */
  isMono?: boolean;
  isCentered?: boolean;
  /** The language of `children`, when it differs from the app's. */
  language?: Language;
};

// iOS aligns by the system language unless given `left`, which it mirrors with the layout.
export const START_ALIGNMENT = Platform.select<TextStyle['textAlign']>({ ios: 'left' });

export function Text({
  size = 'body',
  weight,
  color = 'text',
  isMono = false,
  isCentered = false,
  language: contentLanguage,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language: appLanguage } = useTranslation();
  const language = contentLanguage ?? appLanguage;

  const textStyle: TextStyle = {
    ...getFontStyle({ language, size, weight, isMono }),
    color: colors[color],
    textAlign: isCentered ? 'center' : START_ALIGNMENT,
    writingDirection: isRtlLanguage(language) && !isMono ? 'rtl' : 'ltr',
  };

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(size)}
      style={[textStyle, style]}
      {...props}
    />
  );
}
