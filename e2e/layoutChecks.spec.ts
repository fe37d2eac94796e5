import { expect, type Page, test } from '@playwright/test';

import { applyConfiguration } from './layout/configurations';
import { findLayoutFaults } from './layout/findLayoutFaults';
import { fillField, tap, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { waitForStableLayout } from './support/waitForStableLayout';

interface PlantedFault {
  name: string;
  /** The default is Today. */
  navigate?: (page: Page) => Promise<void>;
  selector: string;
  css: string;
  expectedFault: RegExp;
}

const SCROLL_CONTENT = 'div:has(> div > div > [aria-label="Settings"])';

const PLANTED_FAULTS: PlantedFault[] = [
  {
    name: 'text cut off by its card',
    selector: '[data-testid="today-card"]',
    css: 'height: 170px; overflow: hidden',
    expectedFault: /^Clipped text: "Start"/,
  },
  {
    name: 'text cut with an ellipsis',
    selector: 'h1',
    css: 'width: 90px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
    expectedFault: /^Clipped text: "Good morning"/,
  },
  {
    name: 'a placeholder wider than its field',
    navigate: (page) => tap(page, 'Library', 'tab'),
    selector: 'input',
    css: 'font-size: 50px',
    expectedFault: /^Text wider than its field: "Search adventures"/,
  },
  {
    name: 'a typed word wider than its field',
    async navigate(page) {
      await tapButtons(page, 'Start', 'Mark complete');
      await fillField(page, 'A note, if you like', 'A wonderful day');
    },
    selector: 'textarea',
    css: 'font-size: 90px',
    expectedFault: /^Text wider than its field: "wonderful"/,
  },
  {
    name: 'overlapping text',
    selector: 'h1',
    css: 'margin-top: -20px',
    expectedFault: /^Overlapping text: .* and "Good morning"/,
  },
  {
    name: 'a word broken across lines',
    selector: 'h1',
    css: 'width: 90px',
    expectedFault: /^Broken word: "morning"/,
  },
  {
    name: 'sideways scrolling',
    selector: '[data-testid="today-card"]',
    css: 'width: 500px',
    expectedFault: /^Horizontal overflow/,
  },
  {
    name: 'a control under 48 high',
    selector: '[aria-label="Swap"]',
    css: 'min-height: 0; max-height: 47px',
    expectedFault: /^Undersized control: "Swap"/,
  },
  {
    name: 'a calendar cell under 44 wide',
    navigate: (page) => tap(page, 'Calendar', 'tab'),
    selector: '[data-testid="calendar-days"] > button',
    css: 'min-width: 0; width: 43px',
    expectedFault: /^Undersized control: ".*January.*" is 43/,
  },
  {
    name: 'a control that stays under the tab bar',
    navigate: (page) => tap(page, 'Calendar', 'tab'),
    selector: SCROLL_CONTENT,
    css: 'padding-bottom: 0',
    expectedFault: /^Unreachable control: "Print my journal/,
  },
  {
    name: 'a control that stays under the footer',
    navigate: (page) => tap(page, 'Start'),
    selector: '[data-testid="pinned-footer"]',
    css: 'position: absolute; bottom: 0; width: 100%',
    expectedFault: /^Unreachable control: "Don’t suggest this again"/,
  },
  {
    name: 'contrast that meets AA but not AAA',
    selector: '[aria-label="Steady"] *',
    css: 'color: #666',
    expectedFault: /^axe color-contrast-enhanced/,
  },
];

for (const { name, navigate, selector, css, expectedFault } of PLANTED_FAULTS) {
  test(`the layout checks catch ${name}`, async ({ page }) => {
    await openApp(page);
    await navigate?.(page);
    await page.addStyleTag({ content: `${selector} { ${css.replace(/;|$/g, ' !important;')} }` });
    await waitForStableLayout(page);

    expect(await findLayoutFaults(page)).toContainEqual(expect.stringMatching(expectedFault));
  });
}

test('the layout checks catch a missing ARIA state when axe is already injected', async ({
  page,
}) => {
  await openApp(page);
  await findLayoutFaults(page);
  await page
    .getByRole('radio', { name: 'Steady' })
    .evaluate((radio) => radio.removeAttribute('aria-checked'));

  expect(await findLayoutFaults(page)).toContainEqual(
    expect.stringMatching(/^axe aria-required-attr/),
  );
});

test('a configuration changes the open screen’s width, text size and palette', async ({ page }) => {
  await openApp(page);

  await applyConfiguration(page, {
    viewport: 'small',
    textScale: 'cap',
    palette: 'darkHighContrast',
  });

  await expect(page.getByTestId('today-card')).toHaveCSS('width', '288px');
  await expect(page.getByText('Gentle').last()).toHaveCSS('font-size', '40px');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});
