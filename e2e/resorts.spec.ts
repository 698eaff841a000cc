import { expect, test } from './harness';

const HOUR_MS = 3_600_000;

test('acceptance check 1: a signed-out skier loads every tab of a resort', async ({ phone }) => {
  const { page } = phone;
  const openResortTab = (name: string) => page.getByRole('tab', { name }).click();
  await phone.launch();

  await page.getByRole('button', { name: /^Kronplatz/ }).click();
  await expect(page.getByTestId(/^slope-/)).toHaveCount(15);

  await openResortTab('Weather');
  await expect(page.getByText(/feels like/)).toBeVisible();

  await openResortTab('Snow');
  await expect(page.getByText('Fresh in 24 hours')).toBeVisible();

  await openResortTab('Cameras');
  const still = page.getByTestId('camera-tile').first().locator('img');
  await expect.poll(() => still.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await openResortTab('Safety');
  await expect(page.getByRole('heading', { name: 'Considerable' })).toBeVisible();
});

test('acceptance check 11: Weather shows the cached forecast with its time when the API is unreachable', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.launch({ link: 'resorts/kronplatz/weather' });
  const fetchedTime = (await page.getByText(/^Forecast from/).innerText()).slice(-5);
  await phone.advanceClock(2 * HOUR_MS);
  await page.route('**/weather?*', (route) => route.abort());
  phone.allowConsoleMessage(/ERR_FAILED/);

  await phone.relaunch();
  await phone.openLink('resorts/kronplatz/weather');

  await expect(page.getByText(`Could not refresh · forecast from ${fetchedTime}`)).toBeVisible();
  await expect(page.getByText(/feels like/)).toBeVisible();
});

test('a favourite that was never opened opens offline', async ({ phone }) => {
  const { page } = phone;
  await phone.launch();
  await phone.pressButton('Add Livigno to favourites');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('livigno/snow')),
  );
  await phone.setOnline(false);

  await phone.relaunch();
  await phone.openLink('resorts/livigno/snow');

  await expect(page.getByText('Powder day')).toBeVisible();
});

test('a swipe in the camera viewer shows the next camera', async ({ phone }) => {
  const { page } = phone;
  await phone.launch({ link: 'resorts/kronplatz/cameras' });
  await page.getByTestId('camera-tile').first().click();
  await expect(page.getByText('1 of 4')).toBeVisible();

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('2 of 4')).toBeVisible();
});
