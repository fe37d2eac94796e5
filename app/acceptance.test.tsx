import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { createTestServices } from '@/testing/createTestServices';
import { resumeAt } from '@/testing/phoneSystem';
import { enterText, press, renderApp } from '@/testing/renderApp';
import {
  getOfferedAdventure,
  getScreenTitle,
  listAdventureRows,
  NOTE_LABEL,
  openTab,
  pressInOrder,
  TAB_ROLE,
} from '@/testing/screenActions';
import {
  createCompletionRecord,
  createPickRecord,
  createSettingsRecord,
} from '@/testing/screenRecords';
import { renderAppForVisits, visitEveryScreen } from '@/testing/visitEveryScreen';

it('acceptance 1: accepting the disclaimer shows one adventure on Today', async () => {
  await renderApp({ isOnboarded: false });

  await pressInOrder('Continue', 'Continue', 'Continue', 'I understand');

  expect(screen.getByRole(TAB_ROLE, { name: 'Today' })).toBeSelected();
  expect(screen.getAllByRole('button', { name: 'Start' })).toHaveLength(1);
  expect(getOfferedAdventure()).toMatchObject({ effort: 'gentle', packId: null });
});

it('acceptance 2: Swap replaces the physical adventure that the week lacks', async () => {
  await renderApp({
    reduceMotion: false,
    records: [
      createCompletionRecord('2027-01-11', { adventureId: 'three-old-riddles' }),
      createCompletionRecord('2027-01-12', { adventureId: 'call-an-old-friend' }),
      createCompletionRecord('2027-01-13', { adventureId: 'sketch-your-teapot' }),
    ],
  });
  const firstAdventure = getOfferedAdventure();
  expect(firstAdventure.kind).toBe('physical');

  await press('Swap');

  expect(getOfferedAdventure().id).not.toBe(firstAdventure.id);
});

it('acceptance 3: tapping Gentle picks a gentle adventure', async () => {
  await renderApp({ records: [createSettingsRecord({ defaultEffort: 'challenge' })] });
  expect(getOfferedAdventure().effort).toBe('challenge');

  await press('Gentle', 'radio');

  expect(getOfferedAdventure().effort).toBe('gentle');
  expect(screen.getByRole('radio', { name: 'Gentle' })).toBeChecked();
});

it('acceptance 4: completing ticks today on the week strip and the Calendar, with a dial and streak of 1', async () => {
  await renderApp({ records: [createPickRecord('front-door-safari')], reduceMotion: false });

  await pressInOrder('Start', 'Mark complete');
  await press('Good', 'radio');
  await enterText(NOTE_LABEL, 'Lovely walk');
  await press('Save');

  const tickedDay = 'Thursday, January 14, today, completed, physical';
  expect(screen.getByRole('img', { name: tickedDay })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '1 of 4 kinds this week: Physical' })).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();

  await openTab('Calendar');

  expect(screen.getByRole('button', { name: `${tickedDay}, selected` })).toBeOnTheScreen();
  expect(screen.getByText('Felt good')).toBeOnTheScreen();
  expect(screen.getByText('“Lovely walk”')).toBeOnTheScreen();
});

it('acceptance 5: the streak bridges one missed day and resets after two', async () => {
  const { services } = await renderApp({
    services: createTestServices({ now: '2027-01-13T18:00:00' }),
    records: [createCompletionRecord('2027-01-11'), createCompletionRecord('2027-01-13')],
  });
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();

  await resumeAt(services, '2027-01-16T09:00:00');

  expect(screen.queryByText(/-day streak/)).not.toBeOnTheScreen();
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

it('acceptance 6: a day 20 days ago is greyed out for a free user and opens the Paywall', async () => {
  await renderApp({ records: [createCompletionRecord('2026-12-25')] });
  await openTab('Calendar');
  await press('Previous month');
  const day = screen.getByRole('button', { name: 'Friday, December 25, locked' });
  const fills = day.findAll(() => true).map(({ props }) => StyleSheet.flatten(props.style));
  expect(fills).toContainEqual(
    expect.objectContaining({ backgroundColor: PALETTES.light.surfaceLocked }),
  );

  await press('Friday, December 25, locked');

  expect(screen.getByRole('button', { name: 'Start 7-day free trial' })).toBeOnTheScreen();
});

it('acceptance 7: the effort filter opens the Paywall, and a purchase unlocks it and the packs', async () => {
  await renderApp();
  await openTab('Library');

  await press('Effort filter, locked');
  expect(getScreenTitle()).toBe('Daylark Plus');
  await pressInOrder('Start 7-day free trial', 'Continue');

  expect(screen.getByLabelText('Garden pack')).toBeOnTheScreen();
  await press('Challenge', 'radio');
  expect(listAdventureRows()).toEqual(Array(8).fill(expect.stringContaining(', Challenge, ')));
});

it('acceptance 8: Insights shows 90 physical minutes as 90/150 at 60%', async () => {
  await renderApp({
    isPremium: true,
    records: [
      createCompletionRecord('2027-01-11', { minutes: 60 }),
      createCompletionRecord('2027-01-12', { minutes: 30 }),
      createCompletionRecord('2027-01-13', { minutes: 45, adventureId: 'three-old-riddles' }),
    ],
  });

  await openTab('Insights');

  const name = 'Movement this week: 90 of 150 minutes, 60%';
  expect(screen.getByRole('progressbar', { name })).toHaveTextContent(/90\/ 150 min60%/);
});

it('acceptance 9: a reminder at 8 with permission denied turns off and shows guidance', async () => {
  const { services } = await renderApp();
  services.reminders.permissionOutcome = 'denied';
  await pressInOrder('Settings', 'Earlier reminder');

  await press('Daily reminder', 'switch');

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByText(/allow notifications for Daylark/)).toBeOnTheScreen();
  expect(screen.getByText('8:00 AM')).toBeOnTheScreen();
  expect(services.reminders.scheduled).toBeNull();
});

// Jest has no layout, so clipping itself is measured by the end-to-end tests.
it('acceptance 10: every screen re-renders at Extra large with high contrast, with no line limit', async () => {
  const app = await renderAppForVisits();
  await pressInOrder('Settings', 'Text size');
  await press('Extra large', 'radio');
  await press('Back');
  await press('High contrast', 'switch');
  await press('Back');
  expect(screen.getByText(getOfferedAdventure().why)).toHaveStyle({ fontSize: 28 });

  const titleColors = new Set<unknown>();
  const lineLimits = new Set<unknown>();
  await visitEveryScreen(app, () => {
    // The last visits follow "Delete all my data", which resets the display settings.
    if (!app.store.getState().deviceSettings.disclaimerAccepted) return;
    const [title] = screen.getAllByRole('heading');
    titleColors.add(StyleSheet.flatten(title!.props.style).color);
    for (const { props } of screen.getAllByText(/./)) lineLimits.add(props.numberOfLines);
  });

  expect([...titleColors]).toEqual(['#000000']);
  expect([...lineLimits]).toEqual([undefined]);
});

it('acceptance 12: a how-to link shows "Needs internet" while offline', async () => {
  const { services } = await renderApp({ records: [createPickRecord('march-in-your-chair')] });
  act(() => services.connectivity.setOnline(false));

  await pressInOrder('Start', 'Watch how-to');

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(services.browser.openUrl).not.toHaveBeenCalled();
  expect(getScreenTitle()).toBe('March in your chair');
});
