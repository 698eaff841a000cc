import { defineConfig } from '@playwright/test';
import { findChromium } from './harness/findChromium';
import { loadEnvironmentFile } from '../dev/environment';

loadEnvironmentFile();

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: '**/e2e/screens/**',
  globalSetup: './harness/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Playwright's own arguments turn off background networking, component updates and sync.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
