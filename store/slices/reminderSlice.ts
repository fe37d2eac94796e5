import { Mutex } from 'async-mutex';

import type { SliceContext } from '../createSliceContext';
import { selectIsTodayDone } from '../selectors';

export interface ReminderSlice {
  reminderFailure: 'permissionDenied' | 'scheduleFailed' | null;
  setReminderOn: (reminderOn: boolean) => Promise<void>;
  /** Rechecks permission and reschedules. Never rejects: a failure sets `reminderFailure`. */
  refreshReminder: () => Promise<void>;
}

export function createReminderSlice(context: SliceContext): ReminderSlice {
  const { get, runExclusive, saveDeviceValue, set } = context;
  const { reminders } = context.services;
  // Separate from the storage lock, so that a slow system call never delays a save.
  const scheduleMutex = new Mutex();

  function saveReminderOn(reminderOn: boolean): Promise<void> {
    return runExclusive(() =>
      saveDeviceValue('deviceSettings', { ...get().deviceSettings, reminderOn }),
    );
  }

  async function applySchedule(): Promise<void> {
    if (!get().deviceSettings.reminderOn) return reminders.cancel();
    if ((await reminders.permission({ shouldPrompt: false })) === 'denied') {
      set({ reminderFailure: 'permissionDenied' });
      await saveReminderOn(false);
      return reminders.cancel();
    }
    await reminders.schedule(get().settings.reminderHour, { skipToday: selectIsTodayDone(get()) });
  }

  return {
    reminderFailure: null,

    async setReminderOn(reminderOn) {
      const isDenied =
        reminderOn && (await reminders.permission({ shouldPrompt: true })) === 'denied';
      set({ reminderFailure: isDenied ? 'permissionDenied' : null });
      await saveReminderOn(reminderOn && !isDenied);
    },

    async refreshReminder() {
      try {
        await scheduleMutex.runExclusive(applySchedule);
        if (get().reminderFailure === 'scheduleFailed') set({ reminderFailure: null });
      } catch {
        set({ reminderFailure: 'scheduleFailed' });
      }
    },
  };
}
