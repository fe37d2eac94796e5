import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { KINDS } from '@/domain/adventure';

const PIECE_COUNT = 20;

/**
 * One burst from the centre of a hero card, which is dark in every palette. It is invisible when
 * `progress` is 0 or 1.
 */
export function Confetti({ progress }: { progress: Animated.Value }): ReactElement {
  const opacity = progress.interpolate({
    inputRange: [0, 0.05, 0.8, 1],
    outputRange: [0, 1, 1, 0],
  });
  const interpolateOffset = (end: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [0, end] });

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / PIECE_COUNT;
        const distance = 0.55 + 0.15 * (index % 4);
        const transform = [
          { translateX: interpolateOffset(Math.cos(angle) * distance * 136) },
          { translateY: interpolateOffset(Math.sin(angle) * distance * 96) },
          { rotate: `${index * 47}deg` },
        ];
        const backgroundColor = PALETTES.dark[KINDS[index % KINDS.length] ?? 'creative'].fill;
        return (
          <Animated.View
            key={index}
            style={[styles.piece, { backgroundColor, opacity, transform }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 3 },
});
