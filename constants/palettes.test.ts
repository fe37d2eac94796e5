import { KINDS } from '@/domain/adventure';

import { type KindColors, type Palette, PALETTES } from './palettes';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `path` is a token such as `text` or `social.fill`. */
function getColor(palette: Palette, path: string) {
  const [name, part] = path.split('.') as [keyof Palette, keyof KindColors];
  const token = palette[name];
  return typeof token === 'string' ? token : token[part];
}

function listLowContrastPairs(palette: Palette, pairs: string[][], minimumRatio: number) {
  return pairs.flatMap(([foreground, ...backgrounds]) =>
    backgrounds.flatMap((background) => {
      const ratio = calculateContrast(
        getColor(palette, foreground!),
        getColor(palette, background),
      );
      return ratio >= minimumRatio ? [] : [`${foreground} on ${background}: ${ratio.toFixed(2)}`];
    }),
  );
}

const NEUTRAL_SURFACES = ['background', 'surface', 'surfaceMuted'];
const KIND_SURFACES = KINDS.map((kind) => `${kind}.surface`);

/** Each row is a foreground, then the backgrounds that it is drawn on. */
const TEXT_PAIRS = [
  ['text', ...NEUTRAL_SURFACES, 'backgroundGlow', ...KIND_SURFACES],
  ['textSecondary', ...NEUTRAL_SURFACES, 'backgroundGlow', 'surfaceLocked'],
  ['primary', ...NEUTRAL_SURFACES],
  ['danger', 'background', 'surface'],
  ['onPrimary', 'primary', 'primaryGradientEnd'],
  ['onHero', 'hero', 'heroGradientEnd'],
  ['warningText', 'warningSurface', 'surface'],
  ...KINDS.map((kind) => [`${kind}.text`, `${kind}.surface`, 'surface']),
];

const GRAPHIC_PAIRS = [
  ['controlBorder', 'background', 'surface'],
  ...KINDS.map((kind) => [`${kind}.fill`, 'background', 'surface']),
];

it('measures the WCAG reference ratios', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', 7],
  ['dark', 7],
  ['lightHighContrast', 10],
  ['darkHighContrast', 10],
] as const)('the %s palette', (name, textRatio) => {
  it(`gives text a contrast of ${textRatio}:1`, () => {
    expect(listLowContrastPairs(PALETTES[name], TEXT_PAIRS, textRatio)).toEqual([]);
  });

  it('gives control borders and fills a contrast of 3:1', () => {
    expect(listLowContrastPairs(PALETTES[name], GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
