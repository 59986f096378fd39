import type { OutboxItem } from '../data/outbox/repository';
import { MAX_RETRY_DELAY_MS, sendItem } from '../data/outbox/send-item';
import { selectOutboxItems, selectOutboxLoadStatus } from '../data/outbox/slice';
import { loadOutbox } from '../data/outbox/thunks';
import { selectIsOnline } from '../data/session/slice';
import type { Services, Unsubscribe } from '../services/services';
import type { AppStore } from './create-store';

/** Sends pending items while online, one at a time and oldest first. Each has its own backoff. */
export function startOutboxSender(store: AppStore, services: Services): Unsubscribe {
  const backoffTimeoutIds = new Map<string, ReturnType<typeof setTimeout>>();
  let activeRequest: AbortController | null = null;
  let isOnline = selectIsOnline(store.getState());
  let isStopped = false;

  async function sendNextItem(): Promise<void> {
    if (isStopped || !isOnline || activeRequest !== null) return;
    const item = selectOutboxItems(store.getState()).find(
      ({ id, status }) => status === 'pending' && !backoffTimeoutIds.has(id),
    );
    if (item === undefined) return;

    activeRequest = new AbortController();
    try {
      const retryDelayMs = await store.dispatch(sendItem(item, activeRequest.signal));
      if (retryDelayMs !== null) startBackoff(item, retryDelayMs);
    } catch (error) {
      // The outcome was not stored, so the item is still pending. Repeating it is idempotent.
      services.logError(error);
      startBackoff(item, MAX_RETRY_DELAY_MS);
    }
    activeRequest = null;
    void sendNextItem();
  }

  function startBackoff({ id }: OutboxItem, delayMs: number): void {
    if (isStopped) return;
    const timeoutId = setTimeout(() => {
      backoffTimeoutIds.delete(id);
      void sendNextItem();
    }, delayMs);
    backoffTimeoutIds.set(id, timeoutId);
  }

  function clearBackoffs(): void {
    backoffTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    backoffTimeoutIds.clear();
  }

  function cancelAttempts(): void {
    activeRequest?.abort();
    clearBackoffs();
  }

  const unsubscribeFromStore = store.subscribe(() => {
    if (isOnline !== selectIsOnline(store.getState())) {
      isOnline = !isOnline;
      cancelAttempts();
    }
    void sendNextItem();
  });

  const unsubscribeFromForeground = services.subscribeToForeground((isForeground) => {
    if (!isForeground) return;
    if (selectOutboxLoadStatus(store.getState()) === 'failed') void store.dispatch(loadOutbox());
    clearBackoffs();
    void sendNextItem();
  });

  void store.dispatch(loadOutbox());

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromForeground();
    cancelAttempts();
  };
}
