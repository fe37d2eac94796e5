import type { DateKey } from '@/domain/dates';
import { buildHistory, type History } from '@/domain/history';
import {
  type Completion,
  type DailyPick,
  DEFAULT_SETTINGS,
  type Milestone,
  type MilestoneType,
  type Settings,
} from '@/domain/records';

import type { StoredRecord } from './persistence/storageFormat';

/** The stored records, indexed for the screens. */
export interface RecordState {
  history: History;
  dailyPicks: ReadonlyMap<DateKey, DailyPick>;
  milestones: ReadonlyMap<MilestoneType, Milestone>;
  hiddenAdventureIds: ReadonlySet<string>;
  settings: Settings;
  /** Records of every type that are not yet backed up. */
  pendingRecordCount: number;
  /** Completions, deleted ones excluded, that are not yet backed up. */
  pendingCompletionCount: number;
}

export function buildRecordState(records: readonly StoredRecord[]): RecordState {
  const completions: Completion[] = [];
  const dailyPicks = new Map<DateKey, DailyPick>();
  const milestones = new Map<MilestoneType, Milestone>();
  const hiddenAdventureIds = new Set<string>();
  let settings = DEFAULT_SETTINGS;
  let pendingRecordCount = 0;
  let pendingCompletionCount = 0;

  for (const { type, data, isPending } of records) {
    if (isPending) pendingRecordCount += 1;
    switch (type) {
      case 'completion':
        completions.push(data);
        if (isPending && !data.deleted) pendingCompletionCount += 1;
        break;
      case 'dailyPick':
        dailyPicks.set(data.date, data);
        break;
      case 'milestone':
        milestones.set(data.type, data);
        break;
      case 'hiddenAdventure':
        if (data.hidden) hiddenAdventureIds.add(data.adventureId);
        break;
      case 'settings':
        settings = data;
    }
  }
  return {
    history: buildHistory(completions),
    dailyPicks,
    milestones,
    hiddenAdventureIds,
    settings,
    pendingRecordCount,
    pendingCompletionCount,
  };
}

/** Like `buildRecordState`, but keeps the indexes that `changes` cannot affect, sparing renders. */
export function updateRecordState(
  previous: RecordState,
  records: readonly StoredRecord[],
  changes: readonly StoredRecord[],
): RecordState {
  const next = buildRecordState(records);
  const changedTypes = new Set(changes.map(({ type }) => type));
  if (!changedTypes.has('completion')) next.history = previous.history;
  if (!changedTypes.has('dailyPick')) next.dailyPicks = previous.dailyPicks;
  if (!changedTypes.has('milestone')) next.milestones = previous.milestones;
  if (!changedTypes.has('hiddenAdventure')) next.hiddenAdventureIds = previous.hiddenAdventureIds;
  return next;
}
