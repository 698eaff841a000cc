import { generateSkiDay } from '@traccia/dev/sampleData/generateSkiDay';
import { addGpsNoise } from '@traccia/dev/sampleData/RouteBuilder';
import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import { createLift, createSlope, START_T, startRoute } from '@traccia/dev/testing/tracks';
import fc from 'fast-check';
import { offsetPoint } from '../geo';
import {
  analyzeSession,
  createTrailIndex,
  SessionAnalyzer,
  type LiveSnapshot,
  type Recording,
  type TrackPoint,
} from '.';

describe('getSnapshot', () => {
  const trailIndex = createTrailIndex([
    {
      resortId: 'resort',
      lifts: [createLift('Cima', [0, 0], [0, 1000])],
      slopes: [createSlope('Larici', [0, 1000], [400, 500], [0, 0])],
    },
  ]);
  /** The ride ends after 250 s, the run after 440 s, and the next ride starts after 500 s. */
  const { points } = startRoute()
    .moveBy(0, 1000, { gainM: 150, speedMs: 4 })
    .wait(60)
    .moveBy(400, -500, { gainM: -75, speedMs: 10 })
    .moveBy(-400, -500, { gainM: -75, speedMs: 10 })
    .wait(60)
    .moveBy(0, 1000, { gainM: 150, speedMs: 4 });

  function createAnalyzer(batch: TrackPoint[]): SessionAnalyzer {
    const analyzer = new SessionAnalyzer(START_T, trailIndex);
    analyzer.addPoints(batch);
    return analyzer;
  }

  function getSnapshotAfter(elapsedS: number): LiveSnapshot {
    return createAnalyzer(points.slice(0, elapsedS + 1)).getSnapshot(START_T + elapsedS * 1000);
  }

  it('has no segment and no point before the first point', () => {
    expect(createAnalyzer([]).getSnapshot(START_T + 5000)).toMatchObject({
      stats: { durationS: 5, distanceM: 0 },
      currentSegment: null,
      lastPoint: null,
      lastMovementT: START_T,
    });
  });

  it('names the lift before the ride counts', () => {
    expect(getSnapshotAfter(20)).toMatchObject({
      stats: { liftCount: 0 },
      currentSegment: { type: 'lift', liftName: 'Cima' },
    });
  });

  it('is idle during the wait at the top', () => {
    expect(getSnapshotAfter(300).currentSegment?.type).toBe('idle');
  });

  it('is no longer idle in the first metres of a run', () => {
    expect(getSnapshotAfter(313).currentSegment?.type).toBe('other');
  });

  it('names the slope during a run', () => {
    expect(getSnapshotAfter(380)).toMatchObject({
      currentSegment: { type: 'run', slopeName: 'Larici' },
      currentSpeedKmh: 36,
      lastRun: null,
    });
  });

  it('reports the last run during the next ride', () => {
    expect(getSnapshotAfter(600).lastRun).toMatchObject({ slopeName: 'Larici', maxSpeedKmh: 36 });
  });

  it('reports speed 0 when points stop arriving', () => {
    expect(
      createAnalyzer(points.slice(0, 100)).getSnapshot(START_T + 130_000).currentSpeedKmh,
    ).toBe(0);
  });

  it('stops the duration during a pause', () => {
    const analyzer = createAnalyzer(points.slice(0, 100));

    analyzer.pause(START_T + 100_000);

    expect(analyzer.getSnapshot(START_T + 900_000).stats.durationS).toBe(100);
  });

  it('takes two hours of GPS drift for no movement', () => {
    const route = startRoute().moveBy(0, 500, { gainM: -100, speedMs: 10 }).wait(7200);

    const { lastMovementT } = createAnalyzer(addGpsNoise(route.points, 1, 2)).getSnapshot(
      route.lastPoint.t,
    );

    expect(lastMovementT - START_T).toBeLessThan(70_000);
  });
});

describe('properties of a faulty recording', () => {
  const trailMap = getSampleTrailMap('bormio');
  const trailIndex = createTrailIndex([trailMap]);
  const PARAMETERS = { seed: 2027, numRuns: 25 };

  const FAULTS: ((point: TrackPoint) => TrackPoint[])[] = [
    () => [],
    (point) => [point, point],
    (point) => [{ ...point, accuracyM: 80 }],
    (point) => [{ ...point, altM: null, speedMs: null }],
    (point) => [{ ...point, ...offsetPoint(point, 30, 0) }],
    (point) => [{ ...point, ...offsetPoint(point, 4000, 0) }],
  ];

  const recordings: fc.Arbitrary<Recording> = fc
    .record({
      seed: fc.nat(),
      intervalS: fc.constantFrom(1, 3, 20),
      endsWithDrive: fc.boolean(),
      faults: fc.array(
        fc.record({ start: fc.nat(1500), length: fc.nat(40), apply: fc.constantFrom(...FAULTS) }),
      ),
      pause: fc.record({ startS: fc.nat(1500), durationS: fc.nat(400) }),
    })
    .map(({ faults, pause, ...options }) => {
      const day = generateSkiDay({ trailMap, startT: START_T, runCount: 3, ...options });
      const points = day.points.flatMap((point, index) => {
        const fault = faults.find(({ start, length }) => index >= start && index <= start + length);
        return fault ? fault.apply(point) : point;
      });
      const startT = START_T + pause.startS * 1000;
      return { ...day, points, pauses: [{ startT, endT: startT + pause.durationS * 1000 }] };
    });

  it('gives the same result whatever the batch size, with a snapshot after each batch', () => {
    fc.assert(
      fc.property(recordings, fc.constantFrom(1, 2, 7, 60, 500), (recording, batchSize) => {
        const analyzer = new SessionAnalyzer(recording.startT, trailIndex);
        analyzer.pause(recording.pauses[0]!.startT);
        analyzer.resume(recording.pauses[0]!.endT);
        for (let start = 0; start < recording.points.length; start += batchSize) {
          analyzer.addPoints(recording.points.slice(start, start + batchSize));
          analyzer.getSnapshot(recording.points[start]!.t);
        }

        const expected = { ...analyzeSession(recording, trailIndex) };
        expect(analyzer.getAnalysis(recording.endT)).toEqual(expected);
        expect(analyzer.getSnapshot(recording.endT).stats).toEqual(expected.stats);
      }),
      PARAMETERS,
    );
  });

  it('covers the session with segments that do not overlap', () => {
    fc.assert(
      fc.property(recordings, (recording) => {
        const { segments } = analyzeSession(recording, trailIndex);

        expect([...segments.map(({ startT }) => startT), recording.endT]).toEqual([
          recording.startT,
          ...segments.map(({ endT }) => endT),
        ]);
        expect(segments.filter(({ startT, endT }) => endT <= startT)).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('gives finite statistics that are not negative', () => {
    fc.assert(
      fc.property(recordings, (recording) => {
        const values: number[] = Object.values(analyzeSession(recording, trailIndex).stats);

        expect(values.filter((value) => !(Number.isFinite(value) && value >= 0))).toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
