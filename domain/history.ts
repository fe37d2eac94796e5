import { type Kind, KINDS } from './adventure';
import { type DateKey, listWeekDates } from './dates';
import type { Completion } from './records';

/** An index of the completions that are not deleted. */
export interface History {
  /** Oldest first. */
  completions: readonly Completion[];
  /** Each date's first completion, then its extras. */
  completionsByDate: ReadonlyMap<DateKey, readonly Completion[]>;
  /** The dates that have a completion, oldest first. */
  dates: readonly DateKey[];
}

function compareCompletions(first: Completion, second: Completion): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function buildHistory(allCompletions: Iterable<Completion>): History {
  const completions = [...allCompletions]
    .filter(({ deleted }) => !deleted)
    .sort(compareCompletions);
  const completionsByDate = new Map<DateKey, Completion[]>();
  for (const completion of completions) {
    const dateCompletions = completionsByDate.get(completion.date);
    if (dateCompletions) dateCompletions.push(completion);
    else completionsByDate.set(completion.date, [completion]);
  }
  return { completions, completionsByDate, dates: [...completionsByDate.keys()] };
}

export function listCompletions(history: History, dates: readonly DateKey[]): Completion[] {
  return dates.flatMap((date) => history.completionsByDate.get(date) ?? []);
}

export function listWeekCompletions(history: History, date: DateKey): Completion[] {
  return listCompletions(history, listWeekDates(date));
}

export function countByKind(items: readonly { kind: Kind }[]): Record<Kind, number> {
  const counts = { physical: 0, mental: 0, social: 0, creative: 0 };
  for (const { kind } of items) counts[kind] += 1;
  return counts;
}

/** Returns the distinct kinds among `items`. For a week's completions, this is the dial. */
export function listKinds(items: readonly { kind: Kind }[]): Kind[] {
  return KINDS.filter((kind) => items.some((item) => item.kind === kind));
}
