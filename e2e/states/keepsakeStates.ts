import type { Page } from '@playwright/test';

import { tap, tapButtons } from '../support/actions';
import { COMPLETED_TODAY, createHistory } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const records = [...createHistory(21), ...COMPLETED_TODAY];
const FAILING_SHARING = { records, devSettings: { shouldFailSharing: true } };

async function openKeepsake(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await tap(page, 'Calendar', 'tab');
  await tapButtons(page, ...buttonNames);
}

export const KEEPSAKE_STATES: ScreenState[] = [
  {
    name: 'Share my week',
    seed: { records },
    navigate: (page) => openKeepsake(page, /^Share my week/),
    expectedText: 'My week of adventures',
  },
  {
    name: 'Share my week, empty',
    navigate: (page) => openKeepsake(page, /^Share my week/),
    expectedText: 'Nothing to share yet',
  },
  {
    name: 'Share my week, failure',
    seed: FAILING_SHARING,
    navigate: (page) => openKeepsake(page, /^Share my week/, 'Share this picture'),
    expectedText: 'could not be shared',
  },
  {
    name: 'Journal, with locked days',
    seed: { records },
    navigate: (page) => openKeepsake(page, /^Print my journal/),
    expectedText: 'prints the whole month',
  },
  {
    name: 'Journal, empty',
    navigate: (page) => openKeepsake(page, /^Print my journal/),
    expectedText: 'Nothing to print',
  },
  {
    name: 'Journal, failure',
    seed: FAILING_SHARING,
    navigate: (page) => openKeepsake(page, /^Print my journal/, 'Print'),
    expectedText: 'could not be made',
  },
];
