import { createAdventure } from '@/testing/createAdventure';

import { searchAdventures, type SearchCriteria, sortSuitableFirst } from './searchAdventures';

const ADVENTURES = [
  createAdventure('cafe', {
    title: 'A café crawl',
    why: 'A short walk earns the cake.',
    kind: 'social',
    minutes: 31,
  }),
  createAdventure('walk', { title: 'Walk to the postbox', tags: ['outdoors'], minutes: 15 }),
  createAdventure('recipe', {
    title: 'Grandma’s recipe',
    why: 'Family stories (even tall ones) keep well.',
    kind: 'creative',
    effort: 'steady',
    steps: ['Find the saffron.'],
    minutes: 30,
  }),
];

function searchIds(criteria: Partial<SearchCriteria>) {
  const defaults = { query: '', kinds: [], effort: null, duration: null };
  return searchAdventures(ADVENTURES, { ...defaults, ...criteria }).map(({ id }) => id);
}

test.each([
  ['case', 'POSTBOX', ['walk']],
  ['a missing accent', 'cafe', ['cafe']],
  ['an added accent', 'récipe', ['recipe']],
  ['a straight apostrophe', "grandma's", ['recipe']],
  ['a missing apostrophe', 'grandmas', ['recipe']],
  ['surrounding spaces', '  postbox ', ['walk']],
  ['word order', 'postbox walk', ['walk']],
  ['an unfinished word', 'postb', ['walk']],
  ['an ending', 'story', ['recipe']],
  ['a bracket before the word', 'even', ['recipe']],
])('ignores %s', (_description, query, expectedIds) => {
  expect(searchIds({ query })).toEqual(expectedIds);
});

test('"walking" finds "walk", in a title before a why line', () => {
  expect(searchIds({ query: 'walking' })).toEqual(['walk', 'cafe']);
});

test('covers tags', () => {
  expect(searchIds({ query: 'outdoors' })).toEqual(['walk']);
});

test('does not cover steps, which may be locked', () => {
  expect(searchIds({ query: 'saffron' })).toEqual([]);
});

test('needs every word to match', () => {
  expect(searchIds({ query: 'postbox cake' })).toEqual([]);
});

test.each([
  ['(', ['recipe']],
  ['*', []],
  ['\\', []],
  ['w*', []],
])('treats %p as text', (query, expectedIds) => {
  expect(searchIds({ query })).toEqual(expectedIds);
});

test('matches everything for a blank query', () => {
  expect(searchIds({ query: '  ' })).toEqual(['cafe', 'walk', 'recipe']);
});

test.each<[Partial<SearchCriteria>, string[]]>([
  [{ kinds: ['social', 'creative'] }, ['cafe', 'recipe']],
  [{ effort: 'steady' }, ['recipe']],
  [{ duration: 'short' }, ['walk']],
  [{ duration: 'medium' }, ['recipe']],
  [{ duration: 'long' }, ['cafe']],
  [{ query: 'walk', kinds: ['social'] }, ['cafe']],
])('filters by %j', (criteria, expectedIds) => {
  expect(searchIds(criteria)).toEqual(expectedIds);
});

test('lists suitable adventures first and keeps the others', () => {
  const adventures = [
    createAdventure('standing', { isSeated: false }),
    createAdventure('outside', { isAtHome: false }),
    createAdventure('armchair'),
  ];

  const sorted = sortSuitableFirst(adventures, { seatedOnly: true, atHomeOnly: false });

  expect(sorted.map(({ id }) => id)).toEqual(['outside', 'armchair', 'standing']);
});
