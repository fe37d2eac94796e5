import type { ViewStyle } from 'react-native';

import { type Palette, PALETTES } from './palettes';

export const SPACE = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { card: 28, row: 24, button: 20, chip: 18, tile: 14, pill: 999 } as const;
export const TARGET_SIZE = { button: 60, chip: 56, minimum: 48 } as const;
const GUTTER = SPACE.md;

const MAX_COLUMN_WIDTH = 640;
/** Below this content width, in units of the text scale, a picture cannot sit beside its text. */
const MIN_ROW_WIDTH = 250;

export interface ThemeOptions {
  isDark: boolean;
  isHighContrast: boolean;
  reduceMotion: boolean;
  /** The phone's own font scale. */
  fontScale: number;
  textScale: number;
  /** The window's width without its safe-area insets. */
  safeWidth: number;
}

export interface Theme extends ThemeOptions {
  colors: Palette;
  /** Icons and titles grow half as fast as text. */
  iconScale: number;
  /** The width of a screen's column, inside its gutters. */
  contentWidth: number;
  /** Rows of a picture and text become columns. */
  isStacked: boolean;
  borderWidth: number;
  /** The border, fill and shadow of a card. */
  cardStyle: ViewStyle;
}

function selectPalette({ isDark, isHighContrast }: ThemeOptions): Palette {
  if (isHighContrast) return isDark ? PALETTES.darkHighContrast : PALETTES.lightHighContrast;
  return isDark ? PALETTES.dark : PALETTES.light;
}

export function createTheme(options: ThemeOptions): Theme {
  const colors = selectPalette(options);
  const contentWidth = Math.min(options.safeWidth, MAX_COLUMN_WIDTH) - 2 * GUTTER;
  const borderWidth = options.isHighContrast ? 2 : 1;
  return {
    ...options,
    colors,
    contentWidth,
    borderWidth,
    iconScale: (1 + options.textScale) / 2,
    isStacked: contentWidth / options.textScale < MIN_ROW_WIDTH,
    cardStyle: {
      backgroundColor: colors.surface,
      borderColor: colors.divider,
      borderWidth,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
  };
}
