import { formatQuantity, THRESHOLDS, type GlucoseUnit, type QuantityName } from '@miqdar/clinical';
import { formatUnits } from '../../components/quantity-text';
import type { Translate, TranslationKey } from '../../i18n';
import { EXAMPLE_FACTORS, EXAMPLE_TARGET_MGDL, MEAL_EXAMPLE } from './dose-examples';

/** The guide quotes controls through their own translations, so a renamed label cannot go stale. */
const LABEL_KEYS: Record<string, TranslationKey> = {
  activeInsulinField: 'calculator.fields.activeInsulin',
  addOwnFood: 'foods.form.add',
  addPerson: 'profile.people.add',
  addToMeal: 'foods.addToMeal',
  backup: 'settings.backup',
  contact: 'common.sections.contact',
  correctionTab: 'calculator.tabs.correction',
  deleteAll: 'settings.deleteAll.action',
  doctorAmountField: 'profile.lowAmount.title',
  factorsTab: 'calculator.tabs.factors',
  log: 'common.sections.log',
  lowTab: 'calculator.tabs.low',
  messages: 'contact.messages.title',
  openShop: 'meter.openShop',
  pending: 'outbox.statuses.pending',
  people: 'profile.people.title',
  profile: 'profile.title',
  ratioPeriods: 'profile.periods.title',
  reports: 'settings.reports',
  saveDose: 'calculator.dose.save',
  saveFactors: 'factors.save',
  settings: 'settings.title',
  tddField: 'factors.names.tdd',
  unitField: 'glucose.unitLabel',
  useInMealDose: 'foods.useInMealDose',
  videos: 'common.sections.videos',
};

/** Returns the labels and example figures that the guide's steps interpolate. */
export function createGuideValues(
  { unit, exchangeGrams }: { unit: GlucoseUnit; exchangeGrams: number },
  t: Translate,
): Record<string, string | number> {
  const formatInUnit = (name: QuantityName, storedValue: number): string =>
    `${formatQuantity(name, storedValue, unit)}\u00a0${t(`glucose.units.${unit}`)}`;
  const labelEntries = Object.entries(LABEL_KEYS).map(([name, key]) => [
    name,
    t('guide.quotedLabel', { label: t(key) }),
  ]);

  return {
    ...Object.fromEntries(labelEntries),
    carbRatio: EXAMPLE_FACTORS.carbRatio,
    isf: formatInUnit('isf', EXAMPLE_FACTORS.isf),
    raiseFactor: formatInUnit('raiseFactor', EXAMPLE_FACTORS.raiseFactor),
    glucose: formatInUnit('glucose', MEAL_EXAMPLE.glucoseMgdl),
    target: formatInUnit('glucose', EXAMPLE_TARGET_MGDL),
    ketoneGlucose: formatInUnit('glucose', THRESHOLDS.ketoneCheckMgdl),
    carbsG: MEAL_EXAMPLE.carbsG,
    mealDose: formatUnits(MEAL_EXAMPLE.mealUnits, t),
    correctionDose: formatUnits(MEAL_EXAMPLE.correctionUnits, t),
    totalDose: formatUnits(MEAL_EXAMPLE.totalUnits, t),
    exchangeGrams,
    twoPointsG: 2 * exchangeGrams,
  };
}
