import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/services-context';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const { playHaptic } = useServices();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      className="min-h-touch flex-row items-center gap-gap"
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-checkbox border-2',
          isChecked ? 'border-primary bg-primary' : 'border-inputBorder bg-surface',
        )}
      >
        {isChecked && <Icon name="check" color="onPrimary" size={18} />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
