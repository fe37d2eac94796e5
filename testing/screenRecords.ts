import { getAdventure } from '@/catalogue/getAdventure';
import { createOfferedPick } from '@/domain/dailyPick';
import {
  type Completion,
  DEFAULT_SETTINGS,
  type MilestoneType,
  type Settings,
} from '@/domain/records';
import type { TypedData } from '@/domain/syncRecord';

import { createCompletion } from './createCompletion';

/** The date of `DEFAULT_TEST_TIME`, a Thursday. */
export const TODAY = '2027-01-14';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

export function createCompletionRecord(
  date: string,
  { adventureId = 'front-door-safari', ...overrides }: Partial<Completion> = {},
): TypedData {
  const { kind } = getAdventure(adventureId);
  return { type: 'completion', data: createCompletion(date, { adventureId, kind, ...overrides }) };
}

export function createPickRecord(adventureId: string, date = TODAY): TypedData {
  const adventure = getAdventure(adventureId);
  const now = new Date(UPDATED_AT);
  return {
    type: 'dailyPick',
    data: createOfferedPick({ date, previous: undefined, adventure, now }),
  };
}

export function createSettingsRecord(changes: Partial<Settings>): TypedData {
  return { type: 'settings', data: { ...DEFAULT_SETTINGS, ...changes, updatedAt: UPDATED_AT } };
}

export function createMilestoneRecord(type: MilestoneType, date: string): TypedData {
  const reachedAt = new Date(`${date}T08:00:00`).toISOString();
  return { type: 'milestone', data: { id: type, type, reachedAt } };
}

export function createHiddenRecord(adventureId: string): TypedData {
  return { type: 'hiddenAdventure', data: { adventureId, hidden: true, updatedAt: UPDATED_AT } };
}
