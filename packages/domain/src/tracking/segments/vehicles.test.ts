import type { RouteBuilder } from '@traccia/dev/sampleData/RouteBuilder';
import {
  analyzePoints,
  createLift,
  createSlope,
  getActivityTypes,
  startRoute,
} from '@traccia/dev/testing/tracks';

const lifts = [createLift('chair', [100, 0], [100, 1000])];

function skiToBase(): RouteBuilder {
  return startRoute(0, 1000).moveBy(0, -1000, { gainM: -300, speedMs: 10 });
}

describe('vehicles', () => {
  it('finds a drive on level ground', () => {
    const route = skiToBase().wait(300).moveBy(0, -3000, { speedMs: 20 });

    expect(getActivityTypes(analyzePoints(route.points, { lifts }))).toEqual(['run', 'vehicle']);
  });

  it('leaves a drive out of every statistic but the duration', () => {
    const route = skiToBase()
      .wait(300)
      .moveBy(0, -3000, { speedMs: 20 })
      .moveBy(0, -3000, { gainM: -200, speedMs: 38 });

    const { stats, isSuspect } = analyzePoints(route.points, { lifts });

    expect(stats).toMatchObject({ maxSpeedKmh: 36, verticalM: 300, runCount: 1 });
    expect(stats.distanceM).toBeCloseTo(1000, -2);
    expect(isSuspect).toBe(false);
  });

  it('continues a drive through a stop at traffic lights', () => {
    const route = startRoute()
      .moveBy(0, 2000, { gainM: -150, speedMs: 12 })
      .wait(60)
      .moveBy(0, 2000, { speedMs: 20 });

    expect(getActivityTypes(analyzePoints(route.points))).toEqual(['vehicle']);
  });

  it('continues a drive past a mapped slope', () => {
    const { points } = startRoute().moveBy(0, 6000, { speedMs: 20 });
    const slopes = [createSlope('crossing', [-200, 500], [200, 500])];

    expect(analyzePoints(points, { slopes }).segments).toMatchObject([{ type: 'vehicle' }]);
  });

  it('keeps the last run when the bus leaves within two minutes', () => {
    const route = skiToBase().wait(45).moveBy(0, -3000, { speedMs: 15 });

    expect(getActivityTypes(analyzePoints(route.points, { lifts }))).toEqual(['run', 'vehicle']);
  });

  it('finds a drive down the valley that is never level', () => {
    const route = skiToBase().wait(300).moveBy(0, -2000, { gainM: -200, speedMs: 13 });

    expect(getActivityTypes(analyzePoints(route.points, { lifts }))).toEqual(['run', 'vehicle']);
  });

  it('finds a drive up a mountain road', () => {
    const { points } = startRoute().moveBy(0, 5000, { gainM: 400, speedMs: 14 });

    expect(getActivityTypes(analyzePoints(points))).toEqual(['vehicle']);
  });

  it('takes a fast descent away from the map for a run', () => {
    const route = startRoute().wait(300).moveBy(0, -3000, { gainM: -800, speedMs: 20 });

    expect(getActivityTypes(analyzePoints(route.points, { lifts }))).toEqual(['run']);
  });

  it('takes a fast forest track that ends at a lift for a run', () => {
    const route = startRoute(-2000, 0).wait(300).moveBy(2000, 0, { gainM: -200, speedMs: 10 });

    expect(getActivityTypes(analyzePoints(route.points, { lifts }))).toEqual(['run']);
  });

  it('finds no drive in a fast flat on a mapped slope', () => {
    const route = skiToBase().moveBy(0, -800, { speedMs: 9 });
    const slopes = [createSlope('valley', [0, 1000], [0, -800])];

    expect(getActivityTypes(analyzePoints(route.points, { slopes }))).toEqual(['run']);
  });
});
