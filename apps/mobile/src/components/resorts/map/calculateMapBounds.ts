import { sumBy } from '@traccia/domain/collections';
import { calculateBounds, calculateDistanceM, type GeoBounds } from '@traccia/domain/geo';
import type { Lift, Slope, TrailMap } from '@traccia/domain/trailMaps';

/** A phone shows slopes legibly up to about twice this distance across. */
const CORE_RADIUS_M = 3500;

export interface MapBounds {
  whole: GeoBounds;
  /** The part with the greatest length of slopes, where a wide area opens. */
  core: GeoBounds;
}

function calculateFeatureBounds(features: (Lift | Slope)[]): GeoBounds | null {
  return calculateBounds(features.flatMap(({ geometry }) => geometry));
}

function calculateTotalLengthM(slopes: Slope[]): number {
  return sumBy(slopes, ({ lengthM }) => lengthM);
}

/** Returns `null` for a map without lifts and slopes. */
export function calculateMapBounds({ lifts, slopes }: TrailMap): MapBounds | null {
  const whole = calculateFeatureBounds([...lifts, ...slopes]);
  if (!whole) return null;

  const [coreSlopes = []] = lifts
    .map(({ topGeo }) =>
      slopes.filter(({ geometry }) => calculateDistanceM(topGeo, geometry[0]!) <= CORE_RADIUS_M),
    )
    .sort((a, b) => calculateTotalLengthM(b) - calculateTotalLengthM(a));
  return { whole, core: calculateFeatureBounds(coreSlopes) ?? whole };
}
