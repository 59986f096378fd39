import {
  getDisplayLimits,
  METER_LIMITS,
  type GlucoseUnit,
  type MeterLimit,
  type ParsedGlucose,
} from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../data/hooks';
import { selectGlucoseUnit } from '../data/settings/slice';
import { useTranslation, type Translate } from '../i18n';
import { Chip, NumberField, type NumberFieldProps } from '../ui';

/** Returns the user's message for a typed glucose that is refused; an empty field has none. */
export function getGlucoseError(
  parsed: ParsedGlucose,
  unit: GlucoseUnit,
  t: Translate,
): string | undefined {
  if (parsed.kind === 'notANumber') return t('quantity.errors.notANumber');
  if (parsed.kind !== 'rejected') return undefined;

  const { meterLimit, unitHint } = parsed;
  const sentences = [
    meterLimit
      ? t('glucose.errors.outOfRange', getDisplayLimits('glucose', unit))
      : t('glucose.errors.fraction'),
    unitHint && t(`glucose.errors.${unitHint}`),
    meterLimit && t('glucose.errors.useMeterButton', { meterLimit }),
  ];
  return sentences.filter(Boolean).join(' ');
}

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
