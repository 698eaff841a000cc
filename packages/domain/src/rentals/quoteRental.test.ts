import { createTestOffer, createTestShop } from '@traccia/dev/testing/rentals';
import { quoteRental, type RentalPackage } from './quoteRental';
import type { Equipment, RentalOffer } from './shopSchemas';

function createPackage(equipment: Equipment[], overrides: Partial<RentalPackage> = {}) {
  return { ageGroup: 'adult', tier: 'standard', equipment, ...overrides } as const;
}

function quoteOneDay(offers: RentalOffer[], rentalPackage: RentalPackage) {
  const quote = quoteRental(createTestShop({ offers }), [rentalPackage], 1);
  return { ...quote, gaps: quote.packageQuotes.flatMap(({ gaps }) => gaps) };
}

const SKIS = createTestOffer(['pisteSkis'], 3000);
const BOOTS = createTestOffer(['skiBoots'], 1200);

describe('quoteRental', () => {
  it('adds up every item, person and day', () => {
    const childSkis = createTestOffer(['pisteSkis'], 1500, { ageGroup: 'child' });
    const shop = createTestShop({ offers: [SKIS, BOOTS, childSkis] });
    const packages = [
      createPackage(['pisteSkis', 'skiBoots']),
      createPackage(['pisteSkis'], { ageGroup: 'child' }),
    ];

    expect(quoteRental(shop, packages, 2)).toMatchObject({ totalCents: 11_400, isComplete: true });
  });

  it.each([
    [3800, 3800],
    [4500, 4200],
  ])('with a set at %d cents and its parts at 4200, charges %d', (setCents, expectedCents) => {
    const offers = [SKIS, BOOTS, createTestOffer(['pisteSkis', 'skiBoots'], setCents)];

    const quote = quoteOneDay(offers, createPackage(['pisteSkis', 'skiBoots']));

    expect(quote.totalCents).toBe(expectedCents);
  });

  it('skips a cheaper tier below the recommended one', () => {
    const basicSkis = createTestOffer(['pisteSkis'], 2000, { tier: 'basic' });

    expect(quoteOneDay([basicSkis, SKIS], createPackage(['pisteSkis'])).totalCents).toBe(3000);
  });

  it('falls back to the highest tier in stock and reports it', () => {
    const basicSkis = createTestOffer(['pisteSkis'], 2000, { tier: 'basic' });

    const quote = quoteOneDay([basicSkis, SKIS], createPackage(['pisteSkis'], { tier: 'premium' }));

    expect(quote).toMatchObject({ totalCents: 3000, gaps: [{ type: 'lowerTier' }] });
  });

  it('substitutes the nearest type of ski and reports it', () => {
    expect(quoteOneDay([SKIS], createPackage(['allMountainSkis']))).toMatchObject({
      totalCents: 3000,
      gaps: [{ type: 'otherType', equipment: 'allMountainSkis' }],
    });
  });

  it('marks a quote with a missing item as incomplete', () => {
    expect(quoteOneDay([SKIS], createPackage(['pisteSkis', 'helmet']))).toMatchObject({
      totalCents: 3000,
      isComplete: false,
      gaps: [{ type: 'missing', equipment: 'helmet' }],
    });
  });

  it('does not give adult equipment to a child', () => {
    expect(quoteOneDay([SKIS], createPackage(['pisteSkis'], { ageGroup: 'child' }))).toMatchObject({
      totalCents: null,
      gaps: [{ type: 'missing', equipment: 'pisteSkis' }],
    });
  });

  it('treats unlisted poles as part of the skis', () => {
    expect(quoteOneDay([SKIS], createPackage(['pisteSkis', 'poles'])).gaps).toEqual([]);
  });

  it('charges for poles that have a price', () => {
    const offers = [SKIS, createTestOffer(['poles'], 300)];

    expect(quoteOneDay(offers, createPackage(['pisteSkis', 'poles'])).totalCents).toBe(3300);
  });

  it('gives no total for a shop with only a price band', () => {
    const shop = createTestShop({ offers: [], equipment: ['pisteSkis'] });

    expect(quoteRental(shop, [createPackage(['pisteSkis'])], 3)).toMatchObject({
      totalCents: null,
      isComplete: false,
      packageQuotes: [{ lines: [], gaps: [{ type: 'unpriced', equipment: 'pisteSkis' }] }],
    });
  });
});
