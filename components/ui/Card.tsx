import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';

interface CardProps extends ViewProps {
  /** Drawn edge to edge above the content. */
  banner?: ReactNode;
}

export function Card({ banner, children, style, ...props }: CardProps): ReactElement {
  const { cardStyle, borderWidth } = useTheme();
  const bannerRadius = RADIUS.card - borderWidth;
  return (
    <View {...props} style={[styles.card, cardStyle, style]}>
      {banner && (
        <View
          style={[
            styles.clipped,
            { borderTopLeftRadius: bannerRadius, borderTopRightRadius: bannerRadius },
          ]}
        >
          {banner}
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** The gradient card. Its content uses `colors.onHero`. */
export function HeroCard({ children, style, ...props }: ViewProps): ReactElement {
  const { colors, isHighContrast } = useTheme();
  return (
    <View {...props} style={[styles.card, { backgroundColor: colors.hero }, style]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.card,
          styles.clipped,
          isHighContrast && { borderWidth: 2, borderColor: colors.primary },
        ]}
      >
        <Gradient colors={[colors.hero, colors.heroGradientEnd]} />
        {!isHighContrast && <View style={[styles.disc, { backgroundColor: colors.onHero }]} />}
      </View>
      <View style={[styles.content, styles.heroContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  clipped: { overflow: 'hidden' },
  content: { padding: SPACE.md, gap: SPACE.sm },
  heroContent: { padding: 20 },
  disc: {
    position: 'absolute',
    top: -110,
    right: -80,
    width: 210,
    height: 210,
    borderRadius: RADIUS.pill,
    opacity: 0.07,
  },
});
