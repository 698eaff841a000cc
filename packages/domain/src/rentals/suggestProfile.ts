import type { Run } from '../tracking';
import type { SkillLevel, Terrain } from './profileSchemas';

const MIN_RUN_COUNT = 15;
const ADVANCED_SPEED_KMH = 60;
const ADVANCED_SPEED_ON_BLACK_KMH = 45;
const ADVANCED_BLACK_SHARE = 0.2;
const BEGINNER_SPEED_KMH = 28;
const BEGINNER_SPEED_ON_EASY_KMH = 38;
const BEGINNER_STEEP_SHARE = 0.15;
const MIXED_UNMATCHED_SHARE = 0.25;
const OFF_PISTE_UNMATCHED_SHARE = 0.6;

type RecordedRun = Pick<Run, 'maxSpeedKmh' | 'difficulty' | 'slopeId'>;

export interface RecordedSession {
  /** `null` where no trail map matched, so that a run without a slope says nothing. */
  resortId: string | null;
  runs: readonly RecordedRun[];
}

export interface ProfileSuggestion {
  level: SkillLevel;
  /** `null` when too few runs were in a mapped resort. */
  terrain: Terrain | null;
  runCount: number;
  medianMaxSpeedKmh: number;
}

function calculateShare(runs: readonly RecordedRun[], test: (run: RecordedRun) => boolean): number {
  return runs.length === 0 ? 0 : runs.filter(test).length / runs.length;
}

function estimateLevel(runs: readonly RecordedRun[], speedKmh: number): SkillLevel {
  const ratedRuns = runs.filter((run) => run.difficulty !== null);
  const blackShare = calculateShare(ratedRuns, (run) => run.difficulty === 'black');
  const steepShare = blackShare + calculateShare(ratedRuns, (run) => run.difficulty === 'red');
  const prefersEasySlopes = ratedRuns.length > 0 && steepShare < BEGINNER_STEEP_SHARE;

  const advancedSpeedKmh =
    blackShare >= ADVANCED_BLACK_SHARE ? ADVANCED_SPEED_ON_BLACK_KMH : ADVANCED_SPEED_KMH;
  const beginnerSpeedKmh = prefersEasySlopes ? BEGINNER_SPEED_ON_EASY_KMH : BEGINNER_SPEED_KMH;
  if (speedKmh >= advancedSpeedKmh && !prefersEasySlopes) return 'advanced';
  return speedKmh < beginnerSpeedKmh ? 'beginner' : 'intermediate';
}

function estimateTerrain(mappedRuns: readonly RecordedRun[]): Terrain | null {
  if (mappedRuns.length < MIN_RUN_COUNT) return null;
  const unmatchedShare = calculateShare(mappedRuns, (run) => run.slopeId === null);
  if (unmatchedShare >= OFF_PISTE_UNMATCHED_SHARE) return 'offPiste';
  return unmatchedShare >= MIXED_UNMATCHED_SHARE ? 'mixed' : 'piste';
}

/** Estimates a level and a usual terrain, or returns `null` for fewer than 15 runs. */
export function suggestProfile(sessions: readonly RecordedSession[]): ProfileSuggestion | null {
  const runs = sessions.flatMap((session) => session.runs);
  if (runs.length < MIN_RUN_COUNT) return null;

  const speedsKmh = runs.map((run) => run.maxSpeedKmh).sort((a, b) => a - b);
  const medianMaxSpeedKmh = speedsKmh[Math.floor(speedsKmh.length / 2)] ?? 0;
  const mappedRuns = sessions.flatMap((session) => (session.resortId ? session.runs : []));
  return {
    level: estimateLevel(runs, medianMaxSpeedKmh),
    terrain: estimateTerrain(mappedRuns),
    runCount: runs.length,
    medianMaxSpeedKmh,
  };
}
