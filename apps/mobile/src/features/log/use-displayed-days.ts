import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useAppSelector } from '../../data/hooks';
import { getDayRange, getDayStartMs, type TimeRange } from '../../data/log/local-days';
import { selectDisplayedDayMs, selectPeriodDayCount } from '../../data/log/slice';
import { useServices } from '../../services/services-context';
import { useNowMs } from '../../services/use-now-ms';

type DisplayedDays = {
  todayMs: number;
  dayMs: number;
  /** Periods count back from today; this is the one that contains `dayMs`. */
  periodRange: TimeRange;
};

/** Returns the start of today, re-rendering at midnight. */
function useTodayMs(): number {
  const nowMs = useServices().getNowMs();
  const remainingDayMs = getDayStartMs(nowMs, 1) - nowMs;
  return getDayStartMs(useNowMs(remainingDayMs));
}

export function useDisplayedDays(): DisplayedDays {
  const todayMs = useTodayMs();
  const dayMs = getDayStartMs(useAppSelector(selectDisplayedDayMs) ?? todayMs);
  const dayCount = useAppSelector(selectPeriodDayCount);
  const periodIndex = Math.floor(differenceInCalendarDays(todayMs, dayMs) / dayCount);
  const lastDayMs = getDayStartMs(todayMs, -periodIndex * dayCount);
  return { todayMs, dayMs, periodRange: getDayRange(lastDayMs, dayCount) };
}
