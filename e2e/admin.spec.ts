import { expect, test } from './harness';

const MARKUP = '<script>alert(1)</script> Wind slabs';

test('the app shows the lift, bulletin and price that an operator changes', async ({
  admin,
  phone,
}) => {
  await admin.signIn();

  await admin.openPage('Lifts');
  await admin.selectOption('Resort', 'Kronplatz');
  await admin.getRow('Korer').getByRole('button', { name: 'Closed' }).click();
  await expect(admin.getRow('Korer').getByRole('button', { pressed: true })).toHaveText('Closed');

  await admin.openPage('Bulletins');
  await admin.pressButton('Write bulletin');
  await admin.selectOption('Regions', /^Kronplatz/);
  await admin.selectOption('Level', '4 High');
  await admin.page.getByLabel('Headline').fill(MARKUP);
  await admin.page.getByLabel('Text', { exact: true }).fill('Stay on the marked slopes.');
  await admin.page.getByLabel('Source', { exact: true }).fill('Ski patrol');
  await admin.pressButton('Publish');
  await expect(admin.getRow(MARKUP)).toContainText('4 High');

  await admin.openPage('Rental shops');
  await admin.selectOption('Resort', 'Kronplatz');
  await expect(admin.getRow('Alta Badia')).toHaveCount(0);
  await admin.page.getByText(/^Officina/).click();
  const helmetOffer = admin.page
    .getByRole('group', { name: /^offer/ })
    .filter({ hasText: /Helmet.*Adult/ });
  await helmetOffer.getByLabel('1 day').fill('3,70');
  await admin.pressButton('Save');
  await expect(admin.page.getByText('The rental shop is saved')).toBeVisible();

  const { page } = phone;
  await phone.launch({ link: 'resorts/kronplatz' });
  await expect(page.getByText('7 of 8 lifts open')).toBeVisible();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await expect(page.getByText(MARKUP)).toBeVisible();
  await page.getByRole('tab', { name: 'Rentals' }).click();
  await page.getByRole('button', { name: /^Officina/ }).click();
  await expect(page.getByRole('dialog')).toContainText('€3.70');
});

test('an operator adds a resort that the app finds by its other name', async ({ admin, phone }) => {
  const values = {
    Name: 'Alpe di Siusi',
    Id: 'alpe-di-siusi',
    'Other names': 'Seiser Alm',
    Valley: 'Valle Isarco',
    Latitude: '46.5417',
    Longitude: '11.6261',
  };
  await admin.signIn();
  await admin.openPage('Resorts');
  await admin.pressButton('Add resort');

  for (const [label, value] of Object.entries(values)) {
    await admin.page.getByLabel(label, { exact: true }).fill(value);
  }
  await admin.pressButton('Save');
  await expect(admin.getRow('Alpe di Siusi')).toBeVisible();

  await phone.launch();
  await phone.page.getByPlaceholder('Search resort or valley').fill('seiser');
  await expect(phone.page.getByRole('button', { name: /^Alpe di Siusi/ })).toBeVisible();
});

test('an operator closes several slopes at once', async ({ admin }) => {
  await admin.signIn();
  await admin.openPage('Slopes');
  await admin.selectOption('Resort', 'Kronplatz');

  await admin.getRow('Sylvester').getByRole('checkbox').check();
  await admin.getRow('Herrnegg').getByRole('checkbox').check();
  await admin.pressButton('Mark closed');

  await expect(admin.page.getByRole('button', { name: 'Closed', pressed: true })).toHaveCount(2);
});

test('a form refuses a link that is not http or https and keeps the input', async ({ admin }) => {
  await admin.signIn();
  await admin.openPage('Cameras');
  await admin.pressButton('Add camera');
  await admin.page.getByLabel('Image address').fill('javascript:alert(1)');

  await admin.pressButton('Save');

  await expect(admin.page.getByText('Must be an http or https address')).toBeVisible();
  await expect(admin.page.getByLabel('Image address')).toHaveValue('javascript:alert(1)');
});

test('a skier cannot sign in to the admin tool', async ({ admin }) => {
  await admin.requestCode('marco');

  await admin.submitCode();

  await expect(admin.page.getByRole('alert')).toContainText('This account is not an operator');
});
