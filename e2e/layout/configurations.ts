import type { Page } from '@playwright/test';

import { waitForStableLayout } from '../support/waitForStableLayout';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const TEXT_SCALES = {
  standard: { textSize: 'standard', fontScale: 1 },
  xlarge: { textSize: 'xlarge', fontScale: 1 },
  // 1.4 × 2 exceeds the cap of 2.
  cap: { textSize: 'xlarge', fontScale: 2 },
} as const;

const PALETTES = {
  light: { appearance: 'light', highContrast: false },
  dark: { appearance: 'dark', highContrast: false },
  lightHighContrast: { appearance: 'light', highContrast: true },
  darkHighContrast: { appearance: 'dark', highContrast: true },
} as const;

export interface Configuration {
  viewport: keyof typeof VIEWPORTS;
  textScale: keyof typeof TEXT_SCALES;
  palette: keyof typeof PALETTES;
}

type Size = Omit<Configuration, 'palette'>;

const PALETTE_NAMES = Object.keys(PALETTES) as Configuration['palette'][];

const REQUIRED_SIZES: Size[] = [
  { viewport: 'phone', textScale: 'standard' },
  { viewport: 'small', textScale: 'cap' },
];

const ROTATING_SIZES: Size[] = [
  { viewport: 'small', textScale: 'standard' },
  { viewport: 'tablet', textScale: 'standard' },
  { viewport: 'small', textScale: 'xlarge' },
  { viewport: 'tablet', textScale: 'xlarge' },
  { viewport: 'phone', textScale: 'xlarge' },
  { viewport: 'tablet', textScale: 'cap' },
  { viewport: 'phone', textScale: 'cap' },
];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/**
 * Returns the required sizes and one other, or all nine if `LAYOUT_ALL_SIZES` is set. Seven sizes and
 * four palettes rotate with `stateIndex`, so 28 consecutive states cover all 36 combinations.
 */
export function listConfigurations(stateIndex: number): Configuration[] {
  const otherSizes = process.env.LAYOUT_ALL_SIZES
    ? ROTATING_SIZES
    : [getCyclicItem(ROTATING_SIZES, stateIndex)];
  return [...REQUIRED_SIZES, ...otherSizes].map((size, index) => ({
    ...size,
    palette: getCyclicItem(PALETTE_NAMES, stateIndex + index),
  }));
}

export function formatConfiguration({ viewport, textScale, palette }: Configuration): string {
  return `${viewport}-${textScale}-${palette}`;
}

/** Changes the display while the screen stays open. It writes no record, as a write may fail. */
export async function applyConfiguration(page: Page, configuration: Configuration): Promise<void> {
  await page.setViewportSize(VIEWPORTS[configuration.viewport]);
  await page.evaluate(
    ({ fontScale, ...changes }) => {
      daylarkDev.settings.setState({ fontScale });
      daylarkDev.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
    { ...TEXT_SCALES[configuration.textScale], ...PALETTES[configuration.palette] },
  );
  await waitForStableLayout(page);
}
