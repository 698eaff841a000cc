import { FakeApi } from '@traccia/dev/testing/mobile/FakeApi';
import { z } from 'zod';
import { ApiClient } from './ApiClient';

const countSchema = z.object({ count: z.number() });

function createClient() {
  const api = new FakeApi();
  const client = new ApiClient({
    apiUrl: 'http://api.test',
    fetch: api.fetch,
    getCredentials: async () => ({ userId: 'user-1', token: 'token-1' }),
    onUnauthorized: async () => undefined,
  });
  return { api, client };
}

describe('ApiClient', () => {
  afterEach(() => jest.useRealTimers());

  it('sends the bearer token', async () => {
    const { api, client } = createClient();
    api.respond('GET /count', { count: 1 });

    await client.requestJson('GET', '/count', countSchema);

    expect(api.requests[0].token).toBe('token-1');
  });

  it('rejects with the status and code of an error response', async () => {
    const { api, client } = createClient();
    api.respondWithError('GET /count', 404, 'resort_not_found');

    await expect(client.send('GET', '/count')).rejects.toMatchObject({
      kind: 'status',
      status: 404,
      code: 'resort_not_found',
    });
  });

  it('rejects with the status of an error page that is not JSON', async () => {
    const { api, client } = createClient();
    api.respondWith('GET /count', () => new Response('<html>', { status: 502 }));

    await expect(client.send('GET', '/count')).rejects.toMatchObject({ status: 502, code: null });
  });

  it.each([
    ['is not JSON', '<html>Hotel Wi-Fi</html>'],
    ['fails the schema', '{"count":"one"}'],
  ])('rejects a body that %s', async (_description, body) => {
    const { api, client } = createClient();
    api.respondWith('GET /count', () => new Response(body));

    await expect(client.requestJson('GET', '/count', countSchema)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });

  it('rejects with a network error when the API is unreachable', async () => {
    await expect(createClient().client.send('GET', '/count')).rejects.toMatchObject({
      kind: 'network',
    });
  });

  it('times out after 10 seconds', async () => {
    jest.useFakeTimers();
    const { api, client } = createClient();
    api.respondWith('GET /count', () => new Promise(() => undefined));

    const outcome = client.send('GET', '/count').catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toMatchObject({ kind: 'timeout' });
  });

  it("sends nothing with another user's token", async () => {
    const { api, client } = createClient();

    await client.send('DELETE', '/me', { userId: 'user-2' }).catch(() => undefined);

    expect(api.requests).toEqual([]);
  });
});
