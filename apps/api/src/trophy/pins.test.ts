import { randomUUID } from 'node:crypto';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { createTestUpload, uploadTestSession } from '@traccia/dev/testing/api/sessions';
import { createTestSeason, fetchStanding } from '@traccia/dev/testing/api/trophy';
import type { SyncedSession } from '@traccia/domain/sessions';
import fc from 'fast-check';
import { awardChallengePins } from './pins';

const api = setUpTestApi();
const MORNING = '2027-01-15T07:00:00Z';
const AFTERNOON = '2027-01-15T12:00:00Z';
const PREVIOUS_DAY = '2027-01-14T08:00:00Z';
let user: TestUser;
let seasonId: string;

beforeEach(async () => {
  user = await createTestUser(api, { trophyJoined: true });
  seasonId = await createTestSeason(api);
  await createSampleResort(api, 'kronplatz');
});

async function fetchPins(client = user) {
  return (await fetchStanding(client, seasonId)).pins;
}

describe('earning pins', () => {
  it('gives 3 + 5 pins for 3,200 m of vertical', async () => {
    await uploadTestSession(user, { verticalM: 3200 });

    expect(await fetchPins()).toBe(8);
  });

  it("sums the vertical of a day's sessions and gives the day pins once", async () => {
    await uploadTestSession(user, { verticalM: 600, startedAt: MORNING });
    await uploadTestSession(user, { verticalM: 600, startedAt: AFTERNOON });

    expect(await fetchPins()).toBe(1 + 5);
  });

  it('carries no vertical over to the next day', async () => {
    await uploadTestSession(user, { verticalM: 600, startedAt: PREVIOUS_DAY });
    await uploadTestSession(user, { verticalM: 600, startedAt: MORNING });

    expect(await fetchPins()).toBe(5 + 5);
  });

  it('counts the sessions of one day that arrive together', async () => {
    const startTimes = ['05', '08', '11', '14'].map((hour) => `2027-01-15T${hour}:00:00Z`);

    await Promise.all(
      startTimes.map((startedAt) => uploadTestSession(user, { verticalM: 600, startedAt })),
    );

    expect(await fetchPins()).toBe(2 + 5);
  });

  it('counts a session of the season that is uploaded after the season ends', async () => {
    api.clock.setTime('2027-04-20T00:00:00Z');

    await uploadTestSession(user, { verticalM: 1500 });

    expect(await fetchPins()).toBe(6);
  });

  it.each([
    ['is suspect', { maxSpeedKmh: 138 }],
    ['is imported', { overrides: { source: 'imported' as const } }],
    ['has mock locations', { overrides: { hasMockLocations: true } }],
    ['lies in the future', { startedAt: '2027-01-16T08:00:00Z' }],
    ['lies before the season', { startedAt: '2026-11-30T08:00:00Z' }],
    ['starts before the season and ends in it', { startedAt: '2026-11-30T23:55:00Z' }],
  ])('gives none for a session that %s', async (_, options) => {
    await uploadTestSession(user, options);

    expect(await fetchPins()).toBe(0);
  });

  it('gives none for a session that overlaps an earlier upload', async () => {
    await uploadTestSession(user, { verticalM: 1500 });
    await uploadTestSession(user, { verticalM: 1500 });

    expect(await fetchPins()).toBe(6);
  });

  it('counts only the sessions received after joining', async () => {
    const lateJoiner = await createTestUser(api);
    await uploadTestSession(lateJoiner, { verticalM: 2500, startedAt: MORNING });

    await lateJoiner.post('/trophy/join');
    await uploadTestSession(lateJoiner, { verticalM: 1500, startedAt: AFTERNOON });

    expect(await fetchPins(lateJoiner)).toBe(6);
  });

  it('gives none for a retry, after joining, of a session received before', async () => {
    const lateJoiner = await createTestUser(api);
    const { id } = await uploadTestSession(lateJoiner);

    await lateJoiner.post('/trophy/join');
    await lateJoiner.put(`/sessions/${id}`, createTestUpload());

    expect(await fetchPins(lateJoiner)).toBe(0);
  });
});

describe('challenge pins', () => {
  it('adds 10 pins', async () => {
    const { id } = await uploadTestSession(user, { verticalM: 600 });

    expect([await awardChallengePins(api.db, id), await fetchPins()]).toEqual([10, 15]);
  });

  it('adds none for a user who has not joined', async () => {
    const { id } = await uploadTestSession(await createTestUser(api));

    expect(await awardChallengePins(api.db, id)).toBe(0);
  });

  it('keeps them when the day gains a session', async () => {
    const { id } = await uploadTestSession(user, { verticalM: 600, startedAt: MORNING });
    await awardChallengePins(api.db, id);

    await uploadTestSession(user, { verticalM: 600, startedAt: AFTERNOON });

    expect(await fetchPins()).toBe(1 + 5 + 10);
  });
});

describe('deleting a session', () => {
  it('removes its pins, those of a challenge included', async () => {
    await uploadTestSession(user, { verticalM: 1500, startedAt: PREVIOUS_DAY });
    const { id } = await uploadTestSession(user, { verticalM: 3200 });
    await awardChallengePins(api.db, id);

    await user.delete(`/sessions/${id}`);

    expect(await fetchPins()).toBe(6);
  });

  it("moves the day pins to the day's remaining session", async () => {
    const { id } = await uploadTestSession(user, { verticalM: 600, startedAt: MORNING });
    await uploadTestSession(user, { verticalM: 600, startedAt: AFTERNOON });

    await user.delete(`/sessions/${id}`);

    expect(await fetchPins()).toBe(5);
  });

  it('removes the ranks with the last pins', async () => {
    const { id } = await uploadTestSession(user);

    await user.delete(`/sessions/${id}`);

    expect(await fetchStanding(user, seasonId)).toMatchObject({
      pins: 0,
      ranks: { resort: null, country: null, world: null },
    });
  });
});

it('lists how the pins of each day were earned, newest first', async () => {
  await uploadTestSession(user, { verticalM: 600, startedAt: PREVIOUS_DAY });
  const morning = await uploadTestSession(user, { verticalM: 1600, startedAt: MORNING });
  const afternoon = await uploadTestSession(user, { verticalM: 600, startedAt: AFTERNOON });
  await awardChallengePins(api.db, afternoon.id);

  expect((await user.get(`/trophy/seasons/${seasonId}/pins`)).json()).toMatchObject([
    {
      localDate: '2027-01-15',
      resortName: 'Kronplatz',
      sessionIds: [morning.id, afternoon.id],
      verticalPins: 2,
      dayPins: 5,
      challengePins: 10,
    },
    { localDate: '2027-01-14', verticalPins: 0, dayPins: 5, challengePins: 0 },
  ]);
});

it('leaves the total that a recount gives after any saves, retries and deletions', async () => {
  // Three days of three sessions each. The first two of a day overlap.
  const uploads = ['12', '13', '14'].flatMap((day) =>
    [
      { startedAt: `2027-01-${day}T07:00:00Z`, verticalM: 700 },
      { startedAt: `2027-01-${day}T07:05:00Z`, verticalM: 1400 },
      { startedAt: `2027-01-${day}T13:00:00Z`, verticalM: 800 },
    ].map((options) => createTestUpload({ ...options, intervalS: 5 })),
  );
  const operationArbitrary = fc.record({
    method: fc.constantFrom('put', 'put', 'put', 'delete'),
    index: fc.nat(uploads.length - 1),
  });
  const concurrentBatchArbitrary = fc.array(operationArbitrary, { minLength: 1, maxLength: 3 });

  function recountPins(sessions: SyncedSession[]) {
    const verticalByDate = new Map<string, number>();
    for (const { localDate, analysis, ineligibleReason } of sessions) {
      if (ineligibleReason) continue;
      verticalByDate.set(
        localDate,
        (verticalByDate.get(localDate) ?? 0) + analysis.stats.verticalM,
      );
    }
    return [...verticalByDate.values()].reduce(
      (pins, verticalM) => pins + 5 + Math.floor(verticalM / 1000),
      0,
    );
  }

  await fc.assert(
    fc.asyncProperty(fc.array(concurrentBatchArbitrary, { minLength: 3 }), async (batches) => {
      const skier = await createTestUser(api, { trophyJoined: true });
      const urls = uploads.map(() => `/sessions/${randomUUID()}`);

      for (const batch of batches) {
        const responses = await Promise.all(
          batch.map(({ method, index }) =>
            method === 'put' ? skier.put(urls[index]!, uploads[index]) : skier.delete(urls[index]!),
          ),
        );
        expect(responses.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);

        const { sessions } = (await skier.get('/sessions/changes')).json();
        expect(await fetchPins(skier)).toBe(recountPins(sessions));
      }
    }),
    { seed: 7, numRuns: 25 },
  );
}, 120_000);
