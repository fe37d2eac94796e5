import { type Adventure, EFFORTS, KINDS } from '@/domain/adventure';

import { createAdventure } from './createAdventure';

/**
 * A stand-in for `@/catalogue`, so that tests of the rules do not depend on its wording. For each
 * kind and effort it has `<kind>-<effort>-0` to `-7` and `garden-<kind>-<effort>`, a pack entry.
 * Entry 0 is not seated, and entry 1 is not at home.
 */
export const adventures: readonly Adventure[] = KINDS.flatMap((kind) =>
  EFFORTS.flatMap((effort) => [
    ...Array.from({ length: 8 }, (_, index) =>
      createAdventure(`${kind}-${effort}-${index}`, {
        kind,
        effort,
        isSeated: index !== 0,
        isAtHome: index !== 1,
      }),
    ),
    createAdventure(`garden-${kind}-${effort}`, { kind, effort, packId: 'garden' }),
  ]),
);

export function findAdventure(id: string): Adventure | undefined {
  return adventures.find((adventure) => adventure.id === id);
}

export function getAdventure(id: string): Adventure {
  const adventure = findAdventure(id);
  if (!adventure) throw new Error(`The test catalogue has no adventure with id "${id}"`);
  return adventure;
}
