import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

/** Where the output of `npm run build:preview` is served. */
export const PREVIEW = { directory: 'dev/dist', host: '127.0.0.1', port: 8130 };

const DISABLED_FEATURES = [
  // Even headless, Chromium loads these two pages of its own for every new context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats those that delay input or use the network.
  'PaintHolding',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'AimEnabled',
];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    // Hinting rounds glyph widths to whole pixels, which phones do not.
    '--font-render-hinting=none',
  ],
};

export const CONTEXT_OPTIONS = {
  baseURL: `http://${PREVIEW.host}:${PREVIEW.port}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;
