import { expect, test } from '@playwright/test';

import { tap, tapButtons } from './support/actions';
import { openApp } from './support/openApp';

test('a locked filter leads through a purchase to filtered results', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Library', 'tab');

  await tapButtons(page, 'Effort filter, locked', 'Start 7-day free trial', 'Continue');
  await tap(page, 'Challenge', 'radio');

  await expect(page.getByRole('button', { name: /, Challenge, \d+ minutes$/ })).toHaveCount(8);
  await expect(page.getByRole('button', { name: /, (Gentle|Steady), \d+ minutes$/ })).toHaveCount(
    0,
  );
});

test('a purchase keeps the packs open after a reload', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Library', 'tab');
  await tapButtons(page, 'Garden pack, locked', 'Start 7-day free trial', 'Continue');

  await page.reload();
  await tap(page, 'Library', 'tab');
  await tap(page, 'Garden pack');

  await expect(page.getByRole('heading', { name: '24 adventures' })).toBeVisible();
});
