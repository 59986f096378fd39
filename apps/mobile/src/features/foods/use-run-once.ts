import { useRef } from 'react';

/** A closing sheet still takes taps, so a double tap would otherwise add a food twice. */
export function useRunOnce(): (action: () => void) => void {
  const hasRunRef = useRef(false);
  return (action) => {
    if (hasRunRef.current) return;
    hasRunRef.current = true;
    action();
  };
}
