import { generateSkiDay } from '@traccia/dev/sampleData/generateSkiDay';
import { getSampleTrailMap, SAMPLE_RESORTS } from '@traccia/dev/sampleData/resorts';
import {
  analyzePoints,
  createLift,
  createSlope,
  START_T,
  startRoute,
} from '@traccia/dev/testing/tracks';
import { analyzeSession, createRouteLines, createTrailIndex, sliceRoute } from '.';

describe('analyzeSession', () => {
  it.each(SAMPLE_RESORTS.map(({ id }) => id))(
    'measures a noisy day in %s within 2%%',
    (resortId) => {
      const trailMap = getSampleTrailMap(resortId);
      const day = generateSkiDay({ trailMap, startT: START_T, runCount: 5 });

      const { stats } = analyzeSession(day, createTrailIndex([trailMap]));

      expect(stats).toMatchObject({ liftCount: 5, runCount: 5 });
      expect(Math.abs(stats.distanceM / day.expected.distanceM - 1)).toBeLessThan(0.02);
      expect(Math.abs(stats.verticalM / day.expected.verticalM - 1)).toBeLessThan(0.02);
    },
  );

  it('returns one idle segment for a session without points', () => {
    const { segments } = analyzePoints([], { endT: START_T + 60_000 });

    expect(segments).toEqual([
      { type: 'idle', startT: START_T, endT: START_T + 60_000, distanceM: 0 },
    ]);
  });

  it('analyses only the part that the trim keeps', () => {
    const { points } = startRoute().moveBy(0, 1000, { gainM: -300, speedMs: 10 });

    const { stats } = analyzePoints(points, {
      trim: { startT: START_T + 20_000, endT: START_T + 70_000 },
    });

    expect(stats).toMatchObject({ durationS: 50, distanceM: 500, verticalM: 150 });
  });
});

describe('resortId', () => {
  const trailIndex = createTrailIndex([
    { resortId: 'upper', lifts: [], slopes: [createSlope('long', [0, 0], [0, 2000])] },
    { resortId: 'lower', lifts: [], slopes: [createSlope('steep', [0, 2000], [0, 3000])] },
  ]);

  it('is the resort with most of the vertical', () => {
    const { points, lastPoint } = startRoute()
      .moveBy(0, 2000, { gainM: -200, speedMs: 10 })
      .moveBy(0, 1000, { gainM: -400, speedMs: 10 });
    const recording = { startT: START_T, endT: lastPoint.t, points, pauses: [], trim: null };

    expect(analyzeSession(recording, trailIndex).resortId).toBe('lower');
  });

  it.each([
    [500, 'resort'],
    [1500, null],
  ])('without a run and %i m from a lift, is %p', (eastM, expected) => {
    const { points } = startRoute(eastM, 0).wait(60);

    expect(
      analyzePoints(points, { lifts: [createLift('chair', [0, 0], [0, 1000])] }).resortId,
    ).toBe(expected);
  });
});

describe('route lines', () => {
  const analysis = analyzePoints(
    startRoute()
      .moveBy(0, 1000, { gainM: -300, speedMs: 10 })
      .wait(300)
      .moveBy(3000, 0, { speedMs: 20 }).points,
  );

  it('draws neither a drive nor idle time', () => {
    expect(createRouteLines(analysis).map(({ segment }) => segment.type)).toEqual(['run']);
  });

  it('slices a route with both ends included', () => {
    const points = sliceRoute(analysis.route, { startT: START_T + 2000, endT: START_T + 4000 });

    expect(points.map(({ t }) => t - START_T)).toEqual([2000, 3000, 4000]);
  });
});
