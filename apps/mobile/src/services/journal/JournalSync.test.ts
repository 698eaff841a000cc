import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeApi } from '@traccia/dev/testing/mobile/FakeApi';

// The exchange itself is tested against the real API in dev/integration/journalSync.test.ts.

const session = createNewSession(TEST_USER.id);
const UPLOAD_ROUTE = `PUT /sessions/${session.id}`;

/** Runs every pending promise, and no timer. */
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const countUploads = ({ api }: TestApp) => api.getRequests(UPLOAD_ROUTE).length;

async function createAppWithFailedUpload(status = 500, code = 'internal_error') {
  const api = new FakeApi();
  api.respond('GET /sessions/changes', {
    sessions: [],
    deletedSessionIds: [],
    cursor: 0,
    hasMore: false,
  });
  api.respondWithError(UPLOAD_ROUTE, status, code);
  const app = await createTestApp({ user: TEST_USER, api });
  await app.services.journalSync.synchronize();
  jest.useFakeTimers();
  await app.services.journal.saveSession(session);
  await flushPromises();
  return app;
}

afterEach(() => jest.useRealTimers());

describe('JournalSync', () => {
  it('uploads when a session is saved', async () => {
    expect(countUploads(await createAppWithFailedUpload())).toBe(1);
  });

  it('doubles the delay between retries', async () => {
    const app = await createAppWithFailedUpload();
    const uploadCounts = [];

    for (let step = 0; step < 3; step++) {
      await jest.advanceTimersByTimeAsync(5_000);
      uploadCounts.push(countUploads(app));
    }

    expect(uploadCounts).toEqual([2, 2, 3]);
  });

  it('retries when the phone reconnects', async () => {
    const app = await createAppWithFailedUpload();

    app.platform.connectivity.setOnline(false);
    app.platform.connectivity.setOnline(true);
    await flushPromises();

    expect(countUploads(app)).toBe(2);
  });

  it('retries when the app returns to the foreground', async () => {
    const app = await createAppWithFailedUpload();

    app.platform.lifecycle.setForeground(false);
    app.platform.lifecycle.setForeground(true);
    await flushPromises();

    expect(countUploads(app)).toBe(2);
  });

  it('uploads when the user signs in again after a 401', async () => {
    const app = await createAppWithFailedUpload(401, 'unauthorized');

    await app.services.account.signIn({ token: 'new-token', user: TEST_USER });
    await flushPromises();

    expect(app.api.getRequests(UPLOAD_ROUTE).at(-1)?.token).toBe('new-token');
  });

  it('does not repeat a rejected upload on a timer', async () => {
    const app = await createAppWithFailedUpload(400, 'invalid_track');

    await jest.advanceTimersByTimeAsync(600_000);

    expect(countUploads(app)).toBe(1);
  });

  it('repeats a rejected upload on the next launch', async () => {
    const { api, platform } = await createAppWithFailedUpload(400, 'invalid_track');

    const relaunchedApp = await createTestApp({ api, platform });
    await flushPromises();

    expect(countUploads(relaunchedApp)).toBe(2);
  });

  it('invalidates the trophy and challenge queries once a deletion is accepted', async () => {
    const { api, services } = await createAppWithFailedUpload();
    const { client } = services.queryCache;
    api.respond(`DELETE /sessions/${session.id}`);
    client.setQueryData(['trophy', 'test'], 'cached');
    client.setQueryData(['challenges', 'test'], 'cached');

    await services.journal.deleteDay(TEST_USER.id, '2027-01-09');
    await flushPromises();

    expect(client.getQueryState(['trophy', 'test'])?.isInvalidated).toBe(true);
    expect(client.getQueryState(['challenges', 'test'])?.isInvalidated).toBe(true);
  });

  it('erases the local journal when the account is deleted', async () => {
    const { api, services } = await createAppWithFailedUpload();
    api.respond('DELETE /me');

    await services.account.deleteAccount();

    expect(await services.journal.listSessions(TEST_USER.id)).toEqual([]);
  });
});
