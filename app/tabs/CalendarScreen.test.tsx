import { screen, within } from '@testing-library/react-native';

import type { TypedData } from '@/domain/syncRecord';
import { createCompletion } from '@/testing/createCompletion';
import { resumeAt, advanceClockTo } from '@/testing/phoneSystem';
import { enterText, press, pressElement, renderApp } from '@/testing/renderApp';
import {
  failWrites,
  getMountedText,
  getOfferedAdventure,
  getScreenTitle,
  NOTE_LABEL,
  openTab,
  pressInOrder,
} from '@/testing/screenActions';
import {
  createCompletionRecord,
  createMilestoneRecord,
  createPickRecord,
  TODAY,
} from '@/testing/screenRecords';

const WALK = createCompletionRecord(TODAY, { mood: 'good', note: 'Lovely walk' });
const EXTRA = createCompletionRecord(TODAY, {
  adventureId: 'sketch-your-teapot',
  createdAt: new Date(`${TODAY}T09:00:00`).toISOString(),
});
const FOURTEEN_DAYS_AGO = createCompletionRecord('2026-12-31', { note: 'Visible note' });
const FIFTEEN_DAYS_AGO = createCompletionRecord('2026-12-30', { note: 'Locked note' });

async function openCalendar(records: TypedData[] = [], { isPremium = false } = {}) {
  const { services } = await renderApp({ records, isPremium });
  await openTab('Calendar');
  return services;
}

describe('a day', () => {
  it('invites the first tick in an empty history', async () => {
    await openCalendar();

    expect(screen.getByText('Your first tick will appear here')).toBeOnTheScreen();
  });

  it('marks only its later completion as an extra', async () => {
    await openCalendar([EXTRA, WALK]);

    const texts = screen.getAllByText(/^(Extra|Front door safari|Sketch your teapot)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Front door safari',
      'Extra',
      'Sketch your teapot',
    ]);
  });

  it('shows an adventure that the catalogue lacks under a generic title', async () => {
    const data = createCompletion(TODAY, { adventureId: 'from-a-later-version', note: 'Kept' });
    await openCalendar([{ type: 'completion', data }]);

    expect(screen.getByText('An adventure')).toBeOnTheScreen();
    expect(screen.getByText('“Kept”')).toBeOnTheScreen();
  });

  it('cannot be opened while it is in the future', async () => {
    await openCalendar();

    expect(screen.getByLabelText('Friday, January 15')).toBeDisabled();
  });
});

describe('editing', () => {
  it('opens with the stored reflection', async () => {
    await openCalendar([WALK]);

    await press('Edit Front door safari');

    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Lovely walk');
  });

  it('shows the change on return to the Calendar', async () => {
    await openCalendar([WALK]);
    await press('Edit Front door safari');

    await enterText(NOTE_LABEL, 'Saw a heron');
    await press('Save');

    expect(getScreenTitle()).toBe('Calendar');
    expect(screen.getByText('“Saw a heron”')).toBeOnTheScreen();
  });

  it('keeps the form open across midnight', async () => {
    const services = await openCalendar([WALK]);
    await press('Edit Front door safari');
    await enterText(NOTE_LABEL, 'Saw a heron');

    await advanceClockTo(services, '2027-01-15T00:00:00');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Saw a heron');
  });
});

describe('deleting', () => {
  it('asks first, and keeps the completion on "Keep it"', async () => {
    await openCalendar([WALK]);

    await press('Delete Front door safari');
    expect(getScreenTitle()).toBe('Delete this adventure?');
    await press('Keep it');

    expect(screen.getByText('“Lovely walk”')).toBeOnTheScreen();
  });

  async function deleteWalk() {
    await press('Delete Front door safari');
    // A query by role would also match the visible text of the card's own Delete button.
    await pressElement(screen.getByLabelText('Delete'));
  }

  it('makes the extra the day’s first completion', async () => {
    await openCalendar([WALK, EXTRA]);

    await deleteWalk();

    expect(screen.queryByText('Extra')).not.toBeOnTheScreen();
    expect(screen.getByLabelText(/January 14, today, completed, creative/)).toBeOnTheScreen();
  });

  it('offers today’s pick again when no completion is left', async () => {
    await openCalendar([createPickRecord('front-door-safari'), WALK]);

    await deleteWalk();
    await press('Go to Today');

    expect(getOfferedAdventure().id).toBe('front-door-safari');
  });

  it('keeps the completion and says so when the write fails', async () => {
    failWrites(await openCalendar([WALK]));

    await deleteWalk();

    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
    expect(screen.getByText('“Lovely walk”')).toBeOnTheScreen();
  });
});

describe('the history limit', () => {
  it('opens 14 days ago and locks 15 days ago, in the previous month', async () => {
    await openCalendar([FOURTEEN_DAYS_AGO, FIFTEEN_DAYS_AGO]);

    await pressInOrder('Previous month', 'Thursday, December 31, completed, physical');

    expect(screen.getByText('“Visible note”')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, December 30, locked')).toBeOnTheScreen();
    expect(screen.getByText(/Your older notes are safe/)).toBeOnTheScreen();
  });

  it('puts a locked note in no text or label', async () => {
    await openCalendar([FIFTEEN_DAYS_AGO]);

    await pressInOrder('Previous month', 'Wednesday, December 30, locked', 'Not now');
    await press('Print my journal');

    expect(getMountedText()).toContain('Wednesday, December 30, locked');
    expect(getMountedText()).not.toContain('Locked note');
  });

  it('returns from a purchase to the tapped day, unlocked', async () => {
    await openCalendar([FIFTEEN_DAYS_AGO]);
    await pressInOrder('Previous month', 'Wednesday, December 30, locked');

    await pressInOrder('Start 7-day free trial', 'Continue');

    expect(screen.getByText('“Locked note”')).toBeOnTheScreen();
  });

  it('closes an open note when the subscription lapses', async () => {
    const services = await openCalendar([FIFTEEN_DAYS_AGO], { isPremium: true });
    await pressInOrder('Previous month', 'Wednesday, December 30, completed, physical');
    expect(getMountedText()).toContain('Locked note');

    services.billing.expire();
    await resumeAt(services, '2027-01-14T10:00:00');

    expect(getMountedText()).not.toContain('Locked note');
  });
});

describe('milestones', () => {
  it('shows a free user the date of one reached and progress over the whole history', async () => {
    await openCalendar([FIFTEEN_DAYS_AGO, WALK, createMilestoneRecord('firstDone', '2026-12-30')]);

    expect(
      screen.getByLabelText('First adventure, reached on December 30, 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('50 adventures, 2 of 50')).toBeOnTheScreen();
  });
});

describe('"I did this yesterday"', () => {
  it('records that day’s pick', async () => {
    await openCalendar([createPickRecord('call-an-old-friend', '2027-01-13')]);
    await pressInOrder('Wednesday, January 13', 'I did this yesterday');

    await pressInOrder('Call an old friend', 'Save');

    expect(
      screen.getByLabelText('Wednesday, January 13, completed, social, selected'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday, January 14, today')).toBeOnTheScreen();
  });

  it('records an adventure from the Library', async () => {
    await openCalendar();
    await pressInOrder('Wednesday, January 13', 'I did this yesterday');

    await enterText('Search adventures', 'teapot');
    await pressInOrder('Sketch your teapot', 'Save');

    expect(screen.getByLabelText(/January 13, completed, creative/)).toBeOnTheScreen();
  });

  it('is not offered for an earlier day', async () => {
    await openCalendar();

    await press('Tuesday, January 12');

    expect(screen.queryByText('I did this yesterday')).not.toBeOnTheScreen();
  });
});

describe('"Share my week"', () => {
  it('previews the week’s adventures with no note or mood', async () => {
    await openCalendar([WALK]);

    await press('Share my week');

    const postcard = screen.getByTestId('week-postcard');
    expect(within(postcard).getByText('Front door safari')).toBeOnTheScreen();
    expect(postcard).not.toHaveTextContent(/Lovely walk|good/i);
  });

  it('shares the preview as a picture', async () => {
    const { sharing } = await openCalendar([WALK]);

    await pressInOrder('Share my week', 'Share this picture');

    const [view, fileName] = sharing.shareViewAsImage.mock.lastCall!;
    expect(view).toHaveProperty('props.testID', 'week-postcard');
    expect(fileName).toBe('My Daylark week.png');
  });

  it('has nothing to share for an empty week', async () => {
    await openCalendar([WALK]);
    await press('Share my week');

    await press('Last week', 'radio');

    expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
    expect(screen.queryByText('Share this picture')).not.toBeOnTheScreen();
  });

  it('says what to do when sharing fails', async () => {
    const { sharing } = await openCalendar([WALK]);
    sharing.shareViewAsImage.mockRejectedValue(new Error('Disk full'));

    await pressInOrder('Share my week', 'Share this picture');

    expect(screen.getByText(/could not be shared. Check that your phone/)).toBeOnTheScreen();
  });
});

describe('"Print my journal"', () => {
  async function printDecember({ isPremium }: { isPremium: boolean }) {
    const { sharing } = await openCalendar([FOURTEEN_DAYS_AGO, FIFTEEN_DAYS_AGO], { isPremium });
    await pressInOrder('Print my journal', 'Previous month', 'Print');
    return sharing.printHtml.mock.lastCall![0];
  }

  it('prints only the viewable history for a free user', async () => {
    const html = await printDecember({ isPremium: false });

    expect(html).toContain('Visible note');
    expect(html).not.toContain('Locked note');
    expect(screen.getByText(/1 older adventure, kept safe/)).toBeOnTheScreen();
  });

  it('prints the whole month for a subscriber', async () => {
    expect(await printDecember({ isPremium: true })).toMatch(/Locked note.*Visible note/s);
  });

  it('puts a typed note with markup and a line break in the PDF as text', async () => {
    const { sharing } = await openCalendar([WALK]);
    await press('Edit Front door safari');
    await enterText(NOTE_LABEL, '<b>Tea</b> & "Zoë" 🌷\nThen home');

    await pressInOrder('Save', 'Print my journal', 'Save or send as PDF');

    expect(sharing.shareHtmlAsPdf).toHaveBeenCalledWith(
      expect.stringContaining('>&#60;b&#62;Tea&#60;/b&#62; &#38; &#34;Zoë&#34; 🌷\nThen home<'),
      'Daylark journal 2027-01.pdf',
    );
  });

  it('has nothing to print for an empty month', async () => {
    await openCalendar();

    await press('Print my journal');

    expect(screen.getByText('Nothing to print')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print' })).not.toBeOnTheScreen();
  });

  it('says what to do when printing fails', async () => {
    const { sharing } = await openCalendar([WALK]);
    sharing.printHtml.mockRejectedValue(new Error('Disk full'));

    await pressInOrder('Print my journal', 'Print');

    expect(screen.getByText(/could not be made. Nothing was lost. Check/)).toBeOnTheScreen();
  });
});
