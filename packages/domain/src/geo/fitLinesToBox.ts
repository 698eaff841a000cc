import { calculateBounds } from './bounds';
import type { GeoPoint } from './types';

export interface PlanePoint {
  x: number;
  y: number;
}

/** Projects `lines` north up and centred into a box of `width` by `height`, keeping their shape. */
export function fitLinesToBox(
  lines: readonly (readonly GeoPoint[])[],
  width: number,
  height: number,
): PlanePoint[][] {
  const bounds = calculateBounds(lines.flat());
  if (!bounds) return lines.map(() => []);

  const { minLat, minLon, maxLat, maxLon } = bounds;
  const centerLat = (minLat + maxLat) / 2;
  const centerLon = (minLon + maxLon) / 2;
  const lonScale = Math.cos((centerLat * Math.PI) / 180);
  const degreesPerUnit =
    Math.max(((maxLon - minLon) * lonScale) / width, (maxLat - minLat) / height) || 1;
  return lines.map((line) =>
    line.map(({ lat, lon }) => ({
      x: width / 2 + ((lon - centerLon) * lonScale) / degreesPerUnit,
      y: height / 2 - (lat - centerLat) / degreesPerUnit,
    })),
  );
}
