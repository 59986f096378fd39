import { postSubmission, type Submission } from '../../api/inbox';
import type { AppThunk } from '../state';
import type { OutboxItem } from './repository';
import { updateItem } from './thunks';

export const MAX_RETRY_DELAY_MS = 60_000;
/** The delay before each of the five retries that follow the first attempt. */
export const RETRY_DELAYS_MS = [2000, 5000, 15_000, 30_000, MAX_RETRY_DELAY_MS];

/**
 * Makes one attempt and stores its outcome. Resolves to the delay before the next attempt, or to
 * null when none is to be scheduled. An attempt that `signal` aborts is not counted.
 */
export function sendItem(item: OutboxItem, signal: AbortSignal): AppThunk<Promise<number | null>> {
  return async (dispatch, _getState, { httpClient, getNowMs }) => {
    const result = await postSubmission(httpClient, createSubmission(item), signal);
    if (signal.aborted) return null;

    if (result.kind === 'accepted') {
      const { serverId } = result;
      await dispatch(updateItem({ ...item, status: 'sent', serverId, sentAt: getNowMs() }));
      return null;
    }

    const backoffMs = RETRY_DELAYS_MS[item.failedAttemptCount];
    const failedAttemptCount = item.failedAttemptCount + 1;
    if (result.kind === 'refused' || backoffMs === undefined) {
      await dispatch(updateItem({ ...item, status: 'failed', failedAttemptCount }));
      return null;
    }

    await dispatch(updateItem({ ...item, failedAttemptCount }));
    return Math.min(Math.max(backoffMs, result.retryAfterMs), MAX_RETRY_DELAY_MS);
  };
}

/** Lists each field by name, so that nothing else of a stored row can leave the device. */
function createSubmission(item: OutboxItem): Submission {
  const { id: clientId, name } = item;
  if (item.kind === 'message') {
    const { childAge, body } = item;
    return { path: '/messages', body: { clientId, name, childAge, body } };
  }
  const { country, relation, childBirthYear, phone, consent } = item;
  return {
    path: '/registrations',
    body: { clientId, name, country, relation, childBirthYear, phone, consent },
  };
}
