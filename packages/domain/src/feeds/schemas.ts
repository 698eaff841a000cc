import { z } from 'zod';
import { hasUniqueValues } from '../collections';
import { httpUrlSchema } from '../resorts';
import { instantSchema } from '../time';

const statusListSchema = z
  .array(z.object({ id: z.string(), open: z.boolean().nullable() }))
  .max(2000)
  .refine((statuses) => hasUniqueValues(statuses.map(({ id }) => id)), 'Each id must appear once')
  .default([]);

/** A lift or slope that is not listed keeps its status. `open: null` makes it unknown. */
export const statusReportSchema = z.strictObject({
  reportedAt: instantSchema,
  lifts: statusListSchema,
  slopes: statusListSchema,
});
export type StatusReport = z.infer<typeof statusReportSchema>;

export const cameraCaptureSchema = z.strictObject({
  capturedAt: instantSchema,
  /** For a camera that publishes each capture at a new address. */
  imageUrl: httpUrlSchema.optional(),
});
export type CameraCapture = z.infer<typeof cameraCaptureSchema>;

export const bulletinSourceQuerySchema = z.object({
  sourceName: z.string().trim().min(1).max(120).optional(),
  sourceUrl: httpUrlSchema.optional(),
});

export const feedResultSchema = z.object({
  appliedCount: z.number().int(),
  /** Records that were ignored because a newer one is stored. */
  outdatedCount: z.number().int(),
});
export type FeedResult = z.infer<typeof feedResultSchema>;

export const bulletinFeedResultSchema = feedResultSchema.extend({
  /** Bulletins that were ignored because they rate no danger, as with `no_snow`. */
  unratedCount: z.number().int(),
  /** The resorts in the bulletins' regions. */
  resortIds: z.array(z.string()),
});
export type BulletinFeedResult = z.infer<typeof bulletinFeedResultSchema>;
