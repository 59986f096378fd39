import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Language } from '../i18n/language';
import { useServices } from '../services/services-context';
import { Text } from './text';
import { Touchable } from './touchable';

export type Option<Value> = { value: Value; label: string; language?: Language };

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { playHaptic } = useServices();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-pill border border-border bg-background p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            className={clsx(
              'flex-1 min-h-touch justify-center rounded-pill px-1.5',
              isSelected ? 'bg-primary' : 'bg-background',
            )}
          >
            <Text
              size="label"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              language={option.language}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
