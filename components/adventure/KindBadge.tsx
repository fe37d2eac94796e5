import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/illustrations/kindIcons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { KIND_LABELS } from '@/constants/labels';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Kind } from '@/domain/adventure';
import { useTheme } from '@/hooks/useTheme';

/** The width of the longest badge at Standard text size. */
const BADGE_WIDTH = 124;

/** It sits in the left half of a scene, and grows no further than that. */
export function KindBadge({ kind }: { kind: Kind }): ReactElement {
  const { colors, contentWidth } = useTheme();
  const color = colors[kind].text;
  return (
    <View style={[styles.badge, { backgroundColor: colors.surface }]}>
      <Icon name={KIND_ICONS[kind]} color={color} size={20} isFixedSize />
      <AppText variant="label" color={color} maxScale={contentWidth / 2 / BADGE_WIDTH}>
        {KIND_LABELS[kind]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
});
