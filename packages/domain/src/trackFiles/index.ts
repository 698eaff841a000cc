export { GpxParser, parseGpx } from './parseGpx';
export { parseTrackFile } from './parseTrackFile';
export { createRecording, splitIntoRecordings } from './recordings';
export { MAX_TRACK_FILE_BYTES, TrackFileError } from './trackFile';
export type { TrackFile, TrackFileErrorCode } from './trackFile';
export { writeGpx } from './writeGpx';
