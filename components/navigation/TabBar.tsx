import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParams } from '@/constants/routes';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Today: { active: 'sunny', inactive: 'sunny-outline' },
  Library: { active: 'library', inactive: 'library-outline' },
  Calendar: { active: 'calendar', inactive: 'calendar-outline' },
  Insights: { active: 'stats-chart', inactive: 'stats-chart-outline' },
};

/** The width that the longest label, "Calendar", needs at Standard text size. */
const LABEL_WIDTH = 78;
/** The iOS inset has room to spare above the home indicator; Android's may be full of buttons. */
const BOTTOM_OFFSET = Platform.OS === 'android' ? SPACE.xxs : -SPACE.sm;

interface TabProps {
  name: keyof TabParams;
  isSelected: boolean;
  /** An equal share of the bar. */
  width: number;
  onSelect: (name: string) => void;
}

function Tab({ name, isSelected, width, onSelect }: TabProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.textSecondary;
  // In equal columns on a narrow phone, the longest label would touch its pill's rounded ends.
  const flexBasis = width < LABEL_WIDTH ? 'auto' : 0;

  return (
    <Touchable
      // iOS has no trait for the tab role; a button in a tab bar is read as a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={name}
      aria-selected={isSelected}
      isRepeatable
      onPress={() => onSelect(name)}
      style={[styles.tab, { flexBasis }, isSelected && { backgroundColor: colors.primary }]}
    >
      <Icon name={TAB_ICONS[name][isSelected ? 'active' : 'inactive']} color={color} isFixedSize />
      <AppText variant="caption" color={color} maxScale={Math.max(1, width / LABEL_WIDTH - 0.1)}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { cardStyle, colors, contentWidth, isHighContrast } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barWidth = contentWidth + SPACE.md;

  return (
    <View
      testID="tab-bar"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.container,
        {
          left: insets.left,
          right: insets.right,
          paddingBottom: Math.max(SPACE.xs, insets.bottom + BOTTOM_OFFSET),
        },
      ]}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, isHighContrast ? 0.01 : 0.55]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View
        collapsable={false}
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={[styles.bar, cardStyle, { width: barWidth }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabParams}
            isSelected={index === state.index}
            width={barWidth / state.routes.length}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: 0, alignItems: 'center', paddingTop: SPACE.xs },
  fade: { pointerEvents: 'none' },
  bar: { flexDirection: 'row', padding: SPACE.xxs, borderRadius: 36 },
  tab: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card + 2,
  },
});
