import { FACTOR_NAMES, formatGlucose, formatQuantity, resolveRaiseFactor } from '@miqdar/clinical';
import { getFactorUnit } from '../../../components/factor-text';
import { formatGlucoseRange } from '../../../components/glucose-text';
import { formatGrams, formatHours, formatUnits } from '../../../components/quantity-text';
import { formatMinuteRange } from '../../../i18n';
import type { DocumentContext } from '../document-context';

export type FactorsView = {
  columns: { label: string; unit: string }[];
  rows: { name: string; hours: string; values: string[] }[];
  settings: { label: string; value: string }[];
};

export function createFactorsView(context: DocumentContext): FactorsView {
  const { t, profile, unit } = context;
  const periods = [...profile.ratioPeriods].sort(
    (first, second) => first.startMinute - second.startMinute,
  );

  function formatFactors({
    carbRatio,
    isf,
  }: {
    carbRatio: number | null;
    isf: number | null;
  }): string[] {
    const factors = {
      carbRatio,
      isf,
      raiseFactor: resolveRaiseFactor({ ...profile, carbRatio, isf }),
    };
    return FACTOR_NAMES.map((name) => {
      const value = factors[name];
      return value === null ? t('profile.notSet') : formatQuantity(name, value, unit);
    });
  }

  return {
    columns: FACTOR_NAMES.map((name) => ({
      label: t(`factors.names.${name}`),
      unit: getFactorUnit(name, unit, t),
    })),
    rows: [
      ...periods.map((period) => ({
        name: period.name,
        hours: formatMinuteRange(period, context),
        values: formatFactors(period),
      })),
      {
        name: t(periods.length > 0 ? 'profile.periods.otherTimes' : 'report.allDay'),
        hours: '',
        values: formatFactors(profile),
      },
    ],
    settings: createSettingViews(context),
  };
}

function createSettingViews({ t, profile, unit }: DocumentContext): FactorsView['settings'] {
  const { tdd, doctorLowCarbsG } = profile;
  return [
    {
      label: t('report.targetRange'),
      value: formatGlucoseRange(profile.targetLow, profile.targetHigh, unit),
    },
    {
      label: t('profile.targets.targetDefault'),
      value: formatGlucose(profile.targetDefault, unit),
    },
    {
      label: t('factors.names.tdd'),
      value: tdd === null ? t('profile.notSet') : formatUnits(tdd, t),
    },
    { label: t('profile.increment.label'), value: formatUnits(profile.doseIncrementUnits, t) },
    {
      label: t('profile.duration.title'),
      value: formatHours(profile.insulinDurationMinutes, t),
    },
    {
      label: t('profile.lowAmount.title'),
      value: doctorLowCarbsG === null ? t('profile.notSet') : formatGrams(doctorLowCarbsG, t),
    },
  ];
}
