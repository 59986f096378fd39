import { calculateEntryTotals, type EntryTotals } from '@miqdar/clinical';
import type { ExportedEntry } from '../../../data/documents/repository';
import { getDayStartMs } from '../../../data/log/local-days';

/** The logbook's columns, in local hours. `endHour` is exclusive. */
export const TIME_SLOTS = [
  { name: 'night', startHour: 0, endHour: 6 },
  { name: 'morning', startHour: 6, endHour: 10 },
  { name: 'midday', startHour: 10, endHour: 14 },
  { name: 'afternoon', startHour: 14, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 21 },
  { name: 'late', startHour: 21, endHour: 24 },
] as const;

export type TimeSlot = (typeof TIME_SLOTS)[number];

export type ReportDay = { startMs: number; entries: ExportedEntry[]; totals: EntryTotals };

/** Returns each local day from that of the first entry to that of `nowMs`, empty days included. */
export function groupEntriesByDay(entries: readonly ExportedEntry[], nowMs: number): ReportDay[] {
  const days: ReportDay[] = [];
  let startMs = getDayStartMs(entries[0]?.takenAt ?? nowMs);
  while (startMs <= nowMs) {
    const endMs = getDayStartMs(startMs, 1);
    const dayEntries = entries.filter(({ takenAt }) => takenAt >= startMs && takenAt < endMs);
    days.push({ startMs, entries: dayEntries, totals: calculateEntryTotals(dayEntries) });
    startMs = endMs;
  }
  return days;
}

export function filterEntriesInSlot(
  entries: readonly ExportedEntry[],
  { startHour, endHour }: TimeSlot,
): ExportedEntry[] {
  return entries.filter(({ takenAt }) => {
    const hour = new Date(takenAt).getHours();
    return hour >= startHour && hour < endHour;
  });
}
