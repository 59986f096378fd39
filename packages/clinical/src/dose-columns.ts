import { findRatioPeriod, type MinuteRange, type RatioPeriod } from './ratio-periods';

export const MAX_COLUMNS_PER_PAGE = 4;

/** The factors of one part of the day. */
export type DoseColumn = {
  /** The ratio period's name; null where the profile's own factors apply. */
  name: string | null;
  /** Null stands for every time that no other column covers. */
  range: MinuteRange | null;
  carbRatio: number | null;
  isf: number | null;
};

export type DailyFactors = {
  carbRatio: number | null;
  isf: number | null;
  ratioPeriods: readonly RatioPeriod[];
};

/**
 * Returns the dose columns of each page of the care sheet. With several pages every column has a
 * range, because "other times" would mislead a reader who holds only one of the pages.
 */
export function paginateDoseColumns(factors: DailyFactors): DoseColumn[][] {
  const { carbRatio, isf, ratioPeriods } = factors;
  const otherTimesColumn = { name: null, range: null, carbRatio, isf };
  if (ratioPeriods.length === 0) return [[otherTimesColumn]];

  const columns = splitDayIntoColumns(factors);
  const periodColumns = columns.filter(({ name }) => name !== null);
  const hasGap = periodColumns.length < columns.length;
  const mergedColumns = hasGap ? [...periodColumns, otherTimesColumn] : periodColumns;
  if (mergedColumns.length <= MAX_COLUMNS_PER_PAGE) return [mergedColumns];

  const pageCount = Math.ceil(columns.length / MAX_COLUMNS_PER_PAGE);
  const pageSize = Math.ceil(columns.length / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    columns.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
}

/** Returns a column for each period and for each gap between periods, in order of time. */
function splitDayIntoColumns(factors: DailyFactors): DoseColumn[] {
  const periods = [...factors.ratioPeriods].sort(
    (first, second) => first.startMinute - second.startMinute,
  );

  return periods.flatMap((period, index) => {
    const { name, startMinute, endMinute, carbRatio, isf } = period;
    const periodColumn = { name, range: { startMinute, endMinute }, carbRatio, isf };
    if (findRatioPeriod(periods, endMinute) !== null) return [periodColumn];

    const nextPeriod = periods[(index + 1) % periods.length] ?? period;
    const range = { startMinute: endMinute, endMinute: nextPeriod.startMinute };
    return [periodColumn, { name: null, range, carbRatio: factors.carbRatio, isf: factors.isf }];
  });
}
