import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '@traccia/domain/collections';
import { analyzeSession, createTrailIndex } from '@traccia/domain/tracking';
import { formatTable } from './formatTable';
import {
  describeError,
  readJson,
  readLiftIndex,
  readRecording,
  resolveCallerPath,
} from './tracks/inputFiles';
import {
  calculateScores,
  countMatchedLifts,
  isWorseThan,
  referenceSchema,
  type ReferenceStat,
  type Score,
  type ScoredDay,
} from './tracks/scoring';

const STATS: ReferenceStat[] = [
  'liftCount',
  'runCount',
  'verticalM',
  'skiDistanceM',
  'maxSpeedKmh',
];

type NamedDay = ScoredDay & { name: string };

function analyzeDirectory(directory: string): NamedDay[] {
  const liftsPath = path.join(directory, 'lifts.geojson');
  const trailIndex = existsSync(liftsPath) ? readLiftIndex(liftsPath) : createTrailIndex([]);
  const fileNames = readdirSync(directory).filter((fileName) => /\.(csv|gpx)$/i.test(fileName));
  return fileNames.sort().map((fileName) => {
    const { name } = path.parse(fileName);
    const referencePath = path.join(directory, `${name}.reference.json`);
    try {
      return {
        name,
        analysis: analyzeSession(readRecording(path.join(directory, fileName)), trailIndex),
        reference: referenceSchema.parse(existsSync(referencePath) ? readJson(referencePath) : {}),
      };
    } catch (cause) {
      throw new Error(`${name}: ${describeError(cause)}`, { cause });
    }
  });
}

function formatDay({ name, analysis, reference }: NamedDay): string[] {
  const figures = STATS.map((stat) =>
    [analysis.stats[stat], reference[stat]].flatMap((value) => value?.toFixed(0) ?? []).join(' / '),
  );
  return [name, ...figures, String(analysis.stats.distanceM), analysis.isSuspect ? 'suspect' : ''];
}

function formatScore(score: Score): string[] {
  const target = `${score.isHigherBetter ? '>=' : '<='} ${score.target}`;
  const result = isWorseThan(score, score.target) ? 'missed' : 'met';
  return [score.name, score.value.toFixed(2), String(score.peer ?? ''), target, result];
}

function main(directory: string | undefined): void {
  if (!directory) throw new Error('Usage: npm run evaluate-tracks -- DIRECTORY');
  const days = analyzeDirectory(resolveCallerPath(directory));
  const scores = calculateScores(days);
  if (scores.length === 0) throw new Error(`${directory} has no track with a NAME.reference.json`);

  const matches = days.map(countMatchedLifts);
  const matchedCount = sumBy(matches, (match) => match.matchedCount);
  const totalCount = sumBy(matches, (match) => match.totalCount);
  console.log(
    formatTable([['Traccia / reference', ...STATS, 'distanceM'], ...days.map(formatDay)]),
  );
  console.log(
    `\n${formatTable([['Measure', 'Traccia', 'Peer', 'Target'], ...scores.map(formatScore)])}`,
  );
  console.log(`\nReference lifts matched in time: ${matchedCount} of ${totalCount}`);

  const failures = scores.filter((score) => isWorseThan(score, score.peer));
  if (failures.length > 0) {
    throw new Error(`Worse than the peer: ${failures.map(({ name }) => name).join('; ')}`);
  }
}

try {
  main(process.argv[2]);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
