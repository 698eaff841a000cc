import type { TimeRange, TrackPoint } from '../tracking';

export const MAX_TRACK_FILE_BYTES = 50 * 1024 * 1024;

export interface TrackFile {
  /** At least one point, rounded and in time order. */
  points: TrackPoint[];
  /** The pauses that a Traccia export marks. */
  pauses: TimeRange[];
}

export type TrackFileErrorCode =
  'not_gpx' | 'incomplete_file' | 'missing_column' | 'invalid_value' | 'no_points' | 'no_times';

export class TrackFileError extends Error {
  override readonly name = 'TrackFileError';

  constructor(
    readonly code: TrackFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}
