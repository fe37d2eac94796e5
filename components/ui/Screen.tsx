import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ScreenGlow } from './ScreenGlow';
import { ScreenScrollView } from './ScreenScrollView';

export interface ScreenLayoutProps {
  /** Stays at the top, except at the largest text sizes. */
  topBar?: ReactNode;
  /** The main action. It stays at the bottom unless it would take over a third of the height. */
  footer?: ReactNode;
  /** Scrolls to the top when this changes. */
  scrollKey?: unknown;
  /** Centres short content vertically. */
  isCentered?: boolean;
  children: ReactNode;
}

/** Owns a screen's safe areas, keyboard avoidance, scrolling and centred column. */
export function Screen({
  topBar,
  footer,
  scrollKey,
  isCentered,
  children,
}: ScreenLayoutProps): ReactElement {
  const { borderWidth, colors, contentWidth, isStacked } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [footerHeight, setFooterHeight] = useState(0);

  const isFooterPinned = Boolean(footer) && footerHeight <= availableHeight / 3;
  const column = [styles.column, { width: contentWidth }];
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const topBarView = topBar && <View style={[column, styles.topBar]}>{topBar}</View>;
  const footerView = footer && (
    <View
      style={[column, styles.footer]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <ScreenGlow color={colors.backgroundGlow} />
      <View
        style={[styles.fill, { marginTop: insets.top }]}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height || Infinity)}
      >
        <View style={[styles.fill, sideInsets]}>
          {!isStacked && topBarView}
          <ScreenScrollView
            scrollKey={scrollKey}
            bottomInset={isFooterPinned ? 0 : (tabBarHeight ?? insets.bottom)}
          >
            {isStacked && topBarView}
            <View style={[column, styles.content, isCentered && styles.centered]}>{children}</View>
            {!isFooterPinned && footerView}
          </ScreenScrollView>
        </View>
        {isFooterPinned && (
          <View
            testID="pinned-footer"
            style={[
              sideInsets,
              {
                paddingBottom: insets.bottom,
                backgroundColor: colors.surface,
                borderTopColor: colors.divider,
                borderTopWidth: borderWidth,
              },
            ]}
          >
            {footerView}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center' },
  topBar: { paddingVertical: SPACE.xxs },
  content: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xxs, paddingBottom: SPACE.md },
  centered: { justifyContent: 'center' },
  footer: { gap: SPACE.xs, paddingVertical: SPACE.sm },
});
