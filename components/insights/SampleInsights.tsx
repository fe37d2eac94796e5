import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { KindMixCard } from './KindMixCard';
import { MovementCard } from './MovementCard';
import { RunwaySection } from './RunwaySection';

/** The free preview. Its figures are invented, and it says so. */
export function SampleInsights(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Notice
        icon="lock-closed"
        title="This is a sample"
        message="With Daylark Plus, this page shows your own week."
      >
        <Button label="See Daylark Plus" onPress={() => navigation.navigate('Paywall')} />
      </Notice>
      <MovementCard title="Sample movement" movement={{ minutes: 105, percentage: 70 }} />
      <KindMixCard
        title="Sample mix"
        kindCounts={{ physical: 3, mental: 1, social: 2, creative: 1 }}
      />
      <RunwaySection
        title="Sample habit runway"
        runway={{ activeDayCount: 21, remainingDayCount: 75 }}
      />
    </>
  );
}
