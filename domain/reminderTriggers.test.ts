import { setTimeZone } from '@/testing/setTimeZone';

import { type DateKey, listDates, parseDateKey, toDateKey } from './dates';
import { listReminderTriggers, type ReminderTrigger } from './reminderTriggers';

const THURSDAY = '2027-01-14';

function countReminders(triggers: ReminderTrigger[], date: DateKey): number {
  return triggers.filter((trigger) => {
    if (trigger.type === 'date') return toDateKey(trigger.date) === date;
    return trigger.type === 'daily' || trigger.dayIndex === parseDateKey(date).getDay();
  }).length;
}

function listTriggersAfterCompletion(time = `${THURSDAY}T08:00`): ReminderTrigger[] {
  return listReminderTriggers({ hour: 9, skipToday: true, now: new Date(time) });
}

it('uses one daily trigger while today is not completed', () => {
  const now = new Date(`${THURSDAY}T08:00`);

  expect(listReminderTriggers({ hour: 9, skipToday: false, now })).toEqual([
    { id: 'daily', type: 'daily', hour: 9 },
  ]);
});

it('uses one daily trigger when today is completed after the hour', () => {
  expect(listTriggersAfterCompletion(`${THURSDAY}T09:01`)).toEqual([
    { id: 'daily', type: 'daily', hour: 9 },
  ]);
});

it('has no reminder on a completed day', () => {
  expect(countReminders(listTriggersAfterCompletion(), THURSDAY)).toBe(0);
});

it('has exactly one reminder on each of the 90 days after a completed day', () => {
  const triggers = listTriggersAfterCompletion();

  const counts = listDates('2027-01-15', 90).map((date) => countReminders(triggers, date));

  expect(counts).toEqual(Array(90).fill(1));
});

it('still has six reminders a week after a year', () => {
  const triggers = listTriggersAfterCompletion();

  const counts = listDates('2028-01-10', 7).map((date) => countReminders(triggers, date));

  expect(counts).toEqual([1, 1, 1, 0, 1, 1, 1]);
});

it('uses 18 distinct ids, within the limit of 64 on iOS', () => {
  expect(new Set(listTriggersAfterCompletion().map(({ id }) => id)).size).toBe(18);
});

it.each([
  ['America/Los_Angeles', '2027-03-07T08:00'],
  ['Europe/London', '2027-10-24T08:00'],
  ['America/Santiago', '2027-08-29T08:00'],
])('keeps the local hour across a clock change in %s', (timeZone, time) => {
  setTimeZone(timeZone);

  const hours = listTriggersAfterCompletion(time).flatMap((trigger) =>
    trigger.type === 'date' ? [trigger.date.getHours()] : [],
  );

  expect(hours).toEqual(Array(12).fill(9));
});
