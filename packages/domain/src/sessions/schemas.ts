import { z } from 'zod';
import { geoPointSchema } from '../geo';
import { routeOutlineSchema } from '../journal/outline';
import { instantSchema, timeZoneSchema } from '../time';
import { sessionAnalysisSchema } from './analysisSchemas';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTOS_PER_SESSION = 200;
const MAX_PAUSE_COUNT = 1000;
/** The largest PostgreSQL integer. */
const MAX_CURSOR = 2 ** 31 - 1;

const timeRangeSchema = z
  .object({ startT: z.number().nonnegative(), endT: z.number().nonnegative() })
  .refine(({ startT, endT }) => startT <= endT, 'Expected startT <= endT');

export const sessionSourceSchema = z.enum(['recorded', 'imported']);
export type SessionSource = z.infer<typeof sessionSourceSchema>;

/** Why a session earns no pins and neither sets nor answers a challenge. */
export const ineligibleReasonSchema = z.enum([
  'imported',
  'mock_location',
  'suspect',
  'future',
  'overlap',
]);
export type IneligibleReason = z.infer<typeof ineligibleReasonSchema>;

const recordingShape = {
  /** The untrimmed start and end of the recording. */
  startedAt: instantSchema,
  endedAt: instantSchema,
  pauses: z.array(timeRangeSchema).max(MAX_PAUSE_COUNT),
  trim: timeRangeSchema.nullable(),
  source: sessionSourceSchema,
  hasMockLocations: z.boolean(),
};

/** `PUT /sessions/:id`, which responds with the `SyncedSession`. */
export const sessionUploadSchema = z
  .object({
    ...recordingShape,
    /** The encoded track in base64. */
    track: z.string(),
    /** An IANA name. It decides the local date of a session without a resort. */
    deviceTimeZone: timeZoneSchema,
  })
  .refine(({ startedAt, endedAt }) => Date.parse(startedAt) <= Date.parse(endedAt), {
    path: ['endedAt'],
    error: 'Expected startedAt <= endedAt',
  })
  .refine(
    ({ startedAt, endedAt, trim }) =>
      !trim || (trim.startT <= Date.parse(endedAt) && trim.endT >= Date.parse(startedAt)),
    { path: ['trim'], error: 'Expected a range that overlaps startedAt to endedAt' },
  );
export type SessionUpload = z.infer<typeof sessionUploadSchema>;

/** The response of `PUT /photos/:id`. `GET /photos/:id` returns the JPEG. */
export const photoSchema = z.object({
  id: z.uuid(),
  sessionId: z.uuid(),
  /** `null` for a photo taken before the first point. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  takenAt: z.iso.datetime(),
  remoteKey: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

const decimalTextSchema = z.string().trim().min(1).transform(Number);

/** The text fields of the multipart `PUT /photos/:id`. The image is the part named `file`. */
export const photoFieldsSchema = z
  .object({
    /** In lowercase, like an id in a path, since it names the directory of the file. */
    sessionId: z.uuid().toLowerCase(),
    lat: decimalTextSchema.pipe(geoPointSchema.shape.lat).optional(),
    lon: decimalTextSchema.pipe(geoPointSchema.shape.lon).optional(),
    takenAt: instantSchema,
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'Expected both lat and lon, or neither',
  });
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

/** A session as the server stores it, without its track. */
export const syncedSessionSchema = z.object({
  ...recordingShape,
  id: z.uuid(),
  resortName: z.string().nullable(),
  /** The resort's time zone, or the device's without a resort. */
  timeZone: z.string(),
  localDate: z.iso.date(),
  analysis: sessionAnalysisSchema,
  outline: routeOutlineSchema,
  photos: z.array(photoSchema),
  ineligibleReason: ineligibleReasonSchema.nullable(),
});
export type SyncedSession = z.infer<typeof syncedSessionSchema>;

/** `GET /sessions/:id/track` */
export const sessionTrackSchema = z.object({
  /** The encoded track in base64, as it was uploaded. */
  track: z.string(),
});
export type SessionTrack = z.infer<typeof sessionTrackSchema>;

export const sessionChangesQuerySchema = z.object({
  /** The `cursor` of the previous page, or 0 for the whole journal. */
  cursor: z.coerce.number().int().nonnegative().max(MAX_CURSOR).default(0),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});
export type SessionChangesQuery = z.infer<typeof sessionChangesQuerySchema>;

/** `GET /sessions/changes`. Adding or deleting a photo is a change of its session. */
export const sessionChangesSchema = z.object({
  sessions: z.array(syncedSessionSchema),
  deletedSessionIds: z.array(z.uuid()),
  cursor: z.number().int(),
  hasMore: z.boolean(),
});
export type SessionChanges = z.infer<typeof sessionChangesSchema>;
