import type { Adventure } from '@/domain/adventure';
import { createCompletedPick } from '@/domain/dailyPick';
import type { DateKey } from '@/domain/dates';
import { isDateLocked } from '@/domain/entitlement';
import { listEarnedMilestones } from '@/domain/milestones';
import {
  type Completion,
  getNextUpdatedAt,
  MILESTONE_TYPES,
  type MilestoneType,
} from '@/domain/records';
import { pickChangedFields, type Reflection } from '@/domain/reflection';
import { calculateStreak } from '@/domain/streak';
import type { TypedData } from '@/domain/syncRecord';

import type { SliceContext } from '../createSliceContext';

export interface NewCompletion {
  /** Created when the form opens, so that a repeated save updates one record. */
  id: string;
  date: DateKey;
  adventure: Adventure;
  reflection: Reflection;
}

export interface CompletionSlice {
  /** Resolves to the milestones that this completion reached. */
  completeAdventure: (completion: NewCompletion) => Promise<MilestoneType[]>;
  /** Saves the fields of `reflection` that differ from `completion`, the version that was opened. */
  editCompletion: (completion: Completion, reflection: Reflection) => Promise<void>;
  deleteCompletion: (completion: Completion) => Promise<void>;
}

export function createCompletionSlice(context: SliceContext): CompletionSlice {
  const { database, get, runExclusive, saveRecords } = context;

  function findCompletion(id: string): Completion | undefined {
    return get().history.completions.findLast((completion) => completion.id === id);
  }

  /** Returns `completion` with an `updatedAt` later than its stored version's. */
  function stampCompletion(completion: Completion, now: Date): TypedData {
    const stored = database.findRecord({ type: 'completion', id: completion.id, data: completion });
    const previousUpdatedAt = stored?.type === 'completion' ? stored.data.updatedAt : undefined;
    const updatedAt = getNextUpdatedAt(now, previousUpdatedAt);
    return { type: 'completion', data: { ...completion, updatedAt } };
  }

  async function saveEarnedMilestones(now: Date): Promise<MilestoneType[]> {
    const { history, milestones, today } = get();
    if (milestones.size === MILESTONE_TYPES.length) return [];
    const { longest } = calculateStreak(history.dates, today);
    const types = listEarnedMilestones(history, longest).filter((type) => !milestones.has(type));
    if (types.length === 0) return types;
    const reachedAt = now.toISOString();
    await saveRecords(
      types.map((type) => ({ type: 'milestone', data: { id: type, type, reachedAt } })),
    );
    return types;
  }

  return {
    completeAdventure: ({ id, date, adventure, reflection }) =>
      runExclusive(async () => {
        const now = get().refreshClock();
        const { dailyPicks, history } = get();
        // A retry that crosses the end of the grace period must not store the id under two dates.
        const saved = findCompletion(id);
        const createdAt = now.toISOString();
        const base = saved ?? {
          id,
          date,
          adventureId: adventure.id,
          kind: adventure.kind,
          createdAt,
        };
        const edits = [
          stampCompletion({ ...base, ...reflection, updatedAt: createdAt, deleted: false }, now),
        ];
        if (!history.completionsByDate.has(base.date)) {
          const pick = createCompletedPick({
            date,
            previous: dailyPicks.get(date),
            adventure,
            now,
          });
          edits.push({ type: 'dailyPick', data: pick });
        }
        await saveRecords(edits);
        return saveEarnedMilestones(now);
      }),

    editCompletion: (completion, reflection) =>
      runExclusive(() => {
        // Another phone may have changed the record while the form was open.
        const current = findCompletion(completion.id) ?? completion;
        const edited = { ...current, ...pickChangedFields(completion, reflection) };
        return saveRecords([stampCompletion(edited, get().refreshClock())]);
      }),

    deleteCompletion: (completion) =>
      runExclusive(async () => {
        const now = get().refreshClock();
        const { dailyPicks, history, isPremium, today } = get();
        if (isDateLocked(completion.date, today, isPremium)) {
          throw new Error(`completion.date ${completion.date} is outside the free history`);
        }
        const tombstone = { ...completion, deleted: true, mood: null, enjoyed: null, note: '' };
        const edits = [stampCompletion(tombstone, now)];
        const pick = dailyPicks.get(completion.date);
        const dateCompletions = history.completionsByDate.get(completion.date) ?? [];
        if (pick && dateCompletions.every(({ id }) => id === completion.id)) {
          const updatedAt = getNextUpdatedAt(now, pick.updatedAt);
          edits.push({ type: 'dailyPick', data: { ...pick, status: 'offered', updatedAt } });
        }
        await saveRecords(edits);
      }),
  };
}
