import type { KeptPoints } from './KeptPoints';

/** The kept points within `windowMs` of one point, which only moves forward. */
export class SlidingWindow {
  /** At least the previous point, however old it is. */
  start: number;
  end: number;

  constructor(
    private readonly kept: KeptPoints,
    firstIndex: number,
    private readonly windowMs: number,
  ) {
    this.start = Math.max(0, kept.findWindowStart(firstIndex, windowMs));
    this.end = firstIndex;
  }

  moveTo(index: number): void {
    const { times, length } = this.kept;
    const t = times[index]!;
    while (this.start < index - 1 && times[this.start]! < t - this.windowMs) this.start++;
    while (this.end < length - 1 && times[this.end + 1]! <= t + this.windowMs) this.end++;
  }
}
