import { parseArgs } from 'node:util';
import {
  analyzeSession,
  createTrailIndex,
  type Segment,
  type SessionAnalysis,
} from '@traccia/domain/tracking';
import { describeError, readLiftIndex, readRecording } from './tracks/inputFiles';

const USAGE = `Usage: npm run --silent analyze-track -- [--lifts FILE] [--json] FILE...

Analyses CSV or GPX tracks.
  --lifts FILE  An OpenSkiData lifts.geojson
  --json        Print one JSON line per track`;

function formatTime(t: number): string {
  return new Date(t).toISOString();
}

function formatJson(file: string, analysis: SessionAnalysis, analysisMs: number): string {
  return JSON.stringify({
    file,
    ...analysis.stats,
    isSuspect: analysis.isSuspect,
    analysisMs: Number(analysisMs.toFixed(2)),
    segments: analysis.segments.map(({ type, startT, endT }) => ({
      type,
      startT: formatTime(startT),
      endT: formatTime(endT),
    })),
  });
}

function formatSegment(segment: Segment): string {
  const times = [segment.startT, segment.endT].map((t) => formatTime(t).slice(11, 19)).join('-');
  const columns = [times, segment.type.padEnd(7), `${segment.distanceM} m`.padStart(8)];
  if (segment.type === 'lift') columns.push(`+${segment.verticalM} m`, segment.liftName ?? '');
  if (segment.type === 'run')
    columns.push(`-${segment.verticalM} m`, `${segment.maxSpeedKmh} km/h`);
  return `  ${columns.join('  ')}`.trimEnd();
}

function formatReport(file: string, { stats, segments, isSuspect }: SessionAnalysis): string {
  return [
    file,
    `  Lifts ${stats.liftCount}, runs ${stats.runCount}, vertical ${stats.verticalM} m`,
    `  Distance ${stats.distanceM} m, on runs ${stats.skiDistanceM} m`,
    `  Duration ${stats.durationS} s, moving ${stats.movingS} s`,
    `  Speed: maximum ${stats.maxSpeedKmh} km/h${isSuspect ? ' (suspect)' : ''}, average ${stats.avgSpeedKmh} km/h`,
    '  Segments (UTC):',
    ...segments.map(formatSegment),
  ].join('\n');
}

function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function main(): void {
  const { values, positionals: files } = parseArgs({
    options: { lifts: { type: 'string' }, json: { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (files.length === 0) return reportError(USAGE);

  const trailIndex =
    values.lifts === undefined ? createTrailIndex([]) : readLiftIndex(values.lifts);
  for (const file of files) {
    try {
      const recording = readRecording(file);
      const startMs = performance.now();
      const analysis = analyzeSession(recording, trailIndex);
      const analysisMs = performance.now() - startMs;
      console.log(
        values.json ? formatJson(file, analysis, analysisMs) : formatReport(file, analysis),
      );
    } catch (error) {
      reportError(`${file}: ${describeError(error)}`);
    }
  }
}

try {
  main();
} catch (error) {
  reportError(describeError(error));
}
