import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/illustrations/kindIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Grid, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { KIND_LABELS } from '@/constants/labels';
import { type Kind, KINDS } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  title: string;
  kindCounts: Record<Kind, number>;
}

export function KindMixCard({ title, kindCounts }: Props): ReactElement {
  const { colors } = useTheme();
  const completedKinds = KINDS.filter((kind) => kindCounts[kind] > 0);
  const description = KINDS.map((kind) => `${kindCounts[kind]} ${kind}`).join(', ');

  return (
    <Card>
      <Section title={title}>
        {completedKinds.length === 0 ? (
          <AppText variant="secondary">
            No adventures in this week so far. Each one adds its colour here.
          </AppText>
        ) : (
          <Column accessible role="img" aria-label={`Adventures: ${description}`}>
            <Row gap="xxs">
              {completedKinds.map((kind) => (
                <View
                  key={kind}
                  style={[
                    styles.segment,
                    { flex: kindCounts[kind], backgroundColor: colors[kind].fill },
                  ]}
                />
              ))}
            </Row>
            <Grid minColumnWidth={142} columnCounts={[2]}>
              {KINDS.map((kind) => (
                <IconLabel
                  key={kind}
                  icon={KIND_ICONS[kind]}
                  label={`${KIND_LABELS[kind]} ${kindCounts[kind]}`}
                  variant="label"
                  color={colors[kind].text}
                />
              ))}
            </Grid>
          </Column>
        )}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { height: 26, borderRadius: 8 },
});
