import type { Recording, TrackPoint } from '../tracking';
import { GpxParser, parseGpx, parseTrackFile, splitIntoRecordings, writeGpx } from '.';

const T = Date.parse('2027-01-10T09:00:00Z');
const POINT: TrackPoint = { t: T, lat: 46.5, lon: 11.8, altM: 1500.5, accuracyM: 4, speedMs: 9.25 };
const HEADER = 't,lat,lon,altM,accuracyM,speedMs';
const ROW = '2027-01-10T09:00:00.000Z,46.5,11.8,1500.5,4,9.25';
const TIME = '<time>2027-01-10T09:00:00Z</time>';

function createGpx(pointContent: string): string {
  return `<?xml version="1.0"?><gpx><trk><trkseg><trkpt lat="46.5" lon="11.8">${pointContent}</trkpt></trkseg></trk></gpx>`;
}

describe('CSV', () => {
  it.each([
    ['the plain form', `${HEADER}\n${ROW}\n`],
    ['a byte order mark and mixed line ends', `\uFEFF${HEADER}\r\n${ROW}\n\r\n`],
    ['a title row', `My day\n\n${HEADER}\n${ROW}`],
    [
      'semicolons and decimal commas',
      't;lat;lon;altM;accuracyM;speedMs\n2027-01-10T09:00:00Z;46,5;11,8;1500,5;4;9,25',
    ],
    [
      'reordered and respelled columns',
      'LON,Lat,T,alt_m,Speed Ms,accuracyM\n11.8,46.5,2027-01-10 10:00:00+01:00,1500.5,9.25,4',
    ],
    ['epoch milliseconds', `${HEADER}\n${T},46.5,11.8,1500.5,4,9.25`],
  ])('reads %s', (_, text) => {
    expect(parseTrackFile(text).points).toEqual([POINT]);
  });

  it('reads an empty cell and a missing column as unknown', () => {
    const { points } = parseTrackFile('t,lat,lon,altM\n2027-01-10T09:00:00Z,46.5,11.8,');

    expect(points).toEqual([{ ...POINT, altM: null, accuracyM: null, speedMs: null }]);
  });

  it('drops a row without a position', () => {
    expect(parseTrackFile(`${HEADER}\n2027-01-10T08:59:59Z,,,,,\n${ROW}`).points).toEqual([POINT]);
  });

  it.each([
    ['', 'The file is empty'],
    [HEADER, 'no data rows'],
    ['a,b\n1,2', `with the header ${HEADER}`],
    [
      `${HEADER}\n${ROW.replace('46.5', 'north')}`,
      'Line 2: lat must be a number, received "north"',
    ],
    [`${HEADER}\n10/01/2027,46.5,11.8`, 'Line 2: t must be an ISO 8601 time'],
    [`${HEADER}\n${ROW.replace('46.5', '46,5')}`, 'Line 2 has 7 cells, but the header has 6'],
    [`${HEADER}\n${ROW.replace('46.5', '146.5')}`, 'None of 1 points has lat within ±90'],
  ])('rejects %j with "%s"', (text, expectedMessage) => {
    expect(() => parseTrackFile(text)).toThrow(expectedMessage);
  });
});

describe('GPX', () => {
  it('reads a time with an offset', () => {
    expect(parseGpx(createGpx('<time>2027-01-10T18:00:00.5+09:00</time>')).points[0]?.t).toBe(
      T + 500,
    );
  });

  it.each([
    ['GPX 1.0', '<speed>9.25</speed>'],
    ['Garmin', '<extensions><gpxtpx:speed>9.25</gpxtpx:speed></extensions>'],
    ['Slopes', '<extensions><gte:gps speed="9.25" azimuth="10"/></extensions>'],
  ])('reads the speed as %s writes it', (_, element) => {
    expect(parseGpx(createGpx(TIME + element)).points[0]?.speedMs).toBe(9.25);
  });

  it('reads a file in pieces that split its values', () => {
    const parser = new GpxParser();

    for (const character of createGpx(`<ele>1500.5</ele>${TIME}`)) parser.write(character);

    expect(parser.end().points).toEqual([{ ...POINT, accuracyM: null, speedMs: null }]);
  });

  it.each([
    ['no_times', createGpx('<ele>1500</ele>')],
    ['no_times', '<gpx><rte><rtept lat="46.5" lon="11.8"/></rte></gpx>'],
    ['no_points', '<gpx></gpx>'],
    ['unknown_format', '<kml></kml>'],
    ['unknown_format', 'plain text'],
    ['incomplete_file', createGpx(TIME).slice(0, -10)],
    ['invalid_value', createGpx('<time>noon</time>')],
  ])('fails with %s for %s', (code, text) => {
    expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code }));
  });
});

describe('writeGpx', () => {
  const points = [0, 1000, 2000].map((offsetMs) => ({ ...POINT, t: T + offsetMs }));
  const recording: Recording = { startT: T, endT: T + 2000, points, pauses: [], trim: null };

  it('round-trips points and pauses', () => {
    const pauses = [{ startT: T + 100, endT: T + 900 }];

    expect(parseGpx(writeGpx('Day', [{ ...recording, pauses }]))).toEqual({ points, pauses });
  });

  it('leaves out the points that the trim removes', () => {
    const text = writeGpx('Day', [{ ...recording, trim: { startT: T + 1000, endT: T + 2000 } }]);

    expect(parseGpx(text).points).toEqual(points.slice(1));
  });

  it('marks the time between two recordings as a pause', () => {
    const later = {
      ...recording,
      startT: T + 9000,
      endT: T + 9000,
      points: [{ ...POINT, t: T + 9000 }],
    };

    expect(parseGpx(writeGpx('Day', [recording, later])).pauses).toEqual([
      { startT: T + 2000, endT: T + 9000 },
    ]);
  });

  it('escapes the name', () => {
    expect(writeGpx('Ski & <Sun>', [recording])).toContain('<name>Ski &#38; &#60;Sun&#62;</name>');
  });
});

describe('splitIntoRecordings', () => {
  const HOUR_MS = 3_600_000;
  const points = [0, 2, 24, 25].map((hours) => ({ ...POINT, t: T + hours * HOUR_MS }));

  it('splits at a night and not at a lunch', () => {
    const recordings = splitIntoRecordings({ points, pauses: [] });

    expect(recordings.map((recording) => recording.points)).toEqual([
      points.slice(0, 2),
      points.slice(2),
    ]);
  });

  it('gives each recording the part of a pause that lies within it', () => {
    const pauses = [{ startT: T + HOUR_MS, endT: T + 3 * HOUR_MS }];

    const recordings = splitIntoRecordings({ points, pauses });

    expect(recordings.map((recording) => recording.pauses)).toEqual([
      [{ startT: T + HOUR_MS, endT: T + 2 * HOUR_MS }],
      [],
    ]);
  });
});
