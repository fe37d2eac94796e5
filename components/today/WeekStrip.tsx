import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { describeDay } from '@/components/calendar/describeDay';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { WEEKDAY_LABELS } from '@/constants/labels';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Kind } from '@/domain/adventure';
import { type DateKey, DAYS_IN_WEEK, listWeekDates } from '@/domain/dates';
import type { History } from '@/domain/history';
import { useTheme } from '@/hooks/useTheme';
import { useTransitionProgress } from '@/hooks/useTransitionProgress';

interface DayMarkProps {
  kind: Kind | undefined;
  isToday: boolean;
  size: number;
}

const TICK_SIZE = 22;

function DayMark({ kind, isToday, size }: DayMarkProps): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const progress = useTransitionProgress(kind !== undefined, 700);
  const emptyStyle = [
    { backgroundColor: colors.surfaceMuted },
    isHighContrast && { borderWidth: 2, borderColor: colors.controlBorder },
    isToday && [styles.today, { borderColor: colors.primary }],
  ];

  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size },
        kind ? { backgroundColor: colors[kind].fill } : emptyStyle,
      ]}
    >
      {kind && (
        <View style={styles.tick}>
          {/* Revealed from the left, as a pen would draw it. */}
          <Animated.View style={[styles.reveal, { width: Animated.multiply(progress, TICK_SIZE) }]}>
            <View style={styles.tick}>
              <Icon name="checkmark-sharp" color={colors.surface} size={TICK_SIZE} isFixedSize />
            </View>
          </Animated.View>
        </View>
      )}
    </View>
  );
}

interface Props {
  history: History;
  today: DateKey;
}

export function WeekStrip({ history, today }: Props): ReactElement {
  const { colors, contentWidth } = useTheme();

  const columnWidth = (contentWidth - 2 * SPACE.md) / DAYS_IN_WEEK;

  return (
    <View style={styles.strip}>
      {listWeekDates(today).map((date, index) => {
        const kind = history.completionsByDate.get(date)?.[0]?.kind;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={describeDay({ date, today, kind })}
            style={styles.day}
          >
            <AppText
              variant="caption"
              color={date === today ? colors.primary : colors.textSecondary}
              maxScale={columnWidth / 30}
            >
              {WEEKDAY_LABELS[index] ?? ''}
            </AppText>
            <DayMark kind={kind} isToday={date === today} size={Math.min(44, columnWidth - 6)} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  today: { borderWidth: 2, borderStyle: 'dashed' },
  tick: { width: TICK_SIZE },
  reveal: { overflow: 'hidden' },
});
