import { useRef } from 'react';

/** Two taps that queue behind a busy JavaScript thread both run before the sheet closes. */
export function useRunOnce(): (action: () => void) => void {
  const hasRunRef = useRef(false);
  return (action) => {
    if (hasRunRef.current) return;
    hasRunRef.current = true;
    action();
  };
}
