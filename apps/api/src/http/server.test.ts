import { gunzipSync } from 'node:zlib';
import { ApiError } from './ApiError';
import { createLoggerOptions } from './logging';
import { createServer, type ServerOptions } from './server';

const LONG_TEXT = 'snow '.repeat(1000);

async function rejectRequest() {
  throw new ApiError(401, 'unauthorized', 'The request has no bearer token');
}

async function createTestServer(options: ServerOptions = {}) {
  const app = await createServer(options);
  app.get('/text', async () => ({ text: LONG_TEXT }));
  app.get('/address', async (request) => request.ip);
  app.get('/private', { onRequest: rejectRequest }, async () => 'unreachable');
  app.get('/probe', { config: { rateLimit: false } }, async () => 'ok');
  app.post('/echo/:id', async (request) => request.body);
  app.post('/failure', async () => {
    throw Object.assign(new Error('insert failed'), { detail: 'Failing row contains (46.7381)' });
  });
  return app;
}

describe('errors', () => {
  const headers = { 'content-type': 'application/json' };

  it.each([
    [404, 'not_found', { url: '/missing' }],
    [400, 'invalid_request', { url: '/echo/%zz' }],
    [400, 'invalid_request', { url: '/echo/1', headers, body: '{' }],
    [413, 'payload_too_large', { url: '/echo/1', headers, body: `"${'a'.repeat(256 * 1024)}"` }],
    [
      415,
      'unsupported_media_type',
      { url: '/echo/1', headers: { 'content-type': 'a/b' }, body: '1' },
    ],
  ])('responds with %i and the code %s', async (expectedStatus, expectedCode, request) => {
    const response = await (await createTestServer()).inject({ method: 'POST', ...request });

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({ code: expectedCode, message: expect.any(String) });
  });

  it('hides the cause of an unexpected error from the client', async () => {
    const response = await (await createTestServer()).inject({ method: 'POST', url: '/failure' });

    expect(response.json()).toEqual({
      code: 'internal_error',
      message: 'The server failed to process the request',
    });
  });
});

describe('responses', () => {
  it('responds with 304 to a matching ETag', async () => {
    const app = await createTestServer();
    const { etag } = (await app.inject('/text')).headers;

    const response = await app.inject({ url: '/text', headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
  });

  it('compresses a long body', async () => {
    const app = await createTestServer();

    const response = await app.inject({ url: '/text', headers: { 'accept-encoding': 'gzip' } });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual({ text: LONG_TEXT });
  });

  it.each([
    ['https://app.example.com', 'https://app.example.com'],
    ['https://other.example.com', undefined],
  ])('answers the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const app = await createTestServer({ corsOrigins: ['https://app.example.com'] });

    const response = await app.inject({ url: '/text', headers: { origin } });

    expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});

describe('the client address', () => {
  const request = {
    url: '/address',
    remoteAddress: '10.0.0.1',
    headers: { 'x-forwarded-for': '192.0.2.7' },
  };

  it('ignores X-Forwarded-For by default', async () => {
    expect((await (await createTestServer()).inject(request)).body).toBe('10.0.0.1');
  });

  it('comes from X-Forwarded-For behind a trusted proxy', async () => {
    const app = await createTestServer({ trustProxy: ['10.0.0.0/8'] });

    expect((await app.inject(request)).body).toBe('192.0.2.7');
  });
});

describe('maxRequestsPerMinute', () => {
  it.each([
    ['/text', 429],
    ['/private', 429],
    ['/missing', 429],
    ['/probe', 200],
  ])('of 1 answers the second request for %s with %i', async (url, expectedStatus) => {
    const app = await createTestServer({ maxRequestsPerMinute: 1 });
    await app.inject(url);

    expect((await app.inject(url)).statusCode).toBe(expectedStatus);
  });
});

describe('logs', () => {
  async function captureLog() {
    let log = '';
    const stream = { write: (line: string) => (log += line) };
    const app = await createTestServer({ logger: { ...createLoggerOptions('debug'), stream } });
    await app.inject({
      method: 'POST',
      url: '/failure?lon=11.9584',
      headers: { authorization: 'Bearer secret-token' },
      body: { code: 'secret-code' },
    });
    return log;
  }

  it('are JSON lines with the route, the error and the status', async () => {
    const lines = (await captureLog()).trim().split('\n');

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'POST', route: '/failure' } },
      { err: { message: 'insert failed' } },
      { res: { statusCode: 500 } },
    ]);
  });

  it('hold no token, code or position', async () => {
    expect(await captureLog()).not.toMatch(/secret|46\.7381|11\.9584/);
  });
});
