import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A local calendar date, `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DateKey = string;
/** A calendar month, `YYYY-MM`. */
export type MonthKey = string;

export const DAYS_IN_WEEK = 7;

export function toDateKey(instant: Date): DateKey {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the first local instant of `date`. */
export function parseDateKey(date: DateKey): Date {
  return parseISO(date);
}

export function isDateKey(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseDateKey(value));
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(date), dayCount));
}

/** Returns the calendar days from 1970-01-01 to `date`. */
export function toDayNumber(date: DateKey): number {
  // Date.parse reads the key as UTC, where no day is shortened by a clock change. The streak calls
  // this once per date in the history, where parsing to local time is too slow.
  return Date.parse(date) / millisecondsInDay;
}

/** Returns the calendar days from `start` to `end`, negative if `end` is earlier. */
export function countDaysBetween(start: DateKey, end: DateKey): number {
  return toDayNumber(end) - toDayNumber(start);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: DateKey): DateKey {
  return toDateKey(startOfISOWeek(parseDateKey(date)));
}

export function listDates(start: DateKey, dayCount: number): DateKey[] {
  const startInstant = parseDateKey(start);
  return Array.from({ length: dayCount }, (_, index) => toDateKey(addDays(startInstant, index)));
}

export function listWeekDates(date: DateKey): DateKey[] {
  return listDates(getWeekStart(date), DAYS_IN_WEEK);
}

export function toMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return toMonthKey(toDateKey(addMonths(parseISO(month), monthCount)));
}

export function listMonthDates(month: MonthKey): DateKey[] {
  return listDates(`${month}-01`, getDaysInMonth(parseISO(month)));
}

/** Returns the Monday-to-Sunday rows of `month`, with `null` for cells outside it. */
export function buildMonthGrid(month: MonthKey): (DateKey | null)[][] {
  const weekStarts = new Set(listMonthDates(month).map(getWeekStart));
  return [...weekStarts].map((weekStart) =>
    listWeekDates(weekStart).map((date) => (toMonthKey(date) === month ? date : null)),
  );
}
