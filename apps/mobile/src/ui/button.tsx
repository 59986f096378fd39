import type { ColorName, IconName } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Language } from '../i18n/language';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { surfaceClassName: 'bg-primary', color: 'onPrimary' },
  secondary: { surfaceClassName: 'bg-primaryContainer', color: 'primary' },
  plain: { surfaceClassName: 'bg-transparent', color: 'primary' },
  danger: { surfaceClassName: 'bg-lowContainer', color: 'low' },
  onBrand: { surfaceClassName: 'bg-onBrand', color: 'brand' },
  onBrandOutline: { surfaceClassName: 'border border-onBrandSecondary', color: 'onBrand' },
} satisfies Record<string, { surfaceClassName: string; color: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  language?: Language;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  language,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surfaceClassName, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-pill px-4 py-1.5',
        isCompact ? 'min-h-touch' : 'min-h-control',
        surfaceClassName,
        className,
      )}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isPending && icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
      <Text
        size={isCompact ? 'label' : 'subheading'}
        weight="semibold"
        color={color}
        language={language}
        isCentered
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
