import {
  analyzePoints,
  changePoints,
  createLift,
  getActivityTypes,
  startRoute,
} from '@traccia/dev/testing/tracks';
import { offsetPoint } from '../../geo';

const chair = createLift('chair', [0, 0], [0, 1000]);
/** 250 s on `chair`. */
const ridePoints = startRoute().moveBy(0, 1000, { gainM: 300, speedMs: 4 }).points;

describe('a ride along a mapped lift', () => {
  it('has the name of the lift and the height gained', () => {
    expect(analyzePoints(ridePoints, { lifts: [chair] }).segments).toMatchObject([
      { type: 'lift', liftId: 'chair', liftName: 'chair', liftType: 'chair', verticalM: 300 },
    ]);
  });

  it('counts on a magic carpet that rises 10 m', () => {
    const { points } = startRoute().moveBy(0, 90, { gainM: 10, speedMs: 0.7 });

    expect(
      analyzePoints(points, { lifts: [createLift('carpet', [0, 0], [0, 90], 'drag')] }).stats
        .liftCount,
    ).toBe(1);
  });

  it('counts on a cable car at 11 m/s', () => {
    const { points } = startRoute().moveBy(0, 2000, { gainM: 900, speedMs: 11 });

    expect(
      analyzePoints(points, { lifts: [createLift('cable', [0, 0], [0, 2000], 'cable')] }).stats
        .liftCount,
    ).toBe(1);
  });

  it('counts on a lift that the map draws from top to bottom', () => {
    expect(
      analyzePoints(ridePoints, { lifts: [createLift('chair', [0, 1000], [0, 0])] }).stats
        .liftCount,
    ).toBe(1);
  });

  it('counts when it ends at a middle station', () => {
    expect(analyzePoints(ridePoints.slice(0, 100), { lifts: [chair] }).stats.liftCount).toBe(1);
  });

  it('leaves out the queue', () => {
    const route = startRoute().wait(300).moveBy(0, 1000, { gainM: 300, speedMs: 4 });

    expect(analyzePoints(route.points, { lifts: [chair] }).segments).toMatchObject([
      { type: 'idle' },
      { type: 'lift' },
    ]);
  });

  it('is one ride when the lift stops for ten minutes', () => {
    const route = startRoute()
      .moveBy(0, 500, { gainM: 150, speedMs: 4 })
      .wait(600)
      .moveBy(0, 500, { gainM: 150, speedMs: 4 });

    expect(getActivityTypes(analyzePoints(route.points, { lifts: [chair] }))).toEqual(['lift']);
  });

  it('is one ride when the cabin loses GPS', () => {
    const points = changePoints(ridePoints, [20, 230], () => null);

    expect(getActivityTypes(analyzePoints(points, { lifts: [chair] }))).toEqual(['lift']);
  });

  it('is one ride when the position strays from the line for a minute', () => {
    const points = changePoints(ridePoints, [100, 160], (point) => offsetPoint(point, 90, 0));

    expect(getActivityTypes(analyzePoints(points, { lifts: [chair] }))).toEqual(['lift']);
  });

  it('goes to the nearer of two parallel lifts', () => {
    const lifts = [createLift('beside', [20, 0], [20, 1000]), chair];

    expect(analyzePoints(ridePoints, { lifts }).segments).toMatchObject([{ liftId: 'chair' }]);
  });

  it('is two rides on two chained lifts', () => {
    const route = startRoute()
      .moveBy(0, 1000, { gainM: 300, speedMs: 4 })
      .moveBy(0, 1000, { gainM: 300, speedMs: 4 });

    const { stats } = analyzePoints(route.points, {
      lifts: [chair, createLift('upper', [0, 1000], [0, 2000])],
    });

    expect(stats.liftCount).toBe(2);
  });

  it('is not a walk halfway up its line', () => {
    const { points } = startRoute().moveBy(0, 500, { gainM: 150, speedMs: 0.8 });

    expect(getActivityTypes(analyzePoints(points, { lifts: [chair] }))).toEqual(['other']);
  });

  it('is not a skier who glides down beside a level tow', () => {
    const { points } = startRoute(10, 0).moveBy(0, 100, { gainM: -12, speedMs: 5 });

    expect(
      analyzePoints(points, { lifts: [createLift('tow', [0, 0], [0, 100], 'drag')] }).stats
        .liftCount,
    ).toBe(0);
  });
});

describe('a descent along a mapped lift', () => {
  it.each(['chair', 'gondola', 'cable'] as const)(
    'is no run on the line of a %s at cable speed',
    (type) => {
      const { points } = startRoute(0, 1000).moveBy(0, -1000, { gainM: -300, speedMs: 4 });

      expect(getActivityTypes(analyzePoints(points, { lifts: [{ ...chair, type }] }))).toEqual([
        'other',
      ]);
    },
  );

  it.each([
    ['20 m beside a chair', 20, 4],
    ['below a chair, faster than its cable', 0, 7.5],
    ['below a chair at a varying speed', 0, (alongM: number) => 5 + 4 * Math.sin(alongM / 40)],
  ])('is a run %s', (_, eastM, speedMs) => {
    const { points } = startRoute(eastM, 1000).moveBy(0, -1000, { gainM: -300, speedMs });

    expect(getActivityTypes(analyzePoints(points, { lifts: [chair] }))).toEqual(['run']);
  });
});

describe('a climb away from the line of any lift', () => {
  it.each([
    { gainM: 110, speedMs: 4, topDistanceM: 140, expectedCount: 1 },
    { gainM: 100, speedMs: 4, topDistanceM: 140, expectedCount: 0 },
    { gainM: 110, speedMs: 4, topDistanceM: 160, expectedCount: 0 },
    { gainM: 110, speedMs: 0.45, topDistanceM: 140, expectedCount: 0 },
    { gainM: 110, speedMs: 8.5, topDistanceM: 140, expectedCount: 0 },
  ])(
    'of $gainM m at $speedMs m/s that ends $topDistanceM m from a top is $expectedCount rides',
    ({ gainM, speedMs, topDistanceM, expectedCount }) => {
      const { points } = startRoute().moveBy(0, 500, { gainM, speedMs }).wait(60);
      const lifts = [createLift('chair', [1000, 500], [topDistanceM, 500])];

      expect(analyzePoints(points, { lifts }).stats.liftCount).toBe(expectedCount);
    },
  );

  it.each([
    [2900, 0],
    [3100, 1],
  ])('that is straight, with the nearest lift %i m away, is %i rides', (eastM, expectedCount) => {
    const lifts = [createLift('distant', [eastM, 0], [eastM, 1000])];

    expect(analyzePoints(ridePoints, { lifts }).stats.liftCount).toBe(expectedCount);
  });

  it('is no ride when it zigzags', () => {
    const route = startRoute();
    for (const eastM of [200, -200, 200, -200]) route.moveBy(eastM, 100, { gainM: 50, speedMs: 1 });

    expect(getActivityTypes(analyzePoints(route.points))).toEqual(['other']);
  });

  it('is one ride when it dips', () => {
    const route = startRoute()
      .moveBy(0, 500, { gainM: 150, speedMs: 4 })
      .moveBy(0, 200, { gainM: -50, speedMs: 4 })
      .moveBy(0, 500, { gainM: 200, speedMs: 4 });

    expect(getActivityTypes(analyzePoints(route.points))).toEqual(['lift']);
  });

  it('is two rides when it stops and turns', () => {
    const route = startRoute()
      .moveBy(0, 1000, { gainM: 300, speedMs: 4 })
      .wait(120)
      .moveBy(1000, 0, { gainM: 300, speedMs: 4 });

    expect(getActivityTypes(analyzePoints(route.points))).toEqual(['lift', 'lift']);
  });
});
