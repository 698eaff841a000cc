import type { SessionUpload } from '@traccia/domain/sessions';
import { encodeTrackBase64, type Recording } from '@traccia/domain/tracking';

/** The body that a phone in Italy sends for `recording`. */
export function createSessionUpload(recording: Recording): SessionUpload {
  return {
    startedAt: new Date(recording.startT).toISOString(),
    endedAt: new Date(recording.endT).toISOString(),
    track: encodeTrackBase64(recording.points),
    pauses: [...recording.pauses],
    trim: recording.trim,
    deviceTimeZone: 'Europe/Rome',
    source: 'recorded',
    hasMockLocations: false,
  };
}
