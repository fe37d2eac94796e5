import type { Page } from '@playwright/test';

import { tap, tapButtons } from '../support/actions';
import {
  COMPLETED_TODAY,
  createHistory,
  createPickRecord,
  LONGEST_TITLE_ADVENTURE,
  SUBSCRIPTION,
  YESTERDAY,
} from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const YESTERDAY_LABEL = /^Wednesday,? 21 January/;
const YESTERDAY_OFF = {
  records: [...createHistory(5, YESTERDAY), createPickRecord(LONGEST_TITLE_ADVENTURE, YESTERDAY)],
};

async function openCalendar(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await tap(page, 'Calendar', 'tab');
  await tapButtons(page, ...buttonNames);
}

export const CALENDAR_STATES: ScreenState[] = [
  {
    name: 'Calendar, empty',
    navigate: openCalendar,
    expectedText: 'Your first tick will appear here',
  },
  {
    name: 'Calendar, locked days, the longest note and an extra',
    seed: { records: [...createHistory(21), ...COMPLETED_TODAY] },
    navigate: openCalendar,
    expectedText: /^Extra$/,
  },
  {
    name: 'Calendar, the longest month name for a subscriber',
    seed: { records: createHistory(150), devSettings: { entitlement: SUBSCRIPTION } },
    navigate: (page) => openCalendar(page, ...Array<string>(4).fill('Previous month')),
    expectedText: 'September 2025',
  },
  {
    name: 'Calendar, a day off yesterday',
    seed: YESTERDAY_OFF,
    navigate: (page) => openCalendar(page, YESTERDAY_LABEL),
    expectedText: 'I did this yesterday',
  },
  {
    name: 'Calendar, delete dialog',
    seed: { records: COMPLETED_TODAY },
    navigate: (page) => openCalendar(page, `Delete ${LONGEST_TITLE_ADVENTURE.title}`),
    expectedText: 'Delete this adventure?',
  },
  {
    name: 'Backdate',
    seed: YESTERDAY_OFF,
    navigate: (page) => openCalendar(page, YESTERDAY_LABEL, 'I did this yesterday'),
    expectedText: 'That day’s adventure',
  },
];
