import { createTestProfile } from '@traccia/dev/testing/rentals';
import type { SkierProfile } from '@traccia/domain/rentals';
import { expect, test, type Phone } from '../harness';

const SKIER = createTestProfile({
  heightCm: 178,
  weightKg: 68,
  level: 'advanced',
  terrain: 'mixed',
  footSize: { type: 'length', lengthCm: 27.5 },
});
const FAMILY = [
  { ...SKIER, name: 'Chiara', terrain: 'offPiste', ownedItems: ['helmet'] },
  createTestProfile({
    id: 'profile-2',
    name: 'Massimiliano',
    discipline: 'snowboard',
    heightCm: 191,
    weightKg: 92,
    footSize: { type: 'shoe', system: 'eu', size: 46 },
  }),
  createTestProfile({
    id: 'profile-3',
    ageGroup: 'child',
    level: 'beginner',
    heightCm: 112,
    weightKg: 19,
    footSize: null,
  }),
] satisfies SkierProfile[];

async function openRentals(
  phone: Phone,
  resortId: string,
  profiles: SkierProfile[],
): Promise<void> {
  await phone.launch();
  await phone.evaluate(
    ({ services }, values) => services.rentalStore.setState({ profiles: values, dayCount: 3 }),
    profiles,
  );
  await phone.openLink(`resorts/${resortId}/rentals`);
}

async function waitForShops(phone: Phone): Promise<void> {
  await expect(phone.page.getByTestId('shop-row').first()).toBeVisible();
}

function closeSheet(phone: Phone): Promise<void> {
  return phone.pressButton(phone.t('common.close'));
}

function goBack(phone: Phone): Promise<void> {
  return phone.pressButton(phone.t('common.back'));
}

test('the profile form', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ link: 'resorts/kronplatz/rentals' });
  await waitForShops(phone);
  await phone.capture('rentals-invitation');

  await phone.pressButton(t('rentals.invitation.action'));
  await phone.capture('rentals-form');
  await page.getByRole('textbox', { name: t('rentals.form.height') }).fill('278');
  await page.getByRole('textbox', { name: t('rentals.form.shoeSize') }).fill('9');
  await phone.pressButton(t('rentals.form.submit'));
  await phone.capture('rentals-form-errors');
  await phone.scrollBy(2000);
  await phone.capture('rentals-form-trip');
  await goBack(phone);
  await phone.capture('rentals-form-discard');
});

test('the form in imperial units, with a suggestion', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ username: 'giulia', link: 'resorts/kronplatz/rentals' });
  await phone.evaluate(({ services }) => services.journalSync.synchronize());
  await phone.evaluate(({ services }) => services.settingsStore.setState({ units: 'imperial' }));
  await phone.pressButton(t('rentals.invitation.action'));
  await page.getByRole('textbox', { name: t('rentals.form.height') }).fill('5');
  await page.getByRole('textbox', { name: t('rentals.form.heightInches') }).fill('7');
  await page.getByRole('textbox', { name: t('rentals.form.weight') }).fill('135');
  await phone.scrollBy(160);
  await phone.capture('rentals-form-imperial');
});

test('one skier', async ({ phone }) => {
  const { t, page } = phone;
  await openRentals(phone, 'kronplatz', [SKIER]);
  await waitForShops(phone);
  await phone.capture('rentals');

  await phone.pressButton(t('rentals.advice.showReasons'));
  await phone.capture('rentals-advice');
  await phone.pressButton(t('rentals.advice.showCounterCard'));
  await phone.capture('rentals-counter');
  await goBack(phone);
  await goBack(phone);

  await phone.pressButton(t('rentals.days', { count: 3 }));
  await phone.capture('rentals-trip');
  await closeSheet(phone);

  await phone.pressButton(t('rentalShops.list.map'));
  await phone.capture('rentals-map');
  await goBack(phone);

  await page.getByRole('button', { name: t('rentalShops.shop.badge.bestMatch') }).click();
  await phone.capture('rentals-shop');
  await phone.scrollBy(2000);
  await phone.capture('rentals-shop-hours');
  await closeSheet(phone);

  await page.getByRole('button', { name: t('rentalShops.shop.askForPrice') }).click();
  await phone.capture('rentals-shop-price-band');
  await closeSheet(phone);

  await phone.pressButton(t('rentalShops.filters.title'));
  await page.getByRole('checkbox', { name: t('rentalShops.filters.bands.band1') }).click();
  await page.getByRole('checkbox', { name: t('rentals.equipment.freerideSkis') }).click();
  await phone.capture('rentals-filters');
  await closeSheet(phone);
  await phone.scrollBy(2000);
  await phone.capture('rentals-no-match');
});

test('a family', async ({ phone }) => {
  const { t, page } = phone;
  await openRentals(phone, 'bormio', FAMILY);
  await waitForShops(phone);
  await phone.capture('rentals-off-piste');
  await page.getByRole('radio', { name: 'Massimiliano' }).click();
  await phone.capture('rentals-snowboard');

  await phone.pressButton(t('rentals.people', { count: 3 }));
  await phone.capture('rentals-party');
  await phone.pressButton(t('rentals.advice.edit', { name: 'Chiara' }));
  await phone.pressButton(t('rentals.form.delete'));
  await phone.capture('rentals-form-delete');
  await phone.pressButton(t('common.cancel'));
  await goBack(phone);

  await page.getByRole('radio', { name: t('rentals.ageGroup.child') }).click();
  await phone.pressButton(t('rentals.advice.showReasons'));
  await phone.capture('rentals-advice-child');
  await page.getByRole('radio', { name: 'Chiara' }).click();
  await phone.scrollBy(2000);
  await phone.capture('rentals-advice-reasons');
  await goBack(phone);

  await phone.scrollBy(520);
  await phone.capture('rentals-family-shops');
  await page.getByTestId('shop-row').first().getByRole('button').first().click();
  await phone.capture('rentals-shop-family');
});

test('nothing to rent, and no shops', async ({ phone }) => {
  await openRentals(phone, 'courmayeur', [
    { ...SKIER, ownedItems: ['board', 'boots', 'poles', 'helmet'] },
  ]);
  await phone.page.getByText(phone.t('rentalShops.list.emptyTitle')).waitFor();
  await phone.scrollBy(2000);
  await phone.capture('rentals-no-shops');
  await phone.pressButton(phone.t('rentals.advice.showCounterCard'));
  await phone.capture('rentals-counter-empty');
});

test('loading and offline', async ({ phone }) => {
  await openRentals(phone, 'kronplatz', [SKIER]);
  await waitForShops(phone);
  await phone.page.route('**/bormio/rentals', () => undefined);
  await phone.openLink('resorts/bormio/rentals');
  await phone.capture('rentals-loading');

  await phone.setOnline(false);
  await phone.openLink('resorts/kronplatz/rentals');
  await phone.capture('rentals-offline');
  await phone.openLink('resorts/livigno/rentals');
  await phone.page.getByText(phone.t('common.errors.offlineTitle')).waitFor();
  await phone.scrollBy(2000);
  await phone.capture('rentals-offline-uncached');
});
