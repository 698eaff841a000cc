import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { pressButton } from '@traccia/dev/testing/mobile/pressButton';
import { createRentalsApp, renderRentalsTab } from '@traccia/dev/testing/mobile/renderRentalsTab';
import { createBulletin } from '@traccia/dev/testing/mobile/resortContent';
import {
  createDailyOpeningHours,
  createTestOffer,
  createTestOffers,
  createTestProfile,
  createTestShop,
} from '@traccia/dev/testing/rentals';

const RENTALS_ROUTE = 'GET /resorts/test-resort/rentals';
const NEAR_SHOP = createTestShop({ phone: '+39 000 555 0100', website: 'https://larice.example' });
const CHEAP_SHOP = createTestShop({
  id: 'shop-2',
  name: 'Sci Cembro',
  lat: 46.51,
  priceBand: 1,
  offers: createTestOffers(2700),
  openingHours: createDailyOpeningHours('15:00', '19:00'),
});
const SHOPS = [CHEAP_SHOP, NEAR_SHOP];
const EXPERT = createTestProfile({ level: 'advanced', terrain: 'mixed' });

function listShopNames() {
  return screen.queryAllByText(/^(Noleggio|Sci) /).map((text) => text.props.children);
}

function createSnowReport(reportedAt: string) {
  const forecast = [{ date: '2026-01-18', snowCm: 36 }];
  return { baseCm: 40, summitCm: 120, fresh24hCm: 0, forecast, reportedAt };
}

describe('the shop list', () => {
  it('ranks the shops and invites a user without a profile', async () => {
    await renderRentalsTab(await createRentalsApp({ shops: SHOPS }));
    await screen.findByText('2 shops');

    expect(listShopNames()).toEqual(['Noleggio Larice', 'Sci Cembro']);
    expect(screen.getByRole('button', { name: 'Get my advice' })).toBeVisible();
  });

  it('shows the distance, hours, equipment, price range and total in a row', async () => {
    await renderRentalsTab(await createRentalsApp({ dayCount: 3 }));

    const row = within(await screen.findByTestId('shop-row'));

    expect(row.getByText('110 m from the gondola · open until 18:30')).toBeVisible();
    expect(row.getByText('Skis, boots, helmets')).toBeVisible();
    expect(row.getByLabelText('Mid prices')).toBeVisible();
    expect(row.getByText('€144')).toBeVisible();
  });

  it('shows no amount for a shop with only a price band', async () => {
    const shop = createTestShop({ offers: [], equipment: ['pisteSkis', 'skiBoots', 'helmet'] });
    await renderRentalsTab(await createRentalsApp({ shops: [shop] }));

    const row = await screen.findByTestId('shop-row');

    expect(row).toHaveTextContent(/€€ask in shop/);
    expect(row).not.toHaveTextContent(/€\d/);
  });

  it('names the item that a shop lacks, and marks its total as partial', async () => {
    const shop = createTestShop({ offers: createTestOffers().slice(0, 2) });
    await renderRentalsTab(await createRentalsApp({ shops: [shop] }));

    expect(await screen.findByTestId('shop-row')).toHaveTextContent(/€42\+.*Does not list: helmet/);
  });

  it.each([
    ['whileUsing', /220 m from you/],
    ['undetermined', /110 m from the gondola/],
  ] as const)('with the location permission %s shows %s', async (permission, expectedText) => {
    const app = await createRentalsApp();
    app.platform.location.setPermission(permission);
    app.platform.location.setPosition({
      t: 0,
      lat: 46.502,
      lon: 11.7,
      altM: null,
      accuracyM: 5,
      speedMs: 0,
    });

    await renderRentalsTab(app);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(app.platform.location.access.permission).toBe(permission);
  });

  it('keeps only open shops with Open now', async () => {
    await renderRentalsTab(await createRentalsApp({ shops: SHOPS }));

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Open now' }));

    expect(listShopNames()).toEqual(['Noleggio Larice']);
  });

  it('sorts by price', async () => {
    await renderRentalsTab(await createRentalsApp({ shops: SHOPS }));
    await pressButton('Sort and filter');

    fireEvent.press(await screen.findByRole('radio', { name: 'Price' }));
    await pressButton('Show 2 shops');

    expect(listShopNames()).toEqual(['Sci Cembro', 'Noleggio Larice']);
  });

  it('clears filters that match no shop', async () => {
    await renderRentalsTab(await createRentalsApp());
    await pressButton('Sort and filter');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Snowboard' }));
    await pressButton('No matching shops');
    await screen.findByText('No shop matches');

    await pressButton('Clear filters');

    expect(listShopNames()).toEqual(['Noleggio Larice']);
  });

  it('prices the new number of days', async () => {
    await renderRentalsTab(await createRentalsApp());
    const [daysChip] = screen.getAllByRole('button', { name: '1 day' });
    fireEvent.press(daysChip!);

    await pressButton('One day more');
    await pressButton('Done');

    expect(await screen.findByText('€96')).toBeVisible();
  });

  it('leaves a profile that is not renting out of the total', async () => {
    const profiles = [createTestProfile(), createTestProfile({ id: 'profile-2', name: 'Luca' })];
    await renderRentalsTab(await createRentalsApp({ profiles }));
    await screen.findByText('€96');
    await pressButton('2 people');

    fireEvent.press(await screen.findByRole('checkbox', { name: /^Luca/ }));
    await pressButton('Done');

    expect(await screen.findByText('€48')).toBeVisible();
  });

  it('offers a search in the maps app when the resort has no shops', async () => {
    const app = await createRentalsApp({ shops: [] });
    await renderRentalsTab(app);

    await pressButton('Search in Maps');

    expect(app.platform.links.openedUrls).toEqual([expect.stringContaining('q=noleggio%20sci')]);
  });

  it('loads the shops on Retry after a failure', async () => {
    const app = await createRentalsApp();
    app.api.respondWithError(RENTALS_ROUTE, 500, 'internal_error');
    await renderRentalsTab(app);
    await screen.findByText('This did not load');
    app.api.respond(RENTALS_ROUTE, { shops: [NEAR_SHOP], liftStations: [] });

    await pressButton('Retry');

    expect(await screen.findByText('Noleggio Larice')).toBeVisible();
  });

  it('shows the cached shops and the advice after an offline relaunch', async () => {
    const app = await createRentalsApp({ profiles: [EXPERT] });
    const { platform } = app;
    await renderRentalsTab(app);
    await waitFor(async () =>
      expect(await platform.keyValueStorage.getAllKeys()).toContainEqual(
        expect.stringContaining('/rentals'),
      ),
    );
    screen.unmount();
    platform.connectivity.setOnline(false);

    await renderRentalsTab(await createTestApp({ platform }));

    expect(await screen.findByText('Noleggio Larice')).toBeVisible();
    expect(screen.getByText('Offline · last updated 09:00')).toBeVisible();
    expect(screen.getByText('All-mountain skis')).toBeVisible();
  });
});

describe('the advice', () => {
  it.each([
    ['2026-01-17T06:00:00Z', /88–95 mm.*36 cm of snow by Sunday/],
    ['2026-01-15T06:00:00Z', /80–88 mm/],
  ])('with a snow report of %s reads %s', async (reportedAt, expectedText) => {
    const app = await createRentalsApp({ profiles: [EXPERT], dayCount: 2 });
    app.api.respond('GET /resorts/test-resort/snow', createSnowReport(reportedAt));

    await renderRentalsTab(app);
    await screen.findByTestId('shop-row');

    expect(screen.getByTestId('advice-card')).toHaveTextContent(expectedText);
  });

  it.each([
    ['2026-01-17T16:00:00Z', /3 of 5, considerable.*transceiver, shovel and probe/],
    ['2026-01-17T07:00:00Z', /danger is unknown.*transceiver, shovel and probe/],
  ])('off piste, with a bulletin valid until %s, reads %s', async (validUntil, expectedText) => {
    const app = await createRentalsApp({ profiles: [{ ...EXPERT, terrain: 'offPiste' }] });
    const bulletin = createBulletin({ dangerLevel: 3, validUntil });
    app.api.respond('GET /resorts/test-resort/bulletins', [bulletin]);

    await renderRentalsTab(app);
    await screen.findByTestId('shop-row');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('explains the length', async () => {
    await renderRentalsTab(
      await createRentalsApp({ profiles: [createTestProfile({ weightKg: 85 })] }),
    );

    await pressButton('Why this?');

    expect(
      await screen.findByText(
        'Your 175 cm, −10 for your level, −5 for the terrain, +2 for your weight.',
      ),
    ).toBeVisible();
  });

  it('gives the counter card in Italian and English, without owned items', async () => {
    const profile = createTestProfile({ ownedItems: ['helmet'] });
    await renderRentalsTab(await createRentalsApp({ profiles: [profile] }));

    await pressButton('Show at the counter');

    expect(await screen.findByText('Sci da pista')).toBeVisible();
    expect(screen.getByText('Piste skis Mid range · waist 70–80 mm')).toBeVisible();
    expect(screen.queryByText('Casco')).toBeNull();
  });
});

describe("a shop's sheet", () => {
  it('itemises the estimate with its rates and date', async () => {
    const prices = [
      { dayCount: 1, priceCents: 4000 },
      { dayCount: 3, priceCents: 10_000 },
    ];
    const offers = [createTestOffer(['pisteSkis', 'skiBoots', 'helmet'], 0, { prices })];
    await renderRentalsTab(
      await createRentalsApp({ shops: [createTestShop({ offers })], dayCount: 5 }),
    );

    await pressButton(/^Noleggio Larice/);

    expect(await screen.findByText('Mid range · 3-day rate + 2 × 1-day rate')).toBeVisible();
    expect(screen.getByTestId('estimate-total')).toHaveTextContent('€180');
    expect(screen.getByText(/prices of 5 January 2027/)).toBeVisible();
  });

  it.each([
    ['Call', 'tel:+390005550100'],
    ['Website', 'https://larice.example'],
    ['Directions', 'geo:46.500000,11.700000?q=46.500000,11.700000(Noleggio%20Larice)'],
  ])('%s opens %s on Android', async (buttonName, expectedUrl) => {
    const app = await createRentalsApp({ shops: [NEAR_SHOP] });
    app.platform.device.os = 'android';
    await renderRentalsTab(app);
    await pressButton(/^Noleggio Larice/);

    await pressButton(buttonName);

    expect(app.platform.links.openedUrls).toEqual([expectedUrl]);
  });
});

describe('the map', () => {
  it('shows the shop of a pressed marker', async () => {
    await renderRentalsTab(await createRentalsApp({ shops: SHOPS }));
    await pressButton('Map of shops');

    fireEvent.press(await screen.findByLabelText('Sci Cembro, €45'));

    expect(listShopNames()).toEqual(['Sci Cembro']);
  });
});
