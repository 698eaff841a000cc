import { z } from 'zod';
import { hasUniqueValues } from '../collections';
import { geoPointSchema } from '../geo';
import { httpUrlSchema } from '../resorts';
import { liftTypeSchema } from '../trailMaps';

export const MAX_RENTAL_DAY_COUNT = 30;
export const MAX_PRICE_CENTS = 500_000;
const MAX_OFFER_COUNT = 100;
const MAX_OPENING_PERIOD_COUNT = 28;

export const equipmentSchema = z.enum([
  'pisteSkis',
  'allMountainSkis',
  'freerideSkis',
  'snowboard',
  'skiBoots',
  'snowboardBoots',
  'poles',
  'helmet',
  'avalancheKit',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

/** In ascending order of quality. */
export const rentalTierSchema = z.enum(['basic', 'standard', 'premium']);
export type RentalTier = z.infer<typeof rentalTierSchema>;

export const ageGroupSchema = z.enum(['adult', 'child']);
export type AgeGroup = z.infer<typeof ageGroupSchema>;

export const shopServiceSchema = z.enum(['overnightStorage', 'bootFitting', 'swap']);
export type ShopService = z.infer<typeof shopServiceSchema>;

export const priceBandSchema = z.literal([1, 2, 3]);
export type PriceBand = z.infer<typeof priceBandSchema>;

const rentalPriceSchema = z.object({
  dayCount: z.number().int().min(1).max(MAX_RENTAL_DAY_COUNT),
  /** Euro cents for the whole period of `dayCount` days. */
  priceCents: z.number().int().min(0).max(MAX_PRICE_CENTS),
});
export type RentalPrice = z.infer<typeof rentalPriceSchema>;

const rentalOfferSchema = z.object({
  /** One item, or several that the shop rents as a set. */
  equipment: z.array(equipmentSchema).min(1).refine(hasUniqueValues, 'equipment has a duplicate'),
  tier: rentalTierSchema,
  ageGroup: ageGroupSchema,
  prices: z
    .array(rentalPriceSchema)
    .min(1)
    .refine(
      (prices) => hasUniqueValues(prices.map((price) => price.dayCount)),
      'prices has two entries with the same dayCount',
    ),
});
export type RentalOffer = z.infer<typeof rentalOfferSchema>;

/** Equal for two offers of the same equipment, tier and age group. */
export function getOfferKey(offer: Omit<RentalOffer, 'prices'>): string {
  return [[...offer.equipment].sort().join('+'), offer.tier, offer.ageGroup].join('/');
}

const timeOfDaySchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be HH:MM');

/** In the resort's time zone. A day with a midday break has two periods. */
export const openingPeriodSchema = z
  .object({
    /** ISO weekday: 1 is Monday and 7 is Sunday. */
    weekday: z.number().int().min(1).max(7),
    opens: timeOfDaySchema,
    closes: timeOfDaySchema,
  })
  .refine((period) => period.opens < period.closes, {
    path: ['closes'],
    message: 'closes must be later than opens',
  });
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

function hasNoOverlap(periods: readonly OpeningPeriod[]): boolean {
  return periods.every((period, index) =>
    periods
      .slice(index + 1)
      .every(
        (other) =>
          other.weekday !== period.weekday ||
          other.opens >= period.closes ||
          other.closes <= period.opens,
      ),
  );
}

/** The fields that an operator writes. */
export const rentalShopInputSchema = geoPointSchema.extend({
  resortId: z.string().min(1),
  name: z.string().trim().min(1).max(120),
  /** What the shop stocks, with or without a published price. */
  equipment: z.array(equipmentSchema).max(equipmentSchema.options.length),
  priceBand: priceBandSchema,
  offers: z
    .array(rentalOfferSchema)
    .max(MAX_OFFER_COUNT)
    .refine(
      (offers) => hasUniqueValues(offers.map(getOfferKey)),
      'offers has two entries with the same equipment, tier and ageGroup',
    ),
  /** Empty when the hours are unknown. */
  openingHours: z
    .array(openingPeriodSchema)
    .max(MAX_OPENING_PERIOD_COUNT, { abort: true })
    .refine(hasNoOverlap, 'openingHours has overlapping periods'),
  services: z.array(shopServiceSchema).max(shopServiceSchema.options.length),
  phone: z
    .string()
    .regex(/^\+?\d[\d ]{4,22}\d$/, 'must be digits and spaces, with an optional leading +')
    .nullable(),
  website: httpUrlSchema.max(500).nullable(),
});
export type RentalShopInput = z.infer<typeof rentalShopInputSchema>;

export const rentalShopSchema = rentalShopInputSchema.extend({
  id: z.string(),
  updatedAt: z.iso.datetime(),
});
export type RentalShop = z.infer<typeof rentalShopSchema>;

/** A lift's bottom station. */
const liftStationSchema = geoPointSchema.extend({
  liftId: z.string(),
  name: z.string().nullable(),
  type: liftTypeSchema,
});
export type LiftStation = z.infer<typeof liftStationSchema>;

/** `GET /resorts/:id/rentals`. It carries the stations, so that ranking needs no trail map. */
export const resortRentalsSchema = z.object({
  shops: z.array(rentalShopSchema),
  liftStations: z.array(liftStationSchema),
});
export type ResortRentals = z.infer<typeof resortRentalsSchema>;

export const rentalImportErrorSchema = z.object({
  /** The spreadsheet's row number, from 1. */
  row: z.number().int(),
  /** The column's header as the file spells it, or `null` for an error in the whole row. */
  column: z.string().nullable(),
  message: z.string(),
});
export type RentalImportError = z.infer<typeof rentalImportErrorSchema>;

export const rentalImportResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('imported'),
    createdCount: z.number().int(),
    updatedCount: z.number().int(),
    offerCount: z.number().int(),
  }),
  z.object({ status: z.literal('rejected'), errors: z.array(rentalImportErrorSchema) }),
]);
export type RentalImportResult = z.infer<typeof rentalImportResultSchema>;
