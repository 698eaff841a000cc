import {
  analyzePoints,
  changePoints,
  getPosition,
  START_T,
  startRoute,
} from '@traccia/dev/testing/tracks';
import { offsetPoint } from '../../geo';

/** 21 points, 5 m apart. */
const points = startRoute().moveBy(0, 100, { speedMs: 5 }).points;

describe('point filter', () => {
  it.each([
    [30, 21],
    [null, 21],
    [30.1, 20],
  ])('with one point of accuracyM %p, keeps %i of 21 points', (accuracyM, expectedCount) => {
    const { route } = analyzePoints(changePoints(points, [10, 10], () => ({ accuracyM })));

    expect(route).toHaveLength(expectedCount);
  });

  it.each([{ lat: 0, lon: 0 }, { lat: 91 }, { lon: -181 }, { lat: NaN }])(
    'drops a first point with %p',
    (position) => {
      const { route } = analyzePoints(changePoints(points, [0, 0], () => position));

      expect(route[0]?.t).toBe(START_T + 1000);
    },
  );

  it('drops points older than the session', () => {
    expect(analyzePoints(points, { startT: START_T + 5000 }).route).toHaveLength(16);
  });

  it('drops repeated points', () => {
    expect(analyzePoints([...points, ...points]).route).toHaveLength(21);
  });

  it('drops a point less than 100 ms after the last kept point', () => {
    const latePoints = points.map((point) => ({ ...point, t: point.t + 99 }));

    expect(analyzePoints([...points, ...latePoints]).route).toHaveLength(21);
  });

  it('sorts a batch by time', () => {
    expect(analyzePoints([...points].reverse()).route).toEqual(analyzePoints(points).route);
  });

  it.each([
    [149, 2],
    [151, 1],
  ])('with a step of %i km/h, keeps %i of 2 points', (speedKmh, expectedCount) => {
    const step = { ...points[1]!, ...getPosition(0, speedKmh / 3.6) };

    expect(analyzePoints([points[0]!, step]).route).toHaveLength(expectedCount);
  });

  it('counts no distance to a jump and back', () => {
    const { stats } = analyzePoints(
      changePoints(points, [10, 11], (point) => offsetPoint(point, 500, 0)),
    );

    expect(stats.distanceM).toBe(100);
  });

  it('replaces a first point that the following points contradict', () => {
    const { route } = analyzePoints(changePoints(points, [0, 0], () => getPosition(2000, 0)));

    expect(route.map(({ t }) => t)).toEqual(points.slice(1).map(({ t }) => t));
  });

  it('drops a cached first point from hours earlier and 20 km away', () => {
    const cachedPoint = { ...points[0]!, ...getPosition(20_000, 0), t: START_T - 7_200_000 };

    const { stats } = analyzePoints([cachedPoint, ...points], { startT: cachedPoint.t });

    expect(stats.distanceM).toBe(100);
  });

  it('follows a lasting change of position without counting it', () => {
    const { route, stats } = analyzePoints(
      changePoints(points, [10, 20], (point) => offsetPoint(point, 5000, 0)),
    );

    expect(route.at(-1)?.t).toBe(START_T + 20_000);
    expect(stats.distanceM).toBeLessThan(100);
  });
});
