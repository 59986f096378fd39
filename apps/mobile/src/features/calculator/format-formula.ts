import { convertFromMgdl, roundToDecimals, type GlucoseUnit } from '@miqdar/clinical';
import { isolateLtr } from '../../i18n';

/** Returns, for example, "60 ÷ 20". */
export function formatMealFormula(carbsG: number, carbRatio: number): string {
  return isolateLtr(`${carbsG} ÷ ${roundToDecimals(carbRatio, 2)}`);
}

/** Returns, for example, "(192 − 120) ÷ 72". Two decimals let the user repeat the arithmetic. */
export function formatGlucoseFormula(
  operands: { higherMgdl: number; lowerMgdl: number; factorMgdl: number },
  unit: GlucoseUnit,
): string {
  const [higher, lower, factor] = [
    operands.higherMgdl,
    operands.lowerMgdl,
    operands.factorMgdl,
  ].map((valueMgdl) => roundToDecimals(convertFromMgdl(valueMgdl, unit), 2));
  return isolateLtr(`(${higher} − ${lower}) ÷ ${factor}`);
}
