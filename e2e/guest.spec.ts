import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { fillField, getVisibleText, tap, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { createCompletionRecord, LONGEST_TITLE_ADVENTURE } from './support/sampleData';

async function finishOnboarding(page: Page): Promise<void> {
  await tapButtons(page, 'Continue', 'Continue', 'Continue', 'I understand');
}

async function completeToday(page: Page, note: string): Promise<void> {
  await tapButtons(page, 'Start', 'Mark complete');
  await tap(page, 'Good', 'radio');
  await fillField(page, 'A note, if you like', note);
  await tap(page, 'Save');
  await expect(getVisibleText(page, 'Done today')).toBeVisible();
}

test('a fresh install reaches a ticked day that survives a reload', async ({ page }) => {
  await openApp(page, { isFreshInstall: true });
  await finishOnboarding(page);
  await completeToday(page, 'Lovely walk');

  await page.reload();

  await expect(page.getByTestId('done-card')).toContainText('“Lovely walk”');
  await expect(page.getByRole('img', { name: '1 of 4 kinds this week' })).toBeVisible();
  await expect(getVisibleText(page, '1-day streak')).toBeVisible();
  await tap(page, 'Calendar', 'tab');
  await expect(page.getByRole('button', { name: '22 January, today, completed' })).toBeVisible();
});

test('a guest requests nothing but the app’s own files', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openApp(page, { isFreshInstall: true, devSettings: { billingService: 'server' } });
  await finishOnboarding(page);
  await completeToday(page, 'Lovely walk');
  // Long enough for the milestone toast to close and any debounced upload to start.
  await page.clock.fastForward('01:00');
  for (const name of ['Library', 'Calendar', 'Insights']) await tap(page, name, 'tab');
  await tapButtons(page, 'See Daylark Plus', 'Not now', 'Settings', /^Account/);
  await page.reload();
  await expect(getVisibleText(page, 'Done today')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});

test('Download my data holds a locked day’s note exactly as typed', async ({ page }) => {
  const note = '<b>Tea</b> & "Zoë" 🌷\nA second line';
  const record = createCompletionRecord(LONGEST_TITLE_ADVENTURE, '2025-11-03', { note });
  await openApp(page, { records: [record] });

  const pendingDownload = page.waitForEvent('download');
  await tapButtons(page, 'Settings', 'Download my data');
  const download = await pendingDownload;

  expect(download.suggestedFilename()).toBe('Daylark data 2026-01-22.json');
  const { records } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(records).toContainEqual(expect.objectContaining(record));
});
