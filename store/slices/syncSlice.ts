import { Mutex } from 'async-mutex';

import { SyncError, type SyncErrorCode } from '@/services/sync/SyncApi';

import type { SliceContext } from '../createSliceContext';
import { selectAccountStatus } from '../sync/accountSelectors';
import { type SyncProgress, SyncRun } from '../sync/SyncRun';

export type SyncFailure = SyncErrorCode | 'recordsRejected' | 'writeFailed';

export interface SyncSlice {
  /** `null` unless a sync is running. */
  syncProgress: SyncProgress | null;
  /** Why the latest sync left records pending, if it did. */
  syncFailure: SyncFailure | null;
  /** Syncs after any running sync, if a user is signed in. Never rejects: see `syncFailure`. */
  syncRecords: () => Promise<void>;
  /** Abandons the running and the waiting sync; a response in flight is dropped. */
  abortSync: () => void;
  /** Aborts the sync, and starts no other until `operation` settles. */
  runWithSyncSuspended: (operation: () => Promise<void>) => Promise<void>;
}

export function createSyncSlice(context: SliceContext): SyncSlice {
  const { get, set } = context;
  // Separate from the storage lock, so that a slow request never delays a save.
  const syncMutex = new Mutex();
  let controller = new AbortController();
  let waitingSync: Promise<void> | null = null;
  let suspensionCount = 0;

  async function runSync(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    waitingSync = null;
    const state = get();
    if (!state.user || selectAccountStatus(state) === 'ownerConflict') return;

    const run = new SyncRun(context, state.user, signal);
    let syncFailure: SyncFailure | null;
    try {
      await run.execute();
      syncFailure = run.rejectedKeys.size > 0 ? 'recordsRejected' : null;
    } catch (error) {
      syncFailure = error instanceof SyncError ? error.code : 'writeFailed';
    }
    if (!signal.aborted) set({ syncFailure, syncProgress: null });
  }

  return {
    syncProgress: null,
    syncFailure: null,

    async syncRecords() {
      if (get().loadStatus !== 'ready' || !get().user || suspensionCount > 0) return;
      const { signal } = controller;
      // Callers share the sync that has not started yet, as it will include all their changes.
      waitingSync ??= syncMutex.runExclusive(() => runSync(signal));
      await waitingSync;
    },

    abortSync() {
      controller.abort();
      controller = new AbortController();
      waitingSync = null;
      set({ syncProgress: null });
    },

    async runWithSyncSuspended(operation) {
      suspensionCount += 1;
      get().abortSync();
      try {
        await operation();
      } finally {
        suspensionCount -= 1;
      }
    },
  };
}
