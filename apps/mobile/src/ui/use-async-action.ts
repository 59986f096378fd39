import { useRef, useState } from 'react';
import { useServices } from '../services/services-context';

export type AsyncAction<Parameters extends unknown[]> = {
  /** Never rejects, and ignores a call made while another is pending, such as a double tap. */
  run: (...parameters: Parameters) => Promise<void>;
  isPending: boolean;
  /** The caller must show this to the user. */
  hasFailed: boolean;
};

export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const { logError } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // State changes only at the next render, which is too late to stop a second tap.
  const isPendingRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...parameters);
      setStatus('idle');
    } catch (error) {
      logError(error);
      setStatus('failed');
    } finally {
      isPendingRef.current = false;
    }
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
