import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import type { MapPadding } from '@traccia/mobile/src/platform/map';
import { type ZoomTransform, zoomIdentity } from 'd3-zoom';

export type Position = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

/** Pixels per projected metre. */
export const SCALE_EXTENT: [min: number, max: number] = [0.0001, 3];

const MAX_FIT_SCALE = 0.8;
const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator metres, with y growing southwards as on a screen. */
export function projectPoint({ lat, lon }: GeoPoint): Position {
  return [
    EARTH_RADIUS_M * lon * RADIANS_PER_DEGREE,
    -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  ];
}

function unprojectPosition([x, y]: Position): GeoPoint {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

/** The transform that shows `position` at `scale` in the middle of the unpadded area. */
export function centerPosition(
  [x, y]: Position,
  scale: number,
  size: Size,
  padding: MapPadding,
): ZoomTransform {
  return zoomIdentity
    .translate(
      (size.width + padding.left - padding.right) / 2,
      (size.height + padding.top - padding.bottom) / 2,
    )
    .scale(scale)
    .translate(-x, -y);
}

export function fitBounds(bounds: GeoBounds, size: Size, padding: MapPadding): ZoomTransform {
  const [left, top] = projectPoint({ lat: bounds.maxLat, lon: bounds.minLon });
  const [right, bottom] = projectPoint({ lat: bounds.minLat, lon: bounds.maxLon });
  const scale = Math.min(
    Math.max(size.width - padding.left - padding.right, 1) / (right - left),
    Math.max(size.height - padding.top - padding.bottom, 1) / (bottom - top),
    MAX_FIT_SCALE,
  );
  return centerPosition([(left + right) / 2, (top + bottom) / 2], scale, size, padding);
}

export function getVisibleBounds(transform: ZoomTransform, size: Size): GeoBounds {
  const northWest = unprojectPosition(transform.invert([0, 0]));
  const southEast = unprojectPosition(transform.invert([size.width, size.height]));
  return {
    minLat: southEast.lat,
    minLon: northWest.lon,
    maxLat: northWest.lat,
    maxLon: southEast.lon,
  };
}
