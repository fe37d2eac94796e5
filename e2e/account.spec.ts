import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { fillCredentials, getVisibleText, tap, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { createCompletionRecord, LONGEST_TITLE_ADVENTURE } from './support/sampleData';

const DAYS_OF_MONTH = [17, 18, 19, 20, 21];

test('acceptance 11: five completions on phone A appear on phone B', async ({ browser }) => {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  await using contextA = await browser.newContext();
  await using contextB = await browser.newContext();
  const phoneA = await contextA.newPage();
  const phoneB = await contextB.newPage();

  await openApp(phoneA, {
    records: DAYS_OF_MONTH.map((day) =>
      createCompletionRecord(LONGEST_TITLE_ADVENTURE, `2026-01-${day}`, { note: `Note ${day}` }),
    ),
  });
  await tapButtons(phoneA, 'Settings', /^Account/, 'Create a free account');
  await fillCredentials(phoneA, email, password);
  await tap(phoneA, 'Create account');
  await expect(getVisibleText(phoneA, '5 adventures backed up')).toBeVisible();

  await openApp(phoneB, { isFreshInstall: true });
  await tap(phoneB, 'I already have an account');
  await fillCredentials(phoneB, email, password);
  await tapButtons(phoneB, 'Sign in', 'Continue', 'I understand');
  await tap(phoneB, 'Calendar', 'tab');

  await expect(getVisibleText(phoneB, '5 adventures so far')).toBeVisible();
  for (const day of DAYS_OF_MONTH) {
    await tap(phoneB, new RegExp(` ${day} January, completed`));
    await expect(getVisibleText(phoneB, `“Note ${day}”`)).toBeVisible();
  }
});
