import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { DAYS_IN_WEEK } from './dates';

/**
 * An `id` is the same in every schedule, so scheduling again replaces the earlier request.
 * `dayIndex` 0 is Sunday, as in `Date.getDay`.
 */
export type ReminderTrigger = { id: string } & (
  | { type: 'daily'; hour: number }
  | { type: 'weekly'; hour: number; dayIndex: number }
  | { type: 'date'; date: Date }
);

export interface ReminderSchedule {
  hour: number;
  skipToday: boolean;
  now: Date;
}

/** With the six weekly triggers, this stays far below the 64 requests that iOS keeps. */
const DATE_TRIGGER_COUNT = 12;

/**
 * Returns the triggers for one reminder a day at the local `hour`. A repeating trigger cannot skip
 * an occurrence, so skipping today takes a weekly trigger for each other weekday and single dates
 * for this one. If the app stays unopened past those dates, six reminders a week continue.
 */
export function listReminderTriggers({
  hour,
  skipToday,
  now,
}: ReminderSchedule): ReminderTrigger[] {
  const getReminderTime = (day: Date): Date => setHours(startOfDay(day), hour);
  if (!skipToday || getReminderTime(now) <= now) return [{ id: 'daily', type: 'daily', hour }];

  const weeklyTriggers = Array.from({ length: DAYS_IN_WEEK }, (_, dayIndex) => dayIndex)
    .filter((dayIndex) => dayIndex !== now.getDay())
    .map((dayIndex): ReminderTrigger => ({
      id: `weekly-${dayIndex}`,
      type: 'weekly',
      hour,
      dayIndex,
    }));
  const dateTriggers = Array.from({ length: DATE_TRIGGER_COUNT }, (_, index): ReminderTrigger => ({
    id: `date-${index}`,
    type: 'date',
    date: getReminderTime(addWeeks(now, index + 1)),
  }));
  return [...weeklyTriggers, ...dateTriggers];
}
