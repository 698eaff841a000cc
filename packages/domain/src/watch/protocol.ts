import { z } from 'zod';

/**
 * The messages between the phone and a watch, each one JSON text. The Swift and Kotlin types mirror
 * these schemas, and the files in `fixtures/` are the contract between the three.
 */
export const WATCH_PROTOCOL_VERSION = 1;

/** Watch to phone. */
export const watchCommandSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  id: z.string().min(1),
  /** `refresh` only asks for snapshots. A watch repeats it while its screen is on. */
  type: z.enum(['start', 'pause', 'resume', 'stop', 'refresh']),
  /** Epoch milliseconds on the watch. */
  sentT: z.number(),
  /** The session on the watch's screen. Swift omits a field that is nil. */
  sessionId: z.string().nullish(),
});
export type WatchCommand = z.infer<typeof watchCommandSchema>;

const watchFigureSchema = z.object({ label: z.string(), value: z.string(), unit: z.string() });

/** Phone to watch. Every text is in the user's language and units. */
export const watchSnapshotSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  /** Grows with each snapshot, across launches too. */
  sequence: z.number().int(),
  status: z.enum(['idle', 'recording', 'paused', 'stopped']),
  sessionId: z.string().nullable(),
  /** The latest command other than `refresh` that the phone has handled. */
  commandId: z.string().nullable(),
  /** The watch adds the time since it received a snapshot whose status is `recording`. */
  elapsedS: z.number().int(),
  speed: watchFigureSchema,
  distance: watchFigureSchema,
  /** What the skier has to do on the phone. */
  notice: z.string().nullable(),
  labels: z.object({
    status: z.string(),
    duration: z.string(),
    start: z.string(),
    pause: z.string(),
    resume: z.string(),
    stop: z.string(),
    stopQuestion: z.string(),
    cancel: z.string(),
    stale: z.string(),
    unreachable: z.string(),
  }),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

/** Returns `null` for malformed text and for another protocol version. */
export function parseWatchCommand(text: string): WatchCommand | null {
  try {
    return watchCommandSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
