import { LIMITS, THRESHOLDS } from './limits';
import { isAbove, isApproximatelyEqual } from './rounding';
import { isValidStoredValue } from './validation';

export type Factors = { carbRatio: number; isf: number; raiseFactor: number };
export type FactorName = keyof Factors;

/** Factors as a profile stores them. A null raiseFactor follows isf / carbRatio. */
export type ProfileFactors = {
  tdd: number | null;
  carbRatio: number | null;
  isf: number | null;
  raiseFactor: number | null;
  /** A typed factor stays an override even when it equals its formula's value. */
  typedFactorNames?: FactorName[];
};

export type FactorConfirmationReason =
  | {
      kind: 'largeChange';
      name: 'tdd' | 'carbRatio' | 'isf';
      savedValue: number;
      newValue: number;
    }
  | { kind: 'unusualValue'; name: 'carbRatio' | 'isf'; value: number; min: number; max: number }
  | { kind: 'overridesReplaced'; names: FactorName[] };

export const FACTOR_NAMES = ['carbRatio', 'isf', 'raiseFactor'] as const;
export const CARB_RATIO_CONSTANT = 500;
export const ISF_CONSTANT_MGDL = 1800;

export function calculateFactors(tdd: number): Factors {
  if (!isValidStoredValue('tdd', tdd)) {
    throw new RangeError(
      `tdd must be between ${LIMITS.tdd.min} and ${LIMITS.tdd.max}, received ${tdd}`,
    );
  }
  return {
    carbRatio: CARB_RATIO_CONSTANT / tdd,
    isf: ISF_CONSTANT_MGDL / tdd,
    // tdd cancels in isf / carbRatio.
    raiseFactor: ISF_CONSTANT_MGDL / CARB_RATIO_CONSTANT,
  };
}

/** Returns the overridden raise factor, otherwise isf / carbRatio, otherwise null. */
export function resolveRaiseFactor(factors: Omit<ProfileFactors, 'tdd'>): number | null {
  const { carbRatio, isf, raiseFactor } = factors;
  if (raiseFactor !== null) return raiseFactor;
  return carbRatio === null || isf === null ? null : isf / carbRatio;
}

/** Returns the factors that were typed, or that differ from the value that their formula gives. */
export function getOverriddenFactorNames(factors: ProfileFactors): FactorName[] {
  const derived = {
    ...(factors.tdd === null ? { carbRatio: null, isf: null } : calculateFactors(factors.tdd)),
    raiseFactor: resolveRaiseFactor({ ...factors, raiseFactor: null }),
  };
  return FACTOR_NAMES.filter(
    (name) =>
      factors[name] !== null &&
      (factors.typedFactorNames?.includes(name) || !isSameValue(factors[name], derived[name])),
  );
}

/** Returns every reason to ask before savedFactors are replaced by newFactors. */
export function getFactorConfirmationReasons(
  savedFactors: ProfileFactors,
  newFactors: ProfileFactors,
): FactorConfirmationReason[] {
  const reasons: FactorConfirmationReason[] = [];

  for (const name of ['tdd', 'carbRatio', 'isf'] as const) {
    const savedValue = savedFactors[name];
    const newValue = newFactors[name];
    if (savedValue === null || newValue === null) continue;
    const changePercent = (100 * Math.abs(newValue - savedValue)) / savedValue;
    if (isAbove(changePercent, THRESHOLDS.factorChangePercent)) {
      reasons.push({ kind: 'largeChange', name, savedValue, newValue });
    }
  }

  for (const name of ['carbRatio', 'isf'] as const) {
    const value = newFactors[name];
    const { min, max } = name === 'isf' ? THRESHOLDS.usualIsf : THRESHOLDS.usualCarbRatio;
    if (value !== null && (isAbove(min, value) || isAbove(value, max))) {
      reasons.push({ kind: 'unusualValue', name, value, min, max });
    }
  }

  const remainingOverrides = getOverriddenFactorNames(newFactors);
  const names = getOverriddenFactorNames(savedFactors).filter(
    (name) =>
      !remainingOverrides.includes(name) && !isSameValue(savedFactors[name], newFactors[name]),
  );
  if (names.length > 0) reasons.push({ kind: 'overridesReplaced', names });

  return reasons;
}

function isSameValue(first: number | null, second: number | null): boolean {
  return first !== null && second !== null && isApproximatelyEqual(first, second);
}
