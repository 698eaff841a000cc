import { calculateDistanceM, offsetPoint, projectPoint, type GeoPoint } from '@traccia/domain/geo';
import type { Lift, Slope, TrailMap } from '@traccia/domain/trailMaps';
import type { Random } from './random';

const MAX_CONNECTION_DISTANCE_M = 100;
const MIN_LAP_VERTICAL_M = 100;
/** The gradient assumed where the map has no altitude. */
const DEFAULT_GRADIENT = 0.3;

/** One lift ride and the descent from its top to the bottom of the next lift. */
export interface Lap {
  lift: Lift;
  gainM: number;
  descent: GeoPoint[];
  dropM: number;
  nextLift: Lift;
}

function getVerticalM({ topAltM, bottomAltM, lengthM }: Lift | Slope): number {
  return topAltM === null || bottomAltM === null
    ? lengthM * DEFAULT_GRADIENT
    : topAltM - bottomAltM;
}

function isConnected(from: GeoPoint, to: GeoPoint): boolean {
  return calculateDistanceM(from, to) <= MAX_CONNECTION_DISTANCE_M;
}

/** An arc from the top of `lift` back to its bottom, for a lift that no slope serves. */
function drawDescent({ topGeo, bottomGeo }: Lift): GeoPoint[] {
  const { eastM, northM } = projectPoint(bottomGeo, topGeo);
  return Array.from({ length: 41 }, (_, index) => {
    const progress = index / 40;
    const side = 0.2 * Math.sin(Math.PI * progress) + 0.03 * Math.sin(6 * Math.PI * progress);
    return offsetPoint(topGeo, eastM * progress - northM * side, northM * progress + eastM * side);
  });
}

function findLaps(lift: Lift, lifts: readonly Lift[], slopes: readonly Slope[]): Lap[] {
  const gainM = getVerticalM(lift);
  const laps = slopes
    .filter((slope) => isConnected(lift.topGeo, slope.geometry[0]!))
    .flatMap((slope) =>
      lifts
        .filter((nextLift) => isConnected(slope.geometry.at(-1)!, nextLift.bottomGeo))
        .map((nextLift) => ({
          lift,
          gainM,
          descent: [...slope.geometry, nextLift.bottomGeo],
          dropM: getVerticalM(slope),
          nextLift,
        })),
    )
    .filter(({ dropM }) => dropM >= MIN_LAP_VERTICAL_M);
  return laps.length > 0
    ? laps
    : [{ lift, gainM, descent: drawDescent(lift), dropM: gainM, nextLift: lift }];
}

/** A random tour of `trailMap` that grows until `isComplete` accepts it. */
export function planLaps(
  trailMap: TrailMap,
  random: Random,
  isComplete: (laps: readonly Lap[]) => boolean,
): Lap[] {
  const lifts = trailMap.lifts.filter((lift) => getVerticalM(lift) >= MIN_LAP_VERTICAL_M);
  if (lifts.length === 0) {
    throw new RangeError(`Trail map ${trailMap.resortId} has no lift of ${MIN_LAP_VERTICAL_M} m`);
  }
  const laps: Lap[] = [];
  do {
    const lift = laps.at(-1)?.nextLift ?? random.pickItem(lifts);
    laps.push(random.pickItem(findLaps(lift, lifts, trailMap.slopes)));
  } while (!isComplete(laps));
  return laps;
}
