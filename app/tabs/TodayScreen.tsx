import type { ReactElement } from 'react';

import { DoneCard } from '@/components/today/DoneCard';
import { TodayNotices } from '@/components/today/TodayNotices';
import { TodayOffer } from '@/components/today/TodayOffer';
import { WeekCard } from '@/components/today/WeekCard';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatWeekdayDate } from '@/domain/formatting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useTransitionProgress } from '@/hooks/useTransitionProgress';

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  const greeting = useAppStore((state) => getGreeting(state.hour));
  const [completion, ...extras] =
    useAppStore((state) => state.history.completionsByDate.get(state.today)) ?? [];
  const isDone = completion !== undefined;
  const celebration = useTransitionProgress(isDone, 1400);

  return (
    <TabScreen
      overline={formatWeekdayDate(today)}
      title={isDone ? 'Well done' : greeting}
      scrollKey={`${today} ${isDone}`}
    >
      <TodayNotices />
      {isDone ? (
        <DoneCard completion={completion} extraCount={extras.length} celebration={celebration} />
      ) : (
        <TodayOffer />
      )}
      <WeekCard />
      {isDone && (
        <Button
          label="Do another"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      )}
    </TabScreen>
  );
}
