import { type ReactElement, useState } from 'react';

import { KIND_ICONS } from '@/components/illustrations/kindIcons';
import { Chip } from '@/components/ui/Chip';
import { type Choice, ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column, Grid } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { EFFORT_CHOICES, EFFORT_LABELS, KIND_LABELS } from '@/constants/labels';
import { type Effort, type Kind, KINDS } from '@/domain/adventure';
import { type Duration, DURATIONS, type SearchCriteria } from '@/domain/searchAdventures';
import { useAppStore } from '@/hooks/useAppStore';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useTheme } from '@/hooks/useTheme';

export type Filters = Omit<SearchCriteria, 'query'>;

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

const DURATION_LABELS: Record<Duration, string> = {
  short: 'Up to 15 min',
  medium: '16 to 30 min',
  long: 'Over 30 min',
};

const EFFORT_FILTER_CHOICES: Choice<Effort | null>[] = [
  { value: null, label: 'Any effort' },
  ...EFFORT_CHOICES,
];

const DURATION_CHOICES: Choice<Duration | null>[] = [
  { value: null, label: 'Any time' },
  ...DURATIONS.map((value) => ({ value, label: DURATION_LABELS[value] })),
];

const GRID = { minColumnWidth: 126, columnCounts: [2] };

export function LibraryFilters({ filters, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const isPremium = useAppStore((state) => state.isPremium);
  const requirePremium = usePremiumGate();
  const [openPanel, setOpenPanel] = useState<'Effort' | 'Time' | null>(null);

  function toggleKind(kind: Kind): void {
    const otherKinds = filters.kinds.filter((other) => other !== kind);
    onChange({
      ...filters,
      kinds: filters.kinds.includes(kind) ? otherKinds : [...otherKinds, kind],
    });
  }

  function applyPaidFilter(changes: Partial<Filters>): void {
    setOpenPanel(null);
    onChange({ ...filters, ...changes });
  }

  function renderPaidChip(name: 'Effort' | 'Time', valueLabel: string | null): ReactElement {
    const isOpen = isPremium && openPanel === name;
    const unlockedIcon = isOpen ? 'chevron-up' : 'chevron-down';
    return (
      <Chip
        role="button"
        label={valueLabel ?? name}
        accessibilityLabel={`${name} filter, ${isPremium ? (valueLabel ?? 'any') : 'locked'}`}
        icon={isPremium ? unlockedIcon : 'lock-closed'}
        isSelected={valueLabel !== null}
        isExpanded={isPremium ? isOpen : undefined}
        onPress={() => requirePremium(() => setOpenPanel(isOpen ? null : name))}
      />
    );
  }

  return (
    <Column>
      <Grid {...GRID}>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            label={KIND_LABELS[kind]}
            icon={KIND_ICONS[kind]}
            tint={colors[kind]}
            isSelected={filters.kinds.includes(kind)}
            onPress={() => toggleKind(kind)}
          />
        ))}
        {renderPaidChip('Effort', filters.effort && EFFORT_LABELS[filters.effort])}
        {renderPaidChip('Time', filters.duration && DURATION_LABELS[filters.duration])}
      </Grid>
      {isPremium && openPanel === 'Effort' && (
        <Section title="How much effort?">
          <ChoiceGroup
            {...GRID}
            label="Effort"
            choices={EFFORT_FILTER_CHOICES}
            value={filters.effort}
            onChange={(effort) => applyPaidFilter({ effort })}
          />
        </Section>
      )}
      {isPremium && openPanel === 'Time' && (
        <Section title="How much time?">
          <ChoiceGroup
            {...GRID}
            label="Time"
            choices={DURATION_CHOICES}
            value={filters.duration}
            onChange={(duration) => applyPaidFilter({ duration })}
          />
        </Section>
      )}
    </Column>
  );
}
