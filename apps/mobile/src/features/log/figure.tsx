import type { ColorName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../components/quantity-text';
import { Text } from '../../ui';

type FigureProps = {
  label: string;
  value: string | number | null;
  unit?: string;
  isOnHero?: boolean;
};

/** A labelled number that shares a row with others. */
export function Figure({ label, value, unit, isOnHero = false }: FigureProps): ReactNode {
  const valueColor: ColorName = isOnHero ? 'onHero' : 'text';
  const captionColor: ColorName = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  return (
    <View className="grow">
      <Text size="caption" color={captionColor}>
        {label}
      </Text>
      <View className="flex-row items-baseline gap-1">
        <Text
          size="heading"
          weight="semibold"
          isMono
          color={value === null ? captionColor : valueColor}
        >
          {value ?? MISSING_VALUE}
        </Text>
        {value !== null && unit !== undefined && (
          <Text size="caption" color={captionColor}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}
