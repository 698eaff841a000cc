import { parseCsv } from './parseCsv';
import { parseGpx } from './parseGpx';
import { TrackFileError, type TrackFile } from './trackFile';

/** Reads GPX or CSV, whichever `text` is. Throws a `TrackFileError` that names the cause. */
export function parseTrackFile(text: string): TrackFile {
  const content = text.trimStart();
  if (content === '') throw new TrackFileError('no_points', 'The file is empty');
  return content.startsWith('<') ? parseGpx(content) : parseCsv(text);
}
