import { z } from 'zod';
import { compassDirectionSchema } from './weather';

/** The European avalanche danger scale, from 1 (low) to 5 (very high). */
export const dangerLevelSchema = z.literal([1, 2, 3, 4, 5]);
export type DangerLevel = z.infer<typeof dangerLevelSchema>;

/** Metres above sea level, the tree line, or `null` for no limit. */
const elevationBoundSchema = z
  .union([z.number().int().min(0).max(9000), z.literal('treeline')])
  .nullable();
export type ElevationBound = z.infer<typeof elevationBoundSchema>;

const scopeSchema = z.object({
  lowerBound: elevationBoundSchema,
  upperBound: elevationBoundSchema,
  period: z.enum(['allDay', 'earlier', 'later']),
});

export const dangerRatingSchema = scopeSchema.extend({ dangerLevel: dangerLevelSchema });
export type DangerRating = z.infer<typeof dangerRatingSchema>;

export const avalancheProblemTypeSchema = z.enum([
  'newSnow',
  'windSlab',
  'persistentWeakLayers',
  'wetSnow',
  'glidingSnow',
  'cornices',
  'noDistinctProblem',
  'favorableSituation',
]);
export type AvalancheProblemType = z.infer<typeof avalancheProblemTypeSchema>;

export const avalancheProblemSchema = scopeSchema.extend({
  type: avalancheProblemTypeSchema,
  aspects: z.array(compassDirectionSchema).max(8),
});
export type AvalancheProblem = z.infer<typeof avalancheProblemSchema>;

export const bulletinSchema = z.object({
  id: z.string(),
  /** The highest level in `ratings`. */
  dangerLevel: dangerLevelSchema,
  /** The official wording as plain text, with `\n` for a line break. Either can be empty. */
  headline: z.string(),
  text: z.string(),
  /** One rating per elevation band and time of day; at least one. */
  ratings: z.array(dangerRatingSchema),
  problems: z.array(avalancheProblemSchema),
  sourceName: z.string(),
  sourceUrl: z.string().nullable(),
  issuedAt: z.iso.datetime(),
  validFrom: z.iso.datetime(),
  validUntil: z.iso.datetime(),
});
export type Bulletin = z.infer<typeof bulletinSchema>;

/** `GET /resorts/:id/bulletins`: the current and upcoming bulletins, and the latest expired. */
export const bulletinListSchema = z.array(bulletinSchema);

type BulletinValidity = Pick<Bulletin, 'dangerLevel' | 'issuedAt' | 'validFrom' | 'validUntil'>;

export type BulletinSelection<T = Bulletin> =
  | { status: 'valid'; bulletin: T; upcoming: T | null }
  | { status: 'expired'; bulletin: T; upcoming: T | null }
  | { status: 'missing'; bulletin: null; upcoming: T | null };

function compareByDanger(a: BulletinValidity, b: BulletinValidity): number {
  return b.dangerLevel - a.dangerLevel || Date.parse(b.issuedAt) - Date.parse(a.issuedAt);
}

/**
 * Selects the most dangerous bulletin that is valid at `t`, or else the one that expired last.
 * `upcoming` is the most dangerous of those that become valid next.
 */
export function selectBulletin<T extends BulletinValidity>(
  bulletins: readonly T[],
  t: number,
): BulletinSelection<T> {
  const byDanger = [...bulletins].sort(compareByDanger);
  const started = byDanger.filter(({ validFrom }) => Date.parse(validFrom) <= t);
  const upcoming =
    byDanger
      .filter(({ validFrom }) => Date.parse(validFrom) > t)
      .sort((a, b) => Date.parse(a.validFrom) - Date.parse(b.validFrom))[0] ?? null;

  const valid = started.find(({ validUntil }) => Date.parse(validUntil) > t);
  if (valid) return { status: 'valid', bulletin: valid, upcoming };

  const [expired] = started.sort((a, b) => Date.parse(b.validUntil) - Date.parse(a.validUntil));
  if (expired) return { status: 'expired', bulletin: expired, upcoming };
  return { status: 'missing', bulletin: null, upcoming };
}
