import type { Page } from '@playwright/test';

import { packs } from '@/catalogue';

import { fillField, tap } from '../support/actions';
import { findLongest, LONGEST_TITLE_ADVENTURE, SUBSCRIPTION } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const SUBSCRIBER = { devSettings: { entitlement: SUBSCRIPTION } };
const LONGEST_NAME_PACK = findLongest(packs, ({ name }) => name);

function openLibrary(page: Page): Promise<void> {
  return tap(page, 'Library', 'tab');
}

export const LIBRARY_STATES: ScreenState[] = [
  { name: 'Library, free', navigate: openLibrary, expectedText: 'Themed packs' },
  {
    name: 'Library, search for the longest title',
    seed: SUBSCRIBER,
    async navigate(page) {
      await openLibrary(page);
      await fillField(page, 'Search adventures', LONGEST_TITLE_ADVENTURE.title);
    },
    expectedText: /^\d+ adventures?$/,
  },
  {
    name: 'Library, no match',
    async navigate(page) {
      await openLibrary(page);
      await fillField(page, 'Search adventures', 'zzzz');
    },
    expectedText: 'No adventures match',
  },
  {
    name: 'Library, effort filter open',
    seed: SUBSCRIBER,
    async navigate(page) {
      await openLibrary(page);
      await tap(page, /^Effort filter/);
    },
    expectedText: 'How much effort?',
  },
  {
    name: 'Library, time filter open over filtered results',
    seed: SUBSCRIBER,
    async navigate(page) {
      await openLibrary(page);
      await tap(page, 'Creative', 'checkbox');
      await tap(page, /^Time filter/);
      await tap(page, '16 to 30 min', 'radio');
      await tap(page, /^Time filter/);
    },
    expectedText: 'How much time?',
  },
  {
    name: 'Pack',
    seed: SUBSCRIBER,
    async navigate(page) {
      await openLibrary(page);
      await tap(page, `${LONGEST_NAME_PACK.name} pack`);
    },
    expectedText: LONGEST_NAME_PACK.description,
  },
];
