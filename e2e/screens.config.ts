import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'screens',
  testIgnore: [],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'dark' },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'small', use: { locale: 'it-IT', viewport: { width: 320, height: 568 } } },
  ],
});
