import { screen } from '@testing-library/react-native';

import { adventures } from '@/catalogue';
import { createTestServices } from '@/testing/createTestServices';
import { resumeAt, advanceClockTo } from '@/testing/phoneSystem';
import { enterText, press, renderApp } from '@/testing/renderApp';
import {
  doubleTap,
  failWrites,
  getOfferedAdventure,
  getScreenTitle,
  pressInOrder,
} from '@/testing/screenActions';
import {
  createCompletionRecord,
  createHiddenRecord,
  createPickRecord,
  TODAY,
} from '@/testing/screenRecords';
import { setTimeZone } from '@/testing/setTimeZone';

const SAFARI_PICK = createPickRecord('front-door-safari');

function hideGentleAdventuresExcept(keptId: string | null) {
  return adventures
    .filter(({ id, effort }) => effort === 'gentle' && id !== keptId)
    .map(({ id }) => createHiddenRecord(id));
}

describe('the card', () => {
  it('shows the kind, title, effort, minutes and why line', async () => {
    await renderApp({ records: [SAFARI_PICK] });

    expect(screen.getByTestId('today-card')).toHaveTextContent(
      /Physical.*Front door safari.*Gentle.*15 minutes.*A small search gets you out/,
    );
  });

  it('keeps its adventure when the selected effort is tapped', async () => {
    await renderApp({ records: [SAFARI_PICK] });

    await press('Gentle', 'radio');

    expect(getOfferedAdventure().id).toBe('front-door-safari');
  });

  it('opens one Detail on a double tap of Start, and nothing under the second tap', async () => {
    await renderApp({ records: [SAFARI_PICK] });

    await doubleTap('Start', 'Guide me step by step');
    expect(screen.queryByText('Safety first')).not.toBeOnTheScreen();
    await press('Back');

    expect(getScreenTitle()).toBe('Good morning');
  });

  it('links to the setting when no adventure is eligible', async () => {
    await renderApp({ records: hideGentleAdventuresExcept(null) });
    expect(screen.getByText('Nothing else fits')).toBeOnTheScreen();

    await press('What suits me');

    expect(screen.getByRole('button', { name: 'See hidden adventures' })).toBeOnTheScreen();
  });
});

describe('Swap', () => {
  it('swaps once on a double tap', async () => {
    const { store } = await renderApp();

    await doubleTap('Swap');

    expect(store.getState().dailyPicks.get(TODAY)?.swapCount).toBe(1);
  });

  it('is undone once by "Back to the last one"', async () => {
    await renderApp({ records: [SAFARI_PICK] });

    await pressInOrder('Swap', 'Back to the last one');

    expect(getOfferedAdventure().id).toBe('front-door-safari');
    expect(screen.queryByText('Back to the last one')).not.toBeOnTheScreen();
  });

  it('offers no undo after a change of effort', async () => {
    await renderApp();

    await press('Steady', 'radio');

    expect(screen.queryByText('Back to the last one')).not.toBeOnTheScreen();
  });

  it('keeps the card and says so when the write fails', async () => {
    const { services } = await renderApp({ records: [SAFARI_PICK] });
    failWrites(services);

    await press('Swap');

    expect(getOfferedAdventure().id).toBe('front-door-safari');
    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  });

  it('says why when nothing else is eligible', async () => {
    await renderApp({ records: hideGentleAdventuresExcept('front-door-safari') });

    await press('Swap');

    expect(getScreenTitle()).toBe('Nothing else fits');
  });
});

describe('a completed day', () => {
  it('hides Swap and the effort chips', async () => {
    await renderApp({ records: [createCompletionRecord(TODAY)] });

    expect(screen.getByText('Done today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Swap' })).not.toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('records "Do another" as an extra that counts for the dial', async () => {
    await renderApp({ records: [createCompletionRecord(TODAY)] });

    await press('Do another');
    await enterText('Search adventures', 'teapot');
    await pressInOrder('Sketch your teapot', 'Mark complete', 'Save');

    expect(screen.getByTestId('done-card')).toHaveTextContent(/Front door safari.*1 extra today/);
    expect(screen.getByLabelText('2 of 4 kinds this week: Physical, Creative')).toBeOnTheScreen();
  });
});

describe('the streak', () => {
  it('welcomes back a user at 0 with the longest streak and the total', async () => {
    const dates = ['2026-12-20', '2027-01-04', '2027-01-05'];
    await renderApp({ records: dates.map((date) => createCompletionRecord(date)) });

    expect(
      screen.getByLabelText(
        'Welcome back. Your longest streak is 2 days, with 3 adventures so far.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the date', () => {
  it('changes at midnight in the foreground', async () => {
    const { services } = await renderApp({ records: [createCompletionRecord(TODAY)] });

    await advanceClockTo(services, '2027-01-15T00:00:00');

    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('changes on return to the foreground', async () => {
    const { services } = await renderApp({ records: [createCompletionRecord(TODAY)] });

    await resumeAt(services, '2027-01-15T07:00:00');

    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('reuses its pick when it comes round again', async () => {
    const { services } = await renderApp({ records: [SAFARI_PICK] });
    await resumeAt(services, '2027-01-15T00:30:00');

    await resumeAt(services, '2027-01-14T22:00:00');

    expect(getOfferedAdventure().id).toBe('front-door-safari');
  });

  it('is the local one for a completion at 19:00 in America/Chicago', async () => {
    setTimeZone('America/Chicago');
    const services = createTestServices({ now: '2027-01-15T01:00:00Z' });
    await renderApp({ services, records: [SAFARI_PICK] });

    await pressInOrder('Start', 'Mark complete', 'Save');

    expect(
      screen.getByLabelText('Thursday, January 14, today, completed, physical'),
    ).toBeOnTheScreen();
  });

  it('leaves Monday’s dial at 0 after a completion on Sunday, in the en-US locale', async () => {
    await renderApp({
      services: createTestServices({ now: '2027-01-11T09:00:00' }),
      records: [createCompletionRecord('2027-01-10')],
    });

    expect(screen.getByRole('img', { name: '0 of 4 kinds this week' })).toBeOnTheScreen();
  });
});
