import type { ReminderPermission, ReminderService } from '@/services/reminders/ReminderService';

export interface FakeReminders extends ReminderService {
  permissionOutcome: ReminderPermission;
  scheduled: { hour: number; skipToday: boolean } | null;
  systemSettingsOpenCount: number;
  simulateTap(): void;
}

export function createFakeReminders(): FakeReminders {
  const tapListeners = new Set<() => void>();
  const fake: FakeReminders = {
    permissionOutcome: 'granted',
    scheduled: null,
    systemSettingsOpenCount: 0,
    simulateTap: () => tapListeners.forEach((listener) => listener()),
    permission: async () => fake.permissionOutcome,
    async schedule(hour, { skipToday }) {
      fake.scheduled = { hour, skipToday };
    },
    async cancel() {
      fake.scheduled = null;
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
}
