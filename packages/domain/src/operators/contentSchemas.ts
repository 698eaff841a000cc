import { z } from 'zod';
import { countryCodeSchema } from '../accounts';
import {
  avalancheProblemSchema,
  bulletinSchema,
  dangerRatingSchema,
  snowReportSchema,
} from '../conditions';
import { geoPointSchema } from '../geo';
import { httpUrlSchema, resortIdSchema } from '../resorts';
import { instantSchema, timeZoneSchema } from '../time';
import { difficultySchema, liftTypeSchema } from '../trailMaps';

const nameSchema = z.string().trim().min(1).max(120);
const altitudeSchema = z.number().int().min(0).max(9000).nullable();
const regionIdSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9-]{1,39}$/, 'Must be a region id such as IT-32-BZ-19');

const resortFieldsSchema = geoPointSchema.extend({
  /** Fixed once the resort exists, since feeds and links use it. */
  id: resortIdSchema,
  name: nameSchema,
  otherNames: z.array(nameSchema).max(10),
  country: countryCodeSchema,
  valley: nameSchema,
  baseAltM: altitudeSchema,
  summitAltM: altitudeSchema,
  timeZone: timeZoneSchema,
  avalancheRegionIds: z.array(regionIdSchema).max(20),
});

export const resortInputSchema = resortFieldsSchema.refine(
  ({ baseAltM, summitAltM }) => baseAltM === null || summitAltM === null || baseAltM <= summitAltM,
  { path: ['summitAltM'], error: 'Must not be below the base' },
);
export type ResortInput = z.infer<typeof resortInputSchema>;

/** Less strict than the input, because an import can store what a form would refuse. */
export const operatorResortSchema = resortFieldsSchema.extend({
  id: z.string(),
  name: z.string(),
  otherNames: z.array(z.string()),
  country: z.string(),
  valley: z.string(),
  baseAltM: z.number().nullable(),
  summitAltM: z.number().nullable(),
  timeZone: z.string(),
  avalancheRegionIds: z.array(z.string()),
  hasTrailMap: z.boolean(),
});

export const liftInputSchema = z.object({ name: nameSchema.nullable(), type: liftTypeSchema });
export const slopeInputSchema = z.object({
  name: nameSchema.nullable(),
  difficulty: difficultySchema.nullable(),
});

const operatorFeatureSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  lengthM: z.number().int(),
  open: z.boolean().nullable(),
  statusReportedAt: z.iso.datetime().nullable(),
});
export const operatorLiftSchema = operatorFeatureSchema.extend({ type: liftTypeSchema });
export type OperatorLift = z.infer<typeof operatorLiftSchema>;
export const operatorSlopeSchema = operatorFeatureSchema.extend({
  difficulty: difficultySchema.nullable(),
});
export type OperatorSlope = z.infer<typeof operatorSlopeSchema>;

export const statusChangeSchema = z.object({
  ids: z.array(z.string()).min(1).max(2000),
  open: z.boolean().nullable(),
});

/** The server sets `reportedAt`. */
export const snowReportInputSchema = snowReportSchema
  .omit({ reportedAt: true })
  .extend({ resortId: z.string().min(1) });
export type SnowReportInput = z.infer<typeof snowReportInputSchema>;

/** A resort has one report, so its `id` is the resort's. */
export const operatorSnowReportSchema = snowReportSchema.extend({
  id: z.string(),
  resortId: z.string(),
});
export type OperatorSnowReport = z.infer<typeof operatorSnowReportSchema>;

export const cameraInputSchema = z.object({
  resortId: z.string().min(1),
  name: nameSchema,
  altitudeM: altitudeSchema,
  imageUrl: httpUrlSchema,
});
export type CameraInput = z.infer<typeof cameraInputSchema>;

/** The server sets `issuedAt`. */
export const bulletinInputSchema = z
  .object({
    regionIds: z.array(regionIdSchema).min(1).max(100),
    headline: z.string().trim().min(1).max(300),
    text: z.string().trim().min(1).max(20_000),
    ratings: z.array(dangerRatingSchema).min(1).max(8),
    problems: z.array(avalancheProblemSchema).max(8),
    sourceName: nameSchema,
    sourceUrl: httpUrlSchema.nullable(),
    validFrom: instantSchema,
    validUntil: instantSchema,
  })
  .refine(({ validFrom, validUntil }) => Date.parse(validFrom) < Date.parse(validUntil), {
    path: ['validUntil'],
    error: 'Must be later than the start',
  });
export type BulletinInput = z.infer<typeof bulletinInputSchema>;

export const operatorBulletinSchema = bulletinSchema.extend({
  regionIds: z.array(z.string()),
  /** Official wording from a feed can be withdrawn, and not edited. */
  isFromFeed: z.boolean(),
  status: z.enum(['upcoming', 'valid', 'expired']),
});
export type OperatorBulletin = z.infer<typeof operatorBulletinSchema>;
