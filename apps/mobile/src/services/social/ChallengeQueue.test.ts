import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import {
  acceptSessionUpload,
  createSocialApi,
  createTestFriend,
  mockNextChallengeId,
  saveUploadedSession,
} from '@traccia/dev/testing/social';
import type { ChallengeDraft } from './ChallengeQueue';

const SESSION = createNewSession(TEST_USER.id, { startedAt: '2026-01-16T08:00:00Z' });
const DRAFT: ChallengeDraft = {
  userId: TEST_USER.id,
  request: {
    friendId: createTestFriend('marco').id,
    sessionId: SESSION.id,
    metric: 'maxSpeed',
    slopeId: null,
  },
  friendUsername: 'marco',
  slopeName: null,
  value: 58,
};

let app: TestApp;
let challengeRoute: string;

beforeEach(async () => {
  app = await createTestApp({ user: TEST_USER, api: createSocialApi() });
  challengeRoute = mockNextChallengeId(app);
  app.api.respond(challengeRoute);
});

function submitDraft() {
  return app.services.social.challengeQueue.submit(DRAFT);
}

function listQueuedChallenges({ services } = app) {
  return services.social.store.getState().queuedChallenges;
}

describe('with an uploaded session', () => {
  beforeEach(async () => {
    await saveUploadedSession(app, SESSION);
    await app.services.social.synchronize();
  });

  async function queueAfterServerError() {
    app.api.respondWithError(challengeRoute, 500, 'internal_error');
    await submitDraft();
    app.api.respond(challengeRoute);
  }

  it('sends the request at once', async () => {
    await expect(submitDraft()).resolves.toEqual({ status: 'sent' });

    expect(app.api.getRequests(challengeRoute)).toMatchObject([{ body: DRAFT.request }]);
    expect(listQueuedChallenges()).toEqual([]);
  });

  it('returns a refusal and keeps nothing', async () => {
    app.api.respondWithError(challengeRoute, 409, 'challenge_already_open');

    await expect(submitDraft()).resolves.toEqual({
      status: 'rejected',
      code: 'challenge_already_open',
    });

    expect(listQueuedChallenges()).toEqual([]);
  });

  it.each([429, 500])('queues after status %d', async (status) => {
    app.api.respondWithError(challengeRoute, status, 'any_code');

    await expect(submitDraft()).resolves.toEqual({ status: 'queued' });
  });

  it('retries under the same id after a relaunch', async () => {
    await queueAfterServerError();

    const relaunched = await createTestApp({ api: app.api, platform: app.platform });
    await relaunched.services.social.synchronize();

    expect(app.api.getRequests(challengeRoute)).toHaveLength(2);
    expect(listQueuedChallenges(relaunched)).toEqual([]);
  });

  it('keeps a later refusal without retrying it', async () => {
    await queueAfterServerError();
    app.api.respondWithError(challengeRoute, 404, 'friend_not_found');

    await app.services.social.synchronize();
    await app.services.social.synchronize();

    expect(listQueuedChallenges()).toMatchObject([{ rejectionCode: 'friend_not_found' }]);
    expect(app.api.getRequests(challengeRoute)).toHaveLength(2);
  });

  it('holds the challenge while another account is signed in', async () => {
    await queueAfterServerError();
    const user = { ...TEST_USER, id: createTestFriend('other').id };

    await app.services.account.signIn({ token: 'other-token', user });
    await app.services.social.synchronize();

    expect(listQueuedChallenges()).toMatchObject([{ rejectionCode: null }]);
    expect(app.api.getRequests(challengeRoute)).toHaveLength(1);
  });

  it('discards the challenge with the account', async () => {
    await queueAfterServerError();
    app.api.respond('DELETE /me');

    await app.services.account.deleteAccount();

    expect(listQueuedChallenges()).toEqual([]);
  });
});

describe('with a session that has not uploaded', () => {
  beforeEach(async () => {
    await app.services.journal.saveSession(SESSION);
    await submitDraft();
  });

  it('sends no request', () => {
    expect(app.api.getRequests(challengeRoute)).toEqual([]);
    expect(listQueuedChallenges()).toHaveLength(1);
  });

  it('sends the request after the upload', async () => {
    acceptSessionUpload(app.api, SESSION);
    const request = new Promise<{ body: unknown }>((resolve) => {
      app.api.respondWith(challengeRoute, (value) => {
        resolve(value);
        return new Response(null, { status: 204 });
      });
    });

    await app.services.journalSync.synchronize();

    await expect(request).resolves.toMatchObject({ body: DRAFT.request });
  });

  it('rejects the challenge when its day is deleted', async () => {
    await app.services.journal.deleteDay(TEST_USER.id, '2026-01-16');

    await app.services.social.synchronize();

    expect(listQueuedChallenges()).toMatchObject([{ rejectionCode: 'session_not_found' }]);
  });

  it('rejects the challenge when the server refuses the session', async () => {
    app.api.respondWithError(`PUT /sessions/${SESSION.id}`, 400, 'invalid_track');

    await app.services.journalSync.synchronize();
    await app.services.social.synchronize();

    expect(listQueuedChallenges()).toMatchObject([{ rejectionCode: 'session_ineligible' }]);
  });
});
