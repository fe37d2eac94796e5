import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { KIND_LABELS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { type Kind, KINDS } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';
import { useTransitionProgress } from '@/hooks/useTransitionProgress';

const SIZE = 116;
/** The top right quarter of the ring, less the gaps between segments. */
const SEGMENT_PATH = 'M67.7 7.9A51 51 0 0 1 108.1 48.3';

function SegmentArc({ color }: { color: string }): ReactElement {
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path d={SEGMENT_PATH} stroke={color} strokeWidth={13} strokeLinecap="round" fill="none" />
    </Svg>
  );
}

function Segment({ kind, isFilled }: { kind: Kind; isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  const opacity = useTransitionProgress(isFilled, 900);
  const transform = [{ rotate: `${KINDS.indexOf(kind) * 90}deg` }];
  return (
    <View style={[StyleSheet.absoluteFill, { transform }]}>
      <View style={styles.track}>
        <SegmentArc color={colors.controlBorder} />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <SegmentArc color={colors[kind].fill} />
      </Animated.View>
    </View>
  );
}

function describeDial(kinds: readonly Kind[]): string {
  const summary = `${kinds.length} of ${KINDS.length} kinds this week`;
  return kinds.length === 0
    ? summary
    : `${summary}: ${kinds.map((kind) => KIND_LABELS[kind]).join(', ')}`;
}

export function BalanceDial({ kinds }: { kinds: readonly Kind[] }): ReactElement {
  const { colors, isStacked } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={describeDial(kinds)}
      style={[styles.container, !isStacked && styles.row]}
    >
      <View style={styles.dial}>
        {KINDS.map((kind) => (
          <Segment key={kind} kind={kind} isFilled={kinds.includes(kind)} />
        ))}
        <AppText variant="title" maxScale={1.2}>
          {kinds.length}
        </AppText>
        <AppText variant="secondary" maxScale={1.2}>
          of {KINDS.length}
        </AppText>
      </View>
      <Column gap="xxs">
        {KINDS.map((kind) => {
          const isDone = kinds.includes(kind);
          return (
            <IconLabel
              key={kind}
              variant="label"
              label={KIND_LABELS[kind]}
              icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              color={isDone ? colors[kind].text : colors.textSecondary}
            />
          );
        })}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  track: { opacity: 0.28 },
});
