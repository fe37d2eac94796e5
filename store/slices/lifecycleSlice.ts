import type { SliceContext } from '../createSliceContext';
import { UnsupportedFormatError } from '../persistence/storageFormat';
import { buildRecordState } from '../recordState';

export interface LifecycleSlice {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'unsupportedFormat';
  /** A corrupt value was quarantined at this launch, and the user has not dismissed the notice. */
  hasCorruptValues: boolean;
  isOnline: boolean;
  /** Never rejects: a failure sets `loadStatus`. */
  load: () => Promise<void>;
  /** Catches up with the outside, at launch and on return to the foreground. Never rejects. */
  resume: () => Promise<void>;
  dismissCorruptionNotice: () => void;
}

export function createLifecycleSlice(context: SliceContext): LifecycleSlice {
  const { database, get, runExclusive, services, set } = context;

  async function readDatabase(): Promise<void> {
    const { deviceValues, hasCorruptValues } = await database.load(services.getNow());
    set({ ...buildRecordState(database.listRecords()), ...deviceValues, hasCorruptValues });
  }

  return {
    loadStatus: 'loading',
    hasCorruptValues: false,
    isOnline: true,

    async load() {
      set({ loadStatus: 'loading' });
      try {
        await runExclusive(readDatabase);
      } catch (error) {
        const isUnsupported = error instanceof UnsupportedFormatError;
        set({ loadStatus: isUnsupported ? 'unsupportedFormat' : 'readFailed' });
        return;
      }
      // The pick comes first so that Today never appears without its card.
      get().refreshClock();
      await get().ensureTodayPick();
      set({ loadStatus: 'ready' });
      await get().resume();
    },

    async resume() {
      const state = get();
      if (state.loadStatus !== 'ready') return;
      state.refreshClock();
      void state.syncRecords();
      await Promise.all([
        state.ensureTodayPick(),
        state.refreshReminder(),
        state.refreshEntitlement(),
      ]);
    },

    dismissCorruptionNotice: () => set({ hasCorruptValues: false }),
  };
}
