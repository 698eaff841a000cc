import {
  WEEKDAYS,
  type Equipment,
  type OpeningPeriod,
  type RentalOffer,
  type RentalShop,
  type SkierProfile,
} from '@traccia/domain/rentals';

export function createTestProfile(overrides: Partial<SkierProfile> = {}): SkierProfile {
  return {
    id: 'profile-1',
    name: '',
    discipline: 'ski',
    ageGroup: 'adult',
    heightCm: 175,
    weightKg: 75,
    level: 'intermediate',
    terrain: 'piste',
    footSize: { type: 'length', lengthCm: 27 },
    ownedItems: [],
    ...overrides,
  };
}

/** An adult, standard offer with a one-day price. */
export function createTestOffer(
  equipment: Equipment[],
  dayPriceCents: number,
  overrides: Partial<RentalOffer> = {},
): RentalOffer {
  return {
    equipment,
    tier: 'standard',
    ageGroup: 'adult',
    prices: [{ dayCount: 1, priceCents: dayPriceCents }],
    ...overrides,
  };
}

/** Piste skis at `skiPriceCents`, boots at €12 and a helmet at €6 a day. */
export function createTestOffers(skiPriceCents = 3000): RentalOffer[] {
  return [
    createTestOffer(['pisteSkis', 'poles'], skiPriceCents),
    createTestOffer(['skiBoots'], 1200),
    createTestOffer(['helmet'], 600),
  ];
}

export function createDailyOpeningHours(opens: string, closes: string): OpeningPeriod[] {
  return WEEKDAYS.map((weekday) => ({ weekday, opens, closes }));
}

/** `equipment` defaults to that of the offers. */
export function createTestShop(overrides: Partial<RentalShop> = {}): RentalShop {
  const offers = overrides.offers ?? createTestOffers();
  return {
    id: 'shop-1',
    resortId: 'test-resort',
    name: 'Noleggio Larice',
    lat: 46.5,
    lon: 11.7,
    equipment: [...new Set(offers.flatMap((offer) => offer.equipment))],
    priceBand: 2,
    offers,
    openingHours: createDailyOpeningHours('08:00', '18:30'),
    services: [],
    phone: null,
    website: null,
    updatedAt: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}
