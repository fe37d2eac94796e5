import { listDates } from '@/domain/dates';
import { createCompletion } from '@/testing/createCompletion';
import { createTestServices } from '@/testing/createTestServices';
import { setTimeZone } from '@/testing/setTimeZone';
import { EMPTY_REFLECTION, startTestStore, waitUntilIdle } from '@/testing/startTestStore';
import { getAdventure } from '@/testing/testCatalogue';

import { selectIsTodayDone } from '../selectors';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

const ID = '3f2b8c1e-7d4a-4e6b-9c5d-1a2b3c4d5e6f';
const libraryAdventure = getAdventure('social-steady-2');

describe('completing', () => {
  test('stores the reflection and marks the pick, across a restart', async () => {
    const phone = await startTestStore();

    await phone.complete({ mood: 'good', note: 'Lovely walk', enjoyed: true, minutes: 20 });
    await phone.restart();

    expect(phone.state.history.completions).toMatchObject([
      { date: '2027-01-14', mood: 'good', note: 'Lovely walk', enjoyed: true, minutes: 20 },
    ]);
    expect(phone.todayPick?.status).toBe('completed');
  });

  test('at 19:00 in America/Chicago ticks that local date', async () => {
    setTimeZone('America/Chicago');
    const services = createTestServices({ now: '2027-01-15T01:00:00Z' });
    const phone = await startTestStore({ services });

    await phone.complete();

    expect(phone.state.history.dates).toEqual(['2027-01-14']);
  });

  test('with a double tap saves one record', async () => {
    const phone = await startTestStore();

    await Promise.all([phone.complete({ id: ID }), phone.complete({ id: ID })]);

    expect(phone.state.history.completions).toHaveLength(1);
  });

  test('shows nothing when the write fails', async () => {
    const phone = await startTestStore();
    phone.failNextWrite();

    await expect(phone.complete()).rejects.toThrow('Simulated write failure');
    expect(selectIsTodayDone(phone.state)).toBe(false);
  });

  test('keeps the first date when a retry comes after the grace period', async () => {
    const phone = await startTestStore();
    phone.failNextWrite('milestone');
    await expect(phone.complete({ id: ID })).rejects.toThrow('Simulated write failure');
    await phone.resumeAt('2027-01-15T03:00:00');

    expect(await phone.complete({ id: ID, note: 'Retried' })).toEqual(['firstDone']);
    expect(phone.state.history.completions).toMatchObject([
      { date: '2027-01-14', note: 'Retried' },
    ]);
  });

  test('refuses a note of 281 characters', async () => {
    const phone = await startTestStore();

    await expect(phone.complete({ note: 'a'.repeat(281) })).rejects.toThrow('invalid data.note');
    expect(phone.state.history.completions).toEqual([]);
  });

  test('a Library adventure before the pick makes it the pick', async () => {
    const phone = await startTestStore();

    await phone.complete({ adventure: libraryAdventure });

    expect(phone.todayPick).toMatchObject({ adventureId: 'social-steady-2', effort: 'steady' });
  });

  test('an extra leaves the pick alone', async () => {
    const phone = await startTestStore();
    await phone.complete();
    const pick = phone.todayPick;

    await phone.complete({ adventure: libraryAdventure });

    expect(phone.state.history.completionsByDate.get('2027-01-14')).toHaveLength(2);
    expect(phone.todayPick).toEqual(pick);
  });

  test('yesterday ticks yesterday and leaves today open', async () => {
    const phone = await startTestStore();
    const pick = phone.todayPick;

    await phone.complete({ date: '2027-01-13', adventure: libraryAdventure });

    expect(phone.state.history.dates).toEqual(['2027-01-13']);
    expect(phone.todayPick).toEqual(pick);
  });

  test('writes only its own month', async () => {
    const phone = await startTestStore({ completions: [createCompletion('2026-12-31')] });
    await phone.complete();
    const beforeWrite = jest.fn();
    phone.services.storage.beforeWrite = beforeWrite;

    await phone.complete();

    expect(beforeWrite.mock.calls).toEqual([['daylark:records:2027-01']]);
  });
});

describe('a milestone', () => {
  test('is reached once and survives a deletion', async () => {
    const phone = await startTestStore();
    expect(await phone.complete()).toEqual(['firstDone']);

    await phone.state.deleteCompletion(phone.state.history.completions[0]);

    expect(phone.state.milestones.has('firstDone')).toBe(true);
    expect(await phone.complete()).toEqual([]);
  });

  test('counts extras', async () => {
    const phone = await startTestStore();
    for (const kind of ['physical', 'mental', 'social']) {
      await phone.complete({ adventure: getAdventure(`${kind}-gentle-2`) });
    }

    const milestones = await phone.complete({ adventure: getAdventure('creative-gentle-2') });

    expect(milestones).toEqual(['allKinds']);
  });

  test("is reached when yesterday's completion joins two runs", async () => {
    const dates = [...listDates('2027-01-07', 5), '2027-01-14'];
    const phone = await startTestStore({
      completions: dates.map((date) => createCompletion(date)),
    });

    expect(await phone.complete({ date: '2027-01-13', adventure: libraryAdventure })).toContain(
      'streak7',
    );
  });

  test("counts a free user's locked days", async () => {
    const completions = listDates('2026-12-16', 29).map((date) => createCompletion(date));
    const phone = await startTestStore({ completions });

    expect(await phone.complete()).toContain('streak30');
  });
});

describe('editing', () => {
  test('changes the reflection and keeps the date', async () => {
    const completion = createCompletion('2027-01-10', { note: 'First' });
    const phone = await startTestStore({ completions: [completion] });

    await phone.state.editCompletion(completion, { ...EMPTY_REFLECTION, note: 'Second' });
    await phone.restart();

    expect(phone.state.history.completions).toMatchObject([
      { date: '2027-01-10', note: 'Second', createdAt: completion.createdAt },
    ]);
  });

  test('keeps a note that arrived while the form was open', async () => {
    const opened = createCompletion('2027-01-10', { note: 'Old' });
    const phone = await startTestStore({ completions: [{ ...opened, note: 'New' }] });

    await phone.state.editCompletion(opened, { ...EMPTY_REFLECTION, note: 'Old', minutes: 40 });

    expect(phone.state.history.completions).toMatchObject([{ note: 'New', minutes: 40 }]);
  });

  test('advances updatedAt when the clock is behind', async () => {
    const completion = createCompletion('2027-01-14', { updatedAt: '2027-01-20T00:00:00.000Z' });
    const phone = await startTestStore({ completions: [completion] });

    await phone.state.editCompletion(completion, EMPTY_REFLECTION);

    expect(phone.state.history.completions[0].updatedAt).toBe('2027-01-20T00:00:00.001Z');
  });

  test('saves a form that was opened before midnight locked its day', async () => {
    const completion = createCompletion('2026-12-31');
    const phone = await startTestStore({ completions: [completion] });
    await phone.resumeAt('2027-01-15T00:01:00');

    await phone.state.editCompletion(completion, { ...EMPTY_REFLECTION, note: 'Just in time' });

    expect(phone.state.history.completions[0].note).toBe('Just in time');
  });
});

describe('deleting', () => {
  test('leaves a tombstone without the reflection', async () => {
    const completion = createCompletion('2027-01-13', {
      note: 'Private',
      mood: 'hard',
      enjoyed: false,
    });
    const phone = await startTestStore({ completions: [completion] });

    await phone.state.deleteCompletion(completion);

    expect(phone.state.listAllRecords().find(({ id }) => id === completion.id)?.data).toMatchObject(
      {
        deleted: true,
        note: '',
        mood: null,
        enjoyed: null,
      },
    );
  });

  test("a day's first completion makes the extra the first", async () => {
    const phone = await startTestStore();
    await phone.complete({ note: 'First' });
    await phone.resumeAt('2027-01-14T15:00:00');
    await phone.complete({ adventure: libraryAdventure, note: 'Extra' });

    await phone.state.deleteCompletion(phone.state.history.completions[0]);

    expect(phone.state.history.completionsByDate.get('2027-01-14')).toMatchObject([
      { note: 'Extra' },
    ]);
    expect(phone.todayPick?.status).toBe('completed');
  });

  test("today's only completion offers the same pick again", async () => {
    const phone = await startTestStore();
    const adventure = phone.todayAdventure;
    await phone.complete();

    await phone.state.deleteCompletion(phone.state.history.completions[0]);
    await waitUntilIdle();

    expect(phone.todayAdventure).toBe(adventure);
    expect(phone.todayPick?.status).toBe('offered');
  });

  test('is allowed for a free user 14 days ago and refused 15 days ago', async () => {
    const completions = [createCompletion('2026-12-31'), createCompletion('2026-12-30')];
    const phone = await startTestStore({ completions });

    await phone.state.deleteCompletion(completions[0]);
    await expect(phone.state.deleteCompletion(completions[1])).rejects.toThrow('free history');

    expect(phone.state.history.dates).toEqual(['2026-12-30']);
  });
});
