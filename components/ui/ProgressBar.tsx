import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it gives the value. */
export function ProgressBar({ fraction, color }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.primary;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { backgroundColor, width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: RADIUS.pill, overflow: 'hidden' },
  track: { opacity: 0.22 },
});
