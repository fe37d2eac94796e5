import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

interface Icon {
  fileName: string;
  size: number;
  viewBox: string;
  css: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

const TILE_VIEW_BOX = '0 0 120 120';
/** Android masks an adaptive icon to the central two thirds of its layers. */
const ADAPTIVE_VIEW_BOX = '-30 -30 180 180';
const CENTERED_ADAPTIVE_VIEW_BOX = '-31 -43.5 180 180';
const BIRD_VIEW_BOX = '14 1.5 90 90';

const SQUARE = '#tile { clip-path: none }';
const BIRD_ONLY = '#scenery { display: none }';
const SCENERY_ONLY = `${SQUARE} #bird { display: none }`;

const ICONS: Icon[] = [
  { fileName: 'logo.png', size: 384, viewBox: TILE_VIEW_BOX, css: '' },
  { fileName: 'favicon.png', size: 96, viewBox: TILE_VIEW_BOX, css: '' },
  { fileName: 'splash.png', size: 768, viewBox: TILE_VIEW_BOX, css: '' },
  { fileName: 'icon.png', size: 1024, viewBox: TILE_VIEW_BOX, css: SQUARE },
  {
    fileName: 'adaptive-background.png',
    size: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    css: SCENERY_ONLY,
  },
  { fileName: 'adaptive-foreground.png', size: 1024, viewBox: ADAPTIVE_VIEW_BOX, css: BIRD_ONLY },
  {
    fileName: 'adaptive-monochrome.png',
    size: 1024,
    viewBox: CENTERED_ADAPTIVE_VIEW_BOX,
    css: BIRD_ONLY,
  },
  { fileName: 'notification-icon.png', size: 96, viewBox: BIRD_VIEW_BOX, css: BIRD_ONLY },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, size, viewBox, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>` +
        logo.replace(TILE_VIEW_BOX, viewBox),
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
