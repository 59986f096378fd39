import { formatQuantity, type FactorName } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getFactorUnit } from '../../components/factor-text';
import { useAppSelector } from '../../data/hooks';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { useTranslation } from '../../i18n';
import { Text } from '../../ui';

type FactorRowProps = {
  name: FactorName | 'tdd';
  value: number | null;
  isOverridden?: boolean;
  isOnHero?: boolean;
};

export function FactorRow({
  name,
  value,
  isOverridden = false,
  isOnHero = false,
}: FactorRowProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const color = isOnHero ? 'onHero' : 'text';
  const secondaryColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';

  return (
    <View accessible className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text size="label" color={color}>
          {t(`factors.names.${name}`)}
        </Text>
        {isOverridden && (
          <Text size="caption" color={secondaryColor}>
            {t('profile.factors.overridden')}
          </Text>
        )}
      </View>
      <View className="flex-row items-baseline gap-1.5">
        {value !== null && (
          <Text size="heading" weight="semibold" isMono color={color}>
            {formatQuantity(name, value, unit)}
          </Text>
        )}
        <Text size="caption" color={secondaryColor} className="w-[100px]">
          {value === null ? t('profile.notSet') : getFactorUnit(name, unit, t)}
        </Text>
      </View>
    </View>
  );
}
