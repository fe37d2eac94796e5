import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Layout';
import { EFFORT_LABELS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import type { Adventure } from '@/domain/adventure';
import { formatCount } from '@/domain/formatting';

interface Props {
  adventure: Adventure;
  hasSuitability?: boolean;
}

export function AdventureFacts({ adventure, hasSuitability }: Props): ReactElement {
  return (
    <Row style={styles.facts}>
      <IconLabel icon="leaf-outline" label={EFFORT_LABELS[adventure.effort]} />
      <IconLabel icon="time-outline" label={formatCount(adventure.minutes, 'minute')} />
      {hasSuitability && (
        <Row style={styles.facts}>
          <IconLabel
            icon="accessibility-outline"
            label={adventure.isSeated ? 'Sitting down' : 'On your feet'}
          />
          <IconLabel
            icon={adventure.isAtHome ? 'home-outline' : 'trail-sign-outline'}
            label={adventure.isAtHome ? 'At home' : 'Out and about'}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: 'wrap', maxWidth: '100%', columnGap: SPACE.md, rowGap: SPACE.xxs },
});
