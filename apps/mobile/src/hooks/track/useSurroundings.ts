import { useIsFocused } from '@react-navigation/native';
import { calculateDistanceM, type GeoPoint } from '@traccia/domain/geo';
import type { Resort } from '@traccia/domain/resorts';
import type { TrackPoint } from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { resortListResource } from '../../services/resorts/resources';
import { useCurrentPosition } from '../useCurrentPosition';
import { usePublicResource } from '../usePublicResource';
import { useNearbyTrailMaps } from './useNearbyTrailMaps';

/** A resort beyond a day trip says nothing about where the skier is. */
const MAX_RESORT_DISTANCE_M = 200_000;

export interface NearestResort {
  resort: Resort;
  /** To the edge of its slopes, and 0 among them. */
  distanceM: number;
}

interface Surroundings {
  hasAccess: boolean;
  position: TrackPoint | null;
  nearest: NearestResort | null;
  trailMaps: readonly TrailMap[];
}

function calculateResortDistanceM(position: GeoPoint, resort: Resort): number {
  const { bounds } = resort;
  if (!bounds) return calculateDistanceM(position, resort);
  return calculateDistanceM(position, {
    lat: Math.min(Math.max(position.lat, bounds.minLat), bounds.maxLat),
    lon: Math.min(Math.max(position.lon, bounds.minLon), bounds.maxLon),
  });
}

function findNearestResort(position: GeoPoint, resorts: readonly Resort[]): NearestResort | null {
  const candidates = resorts.map((resort) => ({
    resort,
    distanceM: calculateResortDistanceM(position, resort),
  }));
  const [nearest] = candidates.sort((a, b) => a.distanceM - b.distanceM);
  return nearest && nearest.distanceM <= MAX_RESORT_DISTANCE_M ? nearest : null;
}

/** Where the skier is before Start. It uses GPS only while the screen is visible, and never prompts. */
export function useSurroundings(): Surroundings {
  const { position, hasAccess } = useCurrentPosition(useIsFocused());
  const resorts = usePublicResource(resortListResource).copy?.value ?? [];
  return {
    hasAccess,
    position,
    nearest: position && findNearestResort(position, resorts),
    trailMaps: useNearbyTrailMaps(position),
  };
}
