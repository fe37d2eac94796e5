import type { SyncRecord } from '@/domain/syncRecord';

import type { SliceContext } from '../createSliceContext';

export interface DataSlice {
  /** Returns every record, whatever the entitlement, for "Download my data". */
  listAllRecords: () => SyncRecord[];
  /** Signs out and wipes this phone. It uploads no deletions, so a backup remains. */
  deleteLocalData: () => Promise<void>;
}

export function createDataSlice(context: SliceContext): DataSlice {
  const { clearRecords, database, get, resetDeviceValue, runExclusive, services, set } = context;

  return {
    listAllRecords: () => database.listRecords().map(({ isPending, ...record }) => record),

    async deleteLocalData() {
      // Signing out aborts the sync, so no response in flight can refill the phone.
      await get().signOut();
      await services.sharing.removeTemporaryFiles();
      await runExclusive(async () => {
        await clearRecords();
        await resetDeviceValue('entitlement');
        await resetDeviceValue('deviceSettings');
        // Last, so that records which survive a crash are never taken for a guest's.
        await resetDeviceValue('accountLink');
      });
      set({ lastSwap: null, reminderFailure: null, hasCorruptValues: false });
      get().refreshClock();
      await get().refreshReminder();
      void get().refreshEntitlement();
    },
  };
}
