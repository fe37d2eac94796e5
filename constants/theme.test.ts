import { PALETTES } from './palettes';
import { createTheme } from './theme';

const PHONE = {
  isDark: false,
  isHighContrast: false,
  reduceMotion: false,
  textScale: 1,
  safeWidth: 390,
};

it.each([
  ['light', false, false],
  ['dark', true, false],
  ['lightHighContrast', false, true],
  ['darkHighContrast', true, true],
] as const)('selects the %s palette', (name, isDark, isHighContrast) => {
  expect(createTheme({ ...PHONE, isDark, isHighContrast }).colors).toBe(PALETTES[name]);
});

it('doubles borders in high contrast', () => {
  expect(createTheme({ ...PHONE, isHighContrast: true }).cardStyle.borderWidth).toBe(2);
});

it('limits a tablet’s column to 640 with its gutters', () => {
  expect(createTheme({ ...PHONE, safeWidth: 1180 }).contentWidth).toBe(608);
});

it.each([
  [1, false],
  [2, true],
])('at a text scale of %d, isStacked is %s', (textScale, expected) => {
  expect(createTheme({ ...PHONE, textScale }).isStacked).toBe(expected);
});
