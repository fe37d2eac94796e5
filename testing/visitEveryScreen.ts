import { act } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from './renderApp';
import { openTab, pressInOrder } from './screenActions';
import { createCompletionRecord, createHiddenRecord, createPickRecord } from './screenRecords';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Renders a free guest's app with the records that `visitEveryScreen` needs. */
export function renderAppForVisits() {
  return renderApp({
    records: [
      createPickRecord('march-in-your-chair'),
      createCompletionRecord('2027-01-12', { mood: 'good', note: 'Lovely walk' }),
      createHiddenRecord('three-old-riddles'),
    ],
  });
}

/** Starts on Today, and calls `inspect` on every screen and on the Calendar's delete dialog. */
export async function visitEveryScreen({ services, store }: App, inspect: () => void) {
  async function visit(...buttonNames: (string | RegExp)[]) {
    for (const name of buttonNames) {
      await press(name);
      inspect();
    }
  }

  async function visitAndReturn(...buttonNames: (string | RegExp)[]) {
    await visit(...buttonNames);
    await pressInOrder(...buttonNames.map(() => 'Back'));
  }

  async function visitTab(name: Parameters<typeof openTab>[0]) {
    await openTab(name);
    inspect();
  }

  inspect();
  await visitAndReturn('Start', 'Guide me step by step');
  await pressInOrder('Start');
  await visit('Mark complete', 'Save');

  await visitTab('Insights');
  await visit('See Daylark Plus', 'Start 7-day free trial', 'Continue');
  await visitTab('Library');
  await visitAndReturn('Garden pack');

  await visitTab('Calendar');
  await visitAndReturn('Edit March in your chair');
  await visit('Delete March in your chair');
  await pressInOrder('Keep it', 'Wednesday, January 13');
  for (const name of ['I did this yesterday', 'Share my week', 'Print my journal']) {
    await visitAndReturn(name);
  }

  await visit('Settings');
  for (const name of [
    'Text size',
    'Appearance',
    'Read-aloud speed',
    'What suits me',
    'Hidden adventures',
    'Daylark Plus',
    'Privacy',
  ]) {
    await visitAndReturn(name);
  }

  await visit('Account');
  await visitAndReturn(/^Create/);
  await visitAndReturn(/^(Sign in|I already have)/, 'I have forgotten my password');
  jest.mocked(services.syncApi.restore).mockReturnValue(new Promise(() => {}));
  act(() => store.getState().setUser({ id: 'user-1', email: 'ada@example.com' }));
  await advanceTime();
  inspect();
  await visitAndReturn('Delete account');

  await pressInOrder('Back', 'Delete all my data');
  await visit('Delete everything', 'Continue', 'Continue', 'Continue');
}
