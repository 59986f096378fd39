import {
  formatGlucose,
  formatQuantity,
  resolveRaiseFactor,
  roundToDecimals,
  type FactorName,
} from '@miqdar/clinical';
import { getFactorUnit } from '../../../components/factor-text';
import { formatGrams, formatUnits } from '../../../components/quantity-text';
import { formatMinuteRange } from '../../../i18n';
import type { DocumentContext } from '../document-context';
import { formatGlucoseRange } from './report-text';

const COLUMN_NAMES: FactorName[] = ['carbRatio', 'isf', 'raiseFactor'];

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
    return COLUMN_NAMES.map((name) => {
      const value = factors[name];
      return value === null ? t('profile.notSet') : formatQuantity(name, value, unit);
    });
  }

  return {
    columns: COLUMN_NAMES.map((name) => ({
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

function createSettingViews(context: DocumentContext): FactorsView['settings'] {
  const { t, profile, unit } = context;
  const { tdd, doctorLowCarbsG } = profile;
  return [
    {
      label: t('report.targetRange'),
      value: formatGlucoseRange(profile.targetLow, profile.targetHigh, context),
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
      value: t('profile.duration.hours', {
        count: roundToDecimals(profile.insulinDurationMinutes / 60, 2),
      }),
    },
    {
      label: t('profile.lowAmount.title'),
      value: doctorLowCarbsG === null ? t('profile.notSet') : formatGrams(doctorLowCarbsG, t),
    },
  ];
}
