import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Picture } from '@/components/ui/Picture';
import { NIGHT_SCENE } from '@/constants/palettes';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Kind } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';

import { getIllustration } from './pictures';
import { SCENE_SIZE, SceneShapes } from './SceneShapes';

interface Props {
  kind: Kind;
  illustrationId: string;
  height?: number;
  /** Shown in the top left corner. */
  badge?: ReactNode;
}

const HALO_SIZE = 148;

/** A picture standing in its kind's landscape. */
export function Scene({ kind, illustrationId, height = 124, badge }: Props): ReactElement {
  const { colors, isDark, isHighContrast } = useTheme();
  const isNight = isDark && !isHighContrast;
  const { fill, surface } = colors[kind];
  const shapeColor = isNight ? NIGHT_SCENE.shape : fill;

  return (
    <View style={[styles.scene, { height, backgroundColor: surface }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {isNight && (
          <LinearGradient
            colors={[NIGHT_SCENE.skyTop, NIGHT_SCENE.skyBottom]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.halo,
            {
              backgroundColor: isDark ? shapeColor : colors.surface,
              opacity: isDark ? 0.12 : 0.55,
            },
          ]}
        />
        <View style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
            preserveAspectRatio="xMidYMax slice"
          >
            <SceneShapes kind={kind} color={shapeColor} />
          </Svg>
        </View>
        <View style={styles.picture}>
          <Picture source={getIllustration(illustrationId)} size={100} />
        </View>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'flex-start', padding: SPACE.sm, overflow: 'hidden' },
  halo: {
    position: 'absolute',
    left: '50%',
    marginLeft: -16,
    bottom: -20,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
  },
  picture: { position: 'absolute', left: '50%', marginLeft: SPACE.xs, bottom: SPACE.xs },
});
