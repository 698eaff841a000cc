import { hasValidCoordinates, type TimeRange, type TrackPoint } from '../tracking';

export const MAX_TRACK_FILE_BYTES = 50 * 1024 * 1024;

export interface TrackFile {
  /** At least one point, rounded and in time order. */
  points: TrackPoint[];
  /** The pauses that a Traccia export marks. */
  pauses: TimeRange[];
}

export type TrackFileErrorCode =
  'unknown_format' | 'incomplete_file' | 'invalid_value' | 'no_points' | 'no_times';

export class TrackFileError extends Error {
  override readonly name = 'TrackFileError';

  constructor(
    readonly code: TrackFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Drops the points that a receiver wrote without a position, as the tracker does. */
export function createTrackFile(points: readonly TrackPoint[], pauses: TimeRange[]): TrackFile {
  const validPoints = points.filter(hasValidCoordinates);
  if (validPoints.length === 0) {
    throw new TrackFileError(
      'no_points',
      `None of ${points.length} points has lat within ±90 and lon within ±180`,
    );
  }
  return { points: validPoints.sort((a, b) => a.t - b.t), pauses };
}
