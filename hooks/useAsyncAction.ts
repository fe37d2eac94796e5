import { useState } from 'react';

export interface AsyncAction {
  isPending: boolean;
  /** The latest run rejected. */
  hasFailed: boolean;
  /** Runs `action`. Never rejects: a failure sets `hasFailed`. */
  run: (action: () => Promise<unknown>) => Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function run(action: () => Promise<unknown>): Promise<void> {
    setStatus('pending');
    try {
      await action();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { isPending: status === 'pending', hasFailed: status === 'failed', run };
}
