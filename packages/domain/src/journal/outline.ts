import simplify from 'simplify-js';
import { z } from 'zod';
import { geoPointSchema, type GeoPoint } from '../geo';
import { type AnalyzedSession, sliceRoute } from '../tracking';

/** The largest deviation of an outline from its route, as a fraction of the route's extent. */
const RELATIVE_TOLERANCE = 1 / 250;

/** One simplified line per run, for thumbnails and share cards. */
export const routeOutlineSchema = z.array(z.array(geoPointSchema));
export type RouteOutline = z.infer<typeof routeOutlineSchema>;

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
  let [minLat, minLon, maxLat, maxLon] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of lines.flat()) {
    minLat = Math.min(minLat, lat);
    maxLat = Math.max(maxLat, lat);
    minLon = Math.min(minLon, lon);
    maxLon = Math.max(maxLon, lon);
  }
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

/** Holds runs only, so that a shared picture never reveals a drive or a walk to the hotel. */
export function createRouteOutline({
  route,
  segments,
}: Pick<AnalyzedSession, 'route' | 'segments'>): RouteOutline {
  const lines = segments
    .filter((segment) => segment.type === 'run')
    .map((run) => sliceRoute(route, run))
    .filter((line) => line.length >= 2);
  return fitLinesToBox(lines, 1, 1).map((projectedLine, lineIndex) => {
    const keptPoints = new Set(simplify(projectedLine, RELATIVE_TOLERANCE));
    return lines[lineIndex]!.filter((_, index) => keptPoints.has(projectedLine[index]!)).map(
      ({ lat, lon }) => ({ lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) }),
    );
  });
}
