import type { Page } from '@playwright/test';

import type { DevSettings } from '@/dev/devSettings';
import type { AppState } from '@/store/AppState';

/** Does what the dev panel does, without leaving the screen. */
export function updateDevSettings(page: Page, changes: Partial<DevSettings>): Promise<void> {
  return page.evaluate((values) => daylarkDev.settings.update(values), changes);
}

/** Holds the store in a state that is too brief to measure, or that only a server can cause. */
export function setStoreState(page: Page, changes: Partial<AppState>): Promise<void> {
  return page.evaluate((values) => daylarkDev.store.setState(values), changes);
}

export function expireSubscription(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await daylarkDev.services.billing.expire();
    await daylarkDev.store.getState().resume();
  });
}

/** Stops new timers of a second or more from firing, so that a toast or a request stays open. */
export function suspendLongTimers(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _receiver, values) =>
        values[1] >= 1000 ? 0 : Reflect.apply(target, window, values),
    });
  });
}
