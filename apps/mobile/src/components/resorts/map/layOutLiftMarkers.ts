import {
  getPointAlongLine,
  projectPoint,
  type GeoBounds,
  type GeoPoint,
} from '@traccia/domain/geo';
import type { Lift } from '@traccia/domain/trailMaps';

/** The room that a marker takes, in points. */
const SYMBOL_SPACING = 26;
export const LABELED_MARKER_WIDTH = 112;
const CHARACTER_WIDTH = 6.5;
/** The symbol already gives the lift's type. */
const LIFT_TYPE_PREFIX =
  /^(seggiovia|cabinovia|telecabina|funivia|funifor|sciovia|skilift|tappeto) (?=\S{3})/i;

export interface LiftMarkerLayout {
  lift: Lift;
  point: GeoPoint;
  label: string | null;
}

interface Box {
  x: number;
  y: number;
  width: number;
}

function areOverlapping(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && Math.abs(a.y - b.y) < SYMBOL_SPACING;
}

/**
 * Chooses the markers that fit on the visible map without overlap. Longer lifts come first, and a
 * name is added only where it covers no other marker.
 */
export function layOutLiftMarkers(
  lifts: readonly Lift[],
  visibleBounds: GeoBounds,
  mapWidth: number,
): LiftMarkerLayout[] {
  const southWest = { lat: visibleBounds.minLat, lon: visibleBounds.minLon };
  const extent = projectPoint({ lat: visibleBounds.maxLat, lon: visibleBounds.maxLon }, southWest);
  const pointsPerM = mapWidth / extent.eastM;
  const markers: (LiftMarkerLayout & Box)[] = [];

  for (const lift of [...lifts].sort((a, b) => b.lengthM - a.lengthM)) {
    // A symbol would hide a lift that is drawn shorter than itself.
    if (lift.lengthM * pointsPerM < SYMBOL_SPACING) break;
    const point = getPointAlongLine(lift.geometry, lift.lengthM / 2);
    const { eastM, northM } = projectPoint(point, southWest);
    const isVisible = eastM >= 0 && eastM <= extent.eastM && northM >= 0 && northM <= extent.northM;
    const box = { x: eastM * pointsPerM, y: northM * pointsPerM, width: SYMBOL_SPACING };
    if (isVisible && !markers.some((marker) => areOverlapping(marker, box))) {
      markers.push({ lift, point, label: null, ...box });
    }
  }

  for (const marker of markers) {
    const label = marker.lift.name?.replace(LIFT_TYPE_PREFIX, '');
    if (label === undefined) continue;
    const width = Math.min(SYMBOL_SPACING + label.length * CHARACTER_WIDTH, LABELED_MARKER_WIDTH);
    const isCovering = markers.some(
      (other) => other !== marker && areOverlapping(other, { ...marker, width }),
    );
    if (!isCovering && marker.x + width <= mapWidth + SYMBOL_SPACING / 2)
      Object.assign(marker, { label, width });
  }
  return markers;
}
