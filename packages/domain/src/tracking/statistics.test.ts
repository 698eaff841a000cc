import { createRandom } from '@traccia/dev/sampleData/random';
import { addGpsNoise } from '@traccia/dev/sampleData/RouteBuilder';
import {
  analyzePoints,
  changePoints,
  createLift,
  getPosition,
  removeDeviceSpeeds,
  START_T,
  startRoute,
} from '@traccia/dev/testing/tracks';
import { offsetPoint } from '../geo';

/** 100 s at 36 km/h. */
const runPoints = startRoute().moveBy(0, 1000, { gainM: -300, speedMs: 10 }).points;

describe('distanceM', () => {
  it('includes lifts, which skiDistanceM leaves out', () => {
    const route = startRoute()
      .moveBy(0, 1000, { gainM: 300, speedMs: 4 })
      .moveBy(1500, 0, { gainM: -300, speedMs: 10 });

    const { stats } = analyzePoints(route.points);

    expect(stats.distanceM).toBeCloseTo(2500, -1);
    expect(stats.skiDistanceM).toBeCloseTo(1500, -2);
  });

  it('ignores the drift of a stationary phone', () => {
    const points = addGpsNoise(startRoute().wait(4800).points, 1, 2);

    expect(analyzePoints(points).stats.distanceM).toBeLessThan(100);
  });

  it('ignores jitter without a device speed or an accuracy', () => {
    const random = createRandom(1);
    const points = changePoints(startRoute().wait(1800).points, [0, 1800], (point) => ({
      ...offsetPoint(point, random.nextNormal(5), random.nextNormal(5)),
      speedMs: null,
      accuracyM: null,
    }));

    expect(analyzePoints(points).stats.distanceM).toBeLessThan(100);
  });

  it('ignores a position that flickers between two places', () => {
    const points = startRoute()
      .wait(600)
      .points.filter((_, index) => index % 6 === 0)
      .map((point, index) => ({ ...point, ...getPosition((index % 2) * 80, 0), speedMs: 13 }));

    expect(analyzePoints(points).stats.distanceM).toBe(0);
  });

  it('counts a walk', () => {
    const { points } = startRoute().moveBy(0, 300, { speedMs: 1.2 });

    expect(analyzePoints(points).stats.distanceM).toBeCloseTo(300, -1);
  });

  it('leaves out the way covered during a pause', () => {
    const pauses = [{ startT: START_T + 30_000, endT: START_T + 70_000 }];

    expect(analyzePoints(runPoints, { pauses }).stats.distanceM).toBeCloseTo(600, -1);
  });
});

describe('durationS and movingS', () => {
  it('leaves pauses out of durationS', () => {
    const pauses = [{ startT: START_T + 30_000, endT: START_T + 70_000 }];

    expect(analyzePoints(runPoints, { pauses }).stats.durationS).toBe(60);
  });

  it('subtracts the overlap of two pauses once', () => {
    const pauses = [
      { startT: START_T + 30_000, endT: START_T + 70_000 },
      { startT: START_T + 20_000, endT: START_T + 40_000 },
    ];

    expect(analyzePoints(runPoints, { pauses }).stats.durationS).toBe(50);
  });

  it('counts only time at 1 m/s or more as moving', () => {
    const route = startRoute().moveBy(0, 80, { speedMs: 0.8 }).moveBy(0, 500, { speedMs: 5 });

    expect(analyzePoints(route.points).stats.movingS).toBeCloseTo(100, -0.5);
  });

  it('counts a slow lift as moving although the device reports speed 0', () => {
    const { points } = startRoute().moveBy(0, 400, { gainM: 120, speedMs: 2 });

    expect(
      analyzePoints(changePoints(points, [50, 150], () => ({ speedMs: 0 }))).stats.movingS,
    ).toBe(200);
  });

  it('divides distance by moving time for avgSpeedKmh', () => {
    const route = startRoute().wait(300).moveBy(0, 1000, { gainM: -300, speedMs: 10 }).wait(300);

    expect(analyzePoints(route.points).stats.avgSpeedKmh).toBeCloseTo(36, 0);
  });
});

describe('maxSpeedKmh', () => {
  it.each([
    [2, 36],
    [3, 54],
  ])('with %i consecutive points at 54 km/h, is %i', (pointCount, expected) => {
    const points = changePoints(runPoints, [50, 49 + pointCount], () => ({ speedMs: 15 }));

    expect(analyzePoints(points).stats.maxSpeedKmh).toBe(expected);
  });

  it('comes from the positions without a device speed', () => {
    expect(analyzePoints(removeDeviceSpeeds(runPoints)).stats.maxSpeedKmh).toBeCloseTo(36, 0);
  });

  it('ignores a device speed that the positions do not support', () => {
    const points = changePoints(runPoints, [50, 55], () => ({ speedMs: 38 }));

    expect(analyzePoints(points).stats.maxSpeedKmh).toBeCloseTo(36, 0);
  });

  it('ignores a position spike', () => {
    const points = changePoints(runPoints, [50, 50], (point) => offsetPoint(point, 35, 0));

    expect(analyzePoints(removeDeviceSpeeds(points)).stats.maxSpeedKmh).toBeCloseTo(36, 0);
  });

  it('ignores a position that the receiver corrects in one step', () => {
    const points = changePoints(runPoints, [50, 100], (point) => offsetPoint(point, 0, 28));

    expect(analyzePoints(removeDeviceSpeeds(points)).stats.maxSpeedKmh).toBeCloseTo(36, 0);
  });

  it('is not held across a gap', () => {
    const fastPoints = changePoints(runPoints, [39, 71], () => ({ speedMs: 15 }));

    expect(analyzePoints(changePoints(fastPoints, [41, 69], () => null)).stats.maxSpeedKmh).toBe(
      36,
    );
  });

  it('ignores the speed of a cable car', () => {
    const route = startRoute()
      .moveBy(0, 2000, { gainM: 900, speedMs: 11 })
      .wait(60)
      .moveBy(2000, 0, { gainM: -500, speedMs: 5 });

    const { stats } = analyzePoints(route.points, {
      lifts: [createLift('cable', [0, 0], [0, 2000], 'cable')],
    });

    expect(stats.maxSpeedKmh).toBe(18);
  });

  it('comes from level ground in a session without a run', () => {
    expect(
      analyzePoints(startRoute().moveBy(0, 500, { speedMs: 5 }).points).stats.maxSpeedKmh,
    ).toBe(18);
  });

  it.each([
    [130, false],
    [131, true],
  ])('at %i km/h, makes isSuspect %p', (speedKmh, expected) => {
    const { points } = startRoute().moveBy(0, 1000, { gainM: -400, speedMs: speedKmh / 3.6 });

    expect(analyzePoints(points).isSuspect).toBe(expected);
  });
});

describe('verticalM', () => {
  it('is top minus bottom, whatever the rolls between', () => {
    const route = startRoute()
      .moveBy(0, 500, { gainM: -150, speedMs: 10 })
      .moveBy(0, 100, { gainM: 15, speedMs: 10 })
      .moveBy(0, 500, { gainM: -165, speedMs: 10 });

    expect(analyzePoints(route.points).stats.verticalM).toBe(300);
  });

  it('ignores an altitude spike', () => {
    const { points } = startRoute().moveBy(0, 1000, { gainM: -100, speedMs: 5 });

    expect(
      analyzePoints(changePoints(points, [9, 11], () => ({ altM: 1700 }))).stats.verticalM,
    ).toBe(100);
  });

  it('bridges points without an altitude', () => {
    expect(
      analyzePoints(changePoints(runPoints, [40, 60], () => ({ altM: null }))).stats.verticalM,
    ).toBe(300);
  });

  it('is 0 when no point has an altitude', () => {
    const { stats } = analyzePoints(changePoints(runPoints, [0, 200], () => ({ altM: null })));

    expect(stats).toMatchObject({ verticalM: 0, distanceM: 1000 });
  });

  it('leaves out the height lost during a pause', () => {
    const pauses = [{ startT: START_T + 30_000, endT: START_T + 70_000 }];

    expect(analyzePoints(runPoints, { pauses }).stats.verticalM).toBeCloseTo(180, -1.5);
  });
});
