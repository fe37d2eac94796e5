import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listKinds, listWeekCompletions } from '@/domain/history';
import { useAppStore } from '@/hooks/useAppStore';

import { BalanceDial } from './BalanceDial';
import { StreakSummary } from './StreakSummary';
import { WeekStrip } from './WeekStrip';

export function WeekCard(): ReactElement {
  const history = useAppStore((state) => state.history);
  const today = useAppStore((state) => state.today);
  return (
    <Card>
      <Section title="Your week">
        <WeekStrip today={today} />
      </Section>
      <BalanceDial kinds={listKinds(listWeekCompletions(history, today))} />
      <StreakSummary />
    </Card>
  );
}
