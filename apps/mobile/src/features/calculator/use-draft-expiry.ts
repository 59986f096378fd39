import { MINUTE_MS, THRESHOLDS } from '@miqdar/clinical';
import { useEffect } from 'react';
import { carbsTyped, draftExpired, selectDoseDraft } from '../../data/dose-draft/slice';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import type { Services } from '../../services/services';
import { useServices } from '../../services/services-context';

type ExpiryTimer = { startMs: number; durationMinutes: number; onExpire: () => void };

/** Clears the typed glucose, the overrides and later the carbs when they are too old to dose from. */
export function useDraftExpiry(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { typedAtMs, carbsText } = useAppSelector(selectDoseDraft);

  useEffect(() => {
    if (typedAtMs === null) return;
    return startExpiryTimer(services, {
      startMs: typedAtMs,
      durationMinutes: THRESHOLDS.glucoseExpiryMinutes,
      onExpire: () => dispatch(draftExpired()),
    });
  }, [typedAtMs, dispatch, services]);

  // Otherwise the reading typed at dinner would at once give a dose for the carbs left from lunch.
  useEffect(() => {
    if (carbsText === '') return;
    return startExpiryTimer(services, {
      startMs: services.getNowMs(),
      durationMinutes: THRESHOLDS.carbsExpiryMinutes,
      onExpire: () => dispatch(carbsTyped('')),
    });
  }, [carbsText, dispatch, services]);
}

/** Returns a function that cancels the timer. */
function startExpiryTimer(
  { getNowMs, subscribeToForeground }: Services,
  { startMs, durationMinutes, onExpire }: ExpiryTimer,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkExpiry(): void {
    clearTimeout(timeoutId);
    // After the clock is set back, the age is negative.
    const remainingMs = durationMinutes * MINUTE_MS - Math.abs(getNowMs() - startMs);
    if (remainingMs > 0) {
      timeoutId = setTimeout(onExpire, remainingMs);
    } else {
      onExpire();
    }
  }

  checkExpiry();
  // Timers do not run in the background.
  const unsubscribe = subscribeToForeground(checkExpiry);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
