import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PICTURES } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MediaRow } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Section } from '@/components/ui/Section';
import { type DateKey, shiftDate } from '@/domain/dates';
import { formatWeekdayDate } from '@/domain/formatting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredHistory } from '@/hooks/useDeferredHistory';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';

import { CompletionCard } from './CompletionCard';

function EmptyDayCard({ date }: { date: DateKey }): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  const hasHistory = useAppStore((state) => state.history.dates.length > 0);
  const isToday = date === today;
  const message = isToday ? 'Today’s adventure is waiting.' : 'A day off. Nothing was recorded.';

  return (
    <Card>
      <MediaRow
        leading={<Picture source={isToday ? PICTURES.seedling : PICTURES.leaves} size={52} />}
      >
        <AppText>{hasHistory ? message : 'Your first tick will appear here'}</AppText>
      </MediaRow>
      {isToday && (
        <Button
          label="Go to Today"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      )}
      {date === shiftDate(today, -1) && (
        <Button
          label="I did this yesterday"
          icon="checkmark"
          variant="secondary"
          onPress={() => navigation.navigate('Backdate', { date })}
        />
      )}
    </Card>
  );
}

interface Props {
  date: DateKey;
  /** The user tapped this day, so it scrolls into sight. */
  isUserSelected: boolean;
}

export function DayDetails({ date, isUserSelected }: Props): ReactElement {
  const completions = useDeferredHistory().completionsByDate.get(date);
  const ref = useScrollIntoView(isUserSelected && date);

  return (
    <View ref={ref}>
      <Section title={formatWeekdayDate(date)}>
        {completions?.map((completion, index) => (
          <CompletionCard key={completion.id} completion={completion} isExtra={index > 0} />
        )) ?? <EmptyDayCard date={date} />}
      </Section>
    </View>
  );
}
