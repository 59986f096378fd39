import { useEffect, useReducer } from 'react';
import { useServices } from './services-context';

/** Returns the current time, re-rendering every `intervalMs` and on return to the foreground. */
export function useNowMs(intervalMs: number): number {
  const { getNowMs, subscribeToForeground } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, intervalMs);
    const unsubscribe = subscribeToForeground(() => requestRender());
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs, subscribeToForeground]);

  return getNowMs();
}
