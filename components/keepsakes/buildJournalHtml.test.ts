import type { Completion } from '@/domain/records';
import { createCompletion } from '@/testing/createCompletion';
import { setDefaultLocale } from '@/testing/setDefaultLocale';

import { buildJournalHtml } from './buildJournalHtml';

setDefaultLocale('en-US');

function buildJournal(overrides: Partial<Completion> = {}) {
  return buildJournalHtml('2027-01', [createCompletion('2027-01-12', overrides)]);
}

/** Returns the text of each element that matches, as a browser would decode it. */
function listTexts(html: string, elementPattern: RegExp) {
  return [...html.matchAll(elementPattern)].map(([, content]) =>
    content!.replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(Number(code))),
  );
}

it.each(['<b>Tea</b> & "Zoë" 🌷\nThen home', "&amp; &#60; it's </p><script>"])(
  'holds the note %j as exactly that text',
  (note) => {
    expect(listTexts(buildJournal({ note }), /<p class="note">([^<]*)<\/p>/g)).toEqual([note]);
  },
);

it('declares UTF-8 and keeps a note’s line breaks', () => {
  const html = buildJournal();

  expect(html).toContain('<meta charset="utf-8">');
  expect(html).toMatch(/\.note \{[^}]*white-space: pre-wrap/);
});

it('gives an entry its date, title, kind, minutes and mood', () => {
  expect(listTexts(buildJournal({ mood: 'good' }), /<(?:h2|p class="facts")>([^<]*)</g)).toEqual([
    'Tuesday, January 12',
    'Front door safari',
    'Physical · 15 minutes · Felt good',
  ]);
});

it('omits a missing mood and an empty note', () => {
  expect(buildJournal()).not.toMatch(/Felt|null|class="note"/);
});

it('gives a generic title to an adventure that the catalogue lacks', () => {
  expect(buildJournal({ adventureId: 'from-a-later-version' })).toContain('<h2>An adventure</h2>');
});

it('ticks a day with an extra once, and counts both adventures', () => {
  const html = buildJournalHtml('2027-01', [
    createCompletion('2027-01-12'),
    createCompletion('2027-01-12', { kind: 'social' }),
  ]);

  expect(html.match(/\d+ ✓/g)).toEqual(['12 ✓']);
  expect(html).toContain('<h1>January 2027</h1><p>2 adventures</p>');
});

it('loads nothing from outside the page', () => {
  expect(buildJournal()).not.toMatch(/src=|href=|url\(|@import/);
});
