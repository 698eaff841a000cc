import Papa from 'papaparse';
import { roundTrackPoint, type TrackPoint } from '../tracking';
import { createTrackFile, TrackFileError, type TrackFile } from './trackFile';
import { parseOptionalNumber, parseTime } from './values';

const COLUMNS = ['t', 'lat', 'lon', 'altM', 'accuracyM', 'speedMs'] as const;
const REQUIRED_COLUMNS = ['t', 'lat', 'lon'] as const;
type Column = (typeof COLUMNS)[number];

const DELIMITERS = [',', ';', '\t', '|'];
/** The header can follow a few title rows. */
const MAX_HEADER_ROW_COUNT = 20;

/** Column names match whatever their case, spaces and punctuation. */
function findColumnIndex(header: readonly string[], column: Column): number {
  return header.findIndex(
    (name) => name.toLowerCase().replace(/[^a-z]/g, '') === column.toLowerCase(),
  );
}

function isHeader(row: readonly string[]): boolean {
  return REQUIRED_COLUMNS.every((column) => findColumnIndex(row, column) >= 0);
}

function findDelimiter(text: string): string {
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: MAX_HEADER_ROW_COUNT }).data.some(
      isHeader,
    ),
  );
  if (!delimiter) {
    throw new TrackFileError(
      'unknown_format',
      `The file is neither GPX nor UTF-8 CSV with the header ${COLUMNS.join(',')}`,
    );
  }
  return delimiter;
}

/** Reads CSV with the columns `t,lat,lon` and, optionally, `altM,accuracyM,speedMs`. */
export function parseCsv(text: string): TrackFile {
  // Papa Parse assumes one kind of line end per file.
  const content = text.replace(/\r\n?/g, '\n');
  const rows = Papa.parse<string[]>(content, { delimiter: findDelimiter(content) }).data;
  const headerIndex = rows.findIndex(isHeader);
  const header = rows[headerIndex]!;
  const columnIndexes = COLUMNS.map((column) => findColumnIndex(header, column));

  const points: TrackPoint[] = [];
  rows.forEach((row, rowIndex) => {
    if (rowIndex <= headerIndex || row.every((cell) => cell.trim() === '')) return;
    const line = `Line ${rowIndex + 1}`;
    if (row.slice(header.length).some((cell) => cell.trim() !== '')) {
      throw new TrackFileError(
        'invalid_value',
        `${line} has ${row.length} cells, but the header has ${header.length}`,
      );
    }
    const [t = '', lat, lon, altM, accuracyM, speedMs] = columnIndexes.map((index) => row[index]);
    points.push(
      roundTrackPoint({
        t: parseTime(t, `${line}: t`),
        lat: parseOptionalNumber(lat, `${line}: lat`) ?? NaN,
        lon: parseOptionalNumber(lon, `${line}: lon`) ?? NaN,
        altM: parseOptionalNumber(altM, `${line}: altM`),
        accuracyM: parseOptionalNumber(accuracyM, `${line}: accuracyM`),
        speedMs: parseOptionalNumber(speedMs, `${line}: speedMs`),
      }),
    );
  });
  if (points.length === 0) throw new TrackFileError('no_points', 'The CSV file has no data rows');
  return createTrackFile(points, []);
}
