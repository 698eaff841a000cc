import { z } from 'zod';
import { weatherConditionSchema } from '../conditions';
import { geoBoundsSchema } from '../geo';
import { difficultySchema } from '../trailMaps';

export const resortIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lowercase letters, digits and hyphens');

export const liftCountsSchema = z.object({
  open: z.number().int(),
  closed: z.number().int(),
  unknown: z.number().int(),
});
export type LiftCounts = z.infer<typeof liftCountsSchema>;

/** One SVG path per difficulty, in a square of `THUMBNAIL_SIZE` units with north at the top. */
export const trailThumbnailSchema = z.array(
  z.object({ difficulty: difficultySchema.nullable(), path: z.string() }),
);
export type TrailThumbnail = z.infer<typeof trailThumbnailSchema>;

/** `GET /resorts/:id` */
export const resortSchema = z.object({
  id: z.string(),
  name: z.string(),
  otherNames: z.array(z.string()),
  /** ISO 3166-1 alpha-2 */
  country: z.string(),
  valley: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** Of the lifts and slopes; `null` for a resort without a trail map. */
  bounds: geoBoundsSchema.nullable(),
  baseAltM: z.number().int().nullable(),
  summitAltM: z.number().int().nullable(),
  timeZone: z.string(),
  liftCounts: liftCountsSchema,
  /** When a lift's status was last reported. */
  statusUpdatedAt: z.iso.datetime().nullable(),
  /** At the summit, or at the base where the summit has no forecast. */
  weather: z
    .object({
      condition: weatherConditionSchema,
      temperatureC: z.number(),
      fetchedAt: z.iso.datetime(),
    })
    .nullable(),
  snow: z.object({ fresh24hCm: z.number().int(), reportedAt: z.iso.datetime() }).nullable(),
  thumbnail: trailThumbnailSchema,
  updatedAt: z.iso.datetime(),
});
export type Resort = z.infer<typeof resortSchema>;

/** `GET /resorts`, sorted by name. */
export const resortListSchema = z.array(resortSchema);
