import { resolveRaiseFactor, type ProfileFactors } from './factors';
import { MINUTES_PER_DAY } from './time';
import { isValidStoredValue } from './validation';

/** Minutes after local midnight. The end is exclusive; an end before the start crosses midnight. */
export type MinuteRange = { startMinute: number; endMinute: number };

export type RatioPeriod = MinuteRange & {
  id: string;
  name: string;
  carbRatio: number;
  isf: number;
};

export type RatioPeriodError =
  | { kind: 'invalidField'; fieldName: 'startMinute' | 'endMinute' | 'carbRatio' | 'isf' }
  | { kind: 'emptyRange' }
  | { kind: 'overlap'; otherPeriod: RatioPeriod };

export type ResolvedFactors = Omit<ProfileFactors, 'tdd'> & {
  /** Null when the profile's own factors apply. */
  period: RatioPeriod | null;
};

/** Returns the factors in force at minuteOfDay. An overridden raise factor applies all day. */
export function resolveFactors(
  factors: Omit<ProfileFactors, 'tdd'>,
  periods: readonly RatioPeriod[],
  minuteOfDay: number,
): ResolvedFactors {
  const period = findRatioPeriod(periods, minuteOfDay);
  const { carbRatio, isf } = period ?? factors;
  const raiseFactor = resolveRaiseFactor({ carbRatio, isf, raiseFactor: factors.raiseFactor });
  return { carbRatio, isf, raiseFactor, period };
}

export function findRatioPeriod(
  periods: readonly RatioPeriod[],
  minuteOfDay: number,
): RatioPeriod | null {
  return periods.find((period) => containsMinute(period, minuteOfDay)) ?? null;
}

/** Returns the first fault of period, or null. A member of periods with the same id is ignored. */
export function validateRatioPeriod(
  period: RatioPeriod,
  periods: readonly RatioPeriod[],
): RatioPeriodError | null {
  for (const fieldName of ['startMinute', 'endMinute'] as const) {
    if (!isMinuteOfDay(period[fieldName])) return { kind: 'invalidField', fieldName };
  }
  for (const fieldName of ['carbRatio', 'isf'] as const) {
    if (!isValidStoredValue(fieldName, period[fieldName])) {
      return { kind: 'invalidField', fieldName };
    }
  }
  if (period.startMinute === period.endMinute) return { kind: 'emptyRange' };

  const otherPeriod = periods.find((other) => other.id !== period.id && hasOverlap(period, other));
  return otherPeriod === undefined ? null : { kind: 'overlap', otherPeriod };
}

function hasOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return containsMinute(first, second.startMinute) || containsMinute(second, first.startMinute);
}

function containsMinute({ startMinute, endMinute }: MinuteRange, minute: number): boolean {
  return startMinute <= endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

function isMinuteOfDay(minute: number): boolean {
  return Number.isInteger(minute) && minute >= 0 && minute < MINUTES_PER_DAY;
}
