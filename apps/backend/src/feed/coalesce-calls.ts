import { setImmediate } from 'node:timers/promises';

/**
 * Callers in the same event loop iteration share one call of `read`. It starts after the last of
 * them has arrived, so unlike a cache it never gives a caller a result older than its request.
 */
export function coalesceCalls<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let nextResult: Promise<Result> | null = null;

  return () => {
    nextResult ??= setImmediate().then(() => {
      nextResult = null;
      return read();
    });
    return nextResult;
  };
}
