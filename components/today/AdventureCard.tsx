import type { ReactElement } from 'react';

import { AdventureFacts } from '@/components/adventure/AdventureFacts';
import { AdventureScene } from '@/components/adventure/AdventureScene';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Column, Grid } from '@/components/ui/Layout';
import type { Adventure } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  adventure: Adventure;
  onStart: () => void;
  onSwap: () => void;
}

export function AdventureCard({ adventure, onStart, onSwap }: Props): ReactElement {
  const { colors } = useTheme();
  const banner = (
    <FadeIn contentKey={adventure.id}>
      <AdventureScene adventure={adventure} />
    </FadeIn>
  );

  return (
    <Card testID="today-card" banner={banner}>
      <FadeIn contentKey={adventure.id}>
        <Column gap="xxs">
          <AppText variant="cardTitle" headingLevel={2}>
            {adventure.title}
          </AppText>
          <AdventureFacts adventure={adventure} />
          <AppText color={colors.textSecondary}>{adventure.why}</AppText>
        </Column>
      </FadeIn>
      <Grid minColumnWidth={136}>
        <Button label="Start" icon="arrow-forward" onPress={onStart} />
        <Button label="Swap" icon="shuffle" variant="secondary" onPress={onSwap} />
      </Grid>
    </Card>
  );
}
