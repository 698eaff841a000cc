import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeGpx } from '@traccia/domain/trackFiles';
import { createLiftFeature } from '../testing/openSkiDataFeatures';
import { getPosition, START_T, startRoute } from '../testing/tracks';

const directory = mkdtempSync(path.join(tmpdir(), 'traccia-tracks-'));

function runAnalyzeTrack(...args: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'analyzeTrack.ts'), ...args],
    {
      env: { ...process.env, INIT_CWD: directory },
      encoding: 'utf8',
    },
  );
}

beforeAll(() => {
  // A ride of 60 m counts only along a mapped lift.
  const { points, lastPoint } = startRoute().moveBy(0, 400, { gainM: 60, speedMs: 4 });
  const coordinates = [getPosition(0, 0), getPosition(0, 400)].map(({ lat, lon }) => [lon, lat]);
  const recording = { startT: START_T, endT: lastPoint.t, points, pauses: [], trim: null };
  writeFileSync(path.join(directory, 'day.gpx'), writeGpx('Day', [recording]));
  writeFileSync(path.join(directory, 'empty.csv'), '');
  writeFileSync(
    path.join(directory, 'lifts.geojson'),
    JSON.stringify({ features: [createLiftFeature({}, coordinates)] }),
  );
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('analyze-track', () => {
  it('prints JSON for files relative to the caller', () => {
    const { stdout } = runAnalyzeTrack('--lifts', 'lifts.geojson', '--json', 'day.gpx');

    expect(JSON.parse(stdout)).toMatchObject({
      file: 'day.gpx',
      liftCount: 1,
      segments: [
        { type: 'lift', startT: '2027-01-10T09:00:00.000Z', endT: '2027-01-10T09:01:40.000Z' },
      ],
    });
  });

  it('reports a bad file, analyses the others and exits with 1', () => {
    expect(runAnalyzeTrack('empty.csv', 'day.gpx')).toMatchObject({
      status: 1,
      stderr: 'empty.csv: The file is empty\n',
      stdout: expect.stringContaining('Distance 400 m'),
    });
  });
});
