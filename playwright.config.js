import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  forbidOnly: true,
  // Generous, since they only end a test that would hang.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
