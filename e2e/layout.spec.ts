import path from 'node:path';

import { expect, test } from '@playwright/test';

import {
  applyConfiguration,
  formatConfiguration,
  listConfigurations,
} from './layout/configurations';
import { findLayoutFaults } from './layout/findLayoutFaults';
import { saveReviewScreenshots } from './layout/saveReviewScreenshots';
import { SCREEN_STATES } from './screenStates';
import { getVisibleText } from './support/actions';
import { suspendLongTimers } from './support/devControls';
import { openApp } from './support/openApp';

const screenshotDirectory = process.env.LAYOUT_SCREENSHOT_DIRECTORY;

for (const [stateIndex, { name, seed, navigate, expectedText }] of SCREEN_STATES.entries()) {
  test(`acceptance 10: ${name} has no layout or accessibility fault`, async ({ page }) => {
    await openApp(page, seed);
    await suspendLongTimers(page);
    await navigate?.(page);
    await expect(getVisibleText(page, expectedText)).toBeVisible();

    for (const configuration of listConfigurations(stateIndex)) {
      const label = formatConfiguration(configuration);
      await applyConfiguration(page, configuration);
      await expect(getVisibleText(page, expectedText), label).toBeVisible();
      expect.soft(await findLayoutFaults(page), label).toEqual([]);

      if (screenshotDirectory) {
        const fileName = `${name.toLowerCase().replace(/\W+/g, '-')}.${label}`;
        await saveReviewScreenshots(page, path.join(screenshotDirectory, fileName));
      }
    }
  });
}
