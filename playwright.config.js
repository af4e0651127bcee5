import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { testLaunchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  forbidOnly: true,
  // Generous, since they only end a test that would hang.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: testLaunchOptions,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
