import { type ReactElement, useCallback } from 'react';

import { AdventureSearch } from '@/components/library/AdventureSearch';
import { LibraryIdeas } from '@/components/library/LibraryIdeas';
import { PackGrid } from '@/components/library/PackGrid';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Adventure } from '@/domain/adventure';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function LibraryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const openAdventure = useCallback(
    ({ id }: Adventure) => navigation.navigate('Adventure', { adventureId: id }),
    [navigation],
  );

  return (
    <TabScreen overline="Find something to do" title="Library">
      <AdventureSearch onSelect={openAdventure}>
        <LibraryIdeas onSelect={openAdventure} />
        <Section title="Themed packs">
          <PackGrid />
        </Section>
      </AdventureSearch>
    </TabScreen>
  );
}
