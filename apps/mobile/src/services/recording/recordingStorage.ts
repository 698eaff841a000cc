/**
 * An unsaved session is stored as `recording/<userId>/<id>/header` and numbered chunks of points
 * beside it. The header is written first and removed first, so chunks without one are garbage.
 */
import { decodeTrackBase64, encodeTrackBase64, type TrackPoint } from '@traccia/domain/tracking';
import type { KeyValueStorage } from '../../platform/storage';
import {
  createHeader,
  recordingHeaderSchema,
  type RecordingHeader,
  type RecordingKey,
} from './recordingHeader';

export const CHUNK_POINT_COUNT = 200;

const KEY_PREFIX = 'recording/';
const HEADER_KEY_PATTERN = /^recording\/([^/]+)\/([^/]+)\/header$/;

export interface StoredSession {
  header: RecordingHeader;
  points: TrackPoint[];
  /** Above every stored chunk, so that writing never replaces one. */
  nextChunkIndex: number;
  isDamaged: boolean;
}

function getSessionPrefix({ userId, id }: RecordingKey): string {
  return `${KEY_PREFIX}${userId}/${id}/`;
}

function getHeaderKey(key: RecordingKey): string {
  return `${getSessionPrefix(key)}header`;
}

function getChunkPrefix(key: RecordingKey): string {
  return `${getSessionPrefix(key)}chunk/`;
}

/** Resolves `null` when the value is corrupt. */
async function readValue<Value>(
  storage: KeyValueStorage,
  storageKey: string,
  parse: (text: string) => Value,
): Promise<Value | null> {
  // A failed read can be temporary, so it rejects instead of counting as corruption.
  const text = await storage.getItem(storageKey);
  try {
    return parse(text ?? '');
  } catch {
    return null;
  }
}

/** Replaces a corrupt header, which loses the pauses and photos but none of the points. */
function recoverHeader(key: RecordingKey, points: readonly TrackPoint[]): RecordingHeader | null {
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  return { ...createHeader(key, firstPoint.t), stop: { endT: lastPoint.t, reason: 'recovered' } };
}

async function readSession(
  storage: KeyValueStorage,
  key: RecordingKey,
  storageKeys: readonly string[],
): Promise<StoredSession | null> {
  const chunkPrefix = getChunkPrefix(key);
  const chunkIndexes = storageKeys
    .filter((storageKey) => storageKey.startsWith(chunkPrefix))
    .map((storageKey) => Number(storageKey.slice(chunkPrefix.length)))
    .sort((a, b) => a - b);
  const chunks = await Promise.all(
    chunkIndexes.map((index) => readValue(storage, chunkPrefix + index, decodeTrackBase64)),
  );
  const points = chunks.flatMap((chunk) => chunk ?? []);
  const storedHeader = await readValue(storage, getHeaderKey(key), (text) =>
    recordingHeaderSchema.parse(JSON.parse(text)),
  );
  const header = storedHeader ?? recoverHeader(key, points);
  if (!header) return null;
  return {
    header,
    points,
    nextChunkIndex: (chunkIndexes.at(-1) ?? -1) + 1,
    isDamaged: storedHeader === null || chunks.includes(null),
  };
}

/** Reads the unsaved sessions of every user, and removes what an interrupted removal left. */
export async function readStoredSessions(storage: KeyValueStorage): Promise<StoredSession[]> {
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const sessions: StoredSession[] = [];
  for (const storageKey of storageKeys) {
    const [, userId, id] = HEADER_KEY_PATTERN.exec(storageKey) ?? [];
    const session = userId && id && (await readSession(storage, { userId, id }, storageKeys));
    if (session) sessions.push(session);
  }

  const prefixes = sessions.map(({ header }) => getSessionPrefix(header));
  const orphanedKeys = storageKeys.filter(
    (key) => !prefixes.some((prefix) => key.startsWith(prefix)),
  );
  await Promise.allSettled(orphanedKeys.map((key) => storage.removeItem(key)));
  return sessions;
}

/** Writes one session. Calls must not overlap. */
export class SessionWriter {
  private writtenHeader: RecordingHeader | null = null;
  private writtenPointCount: number;
  private chunkIndex: number;
  /** The index of the first point of the chunk at `chunkIndex`. */
  private chunkStart: number;
  private readonly key: RecordingKey;

  constructor(
    private readonly storage: KeyValueStorage,
    { header, points, nextChunkIndex }: StoredSession,
  ) {
    this.key = header;
    this.writtenPointCount = points.length;
    this.chunkStart = points.length;
    this.chunkIndex = nextChunkIndex;
  }

  /** Writes whatever has changed since the last write that succeeded. `points` only grows. */
  async write(header: RecordingHeader, points: readonly TrackPoint[]): Promise<void> {
    if (header !== this.writtenHeader) {
      await this.storage.setItem(getHeaderKey(this.key), JSON.stringify(header));
      this.writtenHeader = header;
    }
    while (this.writtenPointCount < points.length) {
      const chunk = points.slice(this.chunkStart, this.chunkStart + CHUNK_POINT_COUNT);
      await this.storage.setItem(
        getChunkPrefix(this.key) + this.chunkIndex,
        encodeTrackBase64(chunk),
      );
      this.writtenPointCount = this.chunkStart + chunk.length;
      if (chunk.length === CHUNK_POINT_COUNT) {
        this.chunkIndex += 1;
        this.chunkStart = this.writtenPointCount;
      }
    }
  }

  /** Rejects only if the session is still stored. The next launch removes any chunk that stays. */
  async remove(): Promise<void> {
    await this.storage.removeItem(getHeaderKey(this.key));
    const chunkKeys = Array.from(
      { length: this.chunkIndex + 1 },
      (_, index) => getChunkPrefix(this.key) + index,
    );
    await Promise.allSettled(chunkKeys.map((chunkKey) => this.storage.removeItem(chunkKey)));
  }
}
