import type { ReactElement } from 'react';
import { type ImageSourcePropType, StyleSheet } from 'react-native';

import { PICTURES } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Grid, Row } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Section } from '@/components/ui/Section';
import { HABIT_DAY_COUNT, type Runway, RUNWAY_WINDOW_DAY_COUNT } from '@/domain/insights';

interface Figure {
  value: string | number;
  caption: string;
}

function FigureCard({
  picture,
  value,
  caption,
}: Figure & { picture: ImageSourcePropType }): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${value} ${caption}`} style={styles.card}>
      <Column gap="xxs">
        <Row style={styles.valueRow}>
          <Picture source={picture} size={42} />
          <AppText variant={typeof value === 'number' ? 'title' : 'heading'}>{value}</AppText>
        </Row>
        <AppText variant="secondary">{caption}</AppText>
      </Column>
    </Card>
  );
}

function describeProjection(remainingDayCount: number | null): Figure {
  const goal = `to reach ${HABIT_DAY_COUNT} at this pace`;
  if (remainingDayCount === null)
    return { value: 'Keep going', caption: 'one adventure starts it' };
  if (remainingDayCount === 0)
    return { value: 'You’re there', caption: `with a streak of ${HABIT_DAY_COUNT} days or more` };
  if (remainingDayCount > 365) return { value: 'More than a year', caption: goal };
  return {
    value: remainingDayCount,
    caption: `${remainingDayCount === 1 ? 'day' : 'days'} ${goal}`,
  };
}

interface Props {
  title: string;
  runway: Runway;
}

export function RunwaySection({
  title,
  runway: { activeDayCount, remainingDayCount },
}: Props): ReactElement {
  return (
    <Section title={title}>
      <Grid gap="sm" minColumnWidth={144}>
        <FigureCard
          picture={PICTURES.calendar}
          value={activeDayCount}
          caption={`active ${activeDayCount === 1 ? 'day' : 'days'} in the last ${RUNWAY_WINDOW_DAY_COUNT}`}
        />
        <FigureCard picture={PICTURES.sunflower} {...describeProjection(remainingDayCount)} />
      </Grid>
      <AppText variant="secondary">
        In one study, a new habit typically took {HABIT_DAY_COUNT} days. It is only a guide: people
        vary widely.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  valueRow: { flexWrap: 'wrap' },
});
