import { startTestStore, waitUntilIdle } from '@/testing/startTestStore';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

async function startWithReminder(permissionOutcome: 'granted' | 'denied' = 'granted') {
  const phone = await startTestStore();
  const { reminders } = phone.services;
  reminders.permissionOutcome = permissionOutcome;
  await phone.state.updateSettings({ reminderHour: 8 });
  await phone.state.setReminderOn(true);
  await waitUntilIdle();
  return { phone, reminders };
}

test('schedules the reminder when the switch is turned on', async () => {
  const { reminders } = await startWithReminder();

  expect(reminders.scheduled).toEqual({ hour: 8, skipToday: false });
});

test('cancels it when the switch is turned off', async () => {
  const { phone, reminders } = await startWithReminder();

  await phone.state.setReminderOn(false);
  await waitUntilIdle();

  expect(reminders.scheduled).toBeNull();
});

test('reschedules it when the hour changes', async () => {
  const { phone, reminders } = await startWithReminder();

  await phone.state.updateSettings({ reminderHour: 17 });
  await waitUntilIdle();

  expect(reminders.scheduled).toEqual({ hour: 17, skipToday: false });
});

test('reschedules it at launch, without prompting for permission', async () => {
  const { phone, reminders } = await startWithReminder();
  reminders.scheduled = null;
  const permission = jest.spyOn(reminders, 'permission');

  await phone.restart();

  expect(reminders.scheduled).toEqual({ hour: 8, skipToday: false });
  expect(permission.mock.calls).toEqual([[{ shouldPrompt: false }]]);
});

test('skips a completed day and continues on the next', async () => {
  const { phone, reminders } = await startWithReminder();

  await phone.complete();
  expect(reminders.scheduled).toEqual({ hour: 8, skipToday: true });

  await phone.resumeAt('2027-01-15T07:00:00');
  expect(reminders.scheduled).toEqual({ hour: 8, skipToday: false });
});

test("restores today's reminder when its completion is deleted", async () => {
  const { phone, reminders } = await startWithReminder();
  await phone.complete();

  await phone.state.deleteCompletion(phone.state.history.completions[0]);
  await waitUntilIdle();

  expect(reminders.scheduled?.skipToday).toBe(false);
});

const DENIED_STATE = {
  deviceSettings: { reminderOn: false },
  settings: { reminderHour: 8 },
  reminderFailure: 'permissionDenied',
};

test('leaves the switch off and keeps the hour when permission is denied', async () => {
  const { phone, reminders } = await startWithReminder('denied');

  expect(phone.state).toMatchObject(DENIED_STATE);
  expect(reminders.scheduled).toBeNull();
});

test('turns the switch off when permission was revoked in the background', async () => {
  const { phone, reminders } = await startWithReminder();
  reminders.permissionOutcome = 'denied';

  await phone.resumeAt('2027-01-14T10:00:00');

  expect(phone.state).toMatchObject(DENIED_STATE);
  expect(reminders.scheduled).toBeNull();
});

test('clears a failure to cancel once a retry succeeds', async () => {
  const phone = await startTestStore();
  jest.spyOn(phone.services.reminders, 'cancel').mockRejectedValueOnce(new Error('Unavailable'));
  await phone.state.refreshReminder();

  await phone.state.refreshReminder();

  expect(phone.state.reminderFailure).toBeNull();
});

test('reports a failure to schedule, without failing the save that caused it', async () => {
  const { phone, reminders } = await startWithReminder();
  jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('Alarm service unavailable'));

  expect(await phone.complete()).toEqual(['firstDone']);
  expect(phone.state.reminderFailure).toBe('scheduleFailed');
});
