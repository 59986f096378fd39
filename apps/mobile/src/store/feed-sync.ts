import { syncFeed } from '../data/feed/sync-thunks';
import type { AppDispatch } from '../data/state';
import type { Services, Unsubscribe } from '../services/services';

/**
 * Syncs at launch, or as soon as there is a connection. A return to the foreground counts as a
 * launch, because a phone keeps the process alive for days.
 */
export function startFeedSync(
  { dispatch }: { dispatch: AppDispatch },
  { subscribeToNetwork, subscribeToForeground }: Services,
): Unsubscribe {
  let wasOnline = false;
  const unsubscribeFromNetwork = subscribeToNetwork((isOnline) => {
    if (isOnline && !wasOnline) void dispatch(syncFeed());
    wasOnline = isOnline;
  });
  const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
    if (isForeground && wasOnline) void dispatch(syncFeed());
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}
