import {
  calculateDistanceM,
  calculateLineLengthM,
  getPointAlongLine,
  offsetPoint,
  type GeoPoint,
} from '@traccia/domain/geo';
import { roundTrackPoint, type TrackPoint } from '@traccia/domain/tracking';
import { createRandom } from './random';

/** A remainder this short is rounding error, and takes no second of its own. */
const ARRIVAL_TOLERANCE_M = 0.3;

interface Movement {
  gainM?: number;
  /** A constant speed, or the speed at each distance along the line. */
  speedMs: number | ((alongM: number) => number);
}

/** Builds an exact route, one point per second, from stops and movements. */
export class RouteBuilder {
  readonly points: TrackPoint[];

  constructor(start: GeoPoint & { t: number; altM: number }) {
    const { t, lat, lon, altM } = start;
    this.points = [{ t, lat, lon, altM, accuracyM: 4, speedMs: 0 }];
  }

  get lastPoint(): TrackPoint {
    return this.points.at(-1)!;
  }

  wait(durationS: number): this {
    for (let second = 0; second < durationS; second++) this.addPoint({ speedMs: 0 });
    return this;
  }

  /** Moves from the last point through the points of `line`. */
  moveAlong(line: readonly GeoPoint[], { gainM = 0, speedMs }: Movement): this {
    const start = this.lastPoint;
    const path = [start, ...line];
    const lengthM = calculateLineLengthM(path);
    let alongM = 0;
    while (lengthM - alongM > ARRIVAL_TOLERANCE_M) {
      const plannedStepM = typeof speedMs === 'number' ? speedMs : speedMs(alongM);
      const stepM = Math.min(plannedStepM, lengthM - alongM);
      alongM = lengthM - alongM - stepM > ARRIVAL_TOLERANCE_M ? alongM + stepM : lengthM;
      const { lat, lon } = getPointAlongLine(path, alongM);
      this.addPoint({ lat, lon, altM: start.altM! + gainM * (alongM / lengthM), speedMs: stepM });
    }
    return this;
  }

  moveBy(eastM: number, northM: number, movement: Movement): this {
    return this.moveAlong([offsetPoint(this.lastPoint, eastM, northM)], movement);
  }

  private addPoint(changes: Partial<TrackPoint>): void {
    this.points.push({ ...this.lastPoint, t: this.lastPoint.t + 1000, ...changes });
  }
}

/** The share of the GPS error that remains after one second. The error wanders; it does not jitter. */
const ERROR_PERSISTENCE = 0.98;
const POSITION_ERROR_M = 2;
const ALTITUDE_ERROR_M = 1;
const SPEED_ERROR_MS = 0.15;

/** Adds a phone's errors to `points`, times `scale`. No speed exceeds the route's true maximum. */
export function addGpsNoise(points: readonly TrackPoint[], seed: number, scale = 1): TrackPoint[] {
  const random = createRandom(seed);
  const maxSpeedMs = points.reduce((max, { speedMs }) => Math.max(max, speedMs ?? 0), 0);
  const advanceError = (error: number): number =>
    error * ERROR_PERSISTENCE + random.nextNormal(scale * Math.sqrt(1 - ERROR_PERSISTENCE ** 2));
  let [east, north, up] = [0, 0, 0];
  return points.map((point) => {
    [east, north, up] = [advanceError(east), advanceError(north), advanceError(up)];
    const position = offsetPoint(point, east * POSITION_ERROR_M, north * POSITION_ERROR_M);
    const speedMs = Math.abs(point.speedMs! + random.nextNormal(scale * SPEED_ERROR_MS));
    return roundTrackPoint({
      t: point.t,
      ...position,
      altM: point.altM! + up * ALTITUDE_ERROR_M,
      accuracyM: point.accuracyM! + calculateDistanceM(point, position) / 2,
      speedMs: point.speedMs === maxSpeedMs ? maxSpeedMs : Math.min(maxSpeedMs, speedMs),
    });
  });
}
