import { calculateLineLengthM, offsetPoint, projectPoint } from '@traccia/domain/geo';
import type { Recording, SessionStats, TrackPoint } from '@traccia/domain/tracking';
import type { LiftType, TrailMap } from '@traccia/domain/trailMaps';
import { planLaps, type Lap } from './planLaps';
import { createRandom, type Random } from './random';
import { addGpsNoise, RouteBuilder } from './RouteBuilder';

const DEFAULT_RUN_COUNT = 8;
const DEFAULT_BASE_ALTITUDE_M = 1500;
const LIFT_SPEED_MS: Record<LiftType, number> = { drag: 3, chair: 4.5, gondola: 5.5, cable: 8 };
const ACCELERATION_MS2 = 1.2;
const MIN_RUN_COUNT_FOR_LUNCH = 8;
const DRIVE_DISTANCE_M = 8000;

export interface SkiDayOptions {
  trailMap: TrailMap;
  startT: number;
  seed?: number;
  /** Each run follows one lift ride. Defaults to 8, or to as many as `verticalM` needs. */
  runCount?: number;
  maxSpeedKmh?: number;
  /** Altitudes are scaled so that the runs sum to this. */
  verticalM?: number;
  endsWithDrive?: boolean;
  /** Whole seconds between points. */
  intervalS?: number;
  /** Multiplies the GPS errors. 0 gives the exact route. */
  noiseScale?: number;
}

export interface SkiDay extends Recording {
  points: TrackPoint[];
  /** The true figures of the route, without the drive. */
  expected: Pick<SessionStats, 'distanceM' | 'verticalM' | 'liftCount' | 'runCount'>;
}

function sumDropM(laps: readonly Lap[]): number {
  return laps.reduce((sum, { dropM }) => sum + dropM, 0);
}

/** Accelerates, varies with the terrain, holds `peakSpeedMs` around mid-run and brakes. */
function createSpeedProfile(
  lengthM: number,
  peakSpeedMs: number,
  random: Random,
): (alongM: number) => number {
  const phase = random.nextBetween(0, 2 * Math.PI);
  const peakAlongM = lengthM * random.nextBetween(0.4, 0.6);
  return (alongM) => {
    const terrain = 0.55 + 0.17 * Math.sin(alongM / 95 + phase) + 0.08 * Math.sin(alongM / 31);
    const schuss = 1.5 - Math.abs(alongM - peakAlongM) / (8 * peakSpeedMs);
    const endDistanceM = Math.max(0, Math.min(alongM, lengthM - alongM));
    const limitMs = 1.5 + Math.sqrt(2 * ACCELERATION_MS2 * endDistanceM);
    return Math.min(limitMs, peakSpeedMs * Math.min(1, Math.max(terrain, schuss)));
  };
}

/** Parks, then drives away from the middle of the resort on level ground. */
function addDrive(route: RouteBuilder, { lifts }: TrailMap): void {
  const center = {
    lat: lifts.reduce((sum, lift) => sum + lift.topGeo.lat, 0) / lifts.length,
    lon: lifts.reduce((sum, lift) => sum + lift.topGeo.lon, 0) / lifts.length,
  };
  const { eastM, northM } = projectPoint(route.lastPoint, center);
  const scale = DRIVE_DISTANCE_M / Math.hypot(eastM, northM);
  const destination = offsetPoint(route.lastPoint, eastM * scale, northM * scale);
  route.wait(300).moveAlong([destination], { speedMs: 19 });
}

/** A recording of laps on the lifts and slopes of a trail map. Equal options give equal points. */
export function generateSkiDay(options: SkiDayOptions): SkiDay {
  const { trailMap, startT, seed = 1, verticalM, maxSpeedKmh = 58, intervalS = 1 } = options;
  const random = createRandom(seed);
  const laps = planLaps(trailMap, random, (plannedLaps) =>
    verticalM !== undefined && options.runCount === undefined
      ? sumDropM(plannedLaps) >= verticalM
      : plannedLaps.length >= (options.runCount ?? DEFAULT_RUN_COUNT),
  );
  const altitudeScale = verticalM === undefined ? 1 : verticalM / sumDropM(laps);
  const fastestLap = random.pickItem(laps);
  const { bottomGeo, bottomAltM } = laps[0]!.lift;
  const altM = bottomAltM ?? DEFAULT_BASE_ALTITUDE_M;
  const route = new RouteBuilder({ t: startT, ...bottomGeo, altM });

  laps.forEach((lap, index) => {
    const isLunch = laps.length >= MIN_RUN_COUNT_FOR_LUNCH && index === laps.length >> 1;
    const peakSpeedMs =
      (maxSpeedKmh / 3.6) * (lap === fastestLap ? 1 : random.nextBetween(0.7, 0.95));
    route
      .wait(random.nextBetween(40, 150))
      .moveAlong(lap.lift.geometry, {
        gainM: lap.gainM * altitudeScale,
        speedMs: LIFT_SPEED_MS[lap.lift.type],
      })
      .wait(isLunch ? random.nextBetween(1800, 3000) : random.nextBetween(40, 90))
      .moveAlong(lap.descent, {
        gainM: -lap.dropM * altitudeScale,
        speedMs: createSpeedProfile(calculateLineLengthM(lap.descent), peakSpeedMs, random),
      });
  });
  route.wait(40);
  const distanceM = Math.round(calculateLineLengthM(route.points));
  if (options.endsWithDrive) addDrive(route, trailMap);

  const points = addGpsNoise(route.points, seed, options.noiseScale).filter(
    (_, index) => index % intervalS === 0,
  );
  return {
    startT,
    endT: points.at(-1)!.t,
    points,
    pauses: [],
    trim: null,
    expected: {
      distanceM,
      verticalM: Math.round(sumDropM(laps) * altitudeScale),
      liftCount: laps.length,
      runCount: laps.length,
    },
  };
}
