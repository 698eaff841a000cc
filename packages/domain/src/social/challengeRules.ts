import { DAY_MS } from '../time';
import type { Segment } from '../tracking';
import type { Challenge, ChallengeMetric, ChallengeState } from './challengeSchemas';

export const CHALLENGE_DURATION_MS = 7 * DAY_MS;
export const MAX_DAILY_CHALLENGE_COUNT = 3;

/** What a challenge compares. `slopeId` is `null` for `maxSpeed`. */
export interface ChallengeSubject {
  metric: ChallengeMetric;
  slopeId: string | null;
}

/** A value that was skied: km/h for `maxSpeed`, seconds for `slopeTime`, to one decimal. */
export interface ChallengeResult extends ChallengeSubject {
  slopeName: string | null;
  value: number;
  startT: number;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function isSameSubject(first: ChallengeSubject, second: ChallengeSubject): boolean {
  return first.metric === second.metric && first.slopeId === second.slopeId;
}

export function isBetterValue(metric: ChallengeMetric, value: number, other: number): boolean {
  return metric === 'maxSpeed' ? value > other : value < other;
}

/** The maximum speed and the slope times of every run. */
export function listResults(segments: readonly Segment[]): ChallengeResult[] {
  return segments
    .filter((segment) => segment.type === 'run')
    .flatMap((run): ChallengeResult[] => [
      {
        metric: 'maxSpeed',
        slopeId: null,
        slopeName: null,
        value: roundToTenth(run.maxSpeedKmh),
        startT: run.startT,
      },
      ...run.slopeTimes.map(({ slopeId, slopeName, durationS, startT }) => ({
        metric: 'slopeTime' as const,
        slopeId,
        slopeName,
        value: roundToTenth(durationS),
        startT,
      })),
    ])
    .filter((result) => result.value > 0);
}

/** One result per subject: the best, and the earlier in `results` of two equal ones. */
export function selectBestResults<Result extends ChallengeSubject & { value: number }>(
  results: readonly Result[],
): Result[] {
  const bestResults = new Map<string | null, Result>();
  for (const result of results) {
    const best = bestResults.get(result.slopeId);
    if (!best || isBetterValue(result.metric, result.value, best.value)) {
      bestResults.set(result.slopeId, result);
    }
  }
  return [...bestResults.values()];
}

/** The best result for `subject` among those that started at `earliestT` or later. */
export function findBestResult(
  segments: readonly Segment[],
  subject: ChallengeSubject,
  earliestT = 0,
): ChallengeResult | null {
  const results = listResults(segments).filter((result) => result.startT >= earliestT);
  return selectBestResults(results).find((result) => isSameSubject(result, subject)) ?? null;
}

export function getChallengeState(
  challenge: { role: Challenge['role']; isBeaten: boolean; expiryT: number },
  currentT: number,
): ChallengeState {
  if (challenge.isBeaten) {
    return challenge.role === 'recipient' ? 'won' : 'lost';
  }
  return currentT < challenge.expiryT ? 'open' : 'expired';
}
