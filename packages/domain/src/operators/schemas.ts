import { z } from 'zod';

/** `GET /operator/me`. Forms take their default times from `serverTime`. */
export const operatorSchema = z.object({ username: z.string(), serverTime: z.iso.datetime() });
export type Operator = z.infer<typeof operatorSchema>;

/** A list route ignores the filter that its records do not have. */
export const operatorListQuerySchema = z.object({
  resortId: z.string().optional(),
  seasonId: z.uuid().optional(),
});
export type OperatorListQuery = z.infer<typeof operatorListQuerySchema>;

const contentStateSchema = z.object({
  status: z.enum(['current', 'stale', 'missing']),
  /**
   * The time of the oldest part, or the end of a bulletin's validity. It is `null` for stale
   * content when a part has never been reported.
   */
  at: z.iso.datetime().nullable(),
});
export type ContentState = z.infer<typeof contentStateSchema>;

/** `GET /operator/overview` has one of these per resort. */
export const resortOverviewSchema = z.object({
  id: z.string(),
  name: z.string(),
  valley: z.string(),
  liftStatus: contentStateSchema,
  weather: contentStateSchema,
  snow: contentStateSchema,
  cameras: contentStateSchema,
  bulletin: contentStateSchema,
  rentals: contentStateSchema,
});
export type ResortOverview = z.infer<typeof resortOverviewSchema>;

export const feedTokenInputSchema = z.object({ name: z.string().trim().min(1).max(80) });

export const feedTokenSchema = feedTokenInputSchema.extend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().nullable(),
});
export type FeedToken = z.infer<typeof feedTokenSchema>;

/** The only response that has the secret, which is stored hashed. */
export const createdFeedTokenSchema = feedTokenSchema.extend({ token: z.string() });
export type CreatedFeedToken = z.infer<typeof createdFeedTokenSchema>;
