import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/hooks/useTheme';

export function MaterialList({ materials }: { materials: readonly string[] }): ReactElement {
  const { colors, contentWidth } = useTheme();
  return (
    <Card>
      <Section title="You’ll need">
        {materials.map((material) => (
          <Row key={material} accessible style={styles.item}>
            <AppText color={colors.primary} style={styles.bullet}>
              •
            </AppText>
            <AppText availableWidth={contentWidth - 68}>{material}</AppText>
          </Row>
        ))}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
