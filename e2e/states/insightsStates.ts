import type { Page } from '@playwright/test';

import { tap } from '../support/actions';
import { createHistory, SUBSCRIPTION } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

function openInsights(page: Page): Promise<void> {
  return tap(page, 'Insights', 'tab');
}

export const INSIGHTS_STATES: ScreenState[] = [
  { name: 'Insights, sample', navigate: openInsights, expectedText: 'This is a sample' },
  {
    name: 'Insights, subscriber',
    seed: { records: createHistory(60), devSettings: { entitlement: SUBSCRIPTION } },
    navigate: openInsights,
    expectedText: 'Good or great',
  },
  {
    name: 'Insights, a week across two years',
    seed: { records: createHistory(60), devSettings: { entitlement: SUBSCRIPTION } },
    async navigate(page) {
      await openInsights(page);
      for (let weeksAgo = 0; weeksAgo < 3; weeksAgo += 1) await tap(page, 'Previous week');
    },
    expectedText: 'Movement that week',
  },
  {
    name: 'Insights, empty',
    seed: { devSettings: { entitlement: SUBSCRIPTION } },
    navigate: openInsights,
    expectedText: 'Keep going',
  },
];
