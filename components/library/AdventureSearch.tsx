import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { adventures } from '@/catalogue';
import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Spotlight } from '@/components/ui/Spotlight';
import { type Adventure, isAvailable } from '@/domain/adventure';
import { formatCount } from '@/domain/formatting';
import { searchAdventures, sortSuitableFirst } from '@/domain/searchAdventures';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { useAppStore } from '@/hooks/useAppStore';

import { AdventureList } from './AdventureList';
import { type Filters, LibraryFilters } from './LibraryFilters';
import { SearchField } from './SearchField';

interface Props {
  onSelect: (adventure: Adventure) => void;
  /** Shown until there is a query or a filter. */
  children: ReactNode;
}

const NO_FILTERS: Filters = { kinds: [], effort: null, duration: null };
const NO_MATCH_TITLE = 'No adventures match';

/** The search box, the filters and their results. */
export function AdventureSearch({ onSelect, children }: Props): ReactElement {
  const isPremium = useAppStore((state) => state.isPremium);
  const settings = useAppStore((state) => state.settings);
  const [typedQuery, setTypedQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDeferredValue(typedQuery.trim());

  const hasPaidFilter = filters.effort !== null || filters.duration !== null;
  if (hasPaidFilter && !isPremium) setFilters({ ...NO_FILTERS, kinds: filters.kinds });
  const hasFilter = hasPaidFilter || filters.kinds.length > 0;

  const results = useMemo(() => {
    if (query === '' && !hasFilter) return null;
    const available = adventures.filter((adventure) => isAvailable(adventure, isPremium));
    return sortSuitableFirst(searchAdventures(available, { query, ...filters }), settings);
  }, [filters, hasFilter, isPremium, query, settings]);
  const resultTitle = results?.length ? formatCount(results.length, 'adventure') : NO_MATCH_TITLE;
  useAnnounceMessage(results && resultTitle);

  function clearSearch(): void {
    setTypedQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <>
      <SearchField query={typedQuery} onChange={setTypedQuery} />
      {/* With the keyboard open, the results need the space that unused filters would take. */}
      {(query === '' || hasFilter) && <LibraryFilters filters={filters} onChange={setFilters} />}
      {results === null && children}
      {results?.length === 0 && (
        <Spotlight
          picture={PICTURES.telescope}
          title={NO_MATCH_TITLE}
          message={
            hasFilter
              ? 'Try fewer filters, or a simpler word.'
              : 'Try a simpler word, like “walk” or “music”.'
          }
        >
          <Button label="Clear search" variant="secondary" onPress={clearSearch} />
        </Spotlight>
      )}
      {results !== null && results.length > 0 && (
        <Section title={resultTitle}>
          <AdventureList adventures={results} onSelect={onSelect} />
        </Section>
      )}
    </>
  );
}
