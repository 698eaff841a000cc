import simplify from 'simplify-js';
import { fitLinesToBox, type PlanePoint } from '../geo';
import type { Slope } from '../trailMaps';
import type { TrailThumbnail } from './schemas';

export const THUMBNAIL_SIZE = 100;
const PADDING = 10;
const DRAWING_SIZE = THUMBNAIL_SIZE - 2 * PADDING;
const TOLERANCE = 1;
const MAX_SLOPE_COUNT = 24;
const DRAWING_ORDER = [null, 'green', 'blue', 'red', 'black'] as const;

type ThumbnailSlope = Pick<Slope, 'difficulty' | 'lengthM' | 'geometry'>;

function createPath(line: PlanePoint[]): string {
  const points = simplify(line, TOLERANCE, true);
  return `M${points.map(({ x, y }) => `${Math.round(x + PADDING)} ${Math.round(y + PADDING)}`).join(' ')}`;
}

/** Draws the longest slopes in a few hundred bytes, for the resort list. */
export function createTrailThumbnail(slopes: readonly ThumbnailSlope[]): TrailThumbnail {
  const longestSlopes = [...slopes].sort((a, b) => b.lengthM - a.lengthM).slice(0, MAX_SLOPE_COUNT);
  const geometries = longestSlopes.map(({ geometry }) => geometry);
  const paths = fitLinesToBox(geometries, DRAWING_SIZE, DRAWING_SIZE).map(createPath);

  return DRAWING_ORDER.map((difficulty) => ({
    difficulty,
    path: paths.filter((_, index) => longestSlopes[index]!.difficulty === difficulty).join(''),
  })).filter(({ path }) => path !== '');
}
