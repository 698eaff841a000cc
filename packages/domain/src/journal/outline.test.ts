import type { RoutePoint, Run } from '../tracking';
import { createRouteOutline } from '.';

/** A straight line due south, one point a second. */
const route: RoutePoint[] = Array.from({ length: 21 }, (_, index) => ({
  t: index * 1_000,
  lat: 46.5 - index * 0.001,
  lon: 12.9,
  altM: null,
  speedKmh: 30,
}));

const run: Run = {
  type: 'run',
  startT: 0,
  endT: 10_000,
  distanceM: 1_100,
  verticalM: 200,
  maxSpeedKmh: 30,
  avgSpeedKmh: 30,
  slopeId: null,
  slopeName: null,
  difficulty: null,
  slopeTimes: [],
};

describe('createRouteOutline', () => {
  it('reduces a straight run to its ends', () => {
    expect(createRouteOutline({ route, segments: [run] })).toEqual([
      [
        { lat: 46.5, lon: 12.9 },
        { lat: 46.49, lon: 12.9 },
      ],
    ]);
  });

  it.each(['vehicle', 'other', 'idle'] as const)('omits a segment of type %s', (type) => {
    const segments = [{ type, startT: 0, endT: 20_000, distanceM: 2_200 }];
    expect(createRouteOutline({ route, segments })).toEqual([]);
  });
});
