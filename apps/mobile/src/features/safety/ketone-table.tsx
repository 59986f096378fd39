import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Icon, Text, useTheme } from '../../ui';

const KETONE_BANDS = [
  { name: 'normal', tone: 'inRange', icon: 'check' },
  { name: 'raised', tone: 'high', icon: 'cup' },
  { name: 'high', tone: 'veryHigh', icon: 'phone' },
  { name: 'emergency', tone: 'veryLow', icon: 'warning' },
] as const;

export function KetoneTable(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="gap-2">
      <View className="gap-0.5 overflow-hidden rounded-input">
        {KETONE_BANDS.map(({ name, tone, icon }) => (
          <View
            key={name}
            accessible
            className="flex-row"
            style={{ backgroundColor: colors[`${tone}Container`] }}
          >
            <View
              className="w-9 items-center justify-center"
              style={{ backgroundColor: colors[tone] }}
            >
              <Icon name={icon} color="surface" size={20} />
            </View>
            <View className="flex-1 gap-0.5 px-3 py-2.5">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Text size="heading" weight="bold" color={tone}>
                  {t(`safety.ketoneTable.${name}.range`)}
                </Text>
                <Text size="caption" weight="semibold" color={tone}>
                  {t(`safety.ketoneTable.${name}.meaning`)}
                </Text>
              </View>
              <Text weight="semibold">{t(`safety.ketoneTable.${name}.action`)}</Text>
              <Text size="label">
                {t('safety.ketoneTable.urine', { result: t(`safety.ketoneTable.${name}.urine`) })}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Text size="label" color="textSecondary">
        {t('safety.ketoneTable.overlap')}
      </Text>
    </View>
  );
}
