import {
  findRatioPeriod,
  resolveFactors,
  type ClinicalEntry,
  type GlucoseUnit,
  type ResolvedFactors,
} from '@miqdar/clinical';
import { useEffect, useReducer, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectDoseDraft, type DoseDraft } from '../../data/dose-draft/slice';
import { useAppSelector } from '../../data/hooks';
import { selectRecentEntries } from '../../data/log/slice';
import { selectActiveProfile } from '../../data/profile/selectors';
import { selectGlucoseUnit } from '../../data/settings/slice';
import type { Profile } from '../../database/schema';
import { getMinuteOfDay } from '../../i18n';
import { useServices } from '../../services/services-context';
import { useNowMs } from '../../services/use-now-ms';

const PERIOD_CHECK_INTERVAL_MS = 5000;

/** Everything that a result depends on, at the time of the last change to any of it. */
export type DoseSnapshot = {
  draft: DoseDraft;
  profile: Profile;
  entries: readonly ClinicalEntry[];
  unit: GlucoseUnit;
  factors: ResolvedFactors;
  nowMs: number;
};

/**
 * Returns the same object until an input, the log, the profile or the ratio period changes. A
 * result therefore never drifts with the clock, and a confirmation can be tied to one snapshot.
 */
export function useDoseSnapshot(): DoseSnapshot {
  const draft = useAppSelector(selectDoseDraft);
  const profile = useAppSelector(selectActiveProfile);
  const entries = useAppSelector(selectRecentEntries);
  const unit = useAppSelector(selectGlucoseUnit);
  const nowMs = useNowMs(PERIOD_CHECK_INTERVAL_MS);
  const minuteOfDay = getMinuteOfDay(nowMs);
  const period = findRatioPeriod(profile.ratioPeriods, minuteOfDay);
  // Without this, a form left empty would show the active insulin of hours ago.
  const idleResumeCount = useResumeCount(draft.typedAtMs === null);

  const dependencies = [draft, profile, entries, unit, period, idleResumeCount];
  const factors = resolveFactors(profile, profile.ratioPeriods, minuteOfDay);
  const current = { dependencies, snapshot: { draft, profile, entries, unit, factors, nowMs } };

  const [retained, setRetained] = useState(current);
  if (shallowEqual(retained.dependencies, dependencies)) return retained.snapshot;
  setRetained(current);
  return current.snapshot;
}

/** Counts the returns to the foreground that happen while `isEnabled`. */
function useResumeCount(isEnabled: boolean): number {
  const { subscribeToForeground } = useServices();
  const [resumeCount, incrementCount] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () =>
      subscribeToForeground((isForeground) => {
        if (isEnabled && isForeground) incrementCount();
      }),
    [isEnabled, subscribeToForeground],
  );
  return resumeCount;
}
