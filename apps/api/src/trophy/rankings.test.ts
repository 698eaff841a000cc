import { randomUUID } from 'node:crypto';
import { createTestUser, setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createSampleResort } from '@traccia/dev/testing/api/resorts';
import { uploadTestSession, type TestSessionOptions } from '@traccia/dev/testing/api/sessions';
import { createTestSeason, fetchStanding } from '@traccia/dev/testing/api/trophy';
import type { RankingPage, RankingScope } from '@traccia/domain/trophy';
import { listPrizeWinners } from './winners';

const api = setUpTestApi();
const PREVIOUS_DAY = '2027-01-14T08:00:00Z';
let seasonId: string;

beforeEach(async () => {
  seasonId = await createTestSeason(api);
  await createSampleResort(api, 'kronplatz');
  await createSampleResort(api, 'livigno');
});

/** Uploads a day that earns `pins`, one second after the previous upload. */
function earnPins(user: TestUser, pins: number, options: TestSessionOptions = {}) {
  api.clock.advanceBy(1000);
  const verticalM = (pins - 5) * 1000 + 500;
  return uploadTestSession(user, { verticalM, intervalS: 5, ...options });
}

async function createRacer(
  username: string,
  pins: number,
  { countryCode = 'IT', resortId = 'kronplatz' } = {},
) {
  const user = await createTestUser(api, { username, countryCode, trophyJoined: true });
  await earnPins(user, pins, { resortId });
  return user;
}

async function fetchRanking(user: TestUser, scope: string, query = ''): Promise<RankingPage> {
  return (await user.get(`/trophy/seasons/${seasonId}/rankings/${scope}?${query}`)).json();
}

async function fetchUsernames(user: TestUser, scope: RankingScope) {
  return (await fetchRanking(user, scope)).entries.map(({ username }) => username);
}

function createPrize(scope: RankingScope, rankFrom: number, rankTo: number) {
  const text = { description: 'Skis', sponsor: 'Sponsor', rulesUrl: 'https://example.com/rules' };
  return api.db
    .insertInto('prizes')
    .values({ seasonId, scope, rankFrom, rankTo, ...text })
    .execute();
}

describe('the order', () => {
  it('is by pins', async () => {
    const anna = await createRacer('anna', 5);
    await createRacer('bruno', 7, { countryCode: 'AT' });

    expect((await fetchRanking(anna, 'world')).entries).toEqual([
      { rank: 1, username: 'bruno', countryCode: 'AT', pins: 7, isViewer: false },
      { rank: 2, username: 'anna', countryCode: 'IT', pins: 5, isViewer: true },
    ]);
  });

  it('gives a tie to the user who reached the total first', async () => {
    const anna = await createRacer('anna', 5);
    await createRacer('bruno', 10);
    await earnPins(anna, 5, { startedAt: PREVIOUS_DAY });

    expect(await fetchUsernames(anna, 'world')).toEqual(['bruno', 'anna']);
  });

  it('breaks a tie by the latest entry that remains after a deletion', async () => {
    const anna = await createRacer('anna', 6);
    await createRacer('bruno', 6);
    const { id } = await earnPins(anna, 5, { startedAt: PREVIOUS_DAY });

    await anna.delete(`/sessions/${id}`);

    expect(await fetchUsernames(anna, 'world')).toEqual(['anna', 'bruno']);
  });

  it('ignores a later session that earns no further pin', async () => {
    const anna = await createRacer('anna', 5);
    await createRacer('bruno', 5);

    await earnPins(anna, 5, { verticalM: 300, startedAt: '2027-01-15T13:00:00Z' });

    expect(await fetchUsernames(anna, 'world')).toEqual(['anna', 'bruno']);
  });

  it('leaves out the pins of another season', async () => {
    await createTestSeason(api, {
      startsAt: new Date('2025-12-01T00:00:00Z'),
      endsAt: new Date('2026-04-15T00:00:00Z'),
    });
    const anna = await createRacer('anna', 5);
    await createRacer('bruno', 6);

    await earnPins(anna, 8, { startedAt: '2026-01-15T08:00:00Z' });

    expect(await fetchUsernames(anna, 'world')).toEqual(['bruno', 'anna']);
  });
});

describe('the resort ranking', () => {
  it('is that of the resort where the user earned the most pins', async () => {
    await createRacer('bruno', 5, { resortId: 'kronplatz' });
    await createRacer('carla', 5, { resortId: 'livigno' });
    const anna = await createRacer('anna', 5, { resortId: 'kronplatz' });

    await earnPins(anna, 6, { resortId: 'livigno', startedAt: PREVIOUS_DAY });

    expect(await fetchUsernames(anna, 'resort')).toEqual(['anna', 'carla']);
  });

  it('changes back when the day at the other resort is deleted', async () => {
    const anna = await createRacer('anna', 5, { resortId: 'kronplatz' });
    const { id } = await earnPins(anna, 6, { resortId: 'livigno', startedAt: PREVIOUS_DAY });

    await anna.delete(`/sessions/${id}`);

    expect((await fetchStanding(anna, seasonId)).resortName).toBe('Kronplatz');
  });

  it('is empty for a user whose pins are all from sessions without a resort', async () => {
    await createRacer('bruno', 5);
    const anna = await createRacer('anna', 5, { resortId: 'courmayeur' });

    expect(await fetchUsernames(anna, 'resort')).toEqual([]);
  });
});

describe('the country ranking', () => {
  beforeEach(async () => {
    await createRacer('bruno', 7, { countryCode: 'IT' });
    await createRacer('clara', 7, { countryCode: 'AT' });
  });

  it("is that of the profile's country", async () => {
    expect(await fetchUsernames(await createRacer('anna', 5), 'country')).toEqual([
      'bruno',
      'anna',
    ]);
  });

  it('is shown to a user who has not joined', async () => {
    const visitor = await createTestUser(api, { countryCode: 'AT' });

    expect(await fetchUsernames(visitor, 'country')).toEqual(['clara']);
  });

  it('follows a change of country', async () => {
    const anna = await createRacer('anna', 5);

    await anna.patch('/me', { countryCode: 'AT' });

    expect(await fetchUsernames(anna, 'country')).toEqual(['clara', 'anna']);
  });

  it('keeps the results of a finished season after a change of country', async () => {
    const anna = await createRacer('anna', 5);
    api.clock.setTime('2027-04-16T00:00:00Z');

    await anna.patch('/me', { countryCode: 'AT' });

    expect(await fetchUsernames(anna, 'country')).toEqual(['bruno', 'anna']);
  });
});

describe('with four racers', () => {
  let anna: TestUser;

  beforeEach(async () => {
    await createRacer('dario', 7, { countryCode: 'AT', resortId: 'livigno' });
    await createRacer('carla', 6, { resortId: 'livigno' });
    await createRacer('bruno', 6);
    anna = await createRacer('anna', 5);
  });

  it("gives the user's rank in each scope", async () => {
    expect(await fetchStanding(anna, seasonId)).toEqual({
      pins: 5,
      resortName: 'Kronplatz',
      countryCode: 'IT',
      ranks: { resort: 2, country: 3, world: 4 },
    });
  });

  it('continues on the next page, also within a tie', async () => {
    const { nextCursor } = await fetchRanking(anna, 'world', 'limit=2');

    expect(await fetchRanking(anna, 'world', `limit=2&cursor=${nextCursor}`)).toMatchObject({
      entries: [
        { rank: 3, username: 'bruno' },
        { rank: 4, username: 'anna' },
      ],
      nextCursor: null,
    });
  });

  it("adds the user's row and the one ahead to a page without them", async () => {
    expect((await fetchRanking(anna, 'world', 'limit=1')).viewerEntries).toMatchObject([
      { rank: 3, username: 'bruno', isViewer: false },
      { rank: 4, username: 'anna', isViewer: true },
    ]);
  });

  it.each([
    ['world', 2, 3, ['carla', 'bruno']],
    ['country', 1, 1, ['dario', 'carla']],
    ['resort', 1, 1, ['bruno', 'dario']],
  ] as const)(
    'lists the winners of a %s prize for ranks %i to %i',
    async (scope, from, to, expected) => {
      await createPrize(scope, from, to);

      const winners = await listPrizeWinners(api.db, seasonId);

      expect(winners.map(({ username }) => username)).toEqual(expected);
    },
  );

  it('shows how a winner earned the pins', async () => {
    await createPrize('world', 1, 1);

    expect(await listPrizeWinners(api.db, seasonId)).toMatchObject([
      {
        email: 'dario@example.com',
        days: [{ resortName: 'Livigno', verticalPins: 2, dayPins: 5 }],
      },
    ]);
  });
});

it('lists the seasons with their prizes while signed out', async () => {
  await createPrize('resort', 1, 3);
  await createPrize('world', 1, 1);

  expect((await api.get('/trophy')).json()).toMatchObject({
    seasons: [{ id: seasonId, prizes: [{ scope: 'world' }, { scope: 'resort' }] }],
  });
});

describe('bad input', () => {
  it.each([
    ['world', 'cursor=nonsense'],
    ['world', 'limit=101'],
    ['speed', ''],
  ])('refuses the scope "%s" with the query "%s"', async (scope, query) => {
    expect(await fetchRanking(await createTestUser(api), scope, query)).toMatchObject({
      code: 'invalid_request',
    });
  });

  it('reports an unknown season', async () => {
    expect(await fetchStanding(await createTestUser(api), randomUUID())).toMatchObject({
      code: 'season_not_found',
    });
  });
});
