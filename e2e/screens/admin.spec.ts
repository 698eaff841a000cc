import path from 'node:path';
import { RENTAL_CSV_TEMPLATE } from '@traccia/domain/rentals';
import { OPERATOR_USERNAME } from '../../dev/seed/seedOperator';
import { expect, test } from '../harness';
import type { AdminTool } from '../harness/AdminTool';
import { captureScreen } from '../harness/captureScreen';

const TABLET_VIEWPORT = { width: 720, height: 960 };

async function capture({ page }: AdminTool, name: string): Promise<void> {
  const { outputDir, project } = test.info();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const directory = process.env.CAPTURE_DIRECTORY ?? outputDir;
  await captureScreen(page, path.join(directory, `admin-${name}.${project.name}.png`));
}

test.use({ deviceScaleFactor: 1 });

test.beforeEach(async ({ admin }, { project }) => {
  if (project.name === 'small') await admin.page.setViewportSize(TABLET_VIEWPORT);
});

test('admin sign-in', async ({ admin, api }) => {
  await admin.page.goto(`${api.url}/admin`);
  await expect(admin.page.getByLabel('Username')).toBeVisible();
  await capture(admin, 'sign-in');

  await admin.requestCode(OPERATOR_USERNAME);
  await admin.page.getByLabel('Code').fill('000000');
  await admin.pressButton('Sign in');
  await expect(admin.page.getByRole('alert')).toBeVisible();
  await capture(admin, 'sign-in-error');
});

test('admin lists and forms', async ({ admin }) => {
  await admin.signIn();
  await capture(admin, 'overview');

  const pages = [
    'Snow reports',
    'Bulletins',
    'Resorts',
    'Cameras',
    'Rental shops',
    'Seasons',
    'Prizes',
  ];
  for (const name of pages) {
    const fileName = name.toLowerCase().replace(' ', '-');
    await admin.openPage(name);
    await capture(admin, fileName);
    await admin.page.getByRole('cell').first().click();
    await expect(admin.page.getByRole('button', { name: 'Delete' })).toBeVisible();
    await capture(admin, `${fileName}-form`);
  }

  await admin.openPage('Rental shops');
  await admin.page.getByText('Officina Neve').first().click();
  await admin.page.getByRole('group', { name: 'offer 2', exact: true }).scrollIntoViewIfNeeded();
  await capture(admin, 'rental-shops-offers');

  await admin.openPage('Winners');
  await admin.page.getByText('without a run').first().click();
  await admin.page.getByText('No run', { exact: true }).first().scrollIntoViewIfNeeded();
  await capture(admin, 'winners');
});

test('admin statuses', async ({ admin }) => {
  await admin.signIn();
  await admin.openPage('Lifts');
  await admin.selectOption('Resort', 'Abetone');
  await expect(admin.page.getByText('This resort has no trail map')).toBeVisible();
  await capture(admin, 'lifts-no-trail-map');

  await admin.selectOption('Resort', 'Courmayeur');
  await expect(admin.getRow('Gabba')).toBeVisible();
  await admin.getRow('Gabba').getByRole('checkbox').check();
  await admin.getRow('Youla').getByRole('checkbox').check();
  await capture(admin, 'lifts');

  await admin.openPage('Slopes');
  await admin.selectOption('Resort', 'Bormio');
  await expect(admin.getRow('Stelvio')).toBeVisible();
  await capture(admin, 'slopes');
  await admin.page.getByText('Stelvio', { exact: true }).click();
  await capture(admin, 'slopes-form');
});

test('admin dialogs and errors', async ({ admin }) => {
  const { page } = admin;
  await admin.signIn();

  await admin.openPage('Feed tokens');
  await capture(admin, 'feed-tokens-empty');
  await admin.pressButton('Create token');
  await page.getByLabel('Name').fill('Weather service');
  await admin.pressButton('Create');
  await expect(page.getByLabel('Token', { exact: true })).toBeVisible();
  await capture(admin, 'feed-token-created');
  await admin.pressButton('Done');
  await admin.pressButton('Revoke');
  await capture(admin, 'feed-token-revoke');
  await admin.pressButton('Cancel');

  await admin.openPage('Rental shops');
  await admin.pressButton('Import CSV');
  const buffer = Buffer.from(RENTAL_CSV_TEMPLATE.replace('34,00', 'gratis').replace('base', 'x'));
  await page.locator('[type=file]').setInputFiles({ name: 'a.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(admin, 'rental-import-rejected');
  await admin.pressButton('Close');

  await page.route('**/operator/cameras?*', (route) => route.abort());
  await admin.openPage('Cameras');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(admin, 'unreachable');

  await admin.openPage('Bulletins');
  await admin.pressButton('Write bulletin');
  await admin.pressButton('Add problem');
  await admin.pressButton('Publish');
  await page.getByRole('heading', { level: 1 }).scrollIntoViewIfNeeded();
  await capture(admin, 'bulletin-invalid');
});
