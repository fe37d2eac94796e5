import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACE } from '@/constants/theme';
import { type Movement, WEEKLY_MOVEMENT_MINUTES } from '@/domain/insights';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  title: string;
  movement: Movement;
}

export function MovementCard({ title, movement: { minutes, percentage } }: Props): ReactElement {
  const { colors, isStacked } = useTheme();
  const color = colors.onHero;

  return (
    <HeroCard
      accessible
      role="progressbar"
      aria-label={`${title}: ${minutes} of ${WEEKLY_MOVEMENT_MINUTES} minutes, ${percentage}%`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <View style={isStacked ? styles.stacked : styles.row}>
        <View style={!isStacked && styles.figures}>
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          <Row gap="xxs" style={styles.amount}>
            <AppText variant="figure" color={color}>
              {minutes}
            </AppText>
            <AppText variant="button" color={color}>
              / {WEEKLY_MOVEMENT_MINUTES} min
            </AppText>
          </Row>
        </View>
        <CircularProgress
          size={96}
          width={10}
          fill={percentage}
          rotation={0}
          lineCap="round"
          tintColor={color}
          backgroundColor={`${color}38`}
        >
          {() => (
            <AppText variant="chip" color={color} maxScale={1.2}>
              {percentage}%
            </AppText>
          )}
        </CircularProgress>
      </View>
      <ProgressBar fraction={percentage / 100} color={color} />
      <AppText variant="secondary" color={color}>
        From your physical adventures. Every minute counts.
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stacked: { alignItems: 'flex-start', gap: SPACE.sm },
  figures: { flex: 1 },
  amount: { alignItems: 'baseline', flexWrap: 'wrap', rowGap: 0 },
});
