import type { GeoPoint } from '../../geo';
import type { Lift, Slope, TrailMap } from '../../trailMaps';
import { LineIndex } from './LineIndex';

/** The lifts and slopes of several resorts. Building it is cheap, and it can be reused. */
export interface TrailIndex {
  lifts: LineIndex<Lift>;
  slopes: LineIndex<Slope>;
  /** The resorts that list `feature`, ordered by id. */
  getResortIds(feature: Lift | Slope): readonly string[];
  /** The resort of the lift or slope nearest to `point`, or `null` without one in `radiusM`. */
  findNearestResortId(point: GeoPoint, radiusM: number): string | null;
}

function deduplicateById<Feature extends { id: string }>(features: Feature[]): Feature[] {
  const featuresById = new Map(features.map((feature) => [feature.id, feature]));
  return [...featuresById.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** The order of `trailMaps` has no effect on any result. */
export function createTrailIndex(
  trailMaps: readonly Pick<TrailMap, 'resortId' | 'lifts' | 'slopes'>[],
): TrailIndex {
  const resortIdsByFeatureId = new Map<string, string[]>();
  for (const { resortId, lifts, slopes } of trailMaps) {
    for (const { id } of [...lifts, ...slopes]) {
      resortIdsByFeatureId.set(id, [...(resortIdsByFeatureId.get(id) ?? []), resortId].sort());
    }
  }
  const lifts = new LineIndex(deduplicateById(trailMaps.flatMap((trailMap) => trailMap.lifts)));
  const slopes = new LineIndex(deduplicateById(trailMaps.flatMap((trailMap) => trailMap.slopes)));

  function getResortIds(feature: Lift | Slope): readonly string[] {
    return resortIdsByFeatureId.get(feature.id) ?? [];
  }

  function findNearestResortId(point: GeoPoint, radiusM: number): string | null {
    const lift = lifts.findNearest(point, radiusM);
    const nearest = slopes.findNearest(point, lift?.distanceM ?? radiusM) ?? lift;
    return nearest ? getResortIds(nearest.feature)[0]! : null;
  }

  return { lifts, slopes, getResortIds, findNearestResortId };
}
