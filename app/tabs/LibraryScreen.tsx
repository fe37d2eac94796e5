import type { ReactElement } from 'react';

import { AdventureSearch } from '@/components/library/AdventureSearch';
import { LibraryIdeas } from '@/components/library/LibraryIdeas';
import { PackGrid } from '@/components/library/PackGrid';
import { Deferred } from '@/components/ui/Deferred';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Adventure } from '@/domain/adventure';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function LibraryScreen(): ReactElement {
  const navigation = useAppNavigation();

  function openAdventure({ id }: Adventure): void {
    navigation.navigate('Adventure', { adventureId: id });
  }

  return (
    <TabScreen overline="Find something to do" title="Library">
      <AdventureSearch onSelect={openAdventure}>
        <LibraryIdeas onSelect={openAdventure} />
        <Deferred>
          <Section title="Themed packs">
            <PackGrid />
          </Section>
        </Deferred>
      </AdventureSearch>
    </TabScreen>
  );
}
