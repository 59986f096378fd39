import {
  calculateMealUnits,
  formatQuantity,
  type FactorName,
  type GlucoseUnit,
} from '@miqdar/clinical';
import type { Translate } from '../i18n';
import { formatUnits } from './quantity-text';

const EXAMPLE_CARBS_G = 50;

export function getFactorUnit(name: FactorName | 'tdd', unit: GlucoseUnit, t: Translate): string {
  return t(`factors.units.${name}`, { unit: t(`glucose.units.${unit}`) });
}

/** Says what a stored factor means, such as "50 g needs 2.5 units". */
export function describeFactor(
  name: FactorName,
  value: number,
  unit: GlucoseUnit,
  t: Translate,
): string {
  if (name !== 'carbRatio') {
    return t(`factors.meanings.${name}`, { value: formatQuantity(name, value, unit) });
  }
  const dose = formatUnits(calculateMealUnits(EXAMPLE_CARBS_G, value), t);
  return t('factors.meanings.carbRatio', { carbsG: EXAMPLE_CARBS_G, dose });
}
