import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { getAdventure } from '@/catalogue/getAdventure';
import { getWeekStart, shiftDate } from '@/domain/dates';

import { applyConfiguration, type Configuration } from './layout/configurations';
import { tap } from './support/actions';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS, PREVIEW } from './support/browserOptions';
import { openApp, type Seed } from './support/openApp';
import {
  createCompletionRecord,
  createHistory,
  createPickRecord,
  getAdventureWhere,
  SUBSCRIPTION,
  TODAY,
} from './support/sampleData';

interface Screenshot {
  fileName: string;
  seed: Seed;
  navigate?: (page: Page) => Promise<void>;
  configuration?: Partial<Configuration>;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'docs', 'images');
const DEFAULT_CONFIGURATION: Configuration = {
  viewport: 'phone',
  textScale: 'standard',
  palette: 'light',
};

const adventure = getAdventure('sketch-your-teapot');
const WEEK_START = getWeekStart(TODAY);
/** Monday to Wednesday are fixed, so that the dial and Insights show a full week. */
const history = [
  ...createHistory(40, WEEK_START),
  ...(['physical', 'social', 'mental'] as const).map((expectedKind, dayIndex) =>
    createCompletionRecord(
      getAdventureWhere(({ kind }) => kind === expectedKind),
      shiftDate(WEEK_START, dayIndex),
      { minutes: 90 },
    ),
  ),
];
const completion = createCompletionRecord(adventure, TODAY, {
  mood: 'great',
  note: 'The spout took three tries. It’s on the fridge now.',
});
const OFFERED: Seed = { records: [...history, createPickRecord(adventure)] };
const DONE: Seed = {
  records: [...history, completion],
  devSettings: { entitlement: SUBSCRIPTION },
};

const SCREENSHOTS: Screenshot[] = [
  { fileName: 'today.png', seed: OFFERED },
  { fileName: 'detail.png', seed: OFFERED, navigate: (page) => tap(page, 'Start') },
  { fileName: 'today-done.png', seed: DONE },
  { fileName: 'calendar.png', seed: DONE, navigate: (page) => tap(page, 'Calendar', 'tab') },
  { fileName: 'insights.png', seed: DONE, navigate: (page) => tap(page, 'Insights', 'tab') },
  { fileName: 'today-dark.png', seed: OFFERED, configuration: { palette: 'dark' } },
  {
    fileName: 'today-extra-large-high-contrast.png',
    seed: OFFERED,
    configuration: { textScale: 'xlarge', palette: 'lightHighContrast' },
  },
];

async function saveScreenshot(browser: Browser, screenshot: Screenshot): Promise<void> {
  const page = await browser.newPage(CONTEXT_OPTIONS);
  // Serving the files from here means that the script needs no server and no free port.
  await page.route(`${CONTEXT_OPTIONS.baseURL}/**`, (route) => {
    const filePath = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({
      path: path.join(PREVIEW.directory, filePath === '/' ? 'index.html' : filePath),
    });
  });
  await openApp(page, screenshot.seed);
  await screenshot.navigate?.(page);
  await applyConfiguration(page, { ...DEFAULT_CONFIGURATION, ...screenshot.configuration });
  // The error screen has neither button, so a crash fails the script instead of reaching the docs.
  await page.getByRole('button', { name: /^(Settings|Back)$/ }).waitFor();
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, screenshot.fileName) });
  await page.close();
}

async function generateScreenshots(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const screenshot of SCREENSHOTS) await saveScreenshot(browser, screenshot);
  await browser.close();
}

void generateScreenshots();
