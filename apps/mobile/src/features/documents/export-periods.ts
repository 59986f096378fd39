import type { EntrySelection } from '../../data/documents/repository';
import { getDayRange } from '../../data/log/local-days';

/** A number counts local days, of which the last is today. */
export const REPORT_PERIODS = [14, 30, 90] as const;
export const CSV_PERIODS = ['all', 30, 90] as const;
export const EXPORT_PERIODS = ['all', ...REPORT_PERIODS] as const;

export type ReportPeriod = (typeof REPORT_PERIODS)[number];
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

export function createEntrySelection(
  profileId: string,
  period: ExportPeriod,
  nowMs: number,
): EntrySelection {
  return { profileId, range: period === 'all' ? null : getDayRange(nowMs, period) };
}
