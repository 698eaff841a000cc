import { sumBy } from '@traccia/domain/collections';
import type { Recording, TimeRange, TrackPoint } from '@traccia/domain/tracking';
import { z } from 'zod';

const timeRangeSchema = z.object({ startT: z.number(), endT: z.number() });

const recordedPhotoSchema = z.object({
  id: z.string(),
  /** `null` for a photo taken before the first point. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  takenT: z.number(),
  /** Relative to the documents directory. */
  path: z.string(),
});

const stopSchema = z.object({
  endT: z.number(),
  reason: z.enum(['user', 'noMovement', 'pointLimit', 'recovered']),
});
export type StopReason = z.infer<typeof stopSchema>['reason'];

/** Everything about an unsaved session except its points. */
export const recordingHeaderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  startT: z.number(),
  /** Finished pauses and the gaps that a killed app left, in time order. */
  pauses: z.array(timeRangeSchema),
  /** The start of the current pause. */
  pausedT: z.number().nullable(),
  stop: stopSchema.nullable(),
  trim: timeRangeSchema.nullable(),
  photos: z.array(recordedPhotoSchema),
  hasMockLocation: z.boolean(),
  /** Added to the phone's time. It is 0 unless the clock was set back during the session. */
  clockOffsetMs: z.number(),
});
export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;

export type RecordingKey = Pick<RecordingHeader, 'id' | 'userId'>;

export function createHeader({ id, userId }: RecordingKey, startT: number): RecordingHeader {
  return {
    id,
    userId,
    startT,
    pauses: [],
    pausedT: null,
    stop: null,
    trim: null,
    photos: [],
    hasMockLocation: false,
    clockOffsetMs: 0,
  };
}

/** Converts the phone's time to the session's, which does not go back. */
export function getSessionTime(header: RecordingHeader | null | undefined, clockT: number): number {
  return clockT + (header?.clockOffsetMs ?? 0);
}

/** The pauses up to `endT`, the current one included. */
function getPausesUntil({ pauses, pausedT }: RecordingHeader, endT: number): TimeRange[] {
  return [...pauses, ...(pausedT === null ? [] : [{ startT: pausedT, endT }])]
    .map((pause) => ({ startT: pause.startT, endT: Math.min(pause.endT, endT) }))
    .filter((pause) => pause.endT > pause.startT);
}

export function isPausedAt({ pauses, pausedT }: RecordingHeader, t: number): boolean {
  if (pausedT !== null && t > pausedT) return true;
  return pauses.some((pause) => t > pause.startT && t < pause.endT);
}

/** The last moment at which the session is known to have been recording. */
export function getLastActiveT(
  { startT, pauses }: RecordingHeader,
  lastPoint?: TrackPoint | null,
): number {
  return Math.max(startT, lastPoint?.t ?? 0, pauses.at(-1)?.endT ?? 0);
}

/** The time spent recording up to `t`. */
export function getElapsedS(header: RecordingHeader, t: number): number {
  const endT = header.stop?.endT ?? t;
  const pausedMs = sumBy(getPausesUntil(header, endT), (pause) => pause.endT - pause.startT);
  return Math.max(0, Math.floor((endT - header.startT - pausedMs) / 1000));
}

export function createRecording(
  header: RecordingHeader,
  points: readonly TrackPoint[],
  endT: number,
): Recording {
  return {
    startT: header.startT,
    endT,
    points: points.filter((point) => point.t <= endT),
    pauses: getPausesUntil(header, endT),
    trim: header.trim,
  };
}
