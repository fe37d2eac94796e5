import { FORMAT_VERSION, getDeviceValueKey } from '@/store/persistence/storageFormat';

import { tap, tapButtons } from '../support/actions';
import { setStoreState } from '../support/devControls';
import { COMPLETED_TODAY } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const FRESH_INSTALL = { isFreshInstall: true };

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'Launch, loading',
    navigate: (page) => setStoreState(page, { loadStatus: 'loading' }),
    expectedText: 'Opening Daylark',
  },
  {
    name: 'Launch, read failure',
    seed: { devSettings: { shouldFailReads: true } },
    expectedText: 'could not open your notes',
  },
  {
    name: 'Launch, newer storage format',
    seed: {
      storedValues: {
        [getDeviceValueKey('deviceSettings')]: JSON.stringify({ version: FORMAT_VERSION + 1 }),
      },
    },
    expectedText: 'Please update Daylark',
  },
  {
    name: 'Launch, error boundary',
    seed: {
      records: [
        ...COMPLETED_TODAY,
        // The Done card throws when it formats this date.
        { type: 'milestone', data: { id: 'firstDone', type: 'firstDone', reachedAt: 'invalid' } },
      ],
    },
    expectedText: 'Something went wrong',
  },
  { name: 'Onboarding, text size', seed: FRESH_INSTALL, expectedText: 'Step 1 of 4' },
  {
    name: 'Onboarding, what suits you',
    seed: FRESH_INSTALL,
    navigate: (page) => tap(page, 'Continue'),
    expectedText: 'Step 2 of 4',
  },
  {
    name: 'Onboarding, reminder on',
    seed: FRESH_INSTALL,
    async navigate(page) {
      await tapButtons(page, 'Continue', 'Continue');
      await tap(page, 'Daily reminder', 'switch');
    },
    expectedText: /^Around/,
  },
  {
    name: 'Onboarding, reminder denied',
    seed: { ...FRESH_INSTALL, devSettings: { notificationPermission: 'denied' } },
    async navigate(page) {
      await tapButtons(page, 'Continue', 'Continue');
      await tap(page, 'Daily reminder', 'switch');
    },
    expectedText: 'Your phone is blocking reminders',
  },
  {
    name: 'Onboarding, disclaimer',
    seed: FRESH_INSTALL,
    navigate: (page) => tapButtons(page, 'Continue', 'Continue', 'Continue'),
    expectedText: 'I understand',
  },
];
