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

function getLabels(lifts) {
  return Object.fromEntries(
    layOutLiftMarkers(lifts, BOUNDS, MAP_WIDTH).map(({ lift, label }) => [lift.id, label]),
  );
}

describe('layOutLiftMarkers', () => {
  it('keeps the longer of two lifts whose symbols overlap', () => {
    expect(getLabels([createLift('Short', 0, 500), createLift('Long', 100, 900)])).toEqual({
      Long: 'Long',
    });
  });

  it('omits a name that would cover another symbol', () => {
    expect(getLabels([createLift('Western lift', 0), createLift('East', 500)])).toEqual({
      'Western lift': null,
      East: 'East',
    });
  });

  it('omits a lift that is shorter than its symbol at this scale', () => {
    expect(getLabels([createLift('Carpet', 0, 100)])).toEqual({});
  });

  it("leaves the lift's type out of its label", () => {
    expect(getLabels([createLift('Seggiovia Tamai', 0)])).toEqual({ 'Seggiovia Tamai': 'Tamai' });
  });

  it('omits a lift outside the visible bounds', () => {
    expect(getLabels([createLift('Far', 3000)])).toEqual({});
  });
});
