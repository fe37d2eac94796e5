import type { Page } from '@playwright/test';

import { findAxeViolations } from './findAxeViolations';
import { findGeometryFaults } from './findGeometryFaults';
import { measurePage } from './measurePage';

export async function findLayoutFaults(page: Page): Promise<string[]> {
  return [...findGeometryFaults(await measurePage(page)), ...(await findAxeViolations(page))];
}
