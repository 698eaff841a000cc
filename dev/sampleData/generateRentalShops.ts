import { offsetPoint, type GeoPoint } from '@traccia/domain/geo';
import {
  WEEKDAYS,
  type AgeGroup,
  type Equipment,
  type OpeningPeriod,
  type PriceBand,
  type RentalOffer,
  type RentalShopInput,
  type RentalTier,
  type ShopService,
} from '@traccia/domain/rentals';

const MIN_SHOP_COUNT = 4;
const GOLDEN_ANGLE_RAD = 2.4;

/** The price of each period, in day prices. */
const PERIOD_FACTORS = [
  { dayCount: 1, factor: 1 },
  { dayCount: 2, factor: 1.9 },
  { dayCount: 3, factor: 2.7 },
  { dayCount: 6, factor: 4.8 },
  { dayCount: 7, factor: 5.3 },
];

type CatalogEntry = [equipment: Equipment[], RentalTier, AgeGroup, dayPriceEur: number];

const CATALOG = {
  basics: [
    [['pisteSkis', 'poles'], 'standard', 'adult', 34],
    [['skiBoots'], 'standard', 'adult', 13],
    [['helmet'], 'standard', 'adult', 6],
  ],
  economy: [
    [['pisteSkis', 'poles'], 'basic', 'adult', 28],
    [['pisteSkis', 'skiBoots', 'poles'], 'basic', 'adult', 37],
  ],
  allMountain: [[['allMountainSkis', 'poles'], 'standard', 'adult', 38]],
  premium: [
    [['pisteSkis', 'poles'], 'premium', 'adult', 49],
    [['allMountainSkis', 'poles'], 'premium', 'adult', 52],
  ],
  freeride: [
    [['freerideSkis', 'poles'], 'premium', 'adult', 55],
    [['avalancheKit'], 'standard', 'adult', 18],
  ],
  snowboard: [
    [['snowboard'], 'standard', 'adult', 33],
    [['snowboardBoots'], 'standard', 'adult', 12],
    [['snowboard', 'snowboardBoots'], 'standard', 'child', 27],
  ],
  children: [
    [['pisteSkis', 'poles'], 'standard', 'child', 17],
    [['pisteSkis', 'skiBoots', 'poles'], 'standard', 'child', 23],
    [['skiBoots'], 'standard', 'child', 8],
    [['helmet'], 'standard', 'child', 4],
  ],
} satisfies Record<string, CatalogEntry[]>;

interface ShopTemplate {
  /** A resort takes one of these. */
  names: string[];
  priceBand: PriceBand;
  /** `null` for a shop that publishes only its price band. */
  priceFactor: number | null;
  stock: (keyof typeof CATALOG)[];
  stationDistanceM: number;
  /** Pairs of opening and closing times. */
  hours: [opens: string, closes: string][];
  closedWeekday?: number;
  services: ShopService[];
}

const TEMPLATES: ShopTemplate[] = [
  {
    names: ['Noleggio Larice', 'Noleggio Genziana', 'Noleggio Ermellino'],
    priceBand: 2,
    priceFactor: 1,
    stock: ['basics', 'economy', 'allMountain', 'snowboard', 'children'],
    stationDistanceM: 80,
    hours: [['08:00', '18:30']],
    services: ['overnightStorage', 'swap'],
  },
  {
    names: ['Sci Centro Cembro', 'Sci Centro Mirtillo', 'Sci Centro Tabià'],
    priceBand: 1,
    priceFactor: 0.88,
    stock: ['basics', 'economy', 'allMountain', 'children'],
    stationDistanceM: 1200,
    hours: [['08:30', '19:00']],
    services: [],
  },
  {
    names: ['Officina Neve', 'Officina Lamina', 'Officina Sciolina'],
    priceBand: 3,
    priceFactor: 1.2,
    stock: ['basics', 'premium', 'freeride', 'snowboard', 'children'],
    stationDistanceM: 240,
    hours: [
      ['08:00', '12:30'],
      ['15:00', '19:30'],
    ],
    services: ['overnightStorage', 'bootFitting', 'swap'],
  },
  {
    names: ['Bottega del Ghiro', 'Bottega della Pernice', 'Bottega del Gallo Cedrone'],
    priceBand: 1,
    priceFactor: null,
    stock: ['basics', 'children'],
    stationDistanceM: 520,
    hours: [],
    services: [],
  },
  {
    names: ['Galaverna Board & Freeride', 'Nevischio Board & Freeride'],
    priceBand: 2,
    priceFactor: 0.95,
    stock: ['basics', 'allMountain', 'freeride', 'snowboard'],
    stationDistanceM: 380,
    hours: [['08:30', '18:00']],
    closedWeekday: 2,
    services: ['swap'],
  },
  {
    names: ['Noleggio Sci e Snowboard Fratelli Marmotta', 'Skiverleih Zirbelhäher & Söhne'],
    priceBand: 2,
    priceFactor: 1.04,
    stock: ['basics', 'economy', 'premium', 'snowboard', 'children'],
    stationDistanceM: 650,
    hours: [
      ['08:15', '12:00'],
      ['14:30', '19:00'],
    ],
    services: ['bootFitting'],
  },
  {
    names: ['Prima Curva', 'Spazzaneve Sport'],
    priceBand: 1,
    priceFactor: 0.9,
    stock: ['basics', 'economy', 'children'],
    stationDistanceM: 160,
    hours: [['08:30', '17:00']],
    services: ['overnightStorage'],
  },
  {
    names: ['Atelier Cristallo di Brina', 'Atelier Firn'],
    priceBand: 3,
    priceFactor: 1.27,
    stock: ['basics', 'premium', 'freeride', 'children'],
    stationDistanceM: 40,
    hours: [['07:45', '19:00']],
    services: ['overnightStorage', 'bootFitting', 'swap'],
  },
];

function createOffer(entry: CatalogEntry, priceFactor: number): RentalOffer {
  const [equipment, tier, ageGroup, dayPriceEur] = entry;
  const prices = PERIOD_FACTORS.map(({ dayCount, factor }) => ({
    dayCount,
    priceCents: Math.round(dayPriceEur * priceFactor * factor) * 100,
  }));
  return { equipment, tier, ageGroup, prices };
}

function createOpeningHours({ hours, closedWeekday }: ShopTemplate): OpeningPeriod[] {
  return WEEKDAYS.filter((weekday) => weekday !== closedWeekday).flatMap((weekday) =>
    hours.map(([opens, closes]) => ({ weekday, opens, closes })),
  );
}

function selectCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/**
 * Invents 4 to 8 shops around `stations`, the same ones for the same `resortId`. No Italian phone
 * number starts with 000, and the `.example` domain is reserved.
 */
export function generateRentalShops(
  resortId: string,
  stations: readonly GeoPoint[],
): RentalShopInput[] {
  const seed = [...resortId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const shopCount = MIN_SHOP_COUNT + (seed % (TEMPLATES.length - MIN_SHOP_COUNT + 1));
  const resortPriceFactor = 1 + (seed % 4) * 0.015;

  return TEMPLATES.slice(0, shopCount).map((template, index) => {
    const { priceBand, priceFactor, services, stationDistanceM } = template;
    const name = selectCyclically(template.names, seed);
    const entries = template.stock.flatMap((group): CatalogEntry[] => CATALOG[group]);
    const bearingRad = (seed + index) * GOLDEN_ANGLE_RAD;
    const hostName = name
      .toLowerCase()
      .normalize('NFD')
      .replace(/[^a-z]/g, '');
    return {
      resortId,
      name,
      ...offsetPoint(
        selectCyclically(stations, index),
        Math.sin(bearingRad) * stationDistanceM,
        Math.cos(bearingRad) * stationDistanceM,
      ),
      priceBand,
      equipment: [...new Set(entries.flatMap(([equipment]) => equipment))],
      offers:
        priceFactor === null
          ? []
          : entries.map((entry) => createOffer(entry, priceFactor * resortPriceFactor)),
      openingHours: createOpeningHours(template),
      services,
      phone: `+39 000 555 010${index}`,
      website: priceFactor === null ? null : `https://${hostName}.example`,
    };
  });
}
