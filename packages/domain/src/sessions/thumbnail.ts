import simplify from 'simplify-js';
import type { GeoPoint } from '../geo';
import type { AnalyzedSession } from '../tracking';
import type { RouteThumbnail } from './schemas';

/** Detail smaller than this fraction of the route's extent is invisible in a thumbnail. */
const TOLERANCE_RATIO = 1 / 100;
const COORDINATE_SCALE = 1e5;

type RoutedSession = Pick<AnalyzedSession, 'route' | 'segments'>;

function splitRouteAtDrives({ route, segments }: RoutedSession): GeoPoint[][] {
  const drives = segments.filter((segment) => segment.type === 'vehicle');
  let path: GeoPoint[] = [];
  const paths = [path];
  for (const point of route) {
    if (!drives.some(({ startT, endT }) => startT <= point.t && point.t <= endT)) {
      path.push(point);
    } else if (path.length > 0) {
      path = [];
      paths.push(path);
    }
  }
  return paths.filter((points) => points.length >= 2);
}

function calculateExtentDeg(paths: GeoPoint[][]): number {
  let [minLat, maxLat, minLon, maxLon] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const path of paths) {
    for (const { lat, lon } of path) {
      minLat = Math.min(minLat, lat);
      maxLat = Math.max(maxLat, lat);
      minLon = Math.min(minLon, lon);
      maxLon = Math.max(maxLon, lon);
    }
  }
  return Math.max(maxLat - minLat, maxLon - minLon);
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Reduces a route to the outline that a journal row draws. Drives are left out. */
export function createRouteThumbnail(session: RoutedSession): RouteThumbnail {
  const paths = splitRouteAtDrives(session);
  const toleranceDeg = calculateExtentDeg(paths) * TOLERANCE_RATIO;
  return paths.map((path) =>
    simplify(
      path.map(({ lat, lon }) => ({ x: lon, y: lat })),
      toleranceDeg,
    ).map(({ x, y }) => ({ lat: roundCoordinate(y), lon: roundCoordinate(x) })),
  );
}
