import {
  calculateActiveInsulin,
  getEntryReading,
  getRapidDoses,
  type GlucoseReading,
} from '@miqdar/clinical';
import { useAppSelector } from '../../data/hooks';
import { selectRecentEntries } from '../../data/log/slice';
import { selectActiveProfile } from '../../data/profile/selectors';
import type { LogEntry } from '../../database/schema';
import { useNowMs } from '../../services/use-now-ms';

const REFRESH_INTERVAL_MS = 30_000;

export type TimedReading = { takenAt: number; reading: GlucoseReading };

type HomeStatus = {
  nowMs: number;
  /** Oldest first. */
  readings: TimedReading[];
  lastRapidEntry: LogEntry | undefined;
  lastBasalEntry: LogEntry | undefined;
  activeInsulinUnits: number;
};

export function useHomeStatus(): HomeStatus {
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const entries = useAppSelector(selectRecentEntries);
  const { insulinDurationMinutes } = useAppSelector(selectActiveProfile);

  return {
    nowMs,
    readings: entries.flatMap((entry) => {
      const reading = getEntryReading(entry);
      return reading === null ? [] : [{ takenAt: entry.takenAt, reading }];
    }),
    lastRapidEntry: entries.findLast((entry) => entry.insulinKind === 'rapid'),
    lastBasalEntry: entries.findLast((entry) => entry.insulinKind === 'basal'),
    activeInsulinUnits: calculateActiveInsulin({
      doses: getRapidDoses(entries),
      nowMs,
      durationMinutes: insulinDurationMinutes,
    }),
  };
}
