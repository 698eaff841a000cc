import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { hasValidCoordinate, mapToTrackPoint, type LocationSource } from './locationMapper';

const IOS: LocationSource = { os: 'ios', altitudeDatum: 'seaLevel' };
const ANDROID: LocationSource = { os: 'android', altitudeDatum: 'ellipsoid' };

function createLocation(coords: Partial<LocationObjectCoords> = {}): LocationObject {
  return {
    timestamp: 1000.4,
    coords: {
      latitude: 46.5,
      longitude: 12.9,
      altitude: 1750,
      accuracy: 5,
      altitudeAccuracy: 8,
      heading: 90,
      speed: 12,
      ...coords,
    },
  };
}

it('maps a complete location', () => {
  expect(mapToTrackPoint(createLocation(), IOS)).toEqual({
    t: 1000,
    lat: 46.5,
    lon: 12.9,
    altM: 1750,
    accuracyM: 5,
    speedMs: 12,
  });
});

it.each([
  { source: IOS, speed: -1, expectedSpeedMs: null },
  { source: IOS, speed: 0, expectedSpeedMs: 0 },
  { source: ANDROID, speed: 0, expectedSpeedMs: null },
])('maps speed $speed on $source.os to $expectedSpeedMs', ({ source, speed, expectedSpeedMs }) => {
  expect(mapToTrackPoint(createLocation({ speed }), source).speedMs).toBe(expectedSpeedMs);
});

it.each([{ altitude: 0 }, { altitudeAccuracy: -1 }])('maps %j to an unknown altitude', (coords) => {
  expect(mapToTrackPoint(createLocation(coords), ANDROID).altM).toBeNull();
});

it('maps accuracy 0 to an unknown accuracy', () => {
  expect(mapToTrackPoint(createLocation({ accuracy: 0 }), ANDROID).accuracyM).toBeNull();
});

it('lowers an ellipsoid height by about 50 m in the Alps', () => {
  expect(mapToTrackPoint(createLocation({ altitude: 1750 }), ANDROID).altM).toBeCloseTo(1700, -1);
});

it('raises an ellipsoid height in British Columbia, where sea level is below the ellipsoid', () => {
  const location = createLocation({ latitude: 49.38, longitude: -123.08, altitude: 1000 });
  expect(mapToTrackPoint(location, ANDROID).altM).toBeGreaterThan(1010);
});

it('treats a negative accuracy as an invalid coordinate', () => {
  expect(hasValidCoordinate(createLocation({ accuracy: -1 }))).toBe(false);
});
