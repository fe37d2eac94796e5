import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';

import { MediaRow } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { EFFORT_LABELS, KIND_LABELS } from '@/constants/labels';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Adventure } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  adventure: Adventure;
  onSelect: (adventure: Adventure) => void;
}

export function AdventureRow({ adventure, onSelect }: Props): ReactElement {
  const { cardStyle } = useTheme();
  const { title, kind, effort, minutes, illustrationId } = adventure;
  return (
    <Touchable
      label={`${title}, ${KIND_LABELS[kind]}, ${EFFORT_LABELS[effort]}, ${minutes} minutes`}
      onPress={() => onSelect(adventure)}
      style={[styles.row, cardStyle]}
    >
      <MediaRow leading={<PictureTile kind={kind} illustrationId={illustrationId} />}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="secondary">
          {KIND_LABELS[kind]} · {EFFORT_LABELS[effort]} · {`${minutes}\u00a0min`}
        </AppText>
      </MediaRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.sm, borderRadius: RADIUS.row },
});
