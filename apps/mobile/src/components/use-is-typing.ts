import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 800;

/** True until `text` has been unchanged for TYPING_PAUSE_MS, so "25" before "250" raises no alarm. */
export function useIsTyping(text: string): boolean {
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return text !== debouncedText;
}
