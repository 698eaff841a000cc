import type { TrackPoint } from '@traccia/domain/tracking';
import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { convertToSeaLevel } from './geoid';

export interface LocationSource {
  os: 'ios' | 'android';
  /** What the source measures its altitudes from. */
  altitudeDatum: 'ellipsoid' | 'seaLevel';
}

/** Android reports an unknown altitude as 0, and iOS as a negative `altitudeAccuracy`. */
function readAltitude(coords: LocationObjectCoords, source: LocationSource): number | null {
  const { altitude, altitudeAccuracy, latitude, longitude } = coords;
  if (!altitude || (altitudeAccuracy !== null && altitudeAccuracy < 0)) return null;
  return source.altitudeDatum === 'seaLevel'
    ? altitude
    : convertToSeaLevel({ lat: latitude, lon: longitude }, altitude);
}

/**
 * iOS reports an unknown speed as -1. Android reports it as 0, like a standstill, so a 0 becomes
 * `null` there and the analyzer derives the speed from the displacement.
 */
function readSpeed({ speed }: LocationObjectCoords, source: LocationSource): number | null {
  if (speed === null || speed < 0) return null;
  return speed === 0 && source.os === 'android' ? null : speed;
}

/** iOS marks an invalid coordinate with a negative `accuracy`. */
export function hasValidCoordinate({ coords }: LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

export function mapToTrackPoint(location: LocationObject, source: LocationSource): TrackPoint {
  const { coords, timestamp } = location;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: readAltitude(coords, source),
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy || null,
    speedMs: readSpeed(coords, source),
  };
}
