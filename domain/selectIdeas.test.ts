import { createAdventure } from '@/testing/createAdventure';

import { type Adventure, KINDS } from './adventure';
import { selectIdeas } from './selectIdeas';

function selectIdeaIds(adventures: Adventure[], today = '2027-01-14') {
  const ideas = selectIdeas({
    adventures,
    today,
    effort: 'gentle',
    filters: { seatedOnly: true, atHomeOnly: true },
    hiddenAdventureIds: new Set(['hidden']),
  });
  return ideas.map(({ id }) => id);
}

it('returns one adventure of each kind', () => {
  const adventures = KINDS.flatMap((kind) => Array(2).fill(createAdventure(kind, { kind })));

  expect(selectIdeaIds(adventures)).toEqual(['physical', 'mental', 'social', 'creative']);
});

it('moves to the next adventure each day', () => {
  const adventures = ['first', 'second', 'third'].map((id) => createAdventure(id));
  const dates = ['2027-01-14', '2027-01-15', '2027-01-16'];

  const ids = dates.flatMap((date) => selectIdeaIds(adventures, date));

  expect(ids.sort()).toEqual(['first', 'second', 'third']);
});

it.each<[string, Partial<Adventure>]>([
  ['in-a-pack', { packId: 'garden' }],
  ['another-effort', { effort: 'steady' }],
  ['standing', { isSeated: false }],
  ['outdoors', { isAtHome: false }],
  ['hidden', {}],
])('omits an adventure that is %s', (id, overrides) => {
  expect(selectIdeaIds([createAdventure(id, overrides)])).toEqual([]);
});
