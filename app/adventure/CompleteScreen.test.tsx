import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import {
  getLastAnnouncement,
  resumeAt,
  triggerSystemBack,
  advanceClockTo,
} from '@/testing/phoneSystem';
import { advanceTime, enterText, press, renderApp } from '@/testing/renderApp';
import {
  doubleTap,
  failWrites,
  getScreenTitle,
  NOTE_LABEL,
  pressInOrder,
} from '@/testing/screenActions';
import { createMilestoneRecord, createPickRecord } from '@/testing/screenRecords';

const MINUTES_LABEL = 'Minutes spent';
const MINUTES_ERROR = 'Enter a whole number from 1 to 240.';
const NOTE_ERROR = 'Please shorten your note to 280 characters to save it.';

async function openDetail(now?: string) {
  const { services, store } = await renderApp({
    services: createTestServices({ now }),
    records: [createPickRecord('front-door-safari')],
  });
  await press('Start');
  return { services, listCompletions: () => store.getState().history.completions };
}

async function openForm(now?: string) {
  const app = await openDetail(now);
  await press('Mark complete');
  return app;
}

describe('Save', () => {
  it('stores the estimate and no mood when nothing is entered', async () => {
    const { listCompletions } = await openForm();

    await press('Save');

    expect(listCompletions()).toMatchObject([{ mood: null, enjoyed: null, minutes: 15, note: '' }]);
    expect(getScreenTitle()).toBe('Well done');
  });

  it('stores the mood, the enjoyment, the minutes and the note', async () => {
    const { listCompletions } = await openForm();

    await press('Tired', 'radio');
    await press('Not really', 'radio');
    await pressInOrder('More minutes', 'More minutes', 'Fewer minutes');
    await enterText(NOTE_LABEL, 'Windy');
    await press('Save');

    expect(listCompletions()).toMatchObject([
      { mood: 'tired', enjoyed: false, minutes: 20, note: 'Windy' },
    ]);
  });

  it('stores one record on a double tap, and reports success only after the write', async () => {
    const { services, listCompletions } = await openForm();
    services.storage.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 1000));

    await doubleTap('Save');
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
    expect(getLastAnnouncement()).toBeUndefined();
    await advanceTime(2000);

    expect(listCompletions()).toHaveLength(1);
    expect(getScreenTitle()).toBe('Well done');
  });

  it('keeps the form when the write fails', async () => {
    const { services, listCompletions } = await openForm();
    await enterText(NOTE_LABEL, 'Lovely walk');
    failWrites(services);

    await press('Save');

    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Lovely walk');
    expect(listCompletions()).toEqual([]);
  });

  it('stores one record when a failed write is retried', async () => {
    const { services, listCompletions } = await openForm();
    await enterText(NOTE_LABEL, 'Lovely walk');
    const restoreWrites = failWrites(services);
    await press('Save');
    restoreWrites();

    await press('Try again');

    expect(listCompletions()).toMatchObject([{ note: 'Lovely walk' }]);
    expect(getScreenTitle()).toBe('Well done');
  });

  it('shows a milestone as a toast, and keeps it on the Done card', async () => {
    await openForm();

    await press('Save');
    expect(screen.getByText('First adventure. Well done!')).toBeOnTheScreen();
    await press('Milestone reached');

    expect(screen.queryByText('Milestone reached')).not.toBeOnTheScreen();
    expect(screen.getByText('Milestone: First adventure')).toBeOnTheScreen();
  });
});

describe('the note', () => {
  it('is saved at 280 emoji', async () => {
    const { listCompletions } = await openForm();

    await enterText(NOTE_LABEL, '🌷'.repeat(280));
    await press('Save');

    expect(listCompletions()).toMatchObject([{ note: '🌷'.repeat(280) }]);
  });

  it('blocks Save at 281 characters, says so and cuts nothing', async () => {
    const { listCompletions } = await openForm();

    await enterText(NOTE_LABEL, 'a'.repeat(281));
    await press('Save');

    expect(listCompletions()).toEqual([]);
    expect(screen.getByText('281 of 280')).toBeOnTheScreen();
    expect(screen.getByText(NOTE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('a'.repeat(281));
  });

  it('announces its error again when Save is blocked', async () => {
    await openForm();
    await enterText(NOTE_LABEL, 'a'.repeat(281));
    await press('More minutes');

    await press('Save');

    expect(getLastAnnouncement()).toBe(NOTE_ERROR);
  });
});

describe('typed minutes', () => {
  it.each([' 30 ', '030', '٣٠', '３０'])('stores %j as 30', async (text) => {
    const { listCompletions } = await openForm();

    await enterText(MINUTES_LABEL, text);
    await press('Save');

    expect(listCompletions()).toMatchObject([{ minutes: 30 }]);
  });

  it.each(['', '0', '241', '1.5', '1e2', '0x10', '1 2', '12abc'])(
    'shows the range message for %j',
    async (text) => {
      const { listCompletions } = await openForm();

      await enterText(MINUTES_LABEL, text);
      await press('Save');

      expect(screen.getByText(MINUTES_ERROR)).toBeOnTheScreen();
      expect(listCompletions()).toEqual([]);
    },
  );

  it('gives its error to a screen reader that is on the field', async () => {
    await openForm();

    await enterText(MINUTES_LABEL, '0');
    await press('Save');

    expect(screen.getByHintText(MINUTES_ERROR)).toHaveAccessibleName(MINUTES_LABEL);
  });
});

describe('leaving', () => {
  it('does not ask without a typed note', async () => {
    await openForm();
    await press('Good', 'radio');

    await triggerSystemBack();

    expect(getScreenTitle()).toBe('Front door safari');
  });

  it.each([
    ['Back', () => press('Back')],
    ['the system’s back action', triggerSystemBack],
  ])('asks on %s with a typed note', async (_description, goBack) => {
    await openForm();
    await enterText(NOTE_LABEL, 'Half a thought');

    await goBack();

    expect(getScreenTitle()).toBe('Leave without saving?');
  });

  it('keeps the note on "Keep writing"', async () => {
    await openForm();
    await enterText(NOTE_LABEL, 'Half a thought');

    await pressInOrder('Back', 'Keep writing');

    expect(getScreenTitle()).toBe('How did it feel?');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a thought');
  });

  it('stores nothing on "Leave"', async () => {
    const { listCompletions } = await openForm();
    await enterText(NOTE_LABEL, 'Half a thought');

    await pressInOrder('Back', 'Leave');

    expect(getScreenTitle()).toBe('Front door safari');
    expect(listCompletions()).toEqual([]);
  });
});

describe('midnight', () => {
  const LATE_EVENING = '2027-01-14T23:55:00';

  it('keeps an open form, which then ticks the earlier date', async () => {
    const { services, listCompletions } = await openForm(LATE_EVENING);
    await enterText(NOTE_LABEL, 'Stars out');

    await advanceClockTo(services, '2027-01-15T00:05:00');
    await press('Save');

    expect(listCompletions()).toMatchObject([{ date: '2027-01-14', note: 'Stars out' }]);
    expect(screen.getByLabelText('Thursday, January 14, completed, physical')).toBeOnTheScreen();
  });

  it('says that the completion was saved for yesterday', async () => {
    const { services } = await renderApp({
      services: createTestServices({ now: LATE_EVENING }),
      records: [createMilestoneRecord('firstDone', '2027-01-01')],
    });
    await pressInOrder('Start', 'Mark complete');

    await advanceClockTo(services, '2027-01-15T00:05:00');
    await press('Save');

    expect(screen.getByText('Saved for yesterday')).toBeOnTheScreen();
  });

  it('says that yesterday has the tick, even beside a milestone', async () => {
    const { services } = await openForm(LATE_EVENING);

    await advanceClockTo(services, '2027-01-15T00:05:00');
    await press('Save');

    expect(screen.getByText(/First adventure.*yesterday has the tick/)).toBeOnTheScreen();
  });

  it('ticks the earlier date for an adventure that was opened before it', async () => {
    const { services, listCompletions } = await openDetail(LATE_EVENING);

    await resumeAt(services, '2027-01-15T02:59:00');
    await pressInOrder('Mark complete', 'Save');

    expect(listCompletions()).toMatchObject([{ date: '2027-01-14' }]);
  });

  it('keeps an open form past 03:00, which then ticks the new date', async () => {
    const { services, listCompletions } = await openForm(LATE_EVENING);
    await enterText(NOTE_LABEL, 'Stars out');

    await resumeAt(services, '2027-01-15T03:00:00');
    await press('Save');

    expect(listCompletions()).toMatchObject([{ date: '2027-01-15', note: 'Stars out' }]);
  });
});
