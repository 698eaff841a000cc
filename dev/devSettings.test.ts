import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { assertPortAvailable, LOOPBACK_HOST, parseDevSettings } from './devSettings';

describe('parseDevSettings', () => {
  it('keeps the API on loopback when DEV_HOST is empty', () => {
    expect(parseDevSettings({ DEV_HOST: '' }).DEV_HOST).toBe('127.0.0.1');
  });

  it.each([
    ['DEV_API_PORT', 'http', 'DEV_API_PORT must be a port from 1 to 65535.'],
    ['DEV_PREVIEW_PORT', '70000', 'DEV_PREVIEW_PORT must be a port from 1 to 65535.'],
    ['DATABASE_URL', 'localhost', 'DATABASE_URL must be a postgres:// URL.'],
  ])('rejects %s=%s', (name, value, expectedMessage) => {
    expect(() => parseDevSettings({ [name]: value })).toThrow(expectedMessage);
  });

  it("resolves DEV_RESORT_DIRECTORY against the caller's directory", () => {
    const settings = parseDevSettings({ DEV_RESORT_DIRECTORY: '../data', INIT_CWD: '/home/app' });

    expect(settings.DEV_RESORT_DIRECTORY).toBe('/home/data');
  });
});

describe('assertPortAvailable', () => {
  it('names the setting of a port that is in use', async () => {
    const server = createServer().listen(0, LOOPBACK_HOST).unref();
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;

    await expect(assertPortAvailable(LOOPBACK_HOST, port, 'DEV_API_PORT')).rejects.toThrow(
      `Port ${port} is in use. Stop the program that uses it, or set DEV_API_PORT.`,
    );
    server.close();
  });
});
