import type { Page } from '@playwright/test';

import { adventures } from '@/catalogue';
import { shiftDate } from '@/domain/dates';
import { RECORDS_KEY_PREFIX } from '@/store/persistence/storageFormat';

import { tap, tapButtons } from '../support/actions';
import { updateDevSettings } from '../support/devControls';
import {
  COMPLETED_TODAY,
  createCompletionRecord,
  createHiddenRecord,
  createHistory,
  createPickRecord,
  LONGEST_NOTE,
  LONGEST_TITLE_ADVENTURE,
  TODAY,
} from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const ALL_GENTLE_HIDDEN = adventures
  .filter(({ effort }) => effort === 'gentle')
  .map(createHiddenRecord);

async function saveAfterMidnight(page: Page): Promise<void> {
  await tapButtons(page, 'Start', 'Mark complete');
  await page.clock.setSystemTime(`${shiftDate(TODAY, 1)}T00:10:00Z`);
  await tap(page, 'Save');
}

export const TODAY_STATES: ScreenState[] = [
  { name: 'Today, first day', expectedText: 'Your streak starts here' },
  {
    name: 'Today, longest title',
    seed: { records: [...createHistory(21), createPickRecord(LONGEST_TITLE_ADVENTURE)] },
    expectedText: LONGEST_TITLE_ADVENTURE.title,
  },
  {
    name: 'Today, swapped',
    navigate: (page) => tap(page, 'Swap'),
    expectedText: 'Back to the last one',
  },
  {
    name: 'Today, done with the longest note',
    seed: { records: [...createHistory(21), ...COMPLETED_TODAY] },
    expectedText: LONGEST_NOTE,
  },
  {
    name: 'Today, done with an adventure that the catalogue lacks',
    seed: {
      records: [createCompletionRecord({ ...LONGEST_TITLE_ADVENTURE, id: 'unknown' }, TODAY)],
    },
    expectedText: /^An adventure$/,
  },
  {
    name: 'Today, milestone toast',
    navigate: (page) => tapButtons(page, 'Start', 'Mark complete', 'Save'),
    expectedText: 'Milestone reached',
  },
  {
    name: 'Today, milestone toast after midnight',
    navigate: saveAfterMidnight,
    expectedText: 'You began before midnight',
  },
  {
    name: 'Today, saved for yesterday toast',
    seed: { records: createHistory(21) },
    navigate: saveAfterMidnight,
    expectedText: 'Saved for yesterday',
  },
  {
    name: 'Today, welcome back',
    seed: { records: createHistory(21, shiftDate(TODAY, -10)) },
    expectedText: 'Welcome back',
  },
  {
    name: 'Today, nothing fits',
    seed: { records: ALL_GENTLE_HIDDEN },
    expectedText: 'Nothing else fits',
  },
  {
    name: 'Today, nothing fits dialog',
    seed: { records: ALL_GENTLE_HIDDEN },
    async navigate(page) {
      await tap(page, 'Steady', 'radio');
      await tap(page, 'Gentle', 'radio');
    },
    expectedText: 'Not now',
  },
  {
    name: 'Today, write failure',
    seed: { devSettings: { shouldFailWrites: true } },
    expectedText: 'Today’s adventure could not be saved',
  },
  {
    name: 'Today, write failure toast',
    async navigate(page) {
      await updateDevSettings(page, { shouldFailWrites: true });
      await tap(page, 'Swap');
    },
    expectedText: 'That was not saved',
  },
  {
    name: 'Today, corrupt data notice',
    seed: { storedValues: { [`${RECORDS_KEY_PREFIX}2025-12`]: '{' } },
    expectedText: 'could not be read',
  },
];
