import { z } from 'zod';
import { geoPointSchema } from '../geo';

export const difficultySchema = z.enum(['green', 'blue', 'red', 'black']);
export type Difficulty = z.infer<typeof difficultySchema>;

export const liftTypeSchema = z.enum(['chair', 'gondola', 'drag', 'cable']);
export type LiftType = z.infer<typeof liftTypeSchema>;

const trailFeatureSchema = z.object({
  /** A feature that two resorts share has the same id in both trail maps. */
  id: z.string(),
  name: z.string().nullable(),
  lengthM: z.number().int(),
  /** Metres above sea level, or `null` where the map has no altitude. */
  bottomAltM: z.number().nullable(),
  topAltM: z.number().nullable(),
  /** `null` when the status is unknown. */
  open: z.boolean().nullable(),
});

export const liftSchema = trailFeatureSchema.extend({
  type: liftTypeSchema,
  bottomGeo: geoPointSchema,
  topGeo: geoPointSchema,
  /** From `bottomGeo` to `topGeo`. */
  geometry: z.array(geoPointSchema).min(2),
});
export type Lift = z.infer<typeof liftSchema>;

export const slopeSchema = trailFeatureSchema.extend({
  /** `null` for an unrated slope. */
  difficulty: difficultySchema.nullable(),
  /** From the top to the bottom. */
  geometry: z.array(geoPointSchema).min(2),
});
export type Slope = z.infer<typeof slopeSchema>;

export const trailMapSchema = z.object({
  resortId: z.string(),
  resortName: z.string(),
  timeZone: z.string(),
  lifts: z.array(liftSchema),
  slopes: z.array(slopeSchema),
  attribution: z.string().nullable(),
  statusUpdatedAt: z.iso.datetime().nullable(),
});
export type TrailMap = z.infer<typeof trailMapSchema>;
