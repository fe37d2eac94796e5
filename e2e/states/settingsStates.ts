import { DOCUMENTS } from '@/constants/documents';

import { tap, tapButtons } from '../support/actions';
import { setStoreState, updateDevSettings } from '../support/devControls';
import {
  createHiddenRecord,
  createHistory,
  LONGEST_STEP_ADVENTURE,
  LONGEST_TITLE_ADVENTURE,
  SUBSCRIPTION,
} from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const WITH_HIDDEN_ADVENTURES = {
  records: [LONGEST_TITLE_ADVENTURE, LONGEST_STEP_ADVENTURE].map(createHiddenRecord),
};

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'Settings',
    navigate: (page) => tap(page, 'Settings'),
    expectedText: 'High contrast',
  },
  {
    name: 'Settings, reminder and download failures',
    seed: { devSettings: { shouldFailSharing: true, entitlement: SUBSCRIPTION } },
    async navigate(page) {
      await tapButtons(page, 'Settings', 'Download my data');
      await setStoreState(page, { reminderFailure: 'scheduleFailed' });
    },
    expectedText: 'could not update the reminder',
  },
  {
    name: 'Settings, delete dialog',
    seed: { records: createHistory(21) },
    navigate: (page) => tapButtons(page, 'Settings', 'Delete all my data'),
    expectedText: 'Not in any backup',
  },
  {
    name: 'Settings, delete failure',
    async navigate(page) {
      await updateDevSettings(page, { shouldFailWrites: true });
      await tapButtons(page, 'Settings', 'Delete all my data', 'Delete everything');
    },
    expectedText: 'Not everything could be deleted',
  },
  {
    name: 'Text size',
    navigate: (page) => tapButtons(page, 'Settings', /^Text size/),
    expectedText: 'How it looks',
  },
  {
    name: 'Appearance',
    navigate: (page) => tapButtons(page, 'Settings', /^Appearance/),
    expectedText: 'System follows',
  },
  {
    name: 'Read-aloud speed',
    navigate: (page) => tapButtons(page, 'Settings', /^Read-aloud speed/),
    expectedText: 'Hear a sample',
  },
  {
    name: 'What suits me',
    seed: WITH_HIDDEN_ADVENTURES,
    navigate: (page) => tapButtons(page, 'Settings', /^What suits me/),
    expectedText: 'See hidden adventures',
  },
  {
    name: 'Hidden adventures',
    seed: WITH_HIDDEN_ADVENTURES,
    navigate: (page) => tapButtons(page, 'Settings', /^Hidden adventures/),
    expectedText: 'Bring back',
  },
  {
    name: 'Hidden adventures, empty',
    navigate: (page) => tapButtons(page, 'Settings', /^Hidden adventures/),
    expectedText: 'Nothing is hidden',
  },
  {
    name: 'Subscription, active',
    seed: { devSettings: { entitlement: SUBSCRIPTION } },
    navigate: (page) => tapButtons(page, 'Settings', /^Daylark Plus/),
    expectedText: 'are open to you',
  },
  {
    name: 'Subscription, app store failure',
    async navigate(page) {
      await page.evaluate(() => {
        daylarkDev.services.browser.openSubscriptionManagement = () =>
          Promise.reject(new Error('No app store is installed'));
      });
      await tapButtons(page, 'Settings', /^Daylark Plus/, 'Manage in the app store');
    },
    expectedText: 'The app store could not be opened',
  },
  {
    name: 'Subscription, none and check failure',
    seed: { devSettings: { billingOutcome: 'error' } },
    navigate: (page) => tapButtons(page, 'Settings', /^Daylark Plus/),
    expectedText: 'could not be checked',
  },
  ...Object.values(DOCUMENTS).map(({ title, sections }): ScreenState => ({
    name: `Document, ${title}`,
    navigate: (page) => tapButtons(page, 'Settings', title),
    expectedText: sections[0]?.body ?? title,
  })),
];
