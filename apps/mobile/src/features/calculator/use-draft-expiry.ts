import { MINUTE_MS, THRESHOLDS } from '@miqdar/clinical';
import { useEffect } from 'react';
import { draftExpired, selectDoseDraft } from '../../data/dose-draft/slice';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { useServices } from '../../services/services-context';

const EXPIRY_MS = THRESHOLDS.glucoseExpiryMinutes * MINUTE_MS;

/** Clears the typed glucose and the overrides when they are too old to dose from. */
export function useDraftExpiry(): void {
  const dispatch = useAppDispatch();
  const { getNowMs, subscribeToForeground } = useServices();
  const typedAtMs = useAppSelector((state) => selectDoseDraft(state).typedAtMs);

  useEffect(() => {
    if (typedAtMs === null) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const checkExpiry = (): void => {
      clearTimeout(timeoutId);
      // After the clock is set back, the age is negative.
      const remainingMs = EXPIRY_MS - Math.abs(getNowMs() - typedAtMs);
      if (remainingMs > 0) {
        timeoutId = setTimeout(() => dispatch(draftExpired()), remainingMs);
      } else {
        dispatch(draftExpired());
      }
    };

    checkExpiry();
    // Timers do not run in the background.
    const unsubscribe = subscribeToForeground(checkExpiry);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [typedAtMs, dispatch, getNowMs, subscribeToForeground]);
}
