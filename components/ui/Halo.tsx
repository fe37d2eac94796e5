import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Two soft discs behind a picture. */
export function Halo({ size, children }: { size: number; children: ReactNode }): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const backgroundColor = isHighContrast ? colors.surfaceMuted : colors.backgroundGlow;
  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      <View style={[styles.disc, { backgroundColor, opacity: 0.45 }]} />
      <View style={[styles.disc, { backgroundColor, margin: SPACE.sm }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
});
