import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pager } from '@/components/ui/Pager';
import { WEEKDAY_LABELS } from '@/constants/labels';
import { RADIUS, SPACE } from '@/constants/theme';
import {
  countDaysBetween,
  type DateKey,
  DAYS_IN_WEEK,
  getWeekStart,
  listMonthDates,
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

  const firstDate = `${month}-01`;
  // The previous month is always reachable, for yesterday and for the last two weeks.
  const hasPreviousMonth = month >= toMonthKey(today) || month > toMonthKey(dates[0] ?? today);
  const hasNextMonth = month < toMonthKey(today) || month < toMonthKey(dates.at(-1) ?? today);
  // On a narrow phone the card spreads into the gutters, so that the cells stay wide enough.
  const cellWidth = Math.max(MIN_CELL_WIDTH, Math.floor((contentWidth - SPACE.md) / DAYS_IN_WEEK));
  // The extra point keeps pixel rounding from wrapping a week early.
  const daysWidth = cellWidth * DAYS_IN_WEEK + 1;
  const width = Math.max(contentWidth, daysWidth + 2 * borderWidth);

  // Keyed by day of the month, so that a change of month reuses each cell and its number.
  function renderDay(date: DateKey, index: number): ReactElement {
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
    <View testID="month-grid" style={[styles.card, cardStyle, { width }]}>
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
      <View testID="calendar-days" style={[styles.days, { width: daysWidth }]}>
        <View style={{ width: cellWidth * countDaysBetween(getWeekStart(firstDate), firstDate) }} />
        {listMonthDates(month).map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', paddingBottom: SPACE.sm, borderRadius: RADIUS.card },
  pager: { padding: SPACE.sm, paddingBottom: SPACE.xs },
  days: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
  week: { flexDirection: 'row', justifyContent: 'center' },
});
