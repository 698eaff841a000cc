import { getMetersPerDegree } from '../../geo';
import type { TrackPoint } from '../types';
import { growColumn } from './columns';

/**
 * The points that passed the filter, with the columns that later stages scan for every point.
 * Typed arrays are several times faster to fill and to scan than an object per point.
 */
export class KeptPoints {
  readonly points: TrackPoint[] = [];
  times: Float64Array = new Float64Array(0);
  /** `NaN` where the altitude is unknown. */
  altitudesM: Float64Array = new Float64Array(0);
  /** Sums of the steps since the first point: eastward, northward and along the path. */
  private eastingsM: Float64Array = new Float64Array(0);
  private northingsM: Float64Array = new Float64Array(0);
  private pathLengthsM: Float64Array = new Float64Array(0);

  private scale = { lat: NaN, eastM: 0, northM: 0 };

  get length(): number {
    return this.points.length;
  }

  /** Makes room for `length` points. */
  reserve(length: number): void {
    this.times = growColumn(this.times, length);
    this.altitudesM = growColumn(this.altitudesM, length);
    this.eastingsM = growColumn(this.eastingsM, length);
    this.northingsM = growColumn(this.northingsM, length);
    this.pathLengthsM = growColumn(this.pathLengthsM, length);
  }

  addPoint(point: TrackPoint): void {
    const index = this.length;
    if (index === this.times.length) this.reserve(index + 1);
    this.points.push(point);
    this.times[index] = point.t;
    this.altitudesM[index] = point.altM ?? NaN;
    if (index === 0) return;

    const previous = this.points[index - 1]!;
    const scale = this.getScale(previous.lat);
    const eastM = (point.lon - previous.lon) * scale.eastM;
    const northM = (point.lat - previous.lat) * scale.northM;
    this.eastingsM[index] = this.eastingsM[index - 1]! + eastM;
    this.northingsM[index] = this.northingsM[index - 1]! + northM;
    this.pathLengthsM[index] = this.pathLengthsM[index - 1]! + this.getChordM(index - 1, index);
  }

  truncate(length: number): void {
    this.points.length = length;
  }

  getDurationMs(start: number, end: number): number {
    return this.times[end]! - this.times[start]!;
  }

  /** The straight distance between two points. */
  getChordM(start: number, end: number): number {
    const eastM = this.eastingsM[end]! - this.eastingsM[start]!;
    const northM = this.northingsM[end]! - this.northingsM[start]!;
    return Math.sqrt(eastM * eastM + northM * northM);
  }

  /** The distance between two points through every point between them. */
  getPathM(start: number, end: number): number {
    return this.pathLengthsM[end]! - this.pathLengthsM[start]!;
  }

  /** The earliest point within `windowMs` before `index`, and at least the previous point. */
  findWindowStart(index: number, windowMs: number): number {
    const startT = this.times[index]! - windowMs;
    let start = index - 1;
    while (start > 0 && this.times[start - 1]! >= startT) start--;
    return start;
  }

  /** The latest point within `windowMs` after `index`, which can be `index` itself. */
  findWindowEnd(index: number, windowMs: number): number {
    const endT = this.times[index]! + windowMs;
    let end = index;
    while (end < this.length - 1 && this.times[end + 1]! <= endT) end++;
    return end;
  }

  /** The length of a degree, looked up again only when the latitude changes by a hundredth. */
  private getScale(lat: number): { eastM: number; northM: number } {
    const roundedLat = Math.round(lat * 100) / 100;
    if (roundedLat !== this.scale.lat)
      this.scale = { lat: roundedLat, ...getMetersPerDegree(roundedLat) };
    return this.scale;
  }
}
