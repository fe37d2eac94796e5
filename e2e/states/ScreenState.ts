import type { Page } from '@playwright/test';

import type { Seed } from '../support/openApp';

export interface ScreenState {
  name: string;
  seed?: Seed;
  /** Goes from the launch screen to the state. */
  navigate?: (page: Page) => Promise<void>;
  /** Text that proves that the state is on the screen. */
  expectedText: string | RegExp;
}
