import type { ReactElement } from 'react';

import { SampleInsights } from '@/components/insights/SampleInsights';
import { WeeklyInsights } from '@/components/insights/WeeklyInsights';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAppStore } from '@/hooks/useAppStore';

export function InsightsScreen(): ReactElement {
  const isPremium = useAppStore((state) => state.isPremium);
  return (
    <TabScreen overline="Your week in figures" title="Insights">
      {isPremium ? <WeeklyInsights /> : <SampleInsights />}
    </TabScreen>
  );
}
