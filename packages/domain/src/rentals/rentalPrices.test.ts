import fc from 'fast-check';
import { calculateRentalPriceCents, listRentalPeriods } from './rentalPrices';

const PRICES = [
  { dayCount: 1, priceCents: 3000 },
  { dayCount: 3, priceCents: 8000 },
  { dayCount: 6, priceCents: 13_000 },
];

describe('rental prices', () => {
  it.each([
    [1, 3000, [1]],
    [2, 6000, [1, 1]],
    [4, 11_000, [3, 1]],
    [5, 13_000, [6]],
    [7, 16_000, [6, 1]],
    [11, 26_000, [6, 6]],
  ])('%d days cost %d cents, in periods of %j days', (dayCount, expectedCents, expectedPeriods) => {
    expect(calculateRentalPriceCents(PRICES, dayCount)).toBe(expectedCents);
    expect(listRentalPeriods(PRICES, dayCount).map((price) => price.dayCount)).toEqual(
      expectedPeriods,
    );
  });

  const priceLists = fc.uniqueArray(
    fc.record({ dayCount: fc.integer({ min: 1, max: 14 }), priceCents: fc.nat(50_000) }),
    { minLength: 1, selector: (price) => price.dayCount },
  );
  const dayCounts = fc.integer({ min: 1, max: 29 });

  it('more days never cost less', () => {
    fc.assert(
      fc.property(priceLists, dayCounts, (prices, dayCount) => {
        expect(calculateRentalPriceCents(prices, dayCount + 1)).toBeGreaterThanOrEqual(
          calculateRentalPriceCents(prices, dayCount),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('the listed periods cover the days and add up to the price', () => {
    fc.assert(
      fc.property(priceLists, dayCounts, (prices, dayCount) => {
        const periods = listRentalPeriods(prices, dayCount);

        expect(periods.reduce((sum, p) => sum + p.dayCount, 0)).toBeGreaterThanOrEqual(dayCount);
        expect(periods.reduce((sum, p) => sum + p.priceCents, 0)).toBe(
          calculateRentalPriceCents(prices, dayCount),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
