import type { TextSize } from '@/domain/records';

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
const FONT_FAMILIES = {
  bold: 'Outfit_700Bold',
  semiBold: 'Outfit_600SemiBold',
  regular: 'Inter_400Regular',
} as const;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeightRatio: number;
  /** Titles are large already, so they grow half as fast. */
  isTitle?: boolean;
}

const { bold, semiBold, regular } = FONT_FAMILIES;

const TEXT_VARIANTS = {
  figure: { fontFamily: bold, fontSize: 44, lineHeightRatio: 1.2, isTitle: true },
  title: { fontFamily: bold, fontSize: 32, lineHeightRatio: 1.2, isTitle: true },
  cardTitle: { fontFamily: bold, fontSize: 28, lineHeightRatio: 1.2, isTitle: true },
  instruction: { fontFamily: semiBold, fontSize: 28, lineHeightRatio: 1.3, isTitle: true },
  button: { fontFamily: semiBold, fontSize: 22, lineHeightRatio: 1.25 },
  heading: { fontFamily: semiBold, fontSize: 21, lineHeightRatio: 1.25 },
  chip: { fontFamily: semiBold, fontSize: 20, lineHeightRatio: 1.25 },
  label: { fontFamily: semiBold, fontSize: 18, lineHeightRatio: 1.3 },
  caption: { fontFamily: semiBold, fontSize: 16, lineHeightRatio: 1.25 },
  body: { fontFamily: regular, fontSize: 20, lineHeightRatio: 1.45 },
  secondary: { fontFamily: regular, fontSize: 18, lineHeightRatio: 1.4 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const TEXT_SIZE_SCALES: Record<TextSize, number> = { standard: 1, large: 1.2, xlarge: 1.4 };
const MAX_TEXT_SCALE = 2;

/** Combines the app's text size with the phone's font scale; the result is from 1 to 2. */
export function calculateTextScale(textSize: TextSize, fontScale: number): number {
  return Math.min(MAX_TEXT_SCALE, Math.max(1, TEXT_SIZE_SCALES[textSize] * fontScale));
}

/** Returns an upper estimate of the width of `word` in the app's fonts, in em. */
function estimateWordWidth(word: string): number {
  const narrowCount = word.match(/[fijlrt.,:;!'’]/g)?.length ?? 0;
  const wideCount = word.match(/[mwA-Z@]/g)?.length ?? 0;
  return 0.61 * word.length - 0.26 * narrowCount + 0.26 * wideCount;
}

interface TextMetricsInput {
  variant: TextVariant;
  textScale: number;
  text: string;
  availableWidth: number;
}

export interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** Scales `variant`, stopping at the size where the longest word of `text` would break. */
export function calculateTextMetrics(input: TextMetricsInput): TextMetrics {
  const style: TextVariantStyle = TEXT_VARIANTS[input.variant];
  const scale = style.isTitle ? (1 + input.textScale) / 2 : input.textScale;
  const longestWordWidth = Math.max(...input.text.split(/\s/).map(estimateWordWidth));
  const fittingSize = Math.max(style.fontSize, input.availableWidth / longestWordWidth);
  const fontSize = Math.floor(Math.min(style.fontSize * scale, fittingSize));
  return {
    fontFamily: style.fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * style.lineHeightRatio),
  };
}
