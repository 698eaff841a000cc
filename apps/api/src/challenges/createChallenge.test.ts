import { randomUUID } from 'node:crypto';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { uploadTestSession } from '@traccia/dev/testing/api/sessions';
import {
  createFriends,
  getChallenges,
  listSlopeResults,
  sendChallenge,
} from '@traccia/dev/testing/api/social';
import type { SyncedSession } from '@traccia/domain/sessions';
import { DAY_MS } from '@traccia/domain/time';

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;
let annaSession: SyncedSession;

beforeEach(async () => {
  await createSampleResort(api);
  [anna, bruno] = await createFriends(api);
  annaSession = await uploadTestSession(anna, { maxSpeedKmh: 62, runCount: 4, noiseScale: 0 });
});

async function sendThreeSlopeChallenges() {
  for (const result of listSlopeResults(annaSession).slice(0, 3)) {
    await sendChallenge(anna, bruno, annaSession, result);
  }
  expect(await getChallenges(anna)).toHaveLength(3);
}

describe('PUT /challenges/:id', () => {
  it("opens a challenge for 7 days with the session's maximum speed", async () => {
    const response = await sendChallenge(anna, bruno, annaSession);

    expect(response.json()).toEqual({
      id: expect.any(String),
      role: 'sender',
      opponent: { id: bruno.id, username: 'bruno' },
      metric: 'maxSpeed',
      slopeId: null,
      slopeName: null,
      resortName: 'Kronplatz',
      targetValue: 62,
      responseValue: null,
      state: 'open',
      pins: 0,
      createdAt: '2027-01-15T17:00:00.000Z',
      expiresAt: '2027-01-22T17:00:00.000Z',
      endedAt: null,
    });
  });

  it("takes a slope challenge's target from the session's slope time", async () => {
    const result = listSlopeResults(annaSession)[0]!;

    await sendChallenge(anna, bruno, annaSession, result);

    expect(await getChallenges(bruno)).toMatchObject([
      { targetValue: result.value, slopeName: result.slopeName, resortName: 'Kronplatz' },
    ]);
  });

  it('ignores a targetValue in the request', async () => {
    const body = {
      friendId: bruno.id,
      sessionId: annaSession.id,
      metric: 'maxSpeed',
      slopeId: null,
    };

    const response = await anna.put(`/challenges/${randomUUID()}`, { ...body, targetValue: 5 });

    expect(response.json().targetValue).toBe(62);
  });

  it('stores and notifies once for concurrent retries', async () => {
    const id = randomUUID();

    const responses = await Promise.all([
      sendChallenge(anna, bruno, annaSession, undefined, id),
      sendChallenge(anna, bruno, annaSession, undefined, id),
    ]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
    expect(api.pushSender.messages).toHaveLength(1);
  });

  it("refuses the id of another user's challenge", async () => {
    const { id } = (await sendChallenge(anna, bruno, annaSession)).json();

    const response = await sendChallenge(
      bruno,
      anna,
      await uploadTestSession(bruno),
      undefined,
      id,
    );

    expect(response.json().code).toBe('id_conflict');
  });

  it('refuses a user whose friend request is pending', async () => {
    const carla = await createTestUser(api);
    await anna.post('/friend-requests', { username: carla.username });

    expect((await sendChallenge(anna, carla, annaSession)).json().code).toBe('friend_not_found');
  });

  it("refuses another user's session", async () => {
    expect((await sendChallenge(bruno, anna, annaSession)).json().code).toBe('session_not_found');
  });

  it('refuses a slope that the session has no time for', async () => {
    const subject = { metric: 'slopeTime', slopeId: 'unknown' } as const;

    const response = await sendChallenge(anna, bruno, annaSession, subject);

    expect(response.json().code).toBe('result_not_found');
  });

  it.each([
    ['imported', { startedAt: '2027-01-14T08:00:00Z', overrides: { source: 'imported' as const } }],
    ['mock_location', { startedAt: '2027-01-14T08:00:00Z', overrides: { hasMockLocations: true } }],
    ['suspect', { startedAt: '2027-01-14T08:00:00Z', maxSpeedKmh: 140 }],
    ['future', { startedAt: '2027-01-16T08:00:00Z' }],
    ['overlap', { startedAt: '2027-01-15T08:05:00Z' }],
  ])('refuses a session with ineligibleReason %s', async (expectedReason, options) => {
    const session = await uploadTestSession(anna, options);

    const response = await sendChallenge(anna, bruno, session);

    expect(session.ineligibleReason).toBe(expectedReason);
    expect(response.json().code).toBe('session_ineligible');
  });
});

describe('limits of a pair', () => {
  it('refuses a second open challenge on the same subject', async () => {
    await sendChallenge(anna, bruno, annaSession);

    const response = await sendChallenge(anna, bruno, annaSession);

    expect(response.json().code).toBe('challenge_already_open');
  });

  it('accepts one of two concurrent crossed challenges', async () => {
    const brunoSession = await uploadTestSession(bruno);

    const responses = await Promise.all([
      sendChallenge(anna, bruno, annaSession),
      sendChallenge(bruno, anna, brunoSession),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('accepts the same subject after the expiry', async () => {
    await sendChallenge(anna, bruno, annaSession);
    api.clock.advanceBy(7 * DAY_MS);

    expect((await sendChallenge(anna, bruno, annaSession)).statusCode).toBe(200);
  });

  it('refuses a fourth challenge within 24 hours from either user', async () => {
    await sendThreeSlopeChallenges();
    api.clock.advanceBy(DAY_MS - 1);

    const response = await sendChallenge(bruno, anna, await uploadTestSession(bruno));

    expect(response.json().code).toBe('challenge_limit_reached');
  });

  it('accepts a fourth challenge after 24 hours', async () => {
    await sendThreeSlopeChallenges();
    api.clock.advanceBy(DAY_MS);

    expect((await sendChallenge(anna, bruno, annaSession)).statusCode).toBe(200);
  });
});

describe('GET /challenges', () => {
  it("hides the resort of the sender's speed from the recipient", async () => {
    await sendChallenge(anna, bruno, annaSession);

    expect(await getChallenges(bruno)).toMatchObject([{ role: 'recipient', resortName: null }]);
  });

  it('lists open challenges by nearest expiry, then ended ones', async () => {
    const ids: string[] = [];
    for (const result of listSlopeResults(annaSession).slice(0, 3)) {
      ids.push((await sendChallenge(anna, bruno, annaSession, result)).json().id);
      api.clock.advanceBy(3 * DAY_MS);
    }

    const challenges = await getChallenges(bruno);

    expect(challenges.map(({ id }) => id)).toEqual([ids[1], ids[2], ids[0]]);
  });

  it('responds with 404 to a third user', async () => {
    const { id } = (await sendChallenge(anna, bruno, annaSession)).json();
    const carla = await createTestUser(api);

    expect((await carla.get(`/challenges/${id}`)).json().code).toBe('challenge_not_found');
  });
});
