import type { ReactElement } from 'react';
import { type ImageSourcePropType, StyleSheet } from 'react-native';

import { PICTURES } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { MediaRow } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { RADIUS, SPACE } from '@/constants/theme';
import type { DateKey } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { History } from '@/domain/history';
import { calculateStreak, type Streak } from '@/domain/streak';
import { useTheme } from '@/hooks/useTheme';

interface StreakDescription {
  picture: ImageSourcePropType;
  title: string;
  message: string;
}

const STREAK_RULE = 'One day off never breaks it.';

function describeStreak({ current, longest }: Streak, totalCount: number): StreakDescription {
  if (current > 0) {
    const picture = current < 7 ? PICTURES.seedling : PICTURES.sunflower;
    return { picture, title: `${current}-day streak`, message: STREAK_RULE };
  }
  if (totalCount === 0) {
    return { picture: PICTURES.seedling, title: 'Your streak starts here', message: STREAK_RULE };
  }
  return {
    picture: PICTURES.sunflower,
    title: 'Welcome back',
    message: `Your longest streak is ${formatCount(longest, 'day')}, with ${formatCount(totalCount, 'adventure')} so far.`,
  };
}

interface Props {
  history: History;
  today: DateKey;
}

export function StreakSummary({ history: { completions, dates }, today }: Props): ReactElement {
  const { colors } = useTheme();

  const { picture, title, message } = describeStreak(
    calculateStreak(dates, today),
    completions.length,
  );

  return (
    <MediaRow
      accessible
      role="group"
      aria-label={`${title}. ${message}`}
      leading={<Picture source={picture} size={44} />}
      style={[styles.summary, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText variant="heading" maxScale={1.8}>
        {title}
      </AppText>
      <AppText variant="secondary" maxScale={1.8}>
        {message}
      </AppText>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
