import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import type { Kind } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';

import { getIllustration } from './pictures';

interface Props {
  kind: Kind;
  illustrationId: string | undefined;
  size?: number;
}

/** A picture on a rounded square of its kind's tint. */
export function PictureTile({ kind, illustrationId, size = 64 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[kind].surface,
        },
      ]}
    >
      <Picture source={getIllustration(illustrationId)} size={Math.round(size * 0.74)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
