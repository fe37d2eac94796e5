import type { Locator, Page } from '@playwright/test';

import { TAP_GUARD_MS } from '@/components/ui/TapGuard';

/** A tab that has been visited stays laid out behind the active one. */
export const INACTIVE_TAB = '[aria-hidden="true"]:has(h1)';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Taps the control named `name`, after skipping the time in which the app ignores a second tap. */
export async function tap(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Promise<void> {
  await page.clock.fastForward(TAP_GUARD_MS);
  await page.getByRole(role, { name, exact: true }).click();
}

export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tap(page, name);
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function fillCredentials(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'Email address', email);
  await fillField(page, 'Password', password);
}

/** Ignores inactive tabs and the screens lower in the stack, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(`:visible:not(${INACTIVE_TAB} *)`))
    .first();
}
