import { MAX_ACCURACY_M, type TrackPoint } from '@traccia/domain/tracking';

export const GPS_LOST_TIMEOUT_MS = 30_000;

export type GpsQuality = 'searching' | 'good' | 'weak' | 'lost';

/** `weak` means that the point filter drops what arrives. */
export function getGpsQuality(point: TrackPoint | null, nowT: number): GpsQuality {
  if (!point) return 'searching';
  if (nowT - point.t > GPS_LOST_TIMEOUT_MS) return 'lost';
  return (point.accuracyM ?? 0) > MAX_ACCURACY_M ? 'weak' : 'good';
}
