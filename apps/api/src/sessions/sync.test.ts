import { randomUUID } from 'node:crypto';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import {
  createTestUpload,
  uploadTestPhoto,
  uploadTestSession,
} from '@traccia/dev/testing/api/sessions';
import type { SessionChanges } from '@traccia/domain/sessions';

const api = setUpTestApi();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(api);
});

async function fetchChanges(cursor = 0, limit = 50): Promise<SessionChanges> {
  return (await user.get(`/sessions/changes?cursor=${cursor}&limit=${limit}`)).json();
}

describe('the change feed', () => {
  it('returns a session as its upload did', async () => {
    const session = await uploadTestSession(user);

    expect(await fetchChanges()).toMatchObject({ sessions: [session], hasMore: false });
  });

  it('returns nothing and the same cursor when nothing has changed', async () => {
    await uploadTestSession(user);
    const { cursor } = await fetchChanges();

    expect(await fetchChanges(cursor)).toEqual({
      sessions: [],
      deletedSessionIds: [],
      cursor,
      hasMore: false,
    });
  });

  it('refuses a cursor above the range of a version', async () => {
    expect(await fetchChanges(2 ** 31)).toMatchObject({ code: 'invalid_request' });
  });

  it("leaves out other users' sessions", async () => {
    await uploadTestSession(await createTestUser(api));

    expect((await fetchChanges()).sessions).toEqual([]);
  });

  it('pages sessions and deletions in the order of their changes', async () => {
    const deleted = await uploadTestSession(user);
    const first = await uploadTestSession(user);
    await user.delete(`/sessions/${deleted.id}`);
    const second = await uploadTestSession(user);

    const firstPage = await fetchChanges(0, 2);
    const secondPage = await fetchChanges(firstPage.cursor, 2);

    expect([firstPage, secondPage]).toMatchObject([
      { sessions: [first], deletedSessionIds: [deleted.id], hasMore: true },
      { sessions: [second], deletedSessionIds: [], hasMore: false },
    ]);
  });

  it('returns a session again when it gains a photo', async () => {
    const session = await uploadTestSession(user);
    const { cursor } = await fetchChanges();

    const photo = (await uploadTestPhoto(user, session.id)).json();

    expect((await fetchChanges(cursor)).sessions).toEqual([{ ...session, photos: [photo] }]);
  });

  it('returns a session again when it loses a photo', async () => {
    const session = await uploadTestSession(user);
    const photo = (await uploadTestPhoto(user, session.id)).json();
    const { cursor } = await fetchChanges();

    await user.delete(`/photos/${photo.id}`);

    expect((await fetchChanges(cursor)).sessions).toEqual([{ ...session, photos: [] }]);
  });

  it('misses no session for a reader that polls during concurrent uploads', async () => {
    const upload = createTestUpload({ runCount: 1, intervalS: 10 });
    const expectedIds = Array.from({ length: 25 }, () => randomUUID());
    let isUploading = true;
    const uploads = Promise.all(expectedIds.map((id) => user.put(`/sessions/${id}`, upload))).then(
      () => (isUploading = false),
    );

    const actualIds: string[] = [];
    for (let cursor = 0, isLastPoll = false; !isLastPoll;) {
      isLastPoll = !isUploading;
      const changes = await fetchChanges(cursor);
      actualIds.push(...changes.sessions.map(({ id }) => id));
      cursor = changes.cursor;
    }
    await uploads;

    expect(actualIds.sort()).toEqual(expectedIds.sort());
  });
});

describe('downloading a track', () => {
  it('returns the uploaded bytes', async () => {
    const { id } = await uploadTestSession(user);

    const response = await user.get(`/sessions/${id}/track`);

    expect(response.json()).toEqual({ track: createTestUpload().track });
  });
});

describe('deleting a session', () => {
  it('succeeds again when it is repeated', async () => {
    const { id } = await uploadTestSession(user);
    await user.delete(`/sessions/${id}`);

    expect((await user.delete(`/sessions/${id}`)).statusCode).toBe(204);
  });

  it('refuses a later retry of the upload', async () => {
    const { id } = await uploadTestSession(user);
    await user.delete(`/sessions/${id}`);

    const response = await user.put(`/sessions/${id}`, createTestUpload());

    expect([response.statusCode, response.json().code]).toEqual([410, 'session_deleted']);
  });

  it('refuses an upload that the deletion overtook', async () => {
    const url = `/sessions/${randomUUID()}`;
    await user.delete(url);

    expect((await user.put(url, createTestUpload())).statusCode).toBe(410);
  });

  it("removes its photo files and no other session's", async () => {
    const [deleted, kept] = [await uploadTestSession(user), await uploadTestSession(user)];
    await uploadTestPhoto(user, deleted.id);
    const keptPhoto = (await uploadTestPhoto(user, kept.id)).json();

    await user.delete(`/sessions/${deleted.id}`);

    expect([...api.mediaStorage.files.keys()]).toEqual([keptPhoto.remoteKey]);
  });

  it('removes a photo that was uploaded with sessionId in uppercase', async () => {
    const { id } = await uploadTestSession(user);
    await uploadTestPhoto(user, id.toUpperCase());

    await user.delete(`/sessions/${id}`);

    expect(api.mediaStorage.files.size).toBe(0);
  });

  it('keeps the session when its files cannot be deleted', async () => {
    const session = await uploadTestSession(user);
    jest.spyOn(api.mediaStorage, 'delete').mockRejectedValue(new Error('EIO'));

    const response = await user.delete(`/sessions/${session.id}`);

    expect(response.statusCode).toBe(500);
    expect((await fetchChanges()).sessions).toEqual([session]);
  });

  it('changes nothing for another user', async () => {
    const session = await uploadTestSession(user);

    await (await createTestUser(api)).delete(`/sessions/${session.id}`);

    expect((await fetchChanges()).sessions).toEqual([session]);
  });
});
