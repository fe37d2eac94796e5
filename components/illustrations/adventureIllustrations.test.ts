import { adventures, packs } from '@/catalogue';

import { adventureIllustrations } from './adventureIllustrations';

const mappedIds = Object.keys(adventureIllustrations);
const referencedIds = [...adventures, ...packs].map(({ illustrationId }) => illustrationId);

function countAdventures(illustrationId: string): number {
  return adventures.filter((adventure) => adventure.illustrationId === illustrationId).length;
}

describe('adventureIllustrations', () => {
  it('maps the illustrationId of every adventure and pack', () => {
    expect(referencedIds.filter((id) => !mappedIds.includes(id))).toEqual([]);
  });

  it('contains no unreferenced image', () => {
    expect(mappedIds.filter((id) => !referencedIds.includes(id))).toEqual([]);
  });

  it('stays within the asset budget of 190 images', () => {
    expect(mappedIds.length).toBeLessThanOrEqual(190);
  });

  it('assigns no image to more than four adventures', () => {
    expect(mappedIds.filter((id) => countAdventures(id) > 4)).toEqual([]);
  });
});
