import type { TrailMap } from '../trailMaps';
import { findResortAtPosition, isPositionCurrent } from './positionRules';

const METERS_PER_DEGREE_OF_LATITUDE = 111_150;

function getLatitude(northM: number): number {
  return 46 + northM / METERS_PER_DEGREE_OF_LATITUDE;
}

/** One slope that runs east, `northM` north of latitude 46. */
function createTrailMap(resortId: string, northM: number): TrailMap {
  const lat = getLatitude(northM);
  return {
    resortId,
    resortName: resortId,
    timeZone: 'Europe/Rome',
    attribution: null,
    statusUpdatedAt: null,
    lifts: [],
    slopes: [
      {
        id: `${resortId}-slope`,
        name: null,
        lengthM: 1500,
        bottomAltM: null,
        topAltM: null,
        open: null,
        difficulty: 'red',
        geometry: [
          { lat, lon: 11 },
          { lat, lon: 11.02 },
        ],
      },
    ],
  };
}

describe('isPositionCurrent', () => {
  it.each([
    [30 * 60_000, true],
    [30 * 60_000 + 1, false],
  ])('at an age of %d ms is %s', (ageMs, expected) => {
    expect(isPositionCurrent(0, ageMs)).toBe(expected);
  });
});

describe('findResortAtPosition', () => {
  it.each([
    [55, 'south'],
    [65, null],
  ])('%d m beside the middle of a slope returns %s', (northM, expectedResortId) => {
    const position = { lat: getLatitude(northM), lon: 11.01 };

    expect(findResortAtPosition([createTrailMap('south', 0)], position)).toBe(expectedResortId);
  });

  it('returns the resort of the nearer slope', () => {
    const trailMaps = [createTrailMap('south', 0), createTrailMap('north', 50)];

    expect(findResortAtPosition(trailMaps, { lat: getLatitude(40), lon: 11.01 })).toBe('north');
  });
});
