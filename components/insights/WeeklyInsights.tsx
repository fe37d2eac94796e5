import { type ReactElement, useState } from 'react';

import { Deferred } from '@/components/ui/Deferred';
import { Pager } from '@/components/ui/Pager';
import { DAYS_IN_WEEK, getWeekStart, shiftDate } from '@/domain/dates';
import { formatDateRange } from '@/domain/formatting';
import { countByKind, listWeekCompletions } from '@/domain/history';
import { calculateMovement, calculateRunway, rankKindsByMood } from '@/domain/insights';
import { calculateStreak } from '@/domain/streak';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { useDeferredHistory } from '@/hooks/useDeferredHistory';

import { KindMixCard } from './KindMixCard';
import { KindMoodCard } from './KindMoodCard';
import { MovementCard } from './MovementCard';
import { RunwaySection } from './RunwaySection';

export function WeeklyInsights(): ReactElement {
  const { isStacked } = useTheme();
  const history = useDeferredHistory();
  const today = useAppStore((state) => state.today);
  const streak = calculateStreak(history.dates, today);
  const [weeksAgo, setWeeksAgo] = useState(0);

  const weekStart = shiftDate(getWeekStart(today), -weeksAgo * DAYS_IN_WEEK);
  const weekCompletions = listWeekCompletions(history, weekStart);
  const dateRange = formatDateRange(weekStart, shiftDate(weekStart, DAYS_IN_WEEK - 1));
  const hasEarlierWeek = (history.dates[0] ?? today) < weekStart;

  return (
    <>
      <Pager
        // Left to wrap by itself, the range would break inside its second date.
        value={isStacked ? dateRange.replace(' to ', ' to\n') : dateRange}
        previousLabel="Previous week"
        nextLabel="Next week"
        onPrevious={hasEarlierWeek ? () => setWeeksAgo(weeksAgo + 1) : null}
        onNext={weeksAgo > 0 ? () => setWeeksAgo(weeksAgo - 1) : null}
      />
      <MovementCard
        title={weeksAgo === 0 ? 'Movement this week' : 'Movement that week'}
        movement={calculateMovement(weekCompletions)}
      />
      <KindMixCard title="Your mix" kindCounts={countByKind(weekCompletions)} />
      <Deferred>
        <RunwaySection
          title="Your habit runway"
          runway={calculateRunway(history, streak.current, today)}
        />
        <KindMoodCard kindMoods={rankKindsByMood(history.completions)} />
      </Deferred>
    </>
  );
}
