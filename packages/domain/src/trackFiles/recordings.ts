import type { Recording } from '../tracking';
import type { TrackFile } from './trackFile';

/** A longer gap between two points is a night. */
const MAX_GAP_MS = 6 * 3_600_000;

/** A recording from the first point of a file to its last. */
export function createRecording({ points, pauses }: TrackFile): Recording {
  const startT = points[0]!.t;
  const endT = points.at(-1)!.t;
  const clippedPauses = pauses
    .map((pause) => ({ startT: Math.max(pause.startT, startT), endT: Math.min(pause.endT, endT) }))
    .filter((pause) => pause.startT < pause.endT);
  return { startT, endT, points, pauses: clippedPauses, trim: null };
}

/** One recording for each day of a file that can hold a whole holiday. */
export function splitIntoRecordings({ points, pauses }: TrackFile): Recording[] {
  const recordings: Recording[] = [];
  let start = 0;
  for (let end = 1; end <= points.length; end++) {
    if (end < points.length && points[end]!.t - points[end - 1]!.t <= MAX_GAP_MS) continue;
    recordings.push(createRecording({ points: points.slice(start, end), pauses }));
    start = end;
  }
  return recordings;
}
