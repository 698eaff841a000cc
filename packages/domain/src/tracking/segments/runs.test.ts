import {
  analyzePoints,
  changePoints,
  createLift,
  createSlope,
  getActivityTypes,
  START_T,
  startRoute,
} from '@traccia/dev/testing/tracks';
import type { Run, TrackPoint } from '../types';

const DESCENT = { gainM: -150, speedMs: 10 };

describe('runs', () => {
  it.each([
    [29, 0],
    [30, 1],
  ])('finds in a descent of %i m %i runs', (dropM, expectedCount) => {
    const { points } = startRoute().moveBy(0, 300, { gainM: -dropM, speedMs: 5 });

    expect(analyzePoints(points).stats.runCount).toBe(expectedCount);
  });

  it('counts the descents before the first and after the last lift', () => {
    const route = startRoute()
      .moveBy(500, 0, DESCENT)
      .moveBy(0, 1000, { gainM: 300, speedMs: 4 })
      .moveBy(500, 0, DESCENT);

    expect(getActivityTypes(analyzePoints(route.points))).toEqual(['run', 'lift', 'run']);
  });

  it('continues through a stop on the slope', () => {
    const route = startRoute().moveBy(0, 500, DESCENT).wait(1800).moveBy(0, 500, DESCENT);

    expect(analyzePoints(route.points).stats).toMatchObject({ runCount: 1, verticalM: 300 });
  });

  it('continues through a pause on the slope', () => {
    const route = startRoute().moveBy(0, 500, DESCENT).wait(600).moveBy(0, 500, DESCENT);
    const pauses = [{ startT: START_T + 60_000, endT: START_T + 600_000 }];

    expect(analyzePoints(route.points, { pauses }).stats.runCount).toBe(1);
  });

  it('loses no vertical to a lift that the map lacks', () => {
    const route = startRoute()
      .moveBy(500, 0, DESCENT)
      .wait(30)
      .moveBy(0, 300, { gainM: 60, speedMs: 3 })
      .wait(30)
      .moveBy(500, 0, DESCENT);

    const { stats } = analyzePoints(route.points, {
      lifts: [createLift('chair', [-500, 0], [-500, 900])],
    });

    expect(stats).toMatchObject({ liftCount: 0, runCount: 2 });
    expect(stats.verticalM).toBeCloseTo(300, -1.3);
  });

  it('finds the runs when the lifts are gaps in the recording', () => {
    const route = startRoute()
      .moveBy(500, 0, DESCENT)
      .moveBy(0, 1000, { gainM: 300, speedMs: 4 })
      .moveBy(500, 0, DESCENT);

    const analysis = analyzePoints(changePoints(route.points, [51, 300], () => null));

    expect(getActivityTypes(analysis)).toEqual(['run', 'lift', 'run']);
  });

  it('starts after a lunch just below the top', () => {
    const route = startRoute()
      .moveBy(100, 0, { gainM: -12, speedMs: 3 })
      .wait(3000)
      .moveBy(0, 500, DESCENT);

    expect(analyzePoints(route.points).stats.skiDistanceM).toBeLessThanOrEqual(500);
  });

  it('starts with the first movement after a wait above a steep slope', () => {
    const route = startRoute().wait(90).moveBy(0, 500, { gainM: -300, speedMs: 10 });

    expect(analyzePoints(route.points).segments).toMatchObject([
      { type: 'idle' },
      { type: 'run', startT: START_T + 90_000 },
    ]);
  });

  it('ends before the walk at the bottom', () => {
    const route = startRoute().moveBy(0, 500, DESCENT).moveBy(300, 0, { speedMs: 1.2 });

    expect(getActivityTypes(analyzePoints(route.points))).toEqual(['run', 'other']);
  });

  it('finds no run in an altitude that drops while the skier stands', () => {
    const points = changePoints(startRoute().wait(600).points, [300, 600], () => ({ altM: 1420 }));

    expect(analyzePoints(points).stats.runCount).toBe(0);
  });
});

describe('the slope of a run', () => {
  const slope = createSlope('main', [0, 0], [0, 1000]);

  function analyzeRun(points: TrackPoint[], slopes = [slope]): Run | undefined {
    return analyzePoints(points, { slopes }).segments.find((segment) => segment.type === 'run');
  }

  it('is the nearer of two parallel slopes', () => {
    const { points } = startRoute(10, 0).moveBy(0, 1000, DESCENT);

    const run = analyzeRun(points, [createSlope('beside', [50, 0], [50, 1000]), slope]);

    expect(run).toMatchObject({ slopeId: 'main', slopeName: 'main', difficulty: 'red' });
  });

  it('is null when no slope covers most of the run', () => {
    const route = startRoute().moveBy(0, 300, DESCENT).moveBy(900, 0, DESCENT);

    expect(analyzeRun(route.points)?.slopeId).toBeNull();
  });

  it('is timed between gates 50 m inside its ends', () => {
    const { points } = startRoute().moveBy(0, 1000, DESCENT);

    expect(analyzeRun(points)?.slopeTimes).toMatchObject([{ slopeId: 'main', durationS: 90 }]);
  });

  it('is timed without a stop just above the top gate', () => {
    const route = startRoute()
      .moveBy(0, 44, { gainM: -30, speedMs: 4 })
      .wait(120)
      .moveBy(0, 956, DESCENT);

    expect(analyzeRun(route.points)?.slopeTimes[0]?.durationS).toBeCloseTo(90, 0);
  });

  it('has a time for each slope that the run completes', () => {
    const { points } = startRoute().moveBy(0, 2000, DESCENT);

    const run = analyzeRun(points, [slope, createSlope('lower', [0, 1000], [0, 2000])]);

    expect(run?.slopeTimes.map(({ slopeId }) => slopeId)).toEqual(['main', 'lower']);
  });

  it('has no time when the run ends above the bottom gate', () => {
    expect(analyzeRun(startRoute().moveBy(0, 900, DESCENT).points)?.slopeTimes).toEqual([]);
  });

  it('has no time when the run leaves the slope between the gates', () => {
    const route = startRoute()
      .moveBy(0, 200, DESCENT)
      .moveBy(200, 300, DESCENT)
      .moveBy(-200, 300, DESCENT)
      .moveBy(0, 200, DESCENT);

    expect(analyzeRun(route.points)?.slopeTimes).toEqual([]);
  });

  it('has no time when the run cuts a hairpin', () => {
    const hairpin = createSlope('hairpin', [0, 0], [0, 450], [400, 470], [0, 490], [0, 1000]);

    expect(analyzeRun(startRoute().moveBy(0, 1000, DESCENT).points, [hairpin])?.slopeTimes).toEqual(
      [],
    );
  });
});
