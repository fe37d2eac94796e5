import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createReminderService } from './createReminderService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const scheduled = new Map<string, Notifications.NotificationTriggerInput>();
const THURSDAY_MORNING = new Date('2027-01-14T08:00');

function createService() {
  return createReminderService(() => THURSDAY_MORNING);
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduled.clear();
  native.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
    scheduled.set(identifier, trigger),
  );
  native.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...scheduled.keys()].map((identifier) => ({ identifier })),
  );
  native.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduled.delete(id));
  native.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduled.clear());
  native.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('schedule', () => {
  it('schedules one daily reminder on the app’s channel', async () => {
    await createService().schedule(9, { skipToday: false });

    expect([...scheduled.values()]).toEqual([
      { type: 'daily', hour: 9, minute: 0, channelId: 'daily-reminder' },
    ]);
  });

  it('replaces the daily reminder with every weekday but today’s, Sunday being 1', async () => {
    const reminders = createService();
    await reminders.schedule(9, { skipToday: false });

    await reminders.schedule(9, { skipToday: true });

    expect([...scheduled.values()].slice(0, 7)).toEqual([
      ...[1, 2, 3, 4, 6, 7].map((weekday) => expect.objectContaining({ type: 'weekly', weekday })),
      { type: 'date', date: new Date('2027-01-21T09:00'), channelId: 'daily-reminder' },
    ]);
  });

  it('schedules again a reminder that the system already lists', async () => {
    const reminders = createService();

    await reminders.schedule(9, { skipToday: false });
    await reminders.schedule(9, { skipToday: false });

    expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('keeps the old reminder when scheduling the new ones fails', async () => {
    const reminders = createService();
    await reminders.schedule(9, { skipToday: false });
    native.scheduleNotificationAsync.mockRejectedValue(new Error('Scheduling failed'));

    await expect(reminders.schedule(9, { skipToday: true })).rejects.toThrow('Scheduling failed');

    expect([...scheduled.keys()]).toEqual(['daily']);
  });

  it('leaves nothing scheduled when cancelled while scheduling', async () => {
    const reminders = createService();

    await Promise.all([reminders.schedule(9, { skipToday: true }), reminders.cancel()]);

    expect(scheduled.size).toBe(0);
  });
});

describe('permission', () => {
  it('creates a channel before the prompt, on Android only', async () => {
    let channelCountAtPrompt;
    native.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = native.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });

    await createService().permission({ shouldPrompt: true });

    expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
  });

  it.each([
    [{ status: 'granted', granted: true }, 'granted'],
    [{ status: 'denied', granted: true }, 'denied'],
    [{ status: 'undetermined', granted: false }, 'denied'],
  ])('reads %j as %s without a prompt', async (response, expected) => {
    native.getPermissionsAsync.mockResolvedValue(response);

    expect(await createService().permission({ shouldPrompt: false })).toBe(expected);
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('opens the app’s page in the phone’s settings', async () => {
    await createService().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('delivery', () => {
  it('shows a reminder that is due while the app is open', async () => {
    createService();
    const [handler] = native.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports a tap while the app is running', () => {
    const listener = jest.fn();
    createService().subscribeToTaps(listener);

    native.addNotificationResponseReceivedListener.mock.lastCall[0]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app only once', () => {
    native.getLastNotificationResponse.mockReturnValue({});
    native.clearLastNotificationResponse.mockImplementation(() =>
      native.getLastNotificationResponse.mockReturnValue(null),
    );
    const reminders = createService();
    const listener = jest.fn();

    reminders.subscribeToTaps(listener);
    reminders.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the tap listener on unsubscribing', () => {
    const remove = jest.fn();
    native.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    createService().subscribeToTaps(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
