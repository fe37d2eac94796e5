import { screen } from '@testing-library/react-native';

import { adventures } from '@/catalogue';
import type { TypedData } from '@/domain/syncRecord';
import { enterText, press, renderApp } from '@/testing/renderApp';
import {
  getOfferedAdventure,
  getScreenTitle,
  listAdventureRows,
  openTab,
  pressInOrder,
} from '@/testing/screenActions';
import { createCompletionRecord, createSettingsRecord, TODAY } from '@/testing/screenRecords';

async function openLibrary(options: { records?: TypedData[]; isPremium?: boolean } = {}) {
  await renderApp(options);
  await openTab('Library');
}

function searchFor(query: string) {
  return enterText('Search adventures', query);
}

describe('browsing', () => {
  it('opens on four ideas and the four packs', async () => {
    await openLibrary();

    expect(listAdventureRows()).toHaveLength(4);
    expect(screen.getAllByLabelText(/ pack, locked$/)).toHaveLength(4);
  });

  it('shows a kind eight at a time, with a count', async () => {
    await openLibrary();

    await press('Social', 'checkbox');
    expect(screen.getByText('Showing 8 of 60')).toBeOnTheScreen();
    await press('Show more');

    expect(listAdventureRows()).toEqual(Array(16).fill(expect.stringContaining(', Social, ')));
  });

  it('returns to the first page when the results change', async () => {
    await openLibrary();
    await press('Social', 'checkbox');
    await press('Show more');

    await press('Mental', 'checkbox');

    expect(screen.getByText('Showing 8 of 120')).toBeOnTheScreen();
  });

  it('filters by time for a subscriber', async () => {
    await openLibrary({ isPremium: true });

    await press('Time filter, any');
    await press('Over 30 min', 'radio');

    const minutes = listAdventureRows().map((label) => Number(label.match(/(\d+) minutes$/)![1]));
    expect(minutes).toHaveLength(8);
    expect(Math.min(...minutes)).toBeGreaterThan(30);
  });

  it('lists suitable adventures first', async () => {
    await openLibrary({ records: [createSettingsRecord({ seatedOnly: true })] });

    await press('Physical', 'checkbox');

    const listedAdventures = listAdventureRows().map((label) =>
      adventures.find(({ title }) => label.startsWith(`${title}, `)),
    );
    expect(listedAdventures).toMatchObject(Array(8).fill({ isSeated: true }));
  });
});

describe('search', () => {
  it('ignores case, accents, surrounding spaces and word order', async () => {
    await openLibrary();

    await searchFor('  TÉAPOT sketch ');

    expect(listAdventureRows()).toEqual(['Sketch your teapot, Creative, Gentle, 15 minutes']);
  });

  it('shows "No adventures match", and returns to the ideas on "Clear search"', async () => {
    await openLibrary();

    await searchFor('zzz(*\\');
    expect(screen.getByText('No adventures match')).toBeOnTheScreen();
    await press('Clear search');

    expect(screen.getByText('A few ideas')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('finds no pack adventure for a free user', async () => {
    await openLibrary();

    await searchFor('cress');

    expect(listAdventureRows()).toEqual([]);
  });

  it('finds a pack adventure for a subscriber', async () => {
    await openLibrary({ isPremium: true });

    await searchFor('cress');

    expect(listAdventureRows()).toEqual(['Write your name in cress, Creative, Gentle, 10 minutes']);
  });
});

describe('an adventure from the Library', () => {
  it('replaces today’s pick and its effort on "Do this today", whatever the filters', async () => {
    await openLibrary({
      records: [createSettingsRecord({ defaultEffort: 'challenge', seatedOnly: true })],
    });
    await searchFor('safari');

    await pressInOrder('Front door safari', 'Do this today');

    expect(getOfferedAdventure().id).toBe('front-door-safari');
    expect(screen.getByRole('radio', { name: 'Gentle' })).toBeChecked();
  });

  it('becomes the day’s adventure when it is completed first', async () => {
    await openLibrary();
    await searchFor('teapot');

    await pressInOrder('Sketch your teapot', 'Mark complete', 'Save');

    expect(screen.getByTestId('done-card')).toHaveTextContent(/Done todaySketch your teapot/);
  });

  it('has no "Do this today" once today is completed', async () => {
    await openLibrary({ records: [createCompletionRecord(TODAY)] });
    await searchFor('teapot');

    await press('Sketch your teapot');

    expect(getScreenTitle()).toBe('Sketch your teapot');
    expect(screen.queryByText('Do this today')).not.toBeOnTheScreen();
  });
});
