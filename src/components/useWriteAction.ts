import { useRef, useState } from 'react';

export interface WriteAction {
  /** Starts the write. Calls during a pending write are ignored. */
  run: () => void;
  isPending: boolean;
  hasFailed: boolean;
}

/** Tracks `write`, a storage operation that a button starts and that the user can repeat. */
export function useWriteAction(write: () => Promise<void> | void): WriteAction {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A second tap can arrive before the render that follows the first one.
  const isRunningRef = useRef(false);

  async function run(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('pending');
    try {
      await write();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isRunningRef.current = false;
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
