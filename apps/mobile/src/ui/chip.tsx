import type { IconName } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useServices } from '../services/services-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  icon?: IconName;
  isDisabled?: boolean;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  accessibilityLabel = label,
  icon,
  isDisabled,
}: ChipProps): ReactNode {
  const { playHaptic } = useServices();
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={clsx(
        'min-h-touch min-w-touch flex-row items-center justify-center gap-1.5 rounded-pill border px-3.5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text size="label" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
