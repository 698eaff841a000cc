import type { TimeRange } from './types';

/** Whether a pause covers part of the time from `startT` to `endT`, its own ends excluded. */
export function overlapsPause(startT: number, endT: number, pauses: readonly TimeRange[]): boolean {
  for (const pause of pauses) {
    if (pause.startT < endT && pause.endT > startT) return true;
  }
  return false;
}

/** The seconds of `range` that no pause covers. `pauses` are in time order. */
export function calculateRecordingS(range: TimeRange, pauses: readonly TimeRange[]): number {
  let recordingMs = 0;
  let startT = range.startT;
  for (const pause of pauses) {
    recordingMs += Math.max(0, Math.min(pause.startT, range.endT) - startT);
    startT = Math.max(startT, pause.endT);
  }
  return Math.round((recordingMs + Math.max(0, range.endT - startT)) / 1000);
}
