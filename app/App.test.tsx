import { act, screen } from '@testing-library/react-native';

import { seedStorage } from '@/dev/seedStorage';
import { createTestServices } from '@/testing/createTestServices';
import { getLastAnnouncement, triggerSystemBack } from '@/testing/phoneSystem';
import { advanceTime, enterText, press, renderApp, restartApp } from '@/testing/renderApp';
import {
  failWrites,
  getOfferedAdventure,
  getScreenTitle,
  NOTE_LABEL,
  openTab,
  pressInOrder,
} from '@/testing/screenActions';
import { createCompletionRecord, TODAY } from '@/testing/screenRecords';

async function createReturningUserServices() {
  const services = createTestServices();
  await seedStorage(services.storage, [createCompletionRecord(TODAY, { note: 'Lovely walk' })]);
  return services;
}

describe('launch', () => {
  async function renderWithFailingRead() {
    const services = await createReturningUserServices();
    const storedValues = new Map(services.storage.values);
    services.storage.beforeRead = () => Promise.reject(new Error('Simulated read failure'));
    await renderApp({ services, isOnboarded: false });
    return { services, storedValues };
  }

  it('never shows Onboarding to a returning user whose storage answers after 500 ms', async () => {
    const services = await createReturningUserServices();
    services.storage.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 500));

    await renderApp({ services, isOnboarded: false });

    // Launch makes two reads.
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 100) {
      expect(screen.getByRole('progressbar', { name: 'Opening Daylark' })).toBeOnTheScreen();
      await advanceTime(100);
    }
    expect(screen.getByText('“Lovely walk”')).toBeOnTheScreen();
  });

  it('reports a failed read and overwrites nothing', async () => {
    const { services, storedValues } = await renderWithFailingRead();

    expect(getScreenTitle()).toBe('Daylark could not open your notes');
    expect(services.storage.values).toEqual(storedValues);
  });

  it('announces a failed read', async () => {
    await renderWithFailingRead();

    expect(getLastAnnouncement()).toBe('Daylark could not open your notes');
  });

  it('opens the notes when a failed read is retried', async () => {
    const { services } = await renderWithFailingRead();
    services.storage.beforeRead = () => {};

    await press('Try again');

    expect(screen.getByText('“Lovely walk”')).toBeOnTheScreen();
  });

  it('asks for an update when a newer version stored the data', async () => {
    const services = await createReturningUserServices();
    services.storage.values.set('daylark:records:2027-01', '{"version":2,"value":[]}');

    await renderApp({ services, isOnboarded: false });

    expect(getScreenTitle()).toBe('Please update Daylark');
  });

  it('reports a corrupt value on Today until the notice is dismissed', async () => {
    const services = await createReturningUserServices();
    services.storage.values.set('daylark:records:2026-12', '{"vers');
    await renderApp({ services, isOnboarded: false });
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();

    await press('OK');

    expect(screen.queryByText(/could not be read/)).not.toBeOnTheScreen();
  });

  it('offers a retry when today’s pick cannot be stored', async () => {
    const services = createTestServices();
    await seedStorage(services.storage, []);
    const restoreWrites = failWrites(services);
    await renderApp({ services, isOnboarded: false });
    expect(screen.getByText('Today’s adventure could not be saved')).toBeOnTheScreen();
    restoreWrites();

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('restart', () => {
  it('keeps the swapped adventure', async () => {
    const { services } = await renderApp();
    await press('Swap');
    const { id } = getOfferedAdventure();

    await restartApp(services);

    expect(getOfferedAdventure().id).toBe(id);
  });

  it('keeps the completion and its note', async () => {
    const { services } = await renderApp();
    await pressInOrder('Start', 'Mark complete');
    await enterText(NOTE_LABEL, 'Lovely walk');
    await press('Save');

    await restartApp(services);

    expect(screen.getByTestId('done-card')).toHaveTextContent(/Done today.*“Lovely walk”/);
  });
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  let consoleError: jest.SpyInstance;
  beforeEach(() => (consoleError = jest.spyOn(console, 'error').mockImplementation()));
  afterEach(() => consoleError.mockRestore());

  it('shows a way back to Today', async () => {
    const { services } = await renderApp();
    services.generateId = () => {
      throw new Error('Simulated render failure');
    };
    await pressInOrder('Start', 'Mark complete');
    expect(getScreenTitle()).toBe('Something went wrong');

    await press('Back to Today');

    expect(getScreenTitle()).toBe('Good morning');
  });
});

describe('Onboarding', () => {
  async function openDisclaimer() {
    const app = await renderApp({ isOnboarded: false });
    await pressInOrder('Continue', 'Continue', 'Continue');
    return app;
  }

  it('states the three points of the disclaimer', async () => {
    await openDisclaimer();

    expect(screen.getByText('Ideas, not medical advice')).toBeOnTheScreen();
    expect(screen.getByText(/at your own risk/)).toBeOnTheScreen();
    expect(screen.getByText(/Consult a doctor before any strenuous activity/)).toBeOnTheScreen();
  });

  it('offers no way forward from the disclaimer but "I understand"', async () => {
    await openDisclaimer();

    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Back', 'I understand']);
  });

  it('starts again after a restart that precedes "I understand"', async () => {
    const { services } = await openDisclaimer();

    await restartApp(services);

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('is not skipped by a tap on a reminder', async () => {
    const { services } = await openDisclaimer();

    act(() => services.reminders.simulateTap());

    expect(getScreenTitle()).toBe('Before you begin');
  });

  it('stays on the disclaimer when the acceptance cannot be stored', async () => {
    const { services } = await openDisclaimer();
    failWrites(services);

    await press('I understand');

    expect(getScreenTitle()).toBe('Before you begin');
    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  });

  it('returns one step on the system’s back action', async () => {
    await openDisclaimer();

    await triggerSystemBack();

    expect(getScreenTitle()).toBe('A gentle reminder?');
  });

  it('applies its choices to the first pick and the reminder', async () => {
    const { services } = await renderApp({ isOnboarded: false });

    await press('Continue');
    await press('Steady', 'radio');
    await press('Things I can do sitting down', 'switch');
    await press('Things I can do at home', 'switch');
    await press('Continue');
    await press('Daily reminder', 'switch');
    await pressInOrder('Later reminder', 'Continue', 'I understand');

    expect(getOfferedAdventure()).toMatchObject({
      effort: 'steady',
      isSeated: true,
      isAtHome: true,
    });
    expect(services.reminders.scheduled).toEqual({ hour: 10, skipToday: false });
  });
});

describe('a tap on the reminder', () => {
  it('opens Today from a screen above another tab', async () => {
    const { services } = await renderApp();
    await openTab('Calendar');
    await pressInOrder('Settings', 'Text size');

    await act(async () => services.reminders.simulateTap());

    expect(getScreenTitle()).toBe('Good morning');
  });

  it('asks before it discards a typed note', async () => {
    const { services } = await renderApp();
    await pressInOrder('Start', 'Mark complete');
    await enterText(NOTE_LABEL, 'Half a thought');

    await act(async () => services.reminders.simulateTap());

    expect(getScreenTitle()).toBe('Leave without saving?');
  });
});
