import { createTestUser, setUpTestApi, type TestClient } from '@traccia/dev/testing/api';
import { createTestFeed, createTestOperator } from '@traccia/dev/testing/api/operators';
import type { InjectOptions } from 'fastify';
import { revokeOperatorRole } from './roles';

const api = setUpTestApi();

/** The distinct status codes that `client` gets from all operator routes. */
async function getStatusCodes(client: TestClient): Promise<number[]> {
  await api.app.ready();
  const routes = Object.entries(api.app.swagger().paths ?? {})
    .filter(([path]) => path.startsWith('/operator/'))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => ({ method, url: path.replace('{id}', 'x') })),
    );
  const responses = await Promise.all(routes.map((route) => client.inject(route as InjectOptions)));
  return [...new Set(responses.map(({ statusCode }) => statusCode))];
}

describe('every operator route', () => {
  it("answers 403 to a skier's token", async () => {
    expect(await getStatusCodes(await createTestUser(api))).toEqual([403]);
  });

  it('answers 401 without a token', async () => {
    expect(await getStatusCodes(api)).toEqual([401]);
  });

  it('answers 401 to a feed token', async () => {
    expect(await getStatusCodes(await createTestFeed(api))).toEqual([401]);
  });

  it('answers 403 once the role is revoked', async () => {
    const operator = await createTestOperator(api);

    await revokeOperatorRole(api.db, operator.username);

    expect(await getStatusCodes(operator)).toEqual([403]);
  });
});

describe('a feed token', () => {
  it('is no sign-in', async () => {
    const feed = await createTestFeed(api);

    expect((await feed.get('/me')).statusCode).toBe(401);
  });

  it('is in no response after the one that creates it', async () => {
    const operator = await createTestOperator(api);

    const { token } = (await operator.post('/operator/feed-tokens', { name: 'Weather' })).json();

    expect(token).toMatch(/^feed_/);
    expect((await operator.get('/operator/feed-tokens')).body).not.toContain(token);
  });

  it('stops working when it is revoked', async () => {
    const [operator, feed] = [await createTestOperator(api), await createTestFeed(api)];

    await operator.delete(`/operator/feed-tokens/${feed.id}`);

    expect((await feed.post('/feeds/bulletins', { bulletins: [] })).statusCode).toBe(401);
  });
});
