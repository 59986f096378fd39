import { clsx } from 'clsx';
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ElementType,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { useTheme } from './theme';
import { getFontStyle, getMaxFontScale } from './typography';

/** A Sheet supplies its own text input here, through which it follows the keyboard. */
export const TextInputComponentContext = createContext<ElementType>(TextInput);

export type InputHandle = { focus: () => void };

export type InputProps = Omit<TextInputProps, 'style' | 'className' | 'editable'> & {
  ref?: Ref<InputHandle>;
  isNumeric?: boolean;
  isCentered?: boolean;
  /** Reduces the padding, for two fields side by side on a narrow phone. */
  isDense?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

const SINGLE_LINE_STYLE = { minHeight: 50, paddingVertical: 0 };
const MULTILINE_STYLE = { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' };

/** A bordered text input without a visible label. */
export function Input({
  ref,
  isNumeric = false,
  isCentered = false,
  isDense = false,
  isInvalid = false,
  isDisabled = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { language, isRtl } = useTranslation();
  const TextInputComponent = use(TextInputComponentContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const size = isNumeric ? 'heading' : 'subheading';
  const { fontFamily, fontSize } = getFontStyle({
    language,
    size,
    weight: isNumeric ? 'semibold' : 'regular',
    isMono: isNumeric,
  });
  const focusProps: TextInputProps = {
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.low : validBorderColor;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      className={clsx(
        'flex-row items-center rounded-input border',
        isDense ? 'gap-1 px-2' : 'gap-1.5 px-3',
        isDisabled ? 'bg-neutralContainer' : 'bg-surface',
      )}
      style={{
        borderColor: isDisabled ? colors.border : borderColor,
        outlineColor: borderColor,
        outlineStyle: 'solid',
        outlineWidth: isFocused ? 1 : 0,
      }}
    >
      {leading}
      <TextInputComponent
        ref={inputRef}
        editable={!isDisabled}
        aria-disabled={isDisabled}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale(size)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          props.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE,
          {
            flex: 1,
            minWidth: 0,
            paddingHorizontal: 0,
            outlineWidth: 0,
            outlineStyle: 'solid',
            fontFamily,
            fontSize,
            color: isDisabled ? colors.textSecondary : colors.text,
            // Unlike Text, TextInput does not mirror `left` and `right`.
            textAlign: isRtl ? 'right' : 'left',
            // Keeps the digit groups of a phone number in order in a right-to-left layout.
            writingDirection: isNumeric ? 'ltr' : undefined,
          },
          isCentered && { textAlign: 'center' },
        ]}
        {...focusProps}
        {...props}
      />
      {trailing}
    </Pressable>
  );
}
