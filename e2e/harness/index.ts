import { type BrowserContextOptions, test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase } from '../../dev/api/databases';
import { type DevApi, startDevApi } from '../../dev/api/startDevApi';
import { Phone } from './Phone';

interface Fixtures {
  /** This test's own API, on its own copy of the seeded database. */
  api: DevApi;
  /** Not yet launched. */
  phone: Phone;
  /** Another phone on the same API. `options` override the theme, locale or viewport. */
  createPhone(options?: BrowserContextOptions): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  api: async ({}, provide) => {
    const database = await createTemporaryDatabase(process.env.E2E_TEMPLATE_DATABASE_URL);
    try {
      const resortDirectory = process.env.E2E_RESORT_DIRECTORY;
      const api = await startDevApi({ databaseUrl: database.url, port: 0, resortDirectory });
      await provide(api);
      await api.close();
    } finally {
      await database.drop();
    }
  },

  createPhone: async ({ api, browser, locale }, provide, testInfo) => {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_PREVIEW_URL,
        ...options,
      });
      const page = await context.newPage();
      const phone = new Phone(page, api, options.locale ?? locale ?? 'en', testInfo);
      phones.push(phone);
      return phone;
    });
    const consoleProblems = phones.flatMap((phone) => phone.getConsoleProblems());
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },

  phone: async ({ createPhone }, provide) => {
    await provide(await createPhone());
  },
});

export { expect, type Phone };
