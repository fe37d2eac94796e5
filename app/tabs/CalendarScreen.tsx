import { type ReactElement, useState } from 'react';

import { DayDetails } from '@/components/calendar/DayDetails';
import { MilestoneList } from '@/components/calendar/MilestoneList';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Deferred } from '@/components/ui/Deferred';
import { List, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { type DateKey, type MonthKey, toMonthKey } from '@/domain/dates';
import { isDateLocked } from '@/domain/entitlement';
import { formatCount } from '@/domain/formatting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredHistory } from '@/hooks/useDeferredHistory';
import { usePremiumGate } from '@/hooks/usePremiumGate';

export function CalendarScreen(): ReactElement {
  const today = useAppStore((state) => state.today);
  // The key returns the calendar to the new day after midnight.
  return <CalendarContent key={today} today={today} />;
}

function CalendarContent({ today }: { today: DateKey }): ReactElement {
  const navigation = useAppNavigation();
  const requirePremium = usePremiumGate();
  const isPremium = useAppStore((state) => state.isPremium);
  const totalCount = useDeferredHistory().completions.length;
  const [month, setMonth] = useState<MonthKey>(toMonthKey(today));
  const [tappedDate, setTappedDate] = useState<DateKey | null>(null);

  const isLocked = (date: DateKey): boolean => isDateLocked(date, today, isPremium);
  const candidateDate = tappedDate ?? today;
  const selectedDate =
    toMonthKey(candidateDate) === month && !isLocked(candidateDate) ? candidateDate : null;

  function selectDate(date: DateKey): void {
    if (isLocked(date)) requirePremium(() => setTappedDate(date));
    else setTappedDate(date);
  }

  function changeMonth(nextMonth: MonthKey): void {
    setMonth(nextMonth);
    setTappedDate(null);
  }

  return (
    <TabScreen
      overline={
        totalCount > 0 ? `${formatCount(totalCount, 'adventure')} so far` : 'Your days, one by one'
      }
      title="Calendar"
    >
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        onChangeMonth={changeMonth}
        onPressDate={selectDate}
      />
      {selectedDate && <DayDetails date={selectedDate} isUserSelected={tappedDate !== null} />}
      {isLocked(`${month}-01`) && (
        <Notice
          icon="lock-closed"
          message="Your older notes are safe. Daylark Plus opens every day before the last two weeks."
        />
      )}
      <Deferred>
        <MilestoneList />
        <Section title="Keepsakes">
          <List>
            <ListRow
              icon="image"
              title="Share my week"
              detail="A picture for family"
              onPress={() => navigation.navigate('ShareWeek')}
            />
            <ListRow
              icon="print"
              title="Print my journal"
              detail="A month in large print"
              onPress={() => navigation.navigate('Journal', { month })}
            />
          </List>
        </Section>
      </Deferred>
    </TabScreen>
  );
}
