import { createLift, createSlope, getPosition } from '@traccia/dev/testing/tracks';
import { createTrailIndex } from './TrailIndex';

const sharedLift = createLift('shared', [0, 0], [0, 1000]);
const trailIndex = createTrailIndex([
  { resortId: 'west', lifts: [sharedLift], slopes: [createSlope('near', [-200, 1000], [-200, 0])] },
  {
    resortId: 'east',
    lifts: [{ ...sharedLift }],
    slopes: [createSlope('far', [900, 1000], [900, 0])],
  },
]);

describe('createTrailIndex', () => {
  it('holds a lift that two resorts share once', () => {
    expect(trailIndex.lifts.matchLines(getPosition(0, 500))).toHaveLength(1);
  });

  it('lists both resorts of a shared lift', () => {
    expect(trailIndex.getResortIds(sharedLift)).toEqual(['east', 'west']);
  });

  it('measures the offset from a line and the distance along it', () => {
    const [match] = trailIndex.lifts.matchLines(getPosition(30, 400));

    expect(match).toMatchObject({ offsetM: expect.closeTo(30, 0), alongM: expect.closeTo(400, 0) });
  });

  it('finds the nearest slope', () => {
    expect(trailIndex.slopes.findNearest(getPosition(100, 500), 2000)).toMatchObject({
      feature: { id: 'near' },
      distanceM: expect.closeTo(300, 0),
    });
  });

  it('finds nothing outside the radius', () => {
    expect(trailIndex.slopes.findNearest(getPosition(100, 500), 250)).toBeNull();
  });

  it('finds the resort of the nearest feature', () => {
    expect(trailIndex.findNearestResortId(getPosition(-150, 500), 1000)).toBe('west');
  });

  it('finds nothing without a trail map', () => {
    expect(createTrailIndex([]).findNearestResortId(getPosition(0, 0), 1000)).toBeNull();
  });
});
