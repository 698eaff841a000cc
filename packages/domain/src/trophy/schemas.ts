import { z } from 'zod';

export const rankingScopeSchema = z.enum(['resort', 'country', 'world']);
export type RankingScope = z.infer<typeof rankingScopeSchema>;

export const trophySeasonSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
});
export type TrophySeason = z.infer<typeof trophySeasonSchema>;

export const prizeSchema = z.object({
  id: z.uuid(),
  seasonId: z.uuid(),
  /** A resort or country prize is awarded in the ranking of every resort or country. */
  scope: rankingScopeSchema,
  rankFrom: z.number().int(),
  rankTo: z.number().int(),
  description: z.string(),
  sponsor: z.string(),
  rulesUrl: z.string(),
});
export type Prize = z.infer<typeof prizeSchema>;

/** `GET /trophy` */
export const trophyCalendarSchema = z.object({
  /** Oldest first. */
  seasons: z.array(trophySeasonSchema.extend({ prizes: z.array(prizeSchema) })),
});
export type TrophyCalendar = z.infer<typeof trophyCalendarSchema>;

/** How the pins of one tracked day were earned. */
export const pinDaySchema = z.object({
  localDate: z.iso.date(),
  resortName: z.string().nullable(),
  /** The sessions that count, which `verticalM` and `runCount` sum. */
  sessionIds: z.array(z.uuid()),
  verticalM: z.number(),
  runCount: z.number().int(),
  verticalPins: z.number().int(),
  dayPins: z.number().int(),
  challengePins: z.number().int(),
});
export type PinDay = z.infer<typeof pinDaySchema>;

/** `GET /trophy/seasons/:id/pins`, newest first. */
export const pinDayListSchema = z.array(pinDaySchema);

/** `GET /trophy/seasons/:id/standing`. A user without pins has no rank. */
export const standingSchema = z.object({
  pins: z.number().int(),
  /** The resort where the user earned the most pins. */
  resortName: z.string().nullable(),
  countryCode: z.string(),
  ranks: z.record(rankingScopeSchema, z.number().int().nullable()),
});
export type Standing = z.infer<typeof standingSchema>;

export const rankingEntrySchema = z.object({
  rank: z.number().int(),
  username: z.string(),
  countryCode: z.string(),
  pins: z.number().int(),
  isViewer: z.boolean(),
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const rankingQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

/** `GET /trophy/seasons/:id/rankings/:scope`, for the viewer's own resort or country. */
export const rankingPageSchema = z.object({
  entries: z.array(rankingEntrySchema),
  nextCursor: z.string().nullable(),
  /** The entry just ahead of the viewer, if any, then the viewer's. Empty without a rank. */
  viewerEntries: z.array(rankingEntrySchema),
});
export type RankingPage = z.infer<typeof rankingPageSchema>;

export const prizeWinnerSchema = z.object({
  prize: prizeSchema,
  /** The resort's name or the country's code, and `null` for the world ranking. */
  rankingName: z.string().nullable(),
  rank: z.number().int(),
  userId: z.uuid(),
  username: z.string(),
  email: z.string(),
  pins: z.number().int(),
  days: pinDayListSchema,
});
export type PrizeWinner = z.infer<typeof prizeWinnerSchema>;
