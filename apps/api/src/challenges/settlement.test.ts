import { randomUUID } from 'node:crypto';
import { setUpTestApi, TEST_START_TIME, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import {
  createTestUpload,
  uploadTestSession,
  type TestSessionOptions,
} from '@traccia/dev/testing/api/sessions';
import {
  createFriends,
  getChallenges,
  listSlopeResults,
  sendChallenge,
} from '@traccia/dev/testing/api/social';
import { createTestSeason } from '@traccia/dev/testing/api/trophy';
import type { SyncedSession } from '@traccia/domain/sessions';
import type { Challenge } from '@traccia/domain/social';
import { DAY_MS } from '@traccia/domain/time';

const EXPIRY_TIME = TEST_START_TIME + 7 * DAY_MS;
const FIRST_DAY = '2027-01-16T08:00:00Z';
const SECOND_DAY = '2027-01-17T08:00:00Z';

const api = setUpTestApi();
let anna: TestUser;
let bruno: TestUser;
let annaSession: SyncedSession;
let challenge: Challenge;

/** Anna challenges Bruno with 62 km/h on 15 January, and the clock moves to 18 January. */
beforeEach(async () => {
  await createSampleResort(api);
  await createTestSeason(api);
  [anna, bruno] = await createFriends(api, { trophyJoined: true });
  annaSession = await uploadTestSession(anna, { maxSpeedKmh: 62, noiseScale: 0 });
  challenge = (await sendChallenge(anna, bruno, annaSession)).json();
  api.pushSender.messages.length = 0;
  api.clock.setTime('2027-01-18T17:00:00Z');
});

function uploadAnswer(maxSpeedKmh: number, options: TestSessionOptions = {}) {
  return uploadTestSession(bruno, { startedAt: FIRST_DAY, maxSpeedKmh, noiseScale: 0, ...options });
}

async function getChallenge(viewer: TestUser, id = challenge.id): Promise<Challenge> {
  return (await viewer.get(`/challenges/${id}`)).json();
}

async function getStates() {
  return { anna: (await getChallenge(anna)).state, bruno: (await getChallenge(bruno)).state };
}

function listChallengePinEntries() {
  return api.db
    .selectFrom('pinEntries')
    .select(['sessionId', 'pins'])
    .where('reason', '=', 'challenge')
    .execute();
}

describe('uploading a session', () => {
  it('wins for the recipient and loses for the sender with a higher speed', async () => {
    await uploadAnswer(65);

    expect(await getChallenge(bruno)).toMatchObject({ state: 'won', responseValue: 65, pins: 10 });
    expect(await getChallenge(anna)).toMatchObject({ state: 'lost', responseValue: 65, pins: 0 });
  });

  it('leaves the challenge open with an equal speed', async () => {
    await uploadAnswer(62);

    expect(await getStates()).toEqual({ anna: 'open', bruno: 'open' });
  });

  it('shows the best unsuccessful attempt to the recipient only', async () => {
    await uploadAnswer(58);
    await uploadAnswer(54, { startedAt: SECOND_DAY });

    expect((await getChallenge(bruno)).responseValue).toBe(58);
    expect((await getChallenge(anna)).responseValue).toBeNull();
  });

  it("hides the resort of the recipient's session from the sender", async () => {
    await createSampleResort(api, 'livigno');

    await uploadAnswer(65, { resortId: 'livigno' });

    expect((await getChallenge(bruno)).resortName).toBe('Livigno');
    expect((await getChallenge(anna)).resortName).toBe('Kronplatz');
  });

  it('ignores runs from before the challenge was sent', async () => {
    await uploadAnswer(65, { startedAt: '2027-01-15T12:00:00Z' });

    expect(await getChallenge(bruno)).toMatchObject({ state: 'open', responseValue: null });
  });

  it('counts a later run of a session that was recording when the challenge was sent', async () => {
    await uploadAnswer(65, { startedAt: '2027-01-15T16:59:00Z' });

    expect((await getChallenge(bruno)).state).toBe('won');
  });

  it("ignores the sender's own faster session", async () => {
    await uploadTestSession(anna, { startedAt: FIRST_DAY, maxSpeedKmh: 70 });

    expect(await getChallenge(bruno)).toMatchObject({ state: 'open', targetValue: 62 });
  });

  it.each([
    ['imported', { overrides: { source: 'imported' as const } }],
    ['mock_location', { overrides: { hasMockLocations: true } }],
    ['suspect', { maxSpeedKmh: 140 }],
    ['future', { startedAt: '2027-01-19T08:00:00Z' }],
  ])('ignores a session with ineligibleReason %s', async (expectedReason, options) => {
    const session = await uploadAnswer(65, options);

    expect(session.ineligibleReason).toBe(expectedReason);
    expect(await getChallenge(bruno)).toMatchObject({ state: 'open', responseValue: null });
  });

  it('ignores a session that overlaps an earlier one', async () => {
    await uploadAnswer(50);

    await uploadAnswer(65);

    expect(await getChallenge(bruno)).toMatchObject({ state: 'open', responseValue: 50 });
  });

  it.each([
    [75, 'won'],
    [50, 'open'],
  ])(
    'on the same slopes at %d km/h makes a slope challenge %s',
    async (speedKmh, expectedState) => {
      const result = listSlopeResults(annaSession)[0]!;
      const { id } = (await sendChallenge(anna, bruno, annaSession, result)).json();
      api.clock.setTime('2027-01-19T17:00:00Z');

      await uploadAnswer(speedKmh, { startedAt: '2027-01-19T08:00:00Z' });

      expect(await getChallenge(bruno, id)).toMatchObject({
        state: expectedState,
        responseValue: expect.any(Number),
      });
    },
  );
});

describe('expiry', () => {
  it('accepts an upload 1 ms before the 7 days end', async () => {
    api.clock.setTime(EXPIRY_TIME - 1);

    await uploadAnswer(65);

    expect((await getChallenge(bruno)).state).toBe('won');
  });

  it('expires for both when a session skied in time is uploaded late', async () => {
    api.clock.setTime(EXPIRY_TIME);

    await uploadAnswer(65);

    expect(await getStates()).toEqual({ anna: 'expired', bruno: 'expired' });
    expect(await listChallengePinEntries()).toEqual([]);
  });

  it('follows at once when a friend is removed', async () => {
    await anna.delete(`/friends/${bruno.id}`);

    await uploadAnswer(65);

    expect(await getStates()).toEqual({ anna: 'expired', bruno: 'expired' });
  });
});

describe('pins', () => {
  it('awards none to a winner who has not joined', async () => {
    await api.db.updateTable('users').set({ trophyJoined: false }).execute();

    await uploadAnswer(65);

    expect(await getChallenge(bruno)).toMatchObject({ state: 'won', pins: 0 });
  });

  it('awards and notifies once for two concurrent winning uploads', async () => {
    await Promise.all([uploadAnswer(65), uploadAnswer(70, { startedAt: SECOND_DAY })]);

    expect(await listChallengePinEntries()).toMatchObject([{ pins: 10 }]);
    expect(api.pushSender.messages.map(({ userId }) => userId)).toEqual([bruno.id, anna.id]);
  });

  it('awards once for a retried upload', async () => {
    const url = `/sessions/${randomUUID()}`;
    const upload = createTestUpload({ startedAt: FIRST_DAY, maxSpeedKmh: 65 });

    await Promise.all([bruno.put(url, upload), bruno.put(url, upload)]);

    expect(await listChallengePinEntries()).toMatchObject([{ pins: 10 }]);
  });
});

describe('deleting a session', () => {
  it('reopens the challenge that it won and removes the pins', async () => {
    const { id } = await uploadAnswer(65);

    await bruno.delete(`/sessions/${id}`);

    expect(await getChallenge(bruno)).toMatchObject({
      state: 'open',
      responseValue: null,
      pins: 0,
    });
    expect(await listChallengePinEntries()).toEqual([]);
  });

  it('makes the challenge expired after the 7 days', async () => {
    const { id } = await uploadAnswer(65);
    api.clock.setTime(EXPIRY_TIME);

    await bruno.delete(`/sessions/${id}`);

    expect(await getStates()).toEqual({ anna: 'expired', bruno: 'expired' });
  });

  it('passes the win to another session that beat the target in time', async () => {
    const first = await uploadAnswer(65);
    const second = await uploadAnswer(70, { startedAt: SECOND_DAY });
    api.clock.setTime(EXPIRY_TIME);

    await bruno.delete(`/sessions/${first.id}`);

    expect(await getChallenge(bruno)).toMatchObject({ state: 'won', responseValue: 70, pins: 10 });
    expect(await listChallengePinEntries()).toEqual([{ sessionId: second.id, pins: 10 }]);
  });

  it('does not reopen a challenge that a newer one has replaced', async () => {
    const { id } = await uploadAnswer(65);
    await sendChallenge(anna, bruno, annaSession);

    await bruno.delete(`/sessions/${id}`);

    expect((await getChallenges(bruno)).map(({ state }) => state)).toEqual(['open', 'expired']);
  });

  it('keeps the challenge whose target it set', async () => {
    await anna.delete(`/sessions/${annaSession.id}`);

    expect(await getChallenge(bruno)).toMatchObject({ state: 'open', targetValue: 62 });
  });
});

describe('deleting an account', () => {
  it.each(['sender', 'recipient'])('of the %s removes the challenge', async (role) => {
    await uploadAnswer(65);
    const [deletedUser, otherUser] = role === 'sender' ? [anna, bruno] : [bruno, anna];

    await deletedUser.delete('/me');

    expect(await getChallenges(otherUser)).toEqual([]);
  });

  it("of the sender keeps the winner's pins", async () => {
    const { id } = await uploadAnswer(65);

    await anna.delete('/me');

    expect(await listChallengePinEntries()).toEqual([{ sessionId: id, pins: 10 }]);
  });
});
