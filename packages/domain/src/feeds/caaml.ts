import { z } from 'zod';
import {
  compassDirectionSchema,
  type Bulletin,
  type DangerRating,
  type ElevationBound,
} from '../conditions';
import { httpUrlSchema } from '../resorts';
import { instantSchema } from '../time';

const DANGER_LEVELS = {
  low: 1,
  moderate: 2,
  considerable: 3,
  high: 4,
  very_high: 5,
  no_snow: null,
  no_rating: null,
} as const;

const PROBLEM_TYPES = {
  new_snow: 'newSnow',
  wind_slab: 'windSlab',
  persistent_weak_layers: 'persistentWeakLayers',
  wet_snow: 'wetSnow',
  gliding_snow: 'glidingSnow',
  cornices: 'cornices',
  no_distinct_avalanche_problem: 'noDistinctProblem',
  favourable_situation: 'favorableSituation',
} as const;

const PERIODS = { all_day: 'allDay', earlier: 'earlier', later: 'later' } as const;

function createKeySchema<Key extends string>(mapping: Record<Key, unknown>): z.ZodType<Key, Key> {
  return z.literal(Object.keys(mapping) as Key[]);
}

const textSchema = z.string().max(20_000).nullish();
const wordingSchema = z.object({ highlights: textSchema, comment: textSchema }).optional();
const boundSchema = z
  .string()
  .regex(/^(treeline|[0-8]?\d{1,3})$/, 'Expected "treeline" or metres')
  .optional();

const scopeSchema = z.object({
  elevation: z.object({ lowerBound: boundSchema, upperBound: boundSchema }).optional(),
  validTimePeriod: createKeySchema(PERIODS).optional(),
});

const caamlBulletinSchema = z.object({
  bulletinID: z.string().max(200).optional(),
  publicationTime: instantSchema,
  validTime: z
    .object({ startTime: instantSchema, endTime: instantSchema })
    .refine(
      ({ startTime, endTime }) => Date.parse(startTime) < Date.parse(endTime),
      'startTime must be before endTime',
    ),
  source: z
    .object({
      provider: z.object({ name: textSchema, website: httpUrlSchema.optional() }).optional(),
    })
    .optional(),
  regions: z.array(z.object({ regionID: z.string().min(1).max(40) })).min(1),
  dangerRatings: z.array(scopeSchema.extend({ mainValue: createKeySchema(DANGER_LEVELS) })),
  avalancheProblems: z
    .array(
      scopeSchema.extend({
        problemType: createKeySchema(PROBLEM_TYPES),
        aspects: z.array(z.enum([...compassDirectionSchema.options, 'n/a'])).optional(),
      }),
    )
    .optional(),
  highlights: textSchema,
  avalancheActivity: wordingSchema,
  snowpackStructure: wordingSchema,
});
type CaamlBulletin = z.infer<typeof caamlBulletinSchema>;

/** The members of a CAAML v6 JSON document that Traccia reads. */
export const caamlDocumentSchema = z.object({ bulletins: z.array(caamlBulletinSchema).max(500) });
export type CaamlDocument = z.infer<typeof caamlDocumentSchema>;

export type BulletinSource = Pick<Bulletin, 'sourceName' | 'sourceUrl'>;

export interface PublishedBulletin extends Omit<Bulletin, 'id' | 'dangerLevel'> {
  externalId: string;
  regionIds: string[];
}

function convertBound(bound: string | undefined): ElevationBound {
  if (bound === undefined) return null;
  return bound === 'treeline' ? bound : Number(bound);
}

function convertScope(scope: z.infer<typeof scopeSchema>): Omit<DangerRating, 'dangerLevel'> {
  return {
    lowerBound: convertBound(scope.elevation?.lowerBound),
    upperBound: convertBound(scope.elevation?.upperBound),
    period: PERIODS[scope.validTimePeriod ?? 'all_day'],
  };
}

/** `<br/>` is the only markup that CAAML allows. Everything else stays literal text. */
function joinWording(parts: (string | null | undefined)[], separator: string): string {
  const distinctParts = [...new Set(parts)].filter(Boolean);
  return distinctParts.join(separator).replace(/<br\s*\/?>/gi, '\n');
}

/** Returns `null` for a bulletin that rates no danger, which must not read as low danger. */
export function convertCaamlBulletin(
  bulletin: CaamlBulletin,
  defaultSource: BulletinSource,
): PublishedBulletin | null {
  const { avalancheActivity, snowpackStructure, avalancheProblems = [], source } = bulletin;
  const ratings = bulletin.dangerRatings.flatMap((rating) => {
    const dangerLevel = DANGER_LEVELS[rating.mainValue];
    return dangerLevel === null ? [] : [{ ...convertScope(rating), dangerLevel }];
  });
  if (ratings.length === 0) return null;

  const regionIds = bulletin.regions.map(({ regionID }) => regionID).sort();
  return {
    externalId: bulletin.bulletinID ?? regionIds[0]!,
    regionIds,
    headline: joinWording([bulletin.highlights, avalancheActivity?.highlights], '\n'),
    text: joinWording([avalancheActivity?.comment, snowpackStructure?.comment], '\n\n'),
    ratings,
    problems: avalancheProblems.map((problem) => ({
      ...convertScope(problem),
      type: PROBLEM_TYPES[problem.problemType],
      aspects: [...new Set(problem.aspects)].filter((aspect) => aspect !== 'n/a'),
    })),
    sourceName: source?.provider?.name ?? defaultSource.sourceName,
    sourceUrl: source?.provider?.website ?? defaultSource.sourceUrl,
    issuedAt: bulletin.publicationTime,
    validFrom: bulletin.validTime.startTime,
    validUntil: bulletin.validTime.endTime,
  };
}
