import { expect, type Phone, test } from '../harness';

const HOUR_MS = 3_600_000;

async function captureResortTab(phone: Phone, link: string, name: string) {
  await phone.openLink(`resorts/${link}`);
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
  await phone.capture(name);
}

test('resort list', async ({ phone }) => {
  await phone.launch();
  await phone.pressButton(phone.t('resorts.addFavorite', { name: 'Kronplatz' }));
  await phone.pressButton(phone.t('resorts.addFavorite', { name: 'Livigno' }));
  await phone.capture('resort-list');

  const search = phone.page.getByLabel(phone.t('resorts.search'));
  await search.fill('zermatt');
  await phone.capture('resort-list-no-match');

  await search.clear();
  await phone.setOnline(false);
  await phone.advanceClock(3 * HOUR_MS);
  await phone.relaunch();
  await phone.capture('resort-list-offline');
  await captureResortTab(phone, 'kronplatz/weather', 'resort-weather-offline');
  await captureResortTab(phone, 'kronplatz/map', 'resort-map-offline');
  await captureResortTab(phone, 'bormio/snow', 'resort-snow-offline-uncached');
});

test('resort list without an answer', async ({ phone }) => {
  await phone.page.route('**/resorts', () => undefined);
  await phone.launch();
  await phone.capture('resort-list-loading');

  await phone.setOnline(false);
  await phone.relaunch();
  await phone.capture('resort-list-error');
});

test('resort map', async ({ phone }) => {
  await phone.launch();
  await captureResortTab(phone, 'courmayeur/map', 'resort-map-closed-lifts');
  await captureResortTab(phone, 'kronplatz/map', 'resort-map');

  await phone.page.getByRole('button', { name: /\d+ (of|su) \d+/ }).click();
  await phone.capture('resort-map-lifts');
  await phone.page.getByRole('radio', { name: phone.t('resorts.map.slopes') }).click();
  await phone.capture('resort-map-slopes');
  await phone.page.getByRole('dialog').getByRole('button', { name: /km/ }).first().click();
  await phone.capture('resort-map-slope-selected');
});

test('resort conditions', async ({ phone }) => {
  await phone.launch();
  await captureResortTab(phone, 'kronplatz/weather', 'resort-weather');
  await captureResortTab(phone, 'livigno/snow', 'resort-snow');
  await captureResortTab(phone, 'zoncolan/snow', 'resort-snow-none-due');
  await captureResortTab(phone, 'kronplatz/cameras', 'resort-cameras');
  await phone.page.getByTestId('camera-tile').first().click();
  await phone.capture('resort-camera-viewer');
});

test('resort cameras that fail', async ({ phone }) => {
  await phone.page.route('**/dev/cameras/**', (route) => route.fulfill({ status: 404 }));
  await phone.launch();
  await captureResortTab(phone, 'livigno/cameras', 'resort-cameras-failed');
});

test('resort safety', async ({ phone }) => {
  await phone.launch();
  await captureResortTab(phone, 'courmayeur/safety', 'resort-safety-expired');
  await captureResortTab(phone, 'kronplatz/safety', 'resort-safety');
  await phone.page.getByRole('button', { name: phone.t('resorts.safety.rulesTitle') }).click();
  await phone.capture('resort-safety-rules');
});

test('resort without content', async ({ phone }) => {
  await phone.launch();
  for (const tab of ['map', 'weather', 'snow', 'cameras', 'safety']) {
    await captureResortTab(phone, `abetone/${tab}`, `resort-${tab}-missing`);
  }
  await captureResortTab(phone, 'unknown', 'resort-not-found');
});
