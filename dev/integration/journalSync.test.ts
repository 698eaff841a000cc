import { randomUUID } from 'node:crypto';
import type { NewSession } from '@traccia/mobile/src/services/journal';
import { createSessionUpload } from '../sampleData/createSessionUpload';
import { createTestUser, setUpTestApi, type TestUser } from '../testing/api';
import { createSampleResort } from '../testing/api/resorts';
import { createNewSession } from '../testing/journal/createNewSession';
import { SyncingPhone } from './SyncingPhone';

const LOCAL_DATE = '2027-01-09';
const NEXT_DAY = { startedAt: '2027-01-10T08:00:00Z' };

const api = setUpTestApi();
let apiUrl: string;
let user: TestUser;
let phone: SyncingPhone;
let session: NewSession;

function createPhone(connection?: SyncingPhone['connection']) {
  const newPhone = new SyncingPhone(apiUrl, connection);
  newPhone.setUser(user);
  return newPhone;
}

async function createRestoredPhone() {
  await phone.saveSession(session);
  await phone.sync.synchronize();
  const newPhone = createPhone();
  await newPhone.sync.synchronize();
  return newPhone;
}

async function listServerIds(table: 'sessions' | 'photos') {
  return (await api.db.selectFrom(table).select('id').execute()).map(({ id }) => id);
}

const listSessions = ({ journal }: SyncingPhone) => journal.listSessions(user.id);
const loadDay = async ({ journal }: SyncingPhone) => (await journal.loadDay(user.id, LOCAL_DATE))!;

function loseResponses(lostRoute: string) {
  phone.interceptRequest = async (route, send) => {
    const response = await send();
    if (route === lostRoute) throw new TypeError('Network request failed');
    return response;
  };
}

function restoreNetwork() {
  phone.interceptRequest = (_route, send) => send();
}

beforeAll(async () => {
  apiUrl = await api.app.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(() => api.app.close());

beforeEach(async () => {
  await createSampleResort(api, 'zoncolan');
  user = await createTestUser(api);
  phone = createPhone();
  session = createNewSession(user.id, { photoCount: 1 });
});

describe('uploading', () => {
  it('uploads a session and its photo', async () => {
    await phone.saveSession(session);

    await phone.sync.synchronize();

    expect(await listSessions(phone)).toMatchObject([{ synced: true, uploadState: 'uploaded' }]);
    expect(await listServerIds('photos')).toEqual([session.photos[0]?.id]);
  });

  it('gets the same analysis from the server as the phone computed', async () => {
    await phone.saveSession(session);

    await phone.sync.synchronize();

    expect((await loadDay(phone)).sessions).toMatchObject([session.analysis]);
  });

  it("replaces the result of a phone without a trail map with the server's", async () => {
    await phone.saveSession(createNewSession(user.id, { hasTrailMap: false }));

    await phone.sync.synchronize();

    expect((await loadDay(phone)).sessions).toMatchObject([
      { resortName: 'Zoncolan', segments: session.analysis.segments },
    ]);
  });

  it('keeps the queue across a relaunch', async () => {
    phone.connectivity.setOnline(false);
    await phone.saveSession(createNewSession(user.id));
    await phone.sync.synchronize();
    expect(await listServerIds('sessions')).toEqual([]);

    await createPhone(phone.connection).sync.synchronize();

    expect(await listServerIds('sessions')).toHaveLength(1);
  });

  it('stores one session when the response to its upload is lost', async () => {
    await phone.saveSession(session);
    loseResponses(`PUT /sessions/${session.id}`);
    await phone.sync.synchronize();
    restoreNetwork();

    await phone.sync.synchronize();

    expect(await listServerIds('sessions')).toEqual([session.id]);
    expect(await listSessions(phone)).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  it('keeps a rejected session with its reason and uploads the next one', async () => {
    await phone.saveSession({ ...session, recording: { ...session.recording, points: [] } });
    await phone.saveSession(createNewSession(user.id, NEXT_DAY));

    await phone.sync.synchronize();

    expect(await listSessions(phone)).toMatchObject([
      { synced: false, uploadState: 'rejected', rejectionCode: 'empty_track' },
      { synced: true, uploadState: 'uploaded' },
    ]);
  });

  it.each([
    ['a server error', 500],
    ["a proxy's error page", 403],
  ])('leaves a session pending after %s and uploads the next one', async (_name, status) => {
    await phone.saveSession(session);
    await phone.saveSession(createNewSession(user.id, NEXT_DAY));
    phone.interceptRequest = async (route, send) =>
      route === `PUT /sessions/${session.id}` ? new Response('<html>', { status }) : send();

    await phone.sync.synchronize();

    expect(await listSessions(phone)).toMatchObject([
      { uploadState: 'pending' },
      { uploadState: 'uploaded' },
    ]);
  });

  it('uploads the next session when the connection drops for one', async () => {
    await phone.saveSession(session);
    await phone.saveSession(createNewSession(user.id, NEXT_DAY));
    loseResponses(`PUT /sessions/${session.id}`);

    await phone.sync.synchronize();

    expect(await listServerIds('sessions')).toHaveLength(2);
  });

  it('uploads a photo that was unreadable when the user retries', async () => {
    await phone.saveSession(session);
    jest.spyOn(phone.files, 'getBlob').mockRejectedValueOnce(new Error('file is locked'));
    await phone.sync.synchronize();
    expect(await listSessions(phone)).toMatchObject([
      { synced: true, rejectionCode: 'photo_unreadable' },
    ]);

    await phone.sync.retryRejectedUploads(user.id);

    expect(await listServerIds('photos')).toHaveLength(1);
  });

  it('keeps a session pending after a 401', async () => {
    await phone.saveSession(session);
    await user.post('/auth/sign-out');

    await phone.sync.synchronize();

    expect(await listSessions(phone)).toMatchObject([{ uploadState: 'pending' }]);
  });

  it('uploads nothing to an account that signs in during the pass', async () => {
    const otherUser = await createTestUser(api);
    await phone.saveSession(session);
    await phone.saveSession(createNewSession(user.id, NEXT_DAY));
    phone.interceptRequest = (_route, send) => {
      phone.setUser(otherUser);
      return send();
    };

    await phone.sync.synchronize();

    expect(await api.db.selectFrom('sessions').select('userId').execute()).toEqual([
      { userId: user.id },
    ]);
  });
});

describe('restoring', () => {
  it('lists the same sessions on a new phone', async () => {
    const newPhone = await createRestoredPhone();

    const [expectedSession] = await listSessions(phone);
    expect(await listSessions(newPhone)).toEqual([{ ...expectedSession, healthWritten: false }]);
  });

  it('downloads the track and the photo only with the day', async () => {
    const newPhone = await createRestoredPhone();
    const restoredDay = await loadDay(newPhone);
    expect(restoredDay.sessions).toMatchObject([{ recording: null, photos: [{ path: null }] }]);

    await newPhone.sync.downloadDay(user.id, restoredDay);

    expect((await loadDay(newPhone)).sessions[0]?.route).toEqual(session.analysis.route);
    expect([...newPhone.files.contents.keys()]).toEqual([session.photos[0]?.path]);
  });

  async function restoreDayWithPhotos(photoCount: number) {
    const photos = Array.from({ length: photoCount }, () => ({
      ...session.photos[0]!,
      id: randomUUID(),
    }));
    session = { ...session, photos };
    return createRestoredPhone();
  }

  it('commits downloaded photos ten at a time', async () => {
    const newPhone = await restoreDayWithPhotos(12);
    const changeListener = jest.fn();
    newPhone.journal.subscribe(changeListener);

    await newPhone.sync.downloadDay(user.id, await loadDay(newPhone));

    // One commit for the track and two for the photos.
    expect(changeListener).toHaveBeenCalledTimes(3);
  });

  it('keeps the other photos when one download fails', async () => {
    const newPhone = await restoreDayWithPhotos(3);
    const failingRoute = `GET /photos/${session.photos[0]!.id}`;
    newPhone.interceptRequest = (route, send) =>
      route === failingRoute ? Promise.reject(new TypeError('Network request failed')) : send();

    await expect(newPhone.sync.downloadDay(user.id, await loadDay(newPhone))).rejects.toThrow();

    const { photos } = (await loadDay(newPhone)).sessions[0]!;
    expect(photos.filter(({ path }) => path !== null)).toHaveLength(2);
  });

  it('downloads a track again that is damaged on the phone', async () => {
    await createRestoredPhone();
    await phone.connection.runAsync('UPDATE routes SET track = ?', [new Uint8Array([255, 255])]);

    await phone.sync.downloadDay(user.id, await loadDay(phone));

    expect((await loadDay(phone)).sessions[0]?.route).toEqual(session.analysis.route);
  });

  it('reads every page of a long journal', async () => {
    for (let index = 0; index < 50; index++) {
      const startedAt = new Date(Date.UTC(2026, 0, 1 + index, 8)).toISOString();
      await phone.saveSession(createNewSession(user.id, { startedAt, runCount: 1 }));
    }

    expect(await listSessions(await createRestoredPhone())).toHaveLength(51);
  });

  it('stores no page that arrives after the account is deleted', async () => {
    await createRestoredPhone();
    const newPhone = createPhone();
    newPhone.interceptRequest = async (_route, send) => {
      const response = await send();
      newPhone.setUser(null);
      await newPhone.journal.deleteLocalCopy(user.id);
      return response;
    };

    await newPhone.sync.synchronize();

    expect(await listSessions(newPhone)).toEqual([]);
  });
});

describe('deleting', () => {
  it('removes a day, its photo file and its workout from the other phone', async () => {
    const newPhone = await createRestoredPhone();
    await newPhone.journal.deleteDay(user.id, LOCAL_DATE);
    await newPhone.sync.synchronize();

    await phone.sync.synchronize();

    expect(await listSessions(phone)).toEqual([]);
    expect(phone.files.contents.size).toBe(0);
    expect(phone.healthStore.workouts.size).toBe(0);
  });

  it('removes a photo from the other phone', async () => {
    const newPhone = await createRestoredPhone();
    await newPhone.journal.deletePhoto(user.id, session.photos[0]!.id);
    await newPhone.sync.synchronize();

    await phone.sync.synchronize();

    expect((await loadDay(phone)).sessions[0]?.photos).toEqual([]);
  });

  it('repeats a refused deletion, and does not restore the day meanwhile', async () => {
    await phone.saveSession(session);
    await user.put(`/sessions/${session.id}`, createSessionUpload(session.recording));
    await phone.journal.deleteDay(user.id, LOCAL_DATE);
    phone.interceptRequest = async (route, send) =>
      route.startsWith('DELETE')
        ? Response.json({ code: 'invalid_request', message: 'Refused' }, { status: 400 })
        : send();

    await phone.sync.synchronize();
    expect(await listSessions(phone)).toEqual([]);

    restoreNetwork();
    await phone.sync.synchronize();
    expect(await listServerIds('sessions')).toEqual([]);
  });

  it('does not restore a day that is deleted during its upload', async () => {
    await phone.saveSession(session);
    phone.interceptRequest = async (_route, send) => {
      await phone.journal.deleteDay(user.id, LOCAL_DATE);
      restoreNetwork();
      return send();
    };

    await phone.sync.synchronize();
    expect(await listSessions(phone)).toEqual([]);

    await phone.sync.synchronize();
    expect(await listServerIds('sessions')).toEqual([]);
  });

  it('drops a retried upload of a session that another phone has deleted', async () => {
    await phone.saveSession(session);
    loseResponses(`PUT /sessions/${session.id}`);
    await phone.sync.synchronize();
    restoreNetwork();
    await user.delete(`/sessions/${session.id}`);

    await phone.sync.synchronize();

    expect(await listSessions(phone)).toEqual([]);
    expect(await listServerIds('sessions')).toEqual([]);
  });

  it('drops a retried upload of a photo that another phone has deleted', async () => {
    const photoPath = `/photos/${session.photos[0]?.id}`;
    await phone.saveSession(session);
    loseResponses(`PUT ${photoPath}`);
    await phone.sync.synchronize();
    restoreNetwork();
    await user.delete(photoPath);

    await phone.sync.synchronize();

    expect((await loadDay(phone)).sessions).toMatchObject([
      { uploadState: 'uploaded', photos: [] },
    ]);
  });

  it('drops the queued upload of a photo that the change feed reports as deleted', async () => {
    const photoPath = `/photos/${session.photos[0]?.id}`;
    await phone.saveSession(session);
    loseResponses(`PUT ${photoPath}`);
    await phone.sync.synchronize();
    await user.delete(photoPath);
    phone.interceptRequest = (route, send) =>
      route === `PUT ${photoPath}` ? Promise.reject(new TypeError('Connection reset')) : send();

    await phone.sync.synchronize();

    expect(await phone.journal.countPendingDays(user.id)).toBe(0);
  });
});
