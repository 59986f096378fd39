import type { Feed } from '@miqdar/api-contract';
import type { AxiosInstance } from 'axios';
import { loadApiContract } from './load-api-contract';

const FEED_TIMEOUT_MS = 10_000;

/** Rejects on a timeout, a non-2xx status, an invalid body or a replayed page. */
export async function fetchFeedPage(
  httpClient: AxiosInstance,
  since: string | null,
): Promise<Feed> {
  const response = await httpClient.get<unknown>('/feed', {
    params: { since },
    timeout: FEED_TIMEOUT_MS,
  });
  const page = loadApiContract().feedSchema.parse(response.data);
  if (isReplayedPage(page, since)) {
    throw new RangeError(`nextSince must follow since ${since}, received ${page.nextSince}`);
  }
  return page;
}

/**
 * A proxy that ignores the query string replays an old page, which would undo newer changes or
 * repeat without end. A page without changes may rewind the cursor: a restored server sends one.
 */
function isReplayedPage(page: Feed, since: string | null): boolean {
  if (since === null || page.nextSince === null) return false;
  const cursorAdvanceMs = Date.parse(page.nextSince) - Date.parse(since);
  return page.hasMore ? cursorAdvanceMs <= 0 : cursorAdvanceMs < 0 && hasChanges(page);
}

function hasChanges({ articles, videos, foods, unpublishedIds }: Feed): boolean {
  return [articles, videos, foods, ...Object.values(unpublishedIds)].some(
    (items) => items.length > 0,
  );
}
