import { convertFromMgdl, roundToDecimals, type GlucoseUnit } from '@miqdar/clinical';
import { isolateLtr } from '../../i18n';

type GlucoseOperands = { higherMgdl: number; lowerMgdl: number; factorMgdl: number };

/** Returns, for example, "60 ÷ 20". */
export function formatMealFormula(carbsG: number, carbRatio: number): string {
  return isolateLtr(`${carbsG} ÷ ${roundToDecimals(carbRatio, 2)}`);
}

/** Returns, for example, "(192 − 120) ÷ 72". Two decimals let the user repeat the arithmetic. */
export function formatGlucoseFormula(
  { higherMgdl, lowerMgdl, factorMgdl }: GlucoseOperands,
  unit: GlucoseUnit,
): string {
  const convertOperand = (valueMgdl: number): number =>
    roundToDecimals(convertFromMgdl(valueMgdl, unit), 2);
  return isolateLtr(
    `(${convertOperand(higherMgdl)} − ${convertOperand(lowerMgdl)}) ÷ ${convertOperand(factorMgdl)}`,
  );
}
