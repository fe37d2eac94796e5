import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, LAUNCH_OPTIONS, PREVIEW } from './e2e/support/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  // The first request to the Functions emulator waits for its runtime to start.
  expect: { timeout: 20_000 },
  use: { ...CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
  webServer: {
    command: `http-server ${PREVIEW.directory} -a ${PREVIEW.host} -p ${PREVIEW.port} --silent`,
    url: CONTEXT_OPTIONS.baseURL,
    // http-server reads a deprecated property of Node's responses.
    env: { NODE_OPTIONS: '--disable-warning=DEP0066' },
  },
});
