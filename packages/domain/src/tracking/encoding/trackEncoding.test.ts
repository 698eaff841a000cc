import { generateSkiDay } from '@traccia/dev/sampleData/generateSkiDay';
import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import fc from 'fast-check';
import type { TrackPoint } from '../types';
import {
  decodeTrack,
  decodeTrackBase64,
  encodeTrack,
  encodeTrackBase64,
  MAX_TRACK_POINT_COUNT,
  roundTrackPoint,
} from './trackEncoding';

const POINT: TrackPoint = {
  t: 1_800_000_000_000,
  lat: 46.5,
  lon: 11.8,
  altM: 1500,
  accuracyM: 4,
  speedMs: 9,
};

const measurements = fc.option(fc.oneof(fc.double(), fc.double({ min: -10, max: 3000 })));
const tracks = fc.array(
  fc.record({
    t: fc.integer({ min: 0, max: 4_000_000_000_000 }),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    altM: measurements,
    accuracyM: measurements,
    speedMs: measurements,
  }),
);

describe('roundTrackPoint', () => {
  it('rounds coordinates to 6 decimals', () => {
    expect(roundTrackPoint({ ...POINT, lat: 46.12345678 }).lat).toBe(46.123457);
  });

  it('keeps an accuracy just above 30 above 30', () => {
    expect(roundTrackPoint({ ...POINT, accuracyM: 30.01 }).accuracyM).toBe(30.1);
  });

  it('turns impossible measurements into null', () => {
    const point = roundTrackPoint({ ...POINT, altM: NaN, accuracyM: -1, speedMs: -1 });

    expect(point).toMatchObject({ altM: null, accuracyM: null, speedMs: null });
  });
});

describe('track encoding', () => {
  it('round-trips any rounded points', () => {
    fc.assert(
      fc.property(tracks, (track) => {
        const points = track.map(roundTrackPoint);

        expect(decodeTrackBase64(encodeTrackBase64(points))).toEqual(points);
      }),
      { seed: 2027, numRuns: 300 },
    );
  });

  it('takes at most 12 bytes per point, in base64 too', () => {
    const { points } = generateSkiDay({ trailMap: getSampleTrailMap('livigno'), startT: POINT.t });

    expect(encodeTrackBase64(points).length / points.length).toBeLessThanOrEqual(12);
  });

  it('decodes a view into a larger buffer', () => {
    const view = Uint8Array.from([7, ...encodeTrack([POINT]), 7]).subarray(1, -1);

    expect(decodeTrack(view)).toEqual([POINT]);
  });

  it('rejects a change to any byte', () => {
    const bytes = encodeTrack([POINT, POINT]);

    bytes.forEach((byte, index) => {
      expect(() => decodeTrack(bytes.with(index, byte ^ 4))).toThrow(/checksum|version/);
    });
  });

  it('rejects every truncation', () => {
    const bytes = encodeTrack([POINT, POINT]);

    bytes.forEach((_, length) => {
      expect(() => decodeTrack(bytes.slice(0, length))).toThrow(/checksum|truncated/);
    });
  });

  it('names an unknown version', () => {
    expect(() => decodeTrack(encodeTrack([POINT]).with(0, 2))).toThrow(
      'version must be 1, received 2',
    );
  });

  it('rejects text that is not base64', () => {
    expect(() => decodeTrackBase64('{"t":1}')).toThrow('Invalid base64 length 7');
  });

  it('refuses more than 200,000 points', () => {
    expect(() => encodeTrack(Array(MAX_TRACK_POINT_COUNT + 1).fill(POINT))).toThrow(
      'at most 200000 points, received 200001',
    );
  });

  it('refuses a point without valid coordinates', () => {
    expect(() => encodeTrack([POINT, { ...POINT, lat: NaN }])).toThrow('Point 1 is out of range');
  });
});
