import type { RoutePoint, Segment } from '@traccia/domain/tracking';
import { createProfile } from './profileData';

function createSegment(startS: number, endS: number): Segment {
  return { type: 'other', startT: startS * 1000, endT: endS * 1000, distanceM: 0 };
}

function createRoute(altitudesM: (number | null)[]): RoutePoint[] {
  return altitudesM.map((altM, index) => ({
    t: index * 1000,
    lat: 46,
    lon: 12,
    altM,
    speedKmh: 0,
  }));
}

it('lays segments end to end, so that the time between them takes no room', () => {
  const segments = [createSegment(0, 1), createSegment(4, 5)];
  const route = createRoute([100, 200, 200, 200, 200, 100]);
  const profile = createProfile([{ route, segments }], segments);
  expect(profile?.parts.map(({ points }) => points.map(({ x }) => x))).toEqual([
    [0, 0.5],
    [0.5, 1],
  ]);
});

it('does not stretch a few metres of noise over the whole axis', () => {
  const segments = [createSegment(0, 2)];
  const profile = createProfile([{ route: createRoute([100, 103, 101]), segments }], segments);
  expect(profile).toMatchObject({ lowM: 100, highM: 103, axisTopM: 160 });
});

it('has no profile without altitudes', () => {
  const segments = [createSegment(0, 2)];
  expect(
    createProfile([{ route: createRoute([null, null, null]), segments }], segments),
  ).toBeNull();
});
