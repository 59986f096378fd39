import { formatQuantity, type GlucoseUnit } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Profile } from '../../database/schema';
import { useTranslation } from '../../i18n';
import { Text } from '../../ui';
import { getFactorUnit } from '../factor-text';

export function FactorSummary({
  profile,
  unit,
}: {
  profile: Profile;
  unit: GlucoseUnit;
}): ReactNode {
  const { t } = useTranslation();
  const rows = [
    {
      name: 'carbRatio',
      label: t('factors.names.carbRatio'),
      unitLabel: getFactorUnit('carbRatio', unit, t),
    },
    { name: 'isf', label: t('factors.names.isf'), unitLabel: getFactorUnit('isf', unit, t) },
    {
      name: 'targetDefault',
      label: t('profile.targets.targetDefault'),
      unitLabel: t(`glucose.units.${unit}`),
    },
  ] as const;
  const periodCount = profile.ratioPeriods.length;

  return (
    <View className="gap-2 rounded-input bg-background px-gap py-2.5">
      {rows.map(({ name, label, unitLabel }) => {
        const value = profile[name];
        return (
          <View key={name} accessible className="flex-row items-center gap-gap">
            <View className="flex-1">
              <Text size="label" weight="semibold">
                {label}
              </Text>
              <Text size="caption" color="textSecondary">
                {unitLabel}
              </Text>
            </View>
            {value === null ? (
              <Text size="label" color="textSecondary">
                {t('profile.notSet')}
              </Text>
            ) : (
              <Text size="heading" weight="semibold" color="primary" isMono>
                {formatQuantity(name, value, unit)}
              </Text>
            )}
          </View>
        );
      })}
      {periodCount > 0 && (
        <View accessible className="flex-row items-baseline gap-1.5">
          <Text size="label" weight="semibold" className="flex-1">
            {t('profile.periods.title')}
          </Text>
          <Text size="label" weight="semibold" color="primary">
            {t('profile.periods.count', { count: periodCount })}
          </Text>
        </View>
      )}
    </View>
  );
}
