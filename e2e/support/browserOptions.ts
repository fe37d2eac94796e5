import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

/** Where the output of `npm run build:preview` is served. */
export const PREVIEW = { directory: 'dev/dist', host: '127.0.0.1', port: 8130 };

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // Hinting rounds glyph widths to whole pixels, which phones do not.
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};

export const CONTEXT_OPTIONS = {
  baseURL: `http://${PREVIEW.host}:${PREVIEW.port}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;
