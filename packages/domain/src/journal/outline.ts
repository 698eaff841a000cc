import simplify from 'simplify-js';
import { z } from 'zod';
import { fitLinesToBox, geoPointSchema } from '../geo';
import { type AnalyzedSession, sliceRoute } from '../tracking';

/** The largest deviation of an outline from its route, as a fraction of the route's extent. */
const RELATIVE_TOLERANCE = 1 / 250;

/** One simplified line per run, for thumbnails and share cards. */
export const routeOutlineSchema = z.array(z.array(geoPointSchema));
export type RouteOutline = z.infer<typeof routeOutlineSchema>;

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
