import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { listReminderTriggers, type ReminderTrigger } from '@/domain/reminderTriggers';

import type { ReminderService } from './ReminderService';

const CHANNEL_ID = 'daily-reminder';

/** The text is fixed weeks before delivery, so it names no adventure or streak. */
const CONTENT: Notifications.NotificationContentInput = {
  title: 'Today’s adventure is ready',
  body: 'Have a look when you have a moment.',
  sound: true,
};

function toTriggerInput(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = CHANNEL_ID;
  switch (trigger.type) {
    case 'daily':
      return { type: DAILY, hour: trigger.hour, minute: 0, channelId };
    case 'weekly':
      // expo-notifications numbers Sunday as 1.
      return {
        type: WEEKLY,
        weekday: trigger.dayIndex + 1,
        hour: trigger.hour,
        minute: 0,
        channelId,
      };
    case 'date':
      return { type: DATE, date: trigger.date, channelId };
  }
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Schedules before cancelling, so that an interruption never leaves the user with no reminder. */
async function replaceSchedule(triggers: readonly ReminderTrigger[]): Promise<void> {
  await createAndroidChannel();
  // Android still lists alarms that hibernation has cancelled, so listed ones are scheduled too.
  for (const trigger of triggers) {
    await Notifications.scheduleNotificationAsync({
      identifier: trigger.id,
      content: CONTENT,
      trigger: toTriggerInput(trigger),
    });
  }
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isObsolete = !triggers.some(({ id }) => id === identifier);
    if (isObsolete) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export function createReminderService(getNow: () => Date): ReminderService {
  const mutex = new Mutex();

  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: (hour, { skipToday }) =>
      mutex.runExclusive(() =>
        replaceSchedule(listReminderTriggers({ hour, skipToday, now: getNow() })),
      ),

    cancel: () => mutex.runExclusive(() => Notifications.cancelAllScheduledNotificationsAsync()),

    async permission({ shouldPrompt }) {
      // Android 13 and later show the prompt only once a channel exists.
      if (shouldPrompt) await createAndroidChannel();
      const { status } = shouldPrompt
        ? await Notifications.requestPermissionsAsync()
        : await Notifications.getPermissionsAsync();
      // On Android, `granted` stays true when the user turns notifications off; `status` does not.
      return status === 'granted' ? 'granted' : 'denied';
    },

    openSystemSettings: () => Linking.openSettings(),

    subscribeToTaps(listener) {
      function handleTap(): void {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      // A tap that launched the app arrived before any listener existed.
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
