import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar, useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { resumeAt } from '@/testing/phoneSystem';
import { press, renderApp, restartApp } from '@/testing/renderApp';
import {
  failWrites,
  getOfferedAdventure,
  getScreenTitle,
  pressInOrder,
} from '@/testing/screenActions';
import {
  createCompletionRecord,
  createPickRecord,
  createSettingsRecord,
  TODAY,
} from '@/testing/screenRecords';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const { services } = await renderApp(options);
  await press('Settings');
  return services;
}

describe('text size', () => {
  const SAMPLE_TEXT = /^You have seen it a thousand times/;

  it('changes the sample at once', async () => {
    await openSettings();
    await press('Text size');
    expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ fontSize: 20 });

    await press('Large', 'radio');

    expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ fontSize: 24 });
  });

  it('stops at twice the size with the phone’s largest font scale', async () => {
    await openSettings({
      fontScale: 3.571,
      records: [createSettingsRecord({ textSize: 'xlarge' })],
    });

    await press('Text size');

    expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ fontSize: 40 });
    expect(screen.getByText(SAMPLE_TEXT)).toHaveProp('allowFontScaling', false);
  });
});

describe('appearance', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  it.each([
    ['Dark', 'light', 'light-content', PALETTES.dark],
    ['Light', 'dark', 'dark-content', PALETTES.light],
    ['System', 'dark', 'light-content', PALETTES.dark],
  ] as const)(
    'gives the status bar and system background %s on a %s phone',
    async (choice, systemScheme, barStyle, palette) => {
      jest.mocked(useColorScheme).mockReturnValue(systemScheme);
      await openSettings();
      await press('Appearance');

      await press(choice, 'radio');

      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
      expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(palette.background);
    },
  );

  it('keeps high contrast after a restart', async () => {
    const services = await openSettings();
    await press('High contrast', 'switch');

    await restartApp(services);

    expect(screen.getByText('Good morning')).toHaveStyle({ color: '#000000' });
  });

  it('keeps a switch off and says so when the write fails', async () => {
    failWrites(await openSettings());

    await press('High contrast', 'switch');

    expect(screen.getByRole('switch', { name: 'High contrast' })).not.toBeChecked();
    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  });
});

describe('read-aloud speed', () => {
  it('speaks a sample at the chosen speed', async () => {
    const { speech } = await openSettings();
    await press('Read-aloud speed');

    await press('Slowest', 'radio');

    expect(speech.speak.mock.lastCall![1].rate).toBe(0.7);
    expect(screen.getByRole('radio', { name: 'Slowest' })).toBeChecked();
  });
});

describe('what suits me', () => {
  it.each([
    ['Things I can do sitting down', { isSeated: true }],
    ['Things I can do at home', { isAtHome: true }],
  ])('applies "%s" to today’s pick at once', async (switchName, expected) => {
    await openSettings({ records: [createPickRecord('front-door-safari')] });
    await press('What suits me');

    await press(switchName, 'switch');
    await pressInOrder('Back', 'Back');

    expect(getOfferedAdventure()).toMatchObject(expected);
  });

  it('starts the next day at the new default effort', async () => {
    const services = await openSettings();
    await press('What suits me');
    await press('Challenge', 'radio');
    await pressInOrder('Back', 'Back');

    await resumeAt(services, '2027-01-15T08:00:00');

    expect(getOfferedAdventure().effort).toBe('challenge');
  });
});

describe('the reminder', () => {
  async function turnOnReminder() {
    const services = await openSettings();
    await press('Daily reminder', 'switch');
    return services;
  }

  it('is rescheduled when the hour changes', async () => {
    const { reminders } = await turnOnReminder();

    await press('Earlier reminder');

    expect(reminders.scheduled).toEqual({ hour: 8, skipToday: false });
    expect(screen.getByText('Around 8:00 AM')).toBeOnTheScreen();
  });

  it('is cancelled when it is turned off', async () => {
    const { reminders } = await turnOnReminder();

    await press('Daily reminder', 'switch');

    expect(reminders.scheduled).toBeNull();
  });

  it('skips a completed day and continues on the next', async () => {
    const services = await turnOnReminder();

    await pressInOrder('Back', 'Start', 'Mark complete', 'Save');
    expect(services.reminders.scheduled).toEqual({ hour: 9, skipToday: true });
    await resumeAt(services, '2027-01-15T07:00:00');

    expect(services.reminders.scheduled).toEqual({ hour: 9, skipToday: false });
  });

  it('turns off when permission is revoked, with a button to the phone’s settings', async () => {
    const services = await turnOnReminder();
    services.reminders.permissionOutcome = 'denied';

    await resumeAt(services, '2027-01-14T10:00:00');
    await press('Open phone settings');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(services.reminders.systemSettingsOpenCount).toBe(1);
  });

  it('offers a retry when the phone cannot schedule it', async () => {
    const { reminders } = await openSettings();
    jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Scheduler unavailable'));
    await press('Daily reminder', 'switch');

    await press('Try again');

    expect(reminders.scheduled).toEqual({ hour: 9, skipToday: false });
  });
});

describe('"Download my data"', () => {
  it('holds the exact text of a note, even on a locked day', async () => {
    const note = '<b>Tea</b> & "Zoë" 🌷\nThen home';
    const { sharing } = await openSettings({
      records: [createCompletionRecord('2026-06-01', { note })],
    });

    await press('Download my data');

    const [json, fileName] = sharing.shareJson.mock.lastCall as [string, string];
    expect(JSON.parse(json).records).toContainEqual(
      expect.objectContaining({ data: expect.objectContaining({ date: '2026-06-01', note }) }),
    );
    expect(fileName).toBe('Daylark data 2027-01-14.json');
  });

  it('says what to do when the file cannot be made', async () => {
    const { sharing } = await openSettings();
    sharing.shareJson.mockRejectedValue(new Error('Disk full'));

    await press('Download my data');

    expect(screen.getByText(/Check that your phone has free space/)).toBeOnTheScreen();
  });
});

describe('"Delete all my data"', () => {
  async function openConfirmation() {
    const services = await openSettings({
      records: [createCompletionRecord(TODAY, { note: 'Lovely walk' })],
    });
    await press('Daily reminder', 'switch');
    await press('Delete all my data');
    return services;
  }

  it('warns of what is in no backup, and deletes nothing on "Keep my data"', async () => {
    await openConfirmation();
    expect(screen.getByText('Not in any backup: 1 adventure.')).toBeOnTheScreen();

    await pressInOrder('Keep my data', 'Back');

    expect(screen.getByText('“Lovely walk”')).toBeOnTheScreen();
  });

  it('removes the notes, the reminder and temporary files, and opens Onboarding', async () => {
    const { reminders, sharing, storage } = await openConfirmation();

    await press('Delete everything');

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
    expect([...storage.values.values()].join()).not.toContain('Lovely walk');
    expect(reminders.scheduled).toBeNull();
    expect(sharing.removeTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('says so when the data could not be deleted', async () => {
    failWrites(await openConfirmation());

    await press('Delete everything');

    expect(getScreenTitle()).toBe('Settings');
    expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();
  });
});
