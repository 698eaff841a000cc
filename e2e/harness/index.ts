import { type BrowserContextOptions, test as baseTest, expect } from '@playwright/test';
import { createTemporaryDatabase } from '../../dev/api/databases';
import { type DevApi, startDevApi } from '../../dev/api/startDevApi';
import { AdminTool } from './AdminTool';
import { Phone } from './Phone';

interface Fixtures {
  /** This test's own API, on its own copy of the seeded database. */
  api: DevApi;
  /** Not yet launched. */
  phone: Phone;
  /** Another phone on the same API. `options` override the theme, locale or viewport. */
  createPhone(options?: BrowserContextOptions): Promise<Phone>;
  /** A desktop window on the same API, not yet signed in. */
  admin: AdminTool;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  api: async ({}, provide) => {
    const database = await createTemporaryDatabase(process.env.E2E_TEMPLATE_DATABASE_URL);
    try {
      const resortDirectory = process.env.E2E_RESORT_DIRECTORY;
      const adminDirectory = process.env.E2E_ADMIN_DIRECTORY;
      const api = await startDevApi({
        databaseUrl: database.url,
        port: 0,
        resortDirectory,
        adminDirectory,
      });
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

  admin: async ({ api, browser }, provide) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    const page = await context.newPage();
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      if (!request.url().startsWith(api.url)) problems.push(request.url());
    });
    await provide(new AdminTool(page, api));
    await context.close();
    expect(problems, 'uncaught errors and requests to other hosts').toEqual([]);
  },
});

export { expect, type Phone };
