import { radii, spacing, type IconName } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useServices } from '../services/services-context';
import { Icon } from './icon';
import type { Option } from './segmented-control';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

const MENU_MAX_WIDTH = 340;

const VARIANTS = {
  field: {
    className:
      'min-h-control justify-between rounded-input border border-inputBorder bg-surface px-3',
    textProps: { size: 'subheading', color: 'text' },
  },
  chip: {
    className: 'min-h-touch rounded-pill bg-primary px-3.5',
    textProps: { size: 'label', weight: 'semibold', color: 'onPrimary' },
  },
} as const;

export type SelectOption<Value> = Option<Value> & { icon?: IconName };

type SelectProps<Value> = {
  accessibilityLabel: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** `field` for a form, inside a Field; `chip` for a filter row. */
  variant?: keyof typeof VARIANTS;
};

/** Dropdown's own trigger has no role or pressed state, so a kit control opens its menu. */
export function Select<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  placeholder = '',
  variant = 'field',
}: SelectProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const { width, height } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const { className, textProps } = VARIANTS[variant];
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  return (
    <View>
      <View aria-hidden style={[StyleSheet.absoluteFill, { opacity: 0 }]}>
        <Dropdown
          ref={dropdownRef}
          mode="modal"
          // Dropdown writes an index into each item.
          data={options.map((option) => ({ ...option }))}
          accessibilityLabel={accessibilityLabel}
          labelField="label"
          valueField="value"
          value={value}
          autoScroll={false}
          onChange={(option: Option<Value>) => {
            playHaptic('selection');
            onChange(option.value);
          }}
          backgroundColor={colors.scrim}
          activeColor={colors.primaryContainer}
          containerStyle={{
            width: Math.min(MENU_MAX_WIDTH, width - 2 * spacing.screen),
            maxHeight: height * 0.7,
            overflow: 'hidden',
            borderRadius: radii.hero,
            borderColor: colors.border,
            backgroundColor: colors.surface,
          }}
          renderItem={(option: SelectOption<Value>, isSelected) => (
            <View className="min-h-control flex-row items-center gap-gap px-5 py-2">
              {option.icon && <Icon name={option.icon} />}
              <Text weight={isSelected ? 'semibold' : 'regular'} className="flex-1">
                {option.label}
              </Text>
              {isSelected && <Icon name="check" size={20} />}
            </View>
          )}
        />
      </View>
      <Touchable
        aria-label={`${accessibilityLabel}: ${selectedLabel}`}
        // Dropdown's menu is one accessible element, in which VoiceOver cannot reach an option.
        accessibilityActions={options.map((option) => ({
          name: option.value,
          label: option.label,
        }))}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const chosenOption = options.find((option) => option.value === actionName);
          if (chosenOption) onChange(chosenOption.value);
        }}
        onPress={() => {
          Keyboard.dismiss();
          dropdownRef.current?.open();
        }}
        className={clsx('flex-row items-center gap-2', className)}
      >
        <Text {...textProps} className="shrink">
          {selectedLabel}
        </Text>
        <Icon name="chevronDown" color={textProps.color} size={16} />
      </Touchable>
    </View>
  );
}
