import {
  formatQuantity,
  MINUTES_PER_HOUR,
  resolveRaiseFactor,
  roundToDecimals,
  type FactorName,
  type GlucoseUnit,
  type QuantityName,
  type RatioPeriod,
} from '@miqdar/clinical';
import type { Profile, UnitSettings } from '../../database/schema';
import {
  formatMinuteRange,
  isolateLtr,
  isolateText,
  type Translate,
  type Translator,
} from '../../i18n';
import { getFactorUnit } from '../factor-text';

/** Ignores floating-point error, but no difference that display rounding would hide. */
const COMPARED_DECIMALS = 6;

type ValueLabel = { key: string; label: string; unitLabel?: string };
type DisplayedValue = ValueLabel & { text: string | null; comparedValue: string | number | null };

/** A null text is a value that is not set. A change with a `unitLabel` is numeric. */
export type ValueChange = ValueLabel & { storedText: string | null; backupText: string | null };

export function getProfileChanges(
  storedProfile: Profile,
  backupProfile: Profile,
  unit: GlucoseUnit,
  translator: Translator,
): ValueChange[] {
  return compareValues(
    listProfileValues(storedProfile, unit, translator),
    listProfileValues(backupProfile, unit, translator),
  );
}

export function getUnitChanges(
  storedSettings: UnitSettings,
  backupSettings: UnitSettings,
  t: Translate,
): ValueChange[] {
  return compareValues(listUnitValues(storedSettings, t), listUnitValues(backupSettings, t));
}

function compareValues(
  storedValues: DisplayedValue[],
  backupValues: DisplayedValue[],
): ValueChange[] {
  const labelsByKey = new Map(
    [...storedValues, ...backupValues].map((value) => [value.key, value]),
  );
  return [...labelsByKey.values()].flatMap(({ key, label, unitLabel }) => {
    const stored = storedValues.find((value) => value.key === key);
    const backup = backupValues.find((value) => value.key === key);
    if (stored?.comparedValue === backup?.comparedValue) return [];
    return {
      key,
      label,
      unitLabel,
      storedText: stored?.text ?? null,
      backupText: backup?.text ?? null,
    };
  });
}

function listUnitValues({ unitPref, exchangeGrams }: UnitSettings, t: Translate): DisplayedValue[] {
  return [
    createTextValue('unitPref', t('glucose.unitLabel'), t(`glucose.units.${unitPref}`)),
    createQuantityValue('exchangeGrams', exchangeGrams, unitPref, {
      label: t('quantity.exchangeGrams'),
      unitLabel: t('quantity.gramsSymbol'),
    }),
  ];
}

function listProfileValues(
  profile: Profile,
  unit: GlucoseUnit,
  translator: Translator,
): DisplayedValue[] {
  const { t } = translator;
  return [
    createFactorValue('tdd', profile.tdd, unit, t),
    createFactorValue('carbRatio', profile.carbRatio, unit, t),
    createFactorValue('isf', profile.isf, unit, t),
    createFactorValue('raiseFactor', resolveRaiseFactor(profile), unit, t),
    ...(['targetLow', 'targetDefault', 'targetHigh'] as const).map((name) =>
      createQuantityValue(name, profile[name], unit, {
        label: t(`profile.targets.${name}`),
        unitLabel: t(`glucose.units.${unit}`),
      }),
    ),
    {
      ...createTextValue(
        'doseIncrementUnits',
        t('profile.increment.label'),
        String(profile.doseIncrementUnits),
      ),
      unitLabel: t('quantity.unitsSymbol'),
    },
    createQuantityValue(
      'insulinDurationHours',
      profile.insulinDurationMinutes / MINUTES_PER_HOUR,
      unit,
      { label: t('profile.duration.title'), unitLabel: t('profile.duration.unit') },
    ),
    createQuantityValue('doctorLowCarbs', profile.doctorLowCarbsG, unit, {
      label: t('profile.lowAmount.title'),
      unitLabel: t('quantity.gramsSymbol'),
    }),
    ...profile.ratioPeriods.flatMap((period) => listPeriodValues(period, unit, translator)),
    ...profile.emergencyContacts.map(({ name, phone }, index) =>
      createTextValue(
        `contact ${index}`,
        t('backup.changes.contact'),
        `${isolateText(name)}\n${isolateLtr(phone)}`,
      ),
    ),
  ];
}

function listPeriodValues(
  period: RatioPeriod,
  unit: GlucoseUnit,
  translator: Translator,
): DisplayedValue[] {
  const { t } = translator;
  return [
    createTextValue('hours', t('backup.changes.hours'), formatMinuteRange(period, translator)),
    createFactorValue('carbRatio', period.carbRatio, unit, t),
    createFactorValue('isf', period.isf, unit, t),
  ].map((value) => ({
    ...value,
    key: `period ${period.id} ${value.key}`,
    label: `${isolateText(period.name)}: ${value.label}`,
  }));
}

function createFactorValue(
  name: FactorName | 'tdd',
  value: number | null,
  unit: GlucoseUnit,
  t: Translate,
): DisplayedValue {
  return createQuantityValue(name, value, unit, {
    label: t(`factors.names.${name}`),
    unitLabel: getFactorUnit(name, unit, t),
  });
}

function createQuantityValue(
  name: QuantityName,
  value: number | null,
  unit: GlucoseUnit,
  labels: Omit<ValueLabel, 'key'>,
): DisplayedValue {
  if (value === null) return { key: name, ...labels, text: null, comparedValue: null };
  return {
    key: name,
    ...labels,
    text: formatQuantity(name, value, unit),
    comparedValue: roundToDecimals(value, COMPARED_DECIMALS),
  };
}

function createTextValue(key: string, label: string, text: string): DisplayedValue {
  return { key, label, text, comparedValue: text };
}
