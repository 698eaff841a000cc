import { randomUUID } from 'node:crypto';
import { setUpTestApi, type TestUser } from '@traccia/dev/testing/api';
import { createTestOperator } from '@traccia/dev/testing/api/operators';

const SEASON = {
  name: 'Trophy 2026/27',
  startsAt: '2026-12-01T00:00:00Z',
  endsAt: '2027-04-15T00:00:00Z',
};
const PRIZE = {
  scope: 'world',
  rankFrom: 1,
  rankTo: 3,
  description: 'A pair of skis',
  sponsor: 'Larice',
  rulesUrl: 'https://example.com/rules',
};

const api = setUpTestApi();
let operator: TestUser;
let seasonId: string;

beforeEach(async () => {
  operator = await createTestOperator(api);
  seasonId = (await operator.post('/operator/seasons', SEASON)).json().id;
});

function insertPinTotal() {
  const total = { pins: 8, reachedAt: new Date(api.clock.getTime()), countryCode: 'IT' };
  return api.db
    .insertInto('trophyTotals')
    .values({ ...total, userId: operator.id, seasonId })
    .execute();
}

it('shows a new prize in the Trophy calendar', async () => {
  await operator.post('/operator/prizes', { ...PRIZE, seasonId });

  expect((await operator.get('/trophy')).json().seasons).toMatchObject([{ prizes: [PRIZE] }]);
});

it('refuses a season that overlaps another', async () => {
  const response = await operator.post('/operator/seasons', { ...SEASON, name: 'Second' });

  expect([response.statusCode, response.json().code]).toEqual([409, 'season_overlap']);
});

it('refuses a season that ends after 2199', async () => {
  const season = { ...SEASON, endsAt: '9999-12-31T23:59:59-02:00' };

  const response = await operator.put(`/operator/seasons/${seasonId}`, season);

  expect(response.json().code).toBe('invalid_request');
});

it('refuses a prize for an unknown season', async () => {
  const response = await operator.post('/operator/prizes', { ...PRIZE, seasonId: randomUUID() });

  expect([response.statusCode, response.json().code]).toEqual([404, 'season_not_found']);
});

it('refuses to delete a season that has pins', async () => {
  await insertPinTotal();

  expect((await operator.delete(`/operator/seasons/${seasonId}`)).statusCode).toBe(409);
});

it("lists a prize's winner", async () => {
  await operator.post('/operator/prizes', { ...PRIZE, seasonId });
  await insertPinTotal();

  expect((await operator.get(`/operator/winners?seasonId=${seasonId}`)).json()).toMatchObject([
    { username: operator.username, rank: 1, pins: 8 },
  ]);
});
