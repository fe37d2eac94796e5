import { Children, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import { calculateTextMetrics, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  children: string | number | (string | number)[];
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Makes the text a heading for screen readers. */
  headingLevel?: 1 | 2;
  /** Caps growth where the column has a fixed width. */
  maxScale?: number;
  /** Replaces the theme's text scale. */
  textScale?: number;
  /** The width that the longest word must fit; the default is the inside of a card. */
  availableWidth?: number;
  style?: StyleProp<TextStyle>;
}

/** All text in the app. It scales itself, because Android scales `lineHeight` without a cap. */
export function AppText({
  children,
  variant = 'body',
  color,
  isCentered,
  headingLevel,
  maxScale = Infinity,
  textScale,
  availableWidth,
  style,
}: Props): ReactElement {
  const theme = useTheme();
  const text = Children.toArray(children).join('');
  const metrics = calculateTextMetrics({
    variant,
    text,
    textScale: Math.min(textScale ?? theme.textScale, maxScale),
    availableWidth: availableWidth ?? theme.contentWidth - 2 * SPACE.lg,
  });
  const defaultColor = variant === 'secondary' ? theme.colors.textSecondary : theme.colors.text;

  return (
    <Text
      allowFontScaling={false}
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[
        styles.text,
        metrics,
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
