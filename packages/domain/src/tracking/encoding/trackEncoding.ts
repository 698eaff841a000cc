/**
 * Format version 1: the version, the point count, six varints per point and a 4-byte checksum.
 * Each varint is the change of one field since its last known value, or 0 for `null`.
 */
import { fromByteArray, toByteArray } from 'base64-js';
import type { TrackPoint } from '../types';
import { decodeZigzag, encodeZigzag, VarintReader, writeVarint } from './varint';

export const MAX_TRACK_POINT_COUNT = 200_000;

const FORMAT_VERSION = 1;
const CHECKSUM_BYTE_COUNT = 4;
const UNITS_PER_DEGREE = 1e6;
const UNITS_PER_METER = 10;
const UNITS_PER_METER_PER_SECOND = 100;
const MAX_ALTITUDE_M = 20_000;
const MAX_STORED_ACCURACY_M = 100_000;
const MAX_STORED_SPEED_MS = 1_000;
/** The start of the year 2200. */
const MAX_T = 7_258_118_400_000;

export class TrackEncodingError extends Error {
  override readonly name = 'TrackEncodingError';

  constructor(
    readonly code: 'too_many_points' | 'invalid_point' | 'unsupported_version' | 'corrupt_track',
    message: string,
  ) {
    super(message);
  }
}

function roundTo(value: number, unitsPerOne: number): number {
  // Adding 0 turns -0 into 0, which is what decoding returns.
  return Math.round(value * unitsPerOne) / unitsPerOne + 0;
}

function isInRange(value: number | null, min: number, max: number): value is number {
  return value !== null && value >= min && value <= max;
}

/**
 * Rounds `point` to the stored precision and turns impossible measurements into `null`.
 * Call it once, on input, so that the phone and the server analyse identical values.
 */
export function roundTrackPoint(point: TrackPoint): TrackPoint {
  const { altM, accuracyM, speedMs } = point;
  return {
    t: Math.round(point.t),
    lat: roundTo(point.lat, UNITS_PER_DEGREE),
    lon: roundTo(point.lon, UNITS_PER_DEGREE),
    altM: isInRange(altM, -MAX_ALTITUDE_M, MAX_ALTITUDE_M) ? roundTo(altM, UNITS_PER_METER) : null,
    // Rounded up, so that a point just above the accuracy limit stays above it.
    accuracyM: isInRange(accuracyM, 0, Infinity)
      ? Math.ceil(Math.min(accuracyM, MAX_STORED_ACCURACY_M) * UNITS_PER_METER) / UNITS_PER_METER +
        0
      : null,
    speedMs: isInRange(speedMs, 0, MAX_STORED_SPEED_MS)
      ? roundTo(speedMs, UNITS_PER_METER_PER_SECOND)
      : null,
  };
}

function assertPointCount(pointCount: number): void {
  if (pointCount > MAX_TRACK_POINT_COUNT) {
    throw new TrackEncodingError(
      'too_many_points',
      `A track has at most ${MAX_TRACK_POINT_COUNT} points, received ${pointCount}`,
    );
  }
}

function assertValidPoint(point: TrackPoint, index: number): void {
  const isValid =
    isInRange(point.t, 0, MAX_T) &&
    isInRange(point.lat, -90, 90) &&
    isInRange(point.lon, -180, 180) &&
    isInRange(point.altM ?? 0, -MAX_ALTITUDE_M, MAX_ALTITUDE_M) &&
    isInRange(point.accuracyM ?? 0, 0, MAX_STORED_ACCURACY_M) &&
    isInRange(point.speedMs ?? 0, 0, MAX_STORED_SPEED_MS);
  if (!isValid) {
    throw new TrackEncodingError(
      'invalid_point',
      `Point ${index} is out of range: ${JSON.stringify(point)}`,
    );
  }
}

/** FNV-1a. */
function calculateChecksum(bytes: Uint8Array): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < bytes.length; index++) {
    hash = Math.imul(hash ^ bytes[index]!, 0x01000193);
  }
  return hash >>> 0;
}

function createFieldWriter(bytes: number[], unitsPerOne: number): (value: number | null) => void {
  let previousUnits = 0;
  return (value) => {
    if (value === null) return writeVarint(bytes, 0);
    const units = Math.round(value * unitsPerOne);
    writeVarint(bytes, encodeZigzag(units - previousUnits) + 1);
    previousUnits = units;
  };
}

function createFieldReader(reader: VarintReader, unitsPerOne: number): () => number | null {
  let units = 0;
  return () => {
    const varint = reader.readVarint();
    if (varint === 0) return null;
    units += decodeZigzag(varint - 1);
    return units / unitsPerOne;
  };
}

/** Keeps the order of `points` and rounds them as `roundTrackPoint` does. */
export function encodeTrack(points: readonly TrackPoint[]): Uint8Array {
  assertPointCount(points.length);
  const body = [FORMAT_VERSION];
  writeVarint(body, points.length);
  const writeT = createFieldWriter(body, 1);
  const writeLat = createFieldWriter(body, UNITS_PER_DEGREE);
  const writeLon = createFieldWriter(body, UNITS_PER_DEGREE);
  const writeAltM = createFieldWriter(body, UNITS_PER_METER);
  const writeAccuracyM = createFieldWriter(body, UNITS_PER_METER);
  const writeSpeedMs = createFieldWriter(body, UNITS_PER_METER_PER_SECOND);
  points.map(roundTrackPoint).forEach((point, index) => {
    assertValidPoint(point, index);
    writeT(point.t);
    writeLat(point.lat);
    writeLon(point.lon);
    writeAltM(point.altM);
    writeAccuracyM(point.accuracyM);
    writeSpeedMs(point.speedMs);
  });

  const bytes = new Uint8Array(body.length + CHECKSUM_BYTE_COUNT);
  bytes.set(body);
  const checksum = calculateChecksum(bytes.subarray(0, body.length));
  new DataView(bytes.buffer).setUint32(body.length, checksum);
  return bytes;
}

/** Verifies the version and the checksum, and returns the bytes between them. */
function extractPayload(bytes: Uint8Array): Uint8Array {
  const bodyLength = bytes.length - CHECKSUM_BYTE_COUNT;
  if (bodyLength < 2) {
    throw new TrackEncodingError('corrupt_track', `Track is truncated at ${bytes.length} bytes`);
  }
  if (bytes[0] !== FORMAT_VERSION) {
    throw new TrackEncodingError(
      'unsupported_version',
      `Track format version must be ${FORMAT_VERSION}, received ${bytes[0]}`,
    );
  }
  const storedChecksum = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bodyLength);
  if (storedChecksum !== calculateChecksum(bytes.subarray(0, bodyLength))) {
    throw new TrackEncodingError('corrupt_track', 'Track checksum does not match its content');
  }
  return bytes.subarray(1, bodyLength);
}

/** Throws a `TrackEncodingError` when `bytes` is not a complete track. */
export function decodeTrack(bytes: Uint8Array): TrackPoint[] {
  const reader = new VarintReader(extractPayload(bytes));
  const pointCount = reader.readVarint();
  assertPointCount(pointCount);
  const readT = createFieldReader(reader, 1);
  const readLat = createFieldReader(reader, UNITS_PER_DEGREE);
  const readLon = createFieldReader(reader, UNITS_PER_DEGREE);
  const readAltM = createFieldReader(reader, UNITS_PER_METER);
  const readAccuracyM = createFieldReader(reader, UNITS_PER_METER);
  const readSpeedMs = createFieldReader(reader, UNITS_PER_METER_PER_SECOND);

  const points: TrackPoint[] = [];
  for (let index = 0; index < pointCount; index++) {
    const point = {
      t: readT() ?? NaN,
      lat: readLat() ?? NaN,
      lon: readLon() ?? NaN,
      altM: readAltM(),
      accuracyM: readAccuracyM(),
      speedMs: readSpeedMs(),
    };
    assertValidPoint(point, index);
    points.push(point);
  }
  if (!reader.isAtEnd) {
    throw new TrackEncodingError(
      'corrupt_track',
      `Track length does not match its point count of ${pointCount}`,
    );
  }
  return points;
}

export function encodeTrackBase64(points: readonly TrackPoint[]): string {
  return fromByteArray(encodeTrack(points));
}

export function decodeTrackBase64(text: string): TrackPoint[] {
  if (text.length % 4 !== 0) {
    throw new TrackEncodingError('corrupt_track', `Invalid base64 length ${text.length}`);
  }
  return decodeTrack(toByteArray(text));
}
