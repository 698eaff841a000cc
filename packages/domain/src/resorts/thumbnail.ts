import simplify from 'simplify-js';
import type { GeoPoint } from '../geo';
import type { Slope } from '../trailMaps';
import type { TrailThumbnail } from './schemas';

export const THUMBNAIL_SIZE = 100;
const PADDING = 10;
const TOLERANCE = 1;
const MAX_SLOPE_COUNT = 24;
const DRAWING_ORDER = [null, 'green', 'blue', 'red', 'black'] as const;

type ThumbnailSlope = Pick<Slope, 'difficulty' | 'lengthM' | 'geometry'>;
type Projection = (point: GeoPoint) => { x: number; y: number };

function createProjection(points: readonly GeoPoint[]): Projection {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const [minLat, maxLat] = [Math.min(...lats), Math.max(...lats)];
  const [minLon, maxLon] = [Math.min(...lons), Math.max(...lons)];
  const center = { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
  const lonRatio = Math.cos((center.lat * Math.PI) / 180);
  const span = Math.max(maxLat - minLat, (maxLon - minLon) * lonRatio, Number.EPSILON);
  const scale = (THUMBNAIL_SIZE - 2 * PADDING) / span;
  return ({ lat, lon }) => ({
    x: THUMBNAIL_SIZE / 2 + (lon - center.lon) * lonRatio * scale,
    y: THUMBNAIL_SIZE / 2 - (lat - center.lat) * scale,
  });
}

function createPath(geometry: readonly GeoPoint[], project: Projection): string {
  const points = simplify(geometry.map(project), TOLERANCE, true);
  return `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join(' ')}`;
}

/** Draws the longest slopes in a few hundred bytes, for the resort list. */
export function createTrailThumbnail(slopes: readonly ThumbnailSlope[]): TrailThumbnail {
  const longestSlopes = [...slopes].sort((a, b) => b.lengthM - a.lengthM).slice(0, MAX_SLOPE_COUNT);
  const project = createProjection(longestSlopes.flatMap(({ geometry }) => geometry));
  return DRAWING_ORDER.map((difficulty) => ({
    difficulty,
    path: longestSlopes
      .filter((slope) => slope.difficulty === difficulty)
      .map(({ geometry }) => createPath(geometry, project))
      .join(''),
  })).filter(({ path }) => path !== '');
}
