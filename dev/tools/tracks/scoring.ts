import type { SessionAnalysis, TimeRange } from '@traccia/domain/tracking';
import { z } from 'zod';

const timeSchema = z.iso.datetime().transform((time) => Date.parse(time));

export const referenceSchema = z.object({
  liftCount: z.number().optional(),
  runCount: z.number().optional(),
  verticalM: z.number().optional(),
  skiDistanceM: z.number().optional(),
  maxSpeedKmh: z.number().optional(),
  segments: z
    .array(z.object({ type: z.string(), startT: timeSchema, endT: timeSchema }))
    .default([]),
});
type Reference = z.infer<typeof referenceSchema>;
export type ReferenceStat = Exclude<keyof Reference, 'segments'>;

export interface ScoredDay {
  analysis: SessionAnalysis;
  reference: Reference;
}

/** `peer` is the figure of GoofyRider, the best open-source analyser found, on the same days. */
export interface Score {
  name: string;
  value: number;
  target: number;
  peer: number | null;
  isHigherBetter?: boolean;
}

export function isWorseThan({ value, isHigherBetter }: Score, limit: number | null): boolean {
  return limit !== null && (isHigherBetter ? value < limit : value > limit);
}

/** Two rides match when they share at least half of the shorter one. */
function isSameRide(a: TimeRange, b: TimeRange): boolean {
  const overlapMs = Math.min(a.endT, b.endT) - Math.max(a.startT, b.startT);
  return overlapMs >= Math.min(a.endT - a.startT, b.endT - b.startT) / 2;
}

export function countMatchedLifts({ analysis, reference }: ScoredDay): {
  matchedCount: number;
  totalCount: number;
} {
  const unmatchedRides = analysis.segments.filter(({ type }) => type === 'lift');
  const referenceRides = reference.segments.filter(({ type }) => type === 'lift');
  let matchedCount = 0;
  for (const referenceRide of referenceRides) {
    const index = unmatchedRides.findIndex((ride) => isSameRide(ride, referenceRide));
    if (index >= 0) matchedCount += unmatchedRides.splice(index, 1).length;
  }
  return { matchedCount, totalCount: referenceRides.length };
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** A score is left out when no reference has its figure. */
export function calculateScores(days: readonly ScoredDay[]): Score[] {
  const compare = (
    stat: ReferenceStat,
    measure: (actual: number, expected: number) => number,
  ): number[] =>
    days.flatMap(({ analysis, reference }) => {
      const expected = reference[stat];
      return expected === undefined ? [] : [measure(analysis.stats[stat], expected)];
    });
  const getErrors = (stat: ReferenceStat): number[] =>
    compare(stat, (actual, expected) => Math.abs(actual - expected));
  const getPercentErrors = (stat: ReferenceStat): number[] =>
    compare(stat, (actual, expected) => Math.abs(actual / expected - 1) * 100);
  const verticalErrors = getPercentErrors('verticalM');
  const speedRatios = compare('maxSpeedKmh', (actual, expected) => actual / expected);

  const scores: Score[] = [
    {
      name: 'Lift count, mean error',
      value: calculateMean(getErrors('liftCount')),
      target: 0.35,
      peer: 0.6,
    },
    {
      name: 'Run count, mean error',
      value: calculateMean(getErrors('runCount')),
      target: 0.5,
      peer: 0.57,
    },
    {
      name: 'Vertical, mean error (%)',
      value: calculateMean(verticalErrors),
      target: 3,
      peer: 4.3,
    },
    { name: 'Vertical, worst error (%)', value: Math.max(...verticalErrors), target: 10, peer: 16 },
    {
      name: 'Ski distance, mean error (%)',
      value: calculateMean(getPercentErrors('skiDistanceM')),
      target: 5,
      peer: 7,
    },
    {
      name: 'Maximum speed, highest ratio',
      value: Math.max(...speedRatios),
      target: 1.05,
      peer: 1.6,
    },
    {
      name: 'Maximum speed, lowest ratio',
      value: Math.min(...speedRatios),
      target: 0.8,
      peer: null,
      isHigherBetter: true,
    },
  ];
  return scores.filter(({ value }) => Number.isFinite(value));
}
