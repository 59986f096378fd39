import type { ColorName, IconName } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Touchable } from './touchable';

const SURFACE_CLASS_NAMES = {
  surface: 'bg-surface',
  tinted: 'bg-primaryContainer',
  plain: 'bg-transparent',
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof SURFACE_CLASS_NAMES;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-pill',
        SURFACE_CLASS_NAMES[variant],
      )}
    >
      <Icon name={icon} color={color} isFilled={isFilled} size={20} />
    </Touchable>
  );
}
