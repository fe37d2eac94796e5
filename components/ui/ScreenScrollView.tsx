import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { ScrollIntoViewContext } from '@/hooks/useScrollIntoView';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** The height at the bottom that the tab bar or home indicator covers. */
  bottomInset: number;
  /** Scrolls to the top when this changes. */
  scrollKey?: unknown;
  children: ReactNode;
}

export function ScreenScrollView({ bottomInset, scrollKey, children }: Props): ReactElement {
  const { colors, reduceMotion } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback(
    (view: View | null) => {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const { offset, height: viewportHeight } = viewport.current;
        if (viewportHeight === 0) return;
        const offsetShowingBottom = top + height + SPACE.md + bottomInset - viewportHeight;
        const y = Math.min(top - SPACE.xs, Math.max(offset, offsetShowingBottom));
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: !reduceMotion });
      });
    },
    [bottomInset, reduceMotion],
  );

  useEffect(() => {
    if (viewport.current.offset > 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    <ScrollView
      ref={scrollRef}
      // A keyboard can scroll only what it can focus, and some screens hold nothing but text.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
        setIsScrolled(nativeEvent.contentOffset.y > 0);
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      style={[styles.scrollView, isScrolled && { borderTopColor: colors.divider }]}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} style={[styles.grow, { paddingBottom: bottomInset }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderTopWidth: 1, borderTopColor: 'transparent' },
  grow: { flexGrow: 1 },
});
