import { expect, test } from './harness';

test('a test login from the control panel survives a relaunch', async ({ phone }) => {
  await phone.launch();
  await phone.pressButton('Control panel');
  await phone.pressButton('marco');
  await expect(phone.page.getByRole('button', { name: 'marco', pressed: true })).toBeVisible();

  await phone.relaunch();

  expect(await phone.evaluate((preview) => preview.getUsername())).toBe('marco');
});

test('a wide window shows the app in a phone-sized frame beside the panel', async ({
  createPhone,
}) => {
  const phone = await createPhone({ viewport: { width: 1280, height: 900 } });
  const { page } = phone;

  await phone.launch();

  await expect(page.getByRole('complementary', { name: 'Control panel' })).toBeVisible();
  expect(await page.frameLocator('iframe').locator('body').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('the control panel explains a track file that it cannot read', async ({ phone }) => {
  await phone.launch();
  await phone.pressButton('Control panel');

  await phone.page
    .getByLabel('CSV or GPX file')
    .setInputFiles({ name: 'day.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b\n1,2') });

  await expect(phone.page.getByRole('alert')).toContainText('TrackFileError');
});
