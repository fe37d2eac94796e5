import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { INACTIVE_TAB } from '../support/actions';

const RULES = {
  'color-contrast-enhanced': { enabled: true },
  // These concern the landmarks of a web document, which a phone screen does not have.
  'landmark-one-main': { enabled: false },
  region: { enabled: false },
};

/** Returns one description for each element that violates a rule. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Injecting axe costs more than running it, so later runs on a page inject an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The default mode supports cross-origin frames by opening a second page for each run.
    .setLegacyMode()
    .exclude(INACTIVE_TAB)
    .options({ rules: RULES, resultTypes: ['violations'], preload: false })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `axe ${id}: ${html}\n${failureSummary}`),
  );
}
