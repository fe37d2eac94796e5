import { type DateKey, type MonthKey, toDateKey } from './dates';

/**
 * Returns a function that formats an ISO string in the phone's locale. It reads and writes UTC, so
 * the result is right even if the time zone changes after the formatter is created.
 */
function createFormatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (isoText) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(new Date(isoText));
  };
}

/** "Thursday 14 January" */
export const formatWeekdayDate = createFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
/** "14 January" */
export const formatDayMonth = createFormatter({ day: 'numeric', month: 'long' });
/** "14 January 2027" */
export const formatFullDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' });
/** "Thursday" */
export const formatWeekday = createFormatter({ weekday: 'long' });

const formatShortDate = createFormatter({ day: 'numeric', month: 'short' });
const formatMonthYear = createFormatter({ month: 'long', year: 'numeric' });
const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });

/** "January 2027" */
export function formatMonth(month: MonthKey): string {
  return formatMonthYear(`${month}-01`);
}

/** "11 Jan to 17 Jan" */
export function formatDateRange(start: DateKey, end: DateKey): string {
  return `${formatShortDate(start)} to ${formatShortDate(end)}`;
}

/** Formats the local date of an ISO timestamp, as "14 January 2027". */
export function formatTimestampDate(timestamp: string): string {
  return formatFullDate(toDateKey(new Date(timestamp)));
}

/** "9:00" or "9:00 AM" */
export function formatHour(hour: number): string {
  return formatTime(new Date(Date.UTC(2000, 0, 1, hour)).toISOString());
}

/** Formats the local time of an ISO timestamp, as "9:30" or "9:30 AM". */
export function formatTimestampTime(timestamp: string): string {
  const time = new Date(timestamp);
  return formatTime(
    new Date(Date.UTC(2000, 0, 1, time.getHours(), time.getMinutes())).toISOString(),
  );
}

/** "1 day", "2 days" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
