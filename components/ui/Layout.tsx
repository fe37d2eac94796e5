import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE, type Space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface LayoutProps extends ViewProps {
  gap?: Space;
}

export function Column({ gap = 'sm', style, ...props }: LayoutProps): ReactElement {
  return <View {...props} style={[gapStyles[gap], style]} />;
}

export function Row({ gap = 'xs', style, ...props }: LayoutProps): ReactElement {
  return <View {...props} style={[styles.row, gapStyles[gap], style]} />;
}

interface MediaRowProps extends ViewProps {
  leading: ReactNode;
  trailing?: ReactNode;
  isTopAligned?: boolean;
}

/** A picture or icon beside text; at large text sizes, above it. */
export function MediaRow({
  leading,
  trailing,
  isTopAligned,
  children,
  style,
  ...props
}: MediaRowProps): ReactElement {
  const { isStacked } = useTheme();
  if (isStacked) {
    return (
      <Column gap="xs" {...props} style={style}>
        <Row style={styles.spread}>
          {leading}
          {trailing}
        </Row>
        <View>{children}</View>
      </Column>
    );
  }
  return (
    <Row gap="sm" {...props} style={[isTopAligned && styles.topAligned, style]}>
      {leading}
      <View style={styles.cell}>{children}</View>
      {trailing}
    </Row>
  );
}

export interface GridProps extends LayoutProps {
  /** The share of the screen's column that one cell needs at Standard text size. */
  minColumnWidth: number;
  /** Column counts to try, in order, before one column. The default is one row. */
  columnCounts?: number[];
}

/** Equal cells that take fewer columns as the text grows. A cell with `flexGrow` fills its row. */
export function Grid({
  minColumnWidth,
  columnCounts,
  gap = 'xs',
  children,
  ...props
}: GridProps): ReactElement {
  const { contentWidth, textScale } = useTheme();
  const cells = Children.toArray(children);
  const maxColumnCount = contentWidth / (minColumnWidth * textScale);
  const columnCount =
    (columnCounts ?? [cells.length]).find((count) => count <= maxColumnCount) ?? 1;
  const rowCount = Math.ceil(cells.length / columnCount);

  return (
    <Column gap={gap} {...props}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} style={styles.stretched}>
          {Array.from({ length: columnCount }, (__, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const gapStyles = StyleSheet.create({
  xxs: { gap: SPACE.xxs },
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  topAligned: { alignItems: 'flex-start' },
  stretched: { alignItems: 'stretch' },
  cell: { flex: 1 },
});
