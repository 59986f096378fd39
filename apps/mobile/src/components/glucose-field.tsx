import { METER_LIMITS, type MeterLimit } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../data/hooks';
import { selectGlucoseUnit } from '../data/settings/slice';
import { useTranslation } from '../i18n';
import { Chip, NumberField, type NumberFieldProps } from '../ui';

type GlucoseFieldProps = Omit<NumberFieldProps, 'unit'> & { meterLimit: MeterLimit | null };

export function GlucoseField({ meterLimit, ...props }: GlucoseFieldProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  return (
    <NumberField
      unit={t(`glucose.units.${unit}`)}
      placeholder={meterLimit ?? undefined}
      {...props}
    />
  );
}

type MeterLimitChipsProps = {
  value: MeterLimit | null;
  onChange: (meterLimit: MeterLimit | null) => void;
};

export function MeterLimitChips({ value, onChange }: MeterLimitChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {METER_LIMITS.map((meterLimit) => (
        <Chip
          key={meterLimit}
          label={meterLimit}
          accessibilityLabel={t('glucose.meterShows', { meterLimit })}
          isSelected={meterLimit === value}
          onPress={() => onChange(meterLimit === value ? null : meterLimit)}
        />
      ))}
    </View>
  );
}
