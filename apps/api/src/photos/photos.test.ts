import { randomUUID } from 'node:crypto';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import {
  createTestImage,
  uploadTestPhoto,
  uploadTestSession,
} from '@traccia/dev/testing/api/sessions';
import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_SESSION } from '@traccia/domain/sessions';
import sharp from 'sharp';

const api = setUpTestApi();
const id = randomUUID();
let user: TestUser;
let sessionId: string;

beforeEach(async () => {
  user = await createTestUser(api);
  sessionId = (await uploadTestSession(user, { runCount: 1, intervalS: 10 })).id;
});

async function readStoredMetadata(image: Buffer) {
  await uploadTestPhoto(user, sessionId, { id, image });
  return sharp((await user.get(`/photos/${id}`)).rawPayload).metadata();
}

describe('uploading a photo', () => {
  it('returns the photo with its position and remoteKey', async () => {
    const fields = { lat: '46.74', lon: '11.96', takenAt: '2027-01-15T08:30:00.000Z' };

    const response = await uploadTestPhoto(user, sessionId, { id, fields });

    expect(response.json()).toEqual({
      id,
      sessionId,
      lat: 46.74,
      lon: 11.96,
      takenAt: fields.takenAt,
      remoteKey: [...api.mediaStorage.files.keys()][0],
    });
  });

  it('accepts a photo without a position', async () => {
    expect((await uploadTestPhoto(user, sessionId)).json()).toMatchObject({ lat: null, lon: null });
  });

  it('strips the metadata', async () => {
    const image = await createTestImage()
      .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '46/1 44/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await readStoredMetadata(image)).exif).toBeUndefined();
  });

  it('applies the orientation before it strips it', async () => {
    const image = await createTestImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await readStoredMetadata(image)).toMatchObject({ width: 30, height: 40 });
  });

  it('stores a large PNG as a JPEG of 2048 pixels', async () => {
    const image = await createTestImage(4096, 64).png().toBuffer();

    expect(await readStoredMetadata(image)).toMatchObject({ format: 'jpeg', width: 2048 });
  });

  it('returns the stored photo for a repeated upload', async () => {
    const first = await uploadTestPhoto(user, sessionId, { id });
    const second = await uploadTestPhoto(user, sessionId, { id });

    expect(second.json()).toEqual(first.json());
  });

  it('stores no row when the file cannot be written', async () => {
    jest.spyOn(api.mediaStorage, 'write').mockRejectedValue(new Error('ENOSPC'));

    const response = await uploadTestPhoto(user, sessionId);

    expect(response.statusCode).toBe(500);
    expect(await api.db.selectFrom('photos').select('id').execute()).toEqual([]);
  });
});

describe('bad input', () => {
  it.each([
    ['invalid_image', 'text', { image: Buffer.from('not an image') }],
    ['invalid_image', 'an empty file', { image: Buffer.alloc(0) }],
    ['invalid_image', 'an SVG', { image: Buffer.from('<svg width="9" height="9"></svg>') }],
    ['invalid_image', 'a JPEG header alone', { image: Buffer.from('ffd8ffe00010', 'hex') }],
    ['payload_too_large', 'a file above the limit', { image: Buffer.alloc(MAX_PHOTO_BYTES + 1) }],
    ['invalid_request', 'a latitude of 91', { fields: { lat: '91', lon: '11' } }],
    ['invalid_request', 'lat without lon', { fields: { lat: '46' } }],
    ['invalid_request', 'a blank position', { fields: { lat: '', lon: '' } }],
    ['invalid_request', 'a malformed time', { fields: { takenAt: 'yesterday' } }],
    ['session_not_found', 'an unknown session', { fields: { sessionId: randomUUID() } }],
  ])('responds with %s to %s and stores nothing', async (expectedCode, _, options) => {
    const response = await uploadTestPhoto(user, sessionId, options);

    expect(response.json().code).toBe(expectedCode);
    expect(api.mediaStorage.files.size).toBe(0);
  });

  it('refuses a body that is not multipart', async () => {
    expect((await user.put(`/photos/${id}`, { sessionId })).json().code).toBe('invalid_request');
  });

  it("refuses another user's photo id", async () => {
    const owner = await createTestUser(api);
    await uploadTestPhoto(owner, (await uploadTestSession(owner)).id, { id });

    expect((await uploadTestPhoto(user, sessionId, { id })).json().code).toBe('id_conflict');
  });

  it('refuses a photo of a deleted session', async () => {
    await user.delete(`/sessions/${sessionId}`);

    expect((await uploadTestPhoto(user, sessionId)).json().code).toBe('session_deleted');
  });

  it('refuses more photos than a session may have', async () => {
    const photos = Array.from({ length: MAX_PHOTOS_PER_SESSION }, () => ({
      id: randomUUID(),
      sessionId,
      takenAt: new Date(0),
      remoteKey: 'unused',
    }));
    await api.db.insertInto('photos').values(photos).execute();

    expect((await uploadTestPhoto(user, sessionId)).json().code).toBe('too_many_photos');
  });
});

describe('deleting a photo', () => {
  it('removes the file', async () => {
    await uploadTestPhoto(user, sessionId, { id });

    await user.delete(`/photos/${id}`);

    expect(api.mediaStorage.files.size).toBe(0);
  });

  it('succeeds again when it is repeated', async () => {
    await uploadTestPhoto(user, sessionId, { id });
    await user.delete(`/photos/${id}`);

    expect((await user.delete(`/photos/${id}`)).statusCode).toBe(204);
  });

  it('refuses an upload that the deletion overtook', async () => {
    await user.delete(`/photos/${id}`);

    const response = await uploadTestPhoto(user, sessionId, { id });

    expect([response.statusCode, response.json().code]).toEqual([410, 'photo_deleted']);
  });
});
