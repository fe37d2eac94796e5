import type { Adventure } from '@/domain/adventure';

import { findAdventure } from '.';

/** For an id that came from this catalogue, such as a route parameter. */
export function getAdventure(id: string): Adventure {
  const adventure = findAdventure(id);
  if (!adventure) throw new Error(`The catalogue has no adventure with id "${id}"`);
  return adventure;
}
