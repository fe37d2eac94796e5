import { type ReactElement, useState } from 'react';

import { AdventureRow } from '@/components/adventure/AdventureRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import type { Adventure } from '@/domain/adventure';

interface Props {
  adventures: readonly Adventure[];
  onSelect: (adventure: Adventure) => void;
}

const PAGE_SIZE = 8;

/** Shows a page of `adventures` at a time, and returns to the first page when they change. */
export function AdventureList({ adventures, onSelect }: Props): ReactElement {
  const [paging, setPaging] = useState({ adventures, visibleCount: PAGE_SIZE });
  const visibleCount = paging.adventures === adventures ? paging.visibleCount : PAGE_SIZE;

  return (
    <Column gap="xs">
      {adventures.slice(0, visibleCount).map((adventure, index) => (
        // Rows have no state, and reusing them by index spares a remount on each keystroke.
        <AdventureRow key={index} adventure={adventure} onSelect={onSelect} />
      ))}
      {visibleCount < adventures.length && (
        <>
          <AppText variant="secondary" isCentered>
            Showing {visibleCount} of {adventures.length}
          </AppText>
          <Button
            label="Show more"
            variant="secondary"
            onPress={() => setPaging({ adventures, visibleCount: visibleCount + PAGE_SIZE })}
          />
        </>
      )}
    </Column>
  );
}
