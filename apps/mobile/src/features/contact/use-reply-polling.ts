import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectOutboxLoadStatus } from '../../data/outbox/slice';
import { pollReplies } from '../../data/outbox/thunks';
import { selectIsOnline } from '../../data/session/slice';
import { useServices } from '../../services/services-context';

export const POLL_INTERVAL_MS = 10_000;

/** Polls for replies while the screen is focused, in the foreground and online. */
export function useReplyPolling(): { hasPollFailed: boolean } {
  const dispatch = useAppDispatch();
  const { subscribeToForeground } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isLoaded = useAppSelector(selectOutboxLoadStatus) === 'ready';
  const [isForeground, setIsForeground] = useState(true);
  const [hasPollFailed, setHasPollFailed] = useState(false);
  const canPoll = isLoaded && isOnline && isForeground;

  useEffect(() => subscribeToForeground(setIsForeground), [subscribeToForeground]);

  useFocusEffect(
    useCallback(() => {
      if (!canPoll) return;
      const abortController = new AbortController();
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      async function runPoll(): Promise<void> {
        const hasSucceeded = await dispatch(pollReplies('sent', abortController.signal));
        if (abortController.signal.aborted) return;
        setHasPollFailed(!hasSucceeded);
        timeoutId = setTimeout(runPoll, POLL_INTERVAL_MS);
      }

      // The team can correct a reply, so answered messages are refreshed once.
      void dispatch(pollReplies('answered', abortController.signal));
      void runPoll();
      return () => {
        abortController.abort();
        clearTimeout(timeoutId);
      };
    }, [canPoll, dispatch]),
  );

  return { hasPollFailed: canPoll && hasPollFailed };
}
