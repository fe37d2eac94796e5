import type { Kind } from '@/domain/adventure';
import type { DateKey } from '@/domain/dates';
import { formatWeekdayDate } from '@/domain/formatting';

interface Day {
  date: DateKey;
  today: DateKey;
  /** The kind of the day's first completion. */
  kind?: Kind;
  isLocked?: boolean;
}

/** Returns a screen reader's sentence, such as "Tuesday 12 January, completed, social". */
export function describeDay({ date, today, kind, isLocked }: Day): string {
  return [
    formatWeekdayDate(date),
    date === today && 'today',
    kind && `completed, ${kind}`,
    isLocked && 'locked',
  ]
    .filter(Boolean)
    .join(', ');
}
