import type { Pauses } from '../Pauses';
import type { RoutePoint } from '../types';
import { smoothAltitude } from './altitude';
import { growColumn } from './columns';
import type { KeptPoints } from './KeptPoints';
import {
  DRIFT_WINDOW_MS,
  estimateSpeedMs,
  isNoise,
  MAX_POINT_INTERVAL_MS,
  MIN_MOVING_SPEED_MS,
} from './motion';
import { exceedsJumpSpeed } from './PointFilter';
import { SlidingWindow } from './SlidingWindow';

/** A sample depends on the points up to this long after it: no window is wider. */
export const LOOKAHEAD_MS = MAX_POINT_INTERVAL_MS;

/** The longest step that a run or a ride can span: across a pause, a jump and any other gap. */
const MAX_PAUSE_STEP_M = 100;
const MAX_JUMP_STEP_M = 1000;
const MAX_STEP_M = 6000;
const MIN_MOVING_SPEED_KMH = MIN_MOVING_SPEED_MS * 3.6;

/** No speed is held across a `gap`. The route across a `break` is unknown: no run or ride spans it. */
type StepKind = 'continuous' | 'gap' | 'break';

/** Stage 2: the measurements of each kept point and of the step that ends at it, as columns. */
export class Samples {
  /** Smoothed, and `NaN` until the first known altitude. */
  altitudesM: Float64Array = new Float64Array(0);
  speedsKmh: Float64Array = new Float64Array(0);
  totalDistancesM: Float64Array = new Float64Array(0);
  totalMovingTimesS: Float64Array = new Float64Array(0);
  readonly stepKinds: StepKind[] = [];

  constructor(readonly kept: KeptPoints) {}

  get length(): number {
    return this.stepKinds.length;
  }

  /** Measures the kept points from `start` on, replacing any earlier results for them. */
  measureFrom(start: number, pauses: Pauses): void {
    const { length } = this.kept;
    this.altitudesM = growColumn(this.altitudesM, length);
    this.speedsKmh = growColumn(this.speedsKmh, length);
    this.totalDistancesM = growColumn(this.totalDistancesM, length);
    this.totalMovingTimesS = growColumn(this.totalMovingTimesS, length);
    this.stepKinds.length = start;
    const driftWindow = new SlidingWindow(this.kept, start, DRIFT_WINDOW_MS);
    for (let index = start; index < length; index++) {
      const altM = smoothAltitude(this.kept, index);
      this.altitudesM[index] = Number.isNaN(altM) && index > 0 ? this.altitudesM[index - 1]! : altM;
      this.measureStep(index, pauses, driftWindow);
    }
  }

  /** The highest speed that 3 consecutive points reach, the last of them from `start` to `end`. */
  findMaxHeldSpeedKmh(start: number, end: number): number {
    const { speedsKmh, stepKinds } = this;
    let maxSpeedKmh = 0;
    for (let index = start; index <= end; index++) {
      if (stepKinds[index] !== 'continuous' || stepKinds[index - 1] !== 'continuous') continue;
      const speedKmh = Math.min(speedsKmh[index]!, speedsKmh[index - 1]!, speedsKmh[index - 2]!);
      maxSpeedKmh = Math.max(maxSpeedKmh, speedKmh);
    }
    return maxSpeedKmh;
  }

  /** The time of the last point at rest from `start` to before `end`, or of `start` without one. */
  findDepartureTime(start: number, end: number): number {
    let index = end - 1;
    while (index > start && this.speedsKmh[index]! >= MIN_MOVING_SPEED_KMH) index--;
    return this.kept.times[index]!;
  }

  /** The time of the first point at rest from after `start` to `end`, or of `end` without one. */
  findArrivalTime(start: number, end: number): number {
    let index = start + 1;
    while (index < end && this.speedsKmh[index]! >= MIN_MOVING_SPEED_KMH) index++;
    return this.kept.times[index]!;
  }

  createRoute(): RoutePoint[] {
    return this.kept.points.map(({ t, lat, lon }, index) => {
      const altM = this.altitudesM[index]!;
      return {
        t,
        lat,
        lon,
        altM: Number.isNaN(altM) ? null : altM,
        speedKmh: this.speedsKmh[index]!,
      };
    });
  }

  private measureStep(index: number, pauses: Pauses, driftWindow: SlidingWindow): void {
    if (index === 0) return this.addStep('gap', 0, 0, 0);
    const { kept } = this;
    const stepM = kept.getPathM(index - 1, index);
    const stepMs = kept.getDurationMs(index - 1, index);
    if (pauses.overlaps(kept.times[index - 1]!, kept.times[index]!)) {
      return this.addStep(stepM > MAX_PAUSE_STEP_M ? 'break' : 'gap', 0, 0, 0);
    }
    if (exceedsJumpSpeed(stepM, stepMs) || stepM > MAX_STEP_M) {
      return this.addStep(stepM > MAX_JUMP_STEP_M ? 'break' : 'gap', 0, 0, 0);
    }
    const kind = stepMs > MAX_POINT_INTERVAL_MS ? 'gap' : 'continuous';
    if (isNoise(kept, index, driftWindow)) return this.addStep(kind, 0, 0, 0);
    const speedMs = kind === 'gap' ? (stepM * 1000) / stepMs : estimateSpeedMs(kept, index);
    this.addStep(kind, speedMs, stepM, speedMs >= MIN_MOVING_SPEED_MS ? stepMs / 1000 : 0);
  }

  private addStep(kind: StepKind, speedMs: number, distanceM: number, movingS: number): void {
    const index = this.length;
    this.stepKinds.push(kind);
    this.speedsKmh[index] = speedMs * 3.6;
    if (index === 0) return;
    this.totalDistancesM[index] = this.totalDistancesM[index - 1]! + distanceM;
    this.totalMovingTimesS[index] = this.totalMovingTimesS[index - 1]! + movingS;
  }
}
