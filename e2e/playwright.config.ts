import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/exportPreview.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    locale: 'fr-FR',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testMatch: 'screenshots.ts', timeout: 180_000 },
  ],
});
