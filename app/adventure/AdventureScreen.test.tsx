import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { getAdventure } from '@/catalogue/getAdventure';
import type { TypedData } from '@/domain/syncRecord';
import { setAppState } from '@/testing/phoneSystem';
import { enterText, press, renderApp } from '@/testing/renderApp';
import {
  getOfferedAdventure,
  getScreenTitle,
  openTab,
  pressInOrder,
} from '@/testing/screenActions';
import {
  createCompletionRecord,
  createPickRecord,
  createSettingsRecord,
  TODAY,
} from '@/testing/screenRecords';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const { id: adventureId, why, safetyNote, steps, howToUrl } = getAdventure('march-in-your-chair');

async function openDetail(records: TypedData[] = []) {
  const { services } = await renderApp({ records: [createPickRecord(adventureId), ...records] });
  await press('Start');
  return services;
}

describe('Detail', () => {
  it('shows why, the suitability, the safety line, the materials and numbered steps', async () => {
    await openDetail();

    for (const text of [why, 'Sitting down', 'At home', safetyNote!, 'A march to play or hum']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getAllByRole('listitem')).toHaveLength(5);
    expect(
      screen.getByLabelText('Step 5. Slow to a halt and stand the band down.'),
    ).toBeOnTheScreen();
  });

  it('opens the how-to link in the browser', async () => {
    const { browser } = await openDetail();

    await press('Watch how-to');

    expect(browser.openUrl.mock.calls).toEqual([[howToUrl]]);
  });

  it('labels a written guide "Read how-to"', async () => {
    await renderApp({ records: [createPickRecord('sketch-your-teapot')] });

    await press('Start');

    expect(screen.getByRole('button', { name: 'Read how-to' })).toBeOnTheScreen();
  });

  it('says what to do when the browser cannot open', async () => {
    const { browser } = await openDetail();
    browser.openUrl.mockRejectedValue(new Error('No browser'));

    await press('Watch how-to');

    expect(screen.getByText(/Check that your phone has a web browser/)).toBeOnTheScreen();
  });
});

describe('Read aloud', () => {
  it('speaks the title, why, safety line and steps in order, at the chosen rate', async () => {
    const { speech } = await openDetail([createSettingsRecord({ speechRate: 0.85 })]);

    await press('Read aloud');

    const [utterances, { rate }] = speech.speak.mock.lastCall!;
    expect(utterances).toEqual([
      'March in your chair',
      why,
      safetyNote,
      `Step 1. ${steps[0]}`,
      `Step 2. ${steps[1]}`,
      `Step 3. ${steps[2]}`,
      `Step 4. ${steps[3]}`,
      `Step 5. ${steps[4]}`,
    ]);
    expect(rate).toBe(0.85);
  });

  it('highlights only the step being spoken', async () => {
    const { speech } = await openDetail();
    await press('Read aloud');
    expect(screen.queryByLabelText(/being read/)).not.toBeOnTheScreen();

    act(() => speech.speak.mock.lastCall![1].onUtteranceStart?.(4));

    expect(screen.getByLabelText(/being read/)).toHaveAccessibleName(/^Step 2, /);
  });

  it.each([
    ['"Stop reading"', () => press('Stop reading')],
    ['going back', () => press('Back')],
    ['opening another screen', () => press('Mark complete')],
    ['backgrounding', () => setAppState('background')],
  ])('stops on %s', async (_description, performAction) => {
    const { speech } = await openDetail();
    await press('Read aloud');

    await performAction();

    expect(speech.stop).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Stop reading', { hidden: true })).not.toBeOnTheScreen();
  });

  it('can start again once the last step is spoken', async () => {
    const { speech } = await openDetail();
    speech.speak.mockResolvedValue();

    await pressInOrder('Read aloud', 'Read aloud');

    expect(speech.speak).toHaveBeenCalledTimes(2);
  });

  it('says what to do when the phone cannot speak', async () => {
    const { speech } = await openDetail();
    speech.speak.mockRejectedValue(new Error('No voice'));

    await press('Read aloud');

    expect(screen.getByText(/Check that it has a voice set up/)).toBeOnTheScreen();
  });
});

describe('guided steps', () => {
  async function openGuide() {
    const services = await openDetail();
    await press('Guide me step by step');
    return services;
  }

  it('starts with the safety line alone', async () => {
    await openGuide();

    expect(screen.getByText(safetyNote!)).toBeOnTheScreen();
    expect(screen.queryByText(steps[0]!)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('starts at step 1 when there is no safety line', async () => {
    await renderApp({ records: [createPickRecord('sketch-your-teapot')] });

    await pressInOrder('Start', 'Guide me step by step');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it('moves one step with Next and Previous, in silence', async () => {
    const { speech } = await openGuide();

    await pressInOrder('Next', 'Next', 'Previous');

    expect(screen.getByText(steps[0]!)).toBeOnTheScreen();
    expect(speech.speak).not.toHaveBeenCalled();
  });

  it('speaks each step once asked to, and repeats it on "Say it again"', async () => {
    const { speech } = await openGuide();

    await press('Speak each step', 'switch');
    await pressInOrder('Next', 'Say it again');

    const spokenTexts = speech.speak.mock.calls.flatMap(([utterances]) => utterances);
    expect(spokenTexts).toEqual([safetyNote, steps[0], steps[0]]);
  });

  it('keeps the screen awake until it is left', async () => {
    await openGuide();
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

    await press('Back');

    expect(deactivateKeepAwake).toHaveBeenLastCalledWith(tag);
  });

  it('ends at Complete', async () => {
    await openGuide();

    await pressInOrder('Next', 'Next', 'Next', 'Next', 'Next', 'Finish');

    expect(getScreenTitle()).toBe('How did it feel?');
  });
});

describe('"Don’t suggest this again"', () => {
  it('replaces today’s adventure', async () => {
    await openDetail();

    await press('Don’t suggest this again');
    expect(screen.getByText(/A new adventure is waiting on Today/)).toBeOnTheScreen();
    await press('Back');

    expect(getOfferedAdventure().id).not.toBe(adventureId);
  });

  it('returns today’s adventure on Undo', async () => {
    await openDetail();

    await pressInOrder('Don’t suggest this again', 'Undo', 'Back');

    expect(getOfferedAdventure().id).toBe(adventureId);
  });

  it('promises no new adventure once today is completed', async () => {
    await renderApp({
      records: [createPickRecord(adventureId), createCompletionRecord(TODAY, { adventureId })],
    });
    await openTab('Library');
    await enterText('Search adventures', 'march in your chair');

    await pressInOrder('March in your chair', 'Don’t suggest this again');

    expect(screen.getByText('Daylark will not suggest this again.')).toBeOnTheScreen();
  });

  it('is reversed from the list in Settings', async () => {
    await openDetail();
    await pressInOrder('Don’t suggest this again', 'Back', 'Settings');

    await pressInOrder('Hidden adventures, 1 hidden', 'Bring back March in your chair');

    expect(screen.getByText('Nothing is hidden')).toBeOnTheScreen();
  });
});

describe('"Invite someone"', () => {
  it('shares a friendly message', async () => {
    const { sharing } = await openDetail();

    await press('Invite someone');

    expect(sharing.shareText.mock.calls).toEqual([
      [
        `Would you like to try this with me? “March in your chair”. ${why} It takes about 10 minutes.`,
      ],
    ]);
  });

  it('says what to do when sharing fails', async () => {
    const { sharing } = await openDetail();
    sharing.shareText.mockRejectedValue(new Error('No share sheet'));

    await press('Invite someone');

    expect(screen.getByText(/could not open sharing. Please try again/)).toBeOnTheScreen();
  });
});
