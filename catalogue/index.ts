import type { Adventure, Pack } from '@/domain/adventure';

import creativeGentle from './core/creative-gentle.json';
import mentalGentle from './core/mental-gentle.json';
import physicalGentle from './core/physical-gentle.json';
import socialGentle from './core/social-gentle.json';
import packRecords from './packs.json';

// TypeScript widens JSON string literals to `string`, so `kind`, `effort` and `howToFormat` need
// the assertions below. The catalogue tests validate the data, which keeps that cost out of launch.
export const adventures = [
  ...creativeGentle,
  ...mentalGentle,
  ...physicalGentle,
  ...socialGentle,
] as readonly Adventure[];

export const packs = packRecords as readonly Pack[];

const adventuresById = new Map(adventures.map((adventure) => [adventure.id, adventure]));
const packsById = new Map(packs.map((pack) => [pack.id, pack]));

export function findAdventure(id: string): Adventure | undefined {
  return adventuresById.get(id);
}

export function findPack(id: string): Pack | undefined {
  return packsById.get(id);
}
