import type { TimeRange } from './types';

/** The pauses of a session, added in the order of their starts. */
export class Pauses {
  /** In time order and without overlap. An open pause ends at `Infinity`. */
  private readonly ranges: TimeRange[] = [];
  /** The end of the pause that the open one overlaps and was merged with. */
  private mergedEndT = -Infinity;

  get isPaused(): boolean {
    return this.ranges.at(-1)?.endT === Infinity;
  }

  start(t: number): void {
    if (this.isPaused) return;
    const last = this.ranges.at(-1);
    if (last && t < last.endT) {
      this.mergedEndT = last.endT;
      last.endT = Infinity;
    } else {
      this.ranges.push({ startT: t, endT: Infinity });
    }
  }

  end(t: number): void {
    const last = this.ranges.at(-1);
    if (last && this.isPaused) last.endT = Math.max(t, last.startT, this.mergedEndT);
  }

  /** Whether a pause covers part of the time from `startT` to `endT`, its own ends excluded. */
  overlaps(startT: number, endT: number): boolean {
    let low = 0;
    let high = this.ranges.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const pause = this.ranges[middle]!;
      if (pause.endT <= startT) low = middle + 1;
      else if (pause.startT >= endT) high = middle;
      else return true;
    }
    return false;
  }

  /** The seconds of `range` that no pause covers. */
  calculateRecordingS({ startT, endT }: TimeRange): number {
    let recordingMs = endT - startT;
    for (const pause of this.ranges) {
      recordingMs -= Math.max(0, Math.min(pause.endT, endT) - Math.max(pause.startT, startT));
    }
    return Math.round(recordingMs / 1000);
  }
}
