import type { Page } from '@playwright/test';

import { waitForStableLayout } from '../support/waitForStableLayout';
import { measurePage } from './measurePage';

/** Saves the screen as it is, then, if it scrolls, in a window tall enough for all of it. */
export async function saveReviewScreenshots(page: Page, pathPrefix: string): Promise<void> {
  await page.screenshot({ path: `${pathPrefix}.png` });
  const viewport = page.viewportSize();
  const { verticalOverflow } = await measurePage(page);
  if (!viewport || verticalOverflow === 0) return;

  // A taller window can have larger simulated insets.
  const insetAllowance = 64;
  const height = viewport.height + verticalOverflow + insetAllowance;
  await page.setViewportSize({ ...viewport, height });
  await waitForStableLayout(page);
  await page.screenshot({ path: `${pathPrefix}.full.png` });
}
