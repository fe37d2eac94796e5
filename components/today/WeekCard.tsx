import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listKinds, listWeekCompletions } from '@/domain/history';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredHistory } from '@/hooks/useDeferredHistory';

import { BalanceDial } from './BalanceDial';
import { StreakSummary } from './StreakSummary';
import { WeekStrip } from './WeekStrip';

export function WeekCard(): ReactElement {
  const history = useDeferredHistory();
  const today = useAppStore((state) => state.today);
  return (
    <Card>
      <Section title="Your week">
        <WeekStrip history={history} today={today} />
      </Section>
      <BalanceDial kinds={listKinds(listWeekCompletions(history, today))} />
      <StreakSummary history={history} today={today} />
    </Card>
  );
}
