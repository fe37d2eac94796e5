import { type Adventure, isSuitable, KINDS } from './adventure';
import { toDayNumber } from './dates';
import type { SelectionInput } from './selectAdventure';

type IdeaInput = Pick<
  SelectionInput,
  'adventures' | 'today' | 'effort' | 'filters' | 'hiddenAdventureIds'
>;

/** Returns one suitable core adventure of each kind, the same all day and different the next. */
export function selectIdeas({
  adventures,
  today,
  effort,
  filters,
  hiddenAdventureIds,
}: IdeaInput): Adventure[] {
  const dayNumber = toDayNumber(today);
  const candidates = adventures.filter(
    (adventure) =>
      adventure.packId === null &&
      adventure.effort === effort &&
      isSuitable(adventure, filters) &&
      !hiddenAdventureIds.has(adventure.id),
  );
  return KINDS.flatMap((kind) => {
    const kindCandidates = candidates.filter((adventure) => adventure.kind === kind);
    return kindCandidates[dayNumber % kindCandidates.length] ?? [];
  });
}
