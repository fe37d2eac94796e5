import type { Adventure, Pack } from '@/domain/adventure';

import creativeChallenge from './core/creative-challenge.json';
import creativeGentle from './core/creative-gentle.json';
import creativeSteady from './core/creative-steady.json';
import mentalChallenge from './core/mental-challenge.json';
import mentalGentle from './core/mental-gentle.json';
import mentalSteady from './core/mental-steady.json';
import physicalChallenge from './core/physical-challenge.json';
import physicalGentle from './core/physical-gentle.json';
import physicalSteady from './core/physical-steady.json';
import socialChallenge from './core/social-challenge.json';
import socialGentle from './core/social-gentle.json';
import socialSteady from './core/social-steady.json';
import packRecords from './packs.json';
import garden from './packs/garden.json';
import grandkids from './packs/grandkids.json';
import memoir from './packs/memoir.json';
import quiet from './packs/quiet.json';

// TypeScript widens JSON string literals to `string`, so `kind`, `effort` and `howToFormat` need
// the assertions below. The catalogue tests validate the data, which keeps that cost out of launch.
export const adventures = [
  ...creativeChallenge,
  ...creativeGentle,
  ...creativeSteady,
  ...mentalChallenge,
  ...mentalGentle,
  ...mentalSteady,
  ...physicalChallenge,
  ...physicalGentle,
  ...physicalSteady,
  ...socialChallenge,
  ...socialGentle,
  ...socialSteady,
  ...garden,
  ...grandkids,
  ...memoir,
  ...quiet,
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
