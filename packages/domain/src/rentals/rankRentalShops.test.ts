import { createTestOffer, createTestOffers, createTestShop } from '@traccia/dev/testing/rentals';
import fc from 'fast-check';
import { rankRentalShops, type RankedShop, type RankingCriteria } from './rankRentalShops';
import { EMPTY_SHOP_FILTERS, filterRankedShops, sortRankedShops } from './shopFilters';
import type { RentalShop } from './shopSchemas';

const METERS_PER_DEGREE = 111_160;
const STATION = {
  liftId: 'lift-1',
  name: 'Ciampinoi',
  type: 'gondola',
  lat: 46.5,
  lon: 11.7,
} as const;
const MONDAY = '2027-01-11';
const CRITERIA: RankingCriteria = {
  packages: [
    { ageGroup: 'adult', tier: 'standard', equipment: ['pisteSkis', 'skiBoots', 'helmet'] },
  ],
  trip: { firstDate: MONDAY, dayCount: 3, budget: 'balanced' },
  resortCenter: { lat: 46.51, lon: 11.7 },
  liftStations: [{ ...STATION, liftId: 'lift-2', lat: 46.4 }, STATION],
  userPosition: null,
};

function createShop(id: string, distanceM: number, overrides: Partial<RentalShop> = {}) {
  return createTestShop({ id, lat: STATION.lat + distanceM / METERS_PER_DEGREE, ...overrides });
}

function rankShops(shops: RentalShop[], criteria: Partial<RankingCriteria> = {}) {
  return rankRentalShops(shops, { ...CRITERIA, ...criteria });
}

function listIds(ranking: RankedShop[]) {
  return ranking.map(({ shop }) => shop.id);
}

const NEAR_SHOP = createShop('near', 80, { offers: createTestOffers(3600) });
const CHEAP_SHOP = createShop('cheap', 1200, { offers: createTestOffers(3000), priceBand: 1 });
const NO_HELMET_SHOP = createShop('no-helmet', 10, { offers: createTestOffers(1000).slice(0, 2) });
const BAND_ONLY_SHOP = createShop('band-only', 20, {
  offers: [],
  equipment: ['pisteSkis', 'skiBoots', 'helmet'],
  openingHours: [],
});

describe('rankRentalShops', () => {
  it.each([
    ['balanced', ['near', 'cheap']],
    ['economy', ['cheap', 'near']],
  ] as const)('weighs €6 a day against 1.1 km on a %s budget', (budget, expectedIds) => {
    const ranking = rankShops([NEAR_SHOP, CHEAP_SHOP], { trip: { ...CRITERIA.trip, budget } });

    expect(listIds(ranking)).toEqual(expectedIds);
  });

  it('ranks a priced shop, then one with only a band, then one that lacks an item', () => {
    const ranking = rankShops([NO_HELMET_SHOP, BAND_ONLY_SHOP, CHEAP_SHOP]);

    expect(listIds(ranking)).toEqual(['cheap', 'band-only', 'no-helmet']);
  });

  it('ranks the recommended type of ski above a cheaper substitute', () => {
    const offers = [createTestOffer(['allMountainSkis', 'skiBoots', 'helmet'], 2000)];

    const ranking = rankShops([createShop('substitute', 10, { offers }), CHEAP_SHOP]);

    expect(listIds(ranking)).toEqual(['cheap', 'substitute']);
  });

  it.each([
    [1, ['cheap', 'near']],
    [2, ['near', 'cheap']],
    [3, ['cheap', 'near']],
  ])('from Monday to Wednesday, with near closed on weekday %d, ranks %j', (day, expectedIds) => {
    const openingHours = NEAR_SHOP.openingHours.filter(({ weekday }) => weekday !== day);

    const ranking = rankShops([{ ...NEAR_SHOP, openingHours }, CHEAP_SHOP]);

    expect(listIds(ranking)).toEqual(expectedIds);
  });

  it('marks the best match, the lowest complete price and the closest shop', () => {
    const ranking = rankShops([NEAR_SHOP, CHEAP_SHOP, NO_HELMET_SHOP]);

    expect(Object.fromEntries(ranking.map(({ shop, badges }) => [shop.id, badges]))).toEqual({
      near: ['bestMatch'],
      cheap: ['lowestPrice'],
      'no-helmet': ['closest'],
    });
  });

  it('marks no lowest price when only one total is complete', () => {
    const ranking = rankShops([CHEAP_SHOP, NO_HELMET_SHOP]);

    expect(ranking.flatMap(({ badges }) => badges)).not.toContain('lowestPrice');
  });

  it('marks no best match when every shop lacks an item', () => {
    const ranking = rankShops([NO_HELMET_SHOP, { ...NO_HELMET_SHOP, id: 'other' }]);

    expect(ranking.flatMap(({ badges }) => badges)).not.toContain('bestMatch');
  });

  it.each<[string, Partial<RankingCriteria>, string, number]>([
    ['the nearest lift without a position', {}, 'lift', 80],
    ['a user at the resort', { userPosition: CHEAP_SHOP }, 'user', 1120],
    ['the lift for a user far away', { userPosition: { lat: 45.46, lon: 9.19 } }, 'lift', 80],
    ['the centre of a resort without lifts', { liftStations: [] }, 'resortCenter', 1032],
  ])('measures from %s', (_title, criteria, origin, distanceM) => {
    expect(rankShops([NEAR_SHOP], criteria)[0]?.distance).toMatchObject({
      origin,
      distanceM: expect.closeTo(distanceM, 0),
    });
  });

  it('does not depend on the order of the shops', () => {
    // Few distinct values, so that ties are common.
    const shopLists = fc
      .array(
        fc.record({
          distanceM: fc.constantFrom(100, 500),
          priceCents: fc.constantFrom(2500, 3000),
          offerCount: fc.integer({ min: 0, max: 3 }),
        }),
        { maxLength: 12 },
      )
      .map((specs) =>
        specs.map(({ distanceM, priceCents, offerCount }, index) =>
          createShop(`shop-${index}`, distanceM, {
            offers: createTestOffers(priceCents).slice(0, offerCount),
          }),
        ),
      )
      .chain((shops) =>
        fc.tuple(fc.constant(shops), fc.shuffledSubarray(shops, { minLength: shops.length })),
      );

    fc.assert(
      fc.property(shopLists, ([shops, shuffledShops]) => {
        expect(rankShops(shuffledShops)).toEqual(rankShops(shops));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('filters and sorting', () => {
  const ranking = rankShops([NEAR_SHOP, CHEAP_SHOP, NO_HELMET_SHOP, BAND_ONLY_SHOP]);

  it.each([
    [{ equipment: ['helmet'] }, '10:00', ['near', 'cheap', 'band-only']],
    [{ priceBands: [1, 3] }, '10:00', ['cheap']],
    [{ isOpenNow: true }, '10:00', ['near', 'cheap', 'no-helmet']],
    [{ isOpenNow: true }, '20:00', []],
  ] as const)('%j at %s keeps %j', (filters, time, expectedIds) => {
    const shops = filterRankedShops(
      ranking,
      { ...EMPTY_SHOP_FILTERS, ...filters },
      { weekday: 1, time },
    );

    expect(listIds(shops)).toEqual(expectedIds);
  });

  it.each([
    ['price', ['cheap', 'near', 'band-only', 'no-helmet']],
    ['distance', ['no-helmet', 'band-only', 'near', 'cheap']],
  ] as const)('sorts by %s', (order, expectedIds) => {
    expect(listIds(sortRankedShops(ranking, order))).toEqual(expectedIds);
  });
});
