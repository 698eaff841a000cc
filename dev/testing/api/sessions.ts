import { randomUUID } from 'node:crypto';
import type { SessionUpload, SyncedSession } from '@traccia/domain/sessions';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import { createSessionUpload } from '../../sampleData/createSessionUpload';
import { generateSkiDay, type SkiDayOptions } from '../../sampleData/generateSkiDay';
import { getSampleTrailMap } from '../../sampleData/resorts';
import type { TestClient } from './testApi';

export interface TestSessionOptions extends Partial<Omit<SkiDayOptions, 'trailMap' | 'startT'>> {
  resortId?: string;
  startedAt?: string;
  /** Replaces fields of the request body. */
  overrides?: Partial<SessionUpload>;
}

/** By default, two runs at Kronplatz on the morning of `TEST_START_TIME`, lasting under 2 hours. */
export function createTestUpload(options: TestSessionOptions = {}): SessionUpload {
  const { resortId = 'kronplatz', startedAt = '2027-01-15T08:00:00Z', overrides } = options;
  const day = generateSkiDay({
    trailMap: getSampleTrailMap(resortId),
    startT: Date.parse(startedAt),
    runCount: options.verticalM ? undefined : 2,
    ...options,
  });
  return { ...createSessionUpload(day), ...overrides };
}

/** Uploads a generated session under a new id, and throws unless the API accepts it. */
export async function uploadTestSession(
  client: TestClient,
  options?: TestSessionOptions,
): Promise<SyncedSession> {
  const response = await client.put(`/sessions/${randomUUID()}`, createTestUpload(options));
  if (response.statusCode !== 200) throw new Error(`The upload failed with ${response.body}`);
  return response.json();
}

export function createTestImage(width = 40, height = 30): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'skyblue' } });
}

export interface TestPhotoOptions {
  id?: string;
  image?: Buffer;
  fields?: Record<string, string>;
}

export async function createPhotoForm(
  sessionId: string,
  { image, fields }: TestPhotoOptions = {},
): Promise<FormData> {
  const form = new FormData();
  const values = { sessionId, takenAt: '2027-01-15T08:10:00.000Z', ...fields };
  for (const [name, value] of Object.entries(values)) form.set(name, value);
  const content = image ?? (await createTestImage().jpeg().toBuffer());
  form.set('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadTestPhoto(
  client: TestClient,
  sessionId: string,
  options: TestPhotoOptions = {},
): Promise<LightMyRequestResponse> {
  const url = `/photos/${options.id ?? randomUUID()}`;
  return client.inject({ method: 'PUT', url, body: await createPhotoForm(sessionId, options) });
}
