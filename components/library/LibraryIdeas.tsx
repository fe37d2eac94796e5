import { type ReactElement, useMemo } from 'react';

import { adventures } from '@/catalogue';
import { Section } from '@/components/ui/Section';
import type { Adventure } from '@/domain/adventure';
import { selectIdeas } from '@/domain/selectIdeas';
import { useAppStore } from '@/hooks/useAppStore';

import { AdventureList } from './AdventureList';

export function LibraryIdeas({
  onSelect,
}: {
  onSelect: (adventure: Adventure) => void;
}): ReactElement | null {
  const today = useAppStore((state) => state.today);
  const settings = useAppStore((state) => state.settings);
  const hiddenAdventureIds = useAppStore((state) => state.hiddenAdventureIds);
  const ideas = useMemo(
    () =>
      selectIdeas({
        adventures,
        today,
        effort: settings.defaultEffort,
        filters: settings,
        hiddenAdventureIds,
      }),
    [hiddenAdventureIds, settings, today],
  );

  if (ideas.length === 0) return null;
  return (
    <Section title="A few ideas">
      <AdventureList adventures={ideas} onSelect={onSelect} />
    </Section>
  );
}
