import { createTemporaryDatabase } from '@traccia/dev/api/databases';
import { createTestUser, setUpTestApi } from '@traccia/dev/testing/api';
import { createTestOperator } from '@traccia/dev/testing/api/operators';
import { MINUTE_MS } from '@traccia/domain/time';
import { sql } from 'kysely';
import { buildApp } from '../app';
import { createDatabase } from '../db/database';
import { deleteExpiredRows } from './cleanUp';

const api = setUpTestApi();

describe('without a database', () => {
  async function requestWithoutDatabase(url: string) {
    const database = await createTemporaryDatabase();
    await database.drop();
    const app = await buildApp({ ...api, db: createDatabase(database.url) });
    return app.inject(url);
  }

  it('is healthy', async () => {
    expect((await requestWithoutDatabase('/health')).statusCode).toBe(200);
  });

  it('is not ready', async () => {
    const response = await requestWithoutDatabase('/ready');

    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  });
});

it('is ready again after it loses a connection inside a transaction', async () => {
  const transaction = api.db
    .transaction()
    .execute((db) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(db));
  await expect(transaction).rejects.toThrow();

  expect((await api.get('/ready')).statusCode).toBe(200);
});

it('refuses U+0000 in text, which PostgreSQL cannot store', async () => {
  const operator = await createTestOperator(api);

  const response = await operator.post('/operator/feed-tokens', { name: 'a\0b' });

  expect(response.json().code).toBe('invalid_request');
});

it("forbids caches to store a user's data", async () => {
  const response = await (await createTestUser(api)).get('/friends');

  expect(response.headers['cache-control']).toBe('no-store');
});

describe('the OpenAPI document', () => {
  it("describes a route's body and responses from its schemas", async () => {
    const { paths } = (await api.get('/openapi.json')).json();
    const { requestBody, responses } = paths['/sessions/{id}'].put;

    expect(requestBody.content['application/json'].schema.required).toContain('track');
    expect(Object.keys(responses)).toEqual(['200', 'default']);
  });

  it.each([
    ['/me', [{ bearerToken: [] }]],
    ['/operator/me', [{ bearerToken: [] }]],
    ['/resorts', []],
  ])('gives %s the security %j', async (path, expectedSecurity) => {
    const { paths } = (await api.get('/openapi.json')).json();

    expect(paths[path].get.security).toEqual(expectedSecurity);
  });
});

describe('deleteExpiredRows', () => {
  async function countRowsAfter(minuteCount: number) {
    await api.post('/auth/request', { username: (await createTestUser(api)).username });
    api.clock.advanceBy(minuteCount * MINUTE_MS);
    await deleteExpiredRows(api);
    return {
      authCodes: (await api.db.selectFrom('authCodes').selectAll().execute()).length,
      rateLimits: (await api.db.selectFrom('rateLimits').selectAll().execute()).length,
    };
  }

  it.each([
    [9, { authCodes: 1, rateLimits: 3 }],
    [10, { authCodes: 0, rateLimits: 3 }],
    [60, { authCodes: 0, rateLimits: 0 }],
  ])('%i minutes after a code request leaves %j', async (minuteCount, expectedCounts) => {
    expect(await countRowsAfter(minuteCount)).toEqual(expectedCounts);
  });
});
