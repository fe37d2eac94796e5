import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { packs } from '@/catalogue';
import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Layout';
import { useTheme } from '@/hooks/useTheme';

const BENEFITS = [
  'Your whole history',
  'Weekly insights',
  'Picks based on what you enjoy',
  'Filter by effort and time',
];
const TILE_TILTS = ['-7deg', '3deg', '-3deg', '7deg'];

/** What a subscription adds. */
export function PlusHero(): ReactElement {
  const { colors, contentWidth } = useTheme();
  const color = colors.onHero;
  const packNames = packs.map(({ name }) => name);

  return (
    <HeroCard>
      <Row style={styles.tiles}>
        {packs.map(({ id, kind, illustrationId }, index) => (
          <Column key={id} style={{ transform: [{ rotate: TILE_TILTS[index] ?? '0deg' }] }}>
            <PictureTile
              kind={kind}
              illustrationId={illustrationId}
              size={Math.min(68, contentWidth / 5.4)}
            />
          </Column>
        ))}
      </Row>
      <Column gap="xxs">
        <AppText variant="button" headingLevel={2} color={color}>
          Four themed packs
        </AppText>
        <AppText variant="secondary" color={color}>
          {packNames.slice(0, -1).join(', ')} and {packNames.at(-1) ?? ''}
        </AppText>
      </Column>
      <Column gap="xxs">
        {BENEFITS.map((benefit) => (
          <IconLabel
            key={benefit}
            icon="checkmark-circle"
            label={benefit}
            variant="label"
            color={color}
          />
        ))}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  tiles: { justifyContent: 'center' },
});
