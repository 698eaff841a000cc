import { createBoundsAround, offsetPoint } from '@traccia/domain/geo';
import { layOutLiftMarkers } from './layOutLiftMarkers';

const CENTER = { lat: 46.5, lon: 12 };
// 400 points show 4,000 m, so one point is 10 m.
const BOUNDS = createBoundsAround(CENTER, 2000);
const MAP_WIDTH = 400;

function createLift(name, eastM, lengthM = 1000) {
  const geometry = [
    offsetPoint(CENTER, eastM, -lengthM / 2),
    offsetPoint(CENTER, eastM, lengthM / 2),
  ];
  return { id: name, name, lengthM, geometry };
}

function getLabelFlags(lifts) {
  return Object.fromEntries(
    layOutLiftMarkers(lifts, BOUNDS, MAP_WIDTH).map(({ lift, hasLabel }) => [lift.id, hasLabel]),
  );
}

describe('layOutLiftMarkers', () => {
  it('keeps the longer of two lifts whose symbols overlap', () => {
    expect(getLabelFlags([createLift('Short', 0, 500), createLift('Long', 100, 900)])).toEqual({
      Long: true,
    });
  });

  it('omits a name that would cover another symbol', () => {
    expect(getLabelFlags([createLift('Western lift', 0), createLift('East', 500)])).toEqual({
      'Western lift': false,
      East: true,
    });
  });

  it('omits a lift outside the visible bounds', () => {
    expect(getLabelFlags([createLift('Far', 3000)])).toEqual({});
  });
});
