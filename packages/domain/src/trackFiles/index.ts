export { GpxParser, parseGpx } from './parseGpx';
export { createRecording, parseTrackFile } from './parseTrackFile';
export { MAX_TRACK_FILE_BYTES, TrackFileError } from './trackFile';
export type { TrackFile, TrackFileErrorCode } from './trackFile';
export { writeGpx } from './writeGpx';
