import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pager } from '@/components/ui/Pager';
import { WEEKDAY_LABELS } from '@/constants/labels';
import { RADIUS, SPACE } from '@/constants/theme';
import {
  buildMonthGrid,
  type DateKey,
  DAYS_IN_WEEK,
  type MonthKey,
  shiftMonth,
  toMonthKey,
} from '@/domain/dates';
import { isDateLocked } from '@/domain/entitlement';
import { formatMonth } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredHistory } from '@/hooks/useDeferredHistory';
import { useTheme } from '@/hooks/useTheme';

import { DayCell } from './DayCell';

interface Props {
  month: MonthKey;
  selectedDate: DateKey | null;
  onChangeMonth: (month: MonthKey) => void;
  onPressDate: (date: DateKey) => void;
}

const MIN_CELL_WIDTH = 44;

export function MonthGrid({
  month,
  selectedDate,
  onChangeMonth,
  onPressDate,
}: Props): ReactElement {
  const { borderWidth, cardStyle, colors, contentWidth } = useTheme();
  const { completionsByDate, dates } = useDeferredHistory();
  const today = useAppStore((state) => state.today);
  const isPremium = useAppStore((state) => state.isPremium);

  // The previous month is always reachable, for yesterday and for the last two weeks.
  const hasPreviousMonth = month >= toMonthKey(today) || month > toMonthKey(dates[0] ?? today);
  const hasNextMonth = month < toMonthKey(today) || month < toMonthKey(dates.at(-1) ?? today);
  // On a narrow phone the card spreads into the gutters, so that the cells stay wide enough.
  const cellWidth = Math.max(MIN_CELL_WIDTH, Math.floor((contentWidth - SPACE.md) / DAYS_IN_WEEK));
  const width = Math.max(contentWidth, cellWidth * DAYS_IN_WEEK + 2 * borderWidth);

  function renderDay(date: DateKey | null, index: number): ReactElement {
    if (!date) return <View key={index} style={{ width: cellWidth }} />;
    const isLocked = isDateLocked(date, today, isPremium);
    return (
      <DayCell
        key={index}
        date={date}
        today={today}
        kind={isLocked ? undefined : completionsByDate.get(date)?.[0]?.kind}
        isLocked={isLocked}
        isSelected={date === selectedDate}
        width={cellWidth}
        onPress={onPressDate}
      />
    );
  }

  return (
    <View style={[styles.card, cardStyle, { width }]}>
      <View style={styles.pager}>
        <Pager
          value={formatMonth(month)}
          previousLabel="Previous month"
          nextLabel="Next month"
          onPrevious={hasPreviousMonth ? () => onChangeMonth(shiftMonth(month, -1)) : null}
          onNext={hasNextMonth ? () => onChangeMonth(shiftMonth(month, 1)) : null}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            color={colors.textSecondary}
            maxScale={cellWidth / 30}
            isCentered
            style={{ width: cellWidth }}
          >
            {label}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(month).map((week, index) => (
        <View key={index} testID="calendar-week" style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', paddingBottom: SPACE.sm, borderRadius: RADIUS.card },
  pager: { padding: SPACE.sm, paddingBottom: SPACE.xs },
  week: { flexDirection: 'row', justifyContent: 'center' },
});
