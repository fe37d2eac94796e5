import type { ReactElement } from 'react';

import { getAdventure } from '@/catalogue/getAdventure';
import { AdventureScene } from '@/components/adventure/AdventureScene';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/hooks/useTheme';

/** A card that shows the effect of a display setting as it changes. */
export function DisplaySample(): ReactElement {
  const { colors } = useTheme();
  const adventure = getAdventure('sketch-your-teapot');
  return (
    <Section title="How it looks">
      <Card banner={<AdventureScene adventure={adventure} />}>
        <Column gap="xxs">
          <AppText variant="cardTitle">{adventure.title}</AppText>
          <AppText color={colors.textSecondary}>{adventure.why}</AppText>
        </Column>
      </Card>
    </Section>
  );
}
