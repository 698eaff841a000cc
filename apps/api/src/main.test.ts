import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, type TemporaryDatabase } from '@traccia/dev/api/databases';
import { startMailCatcher, type MailCatcher } from '@traccia/dev/api/mailCatcher';
import {
  findFreePort,
  startServerProcess,
  type ServerProcess,
} from '@traccia/dev/testing/api/serverProcess';

jest.setTimeout(120_000);

let database: TemporaryDatabase;
let directory: string;
let mailCatcher: MailCatcher;
let server: ServerProcess | undefined;
let onMail: (() => void) | undefined;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  directory = await mkdtemp(join(tmpdir(), 'traccia-main-'));
  mailCatcher = await startMailCatcher(() => onMail?.());
});

afterEach(() => server?.stop('SIGKILL'));

afterAll(() =>
  Promise.all([database.drop(), rm(directory, { recursive: true }), mailCatcher.close()]),
);

async function startServer(overrides: Record<string, string> = {}) {
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'traccia@example.com',
    MEDIA_DIRECTORY: 'media',
    ...overrides,
  };
  const nodeArguments = ['--require', require.resolve('tsx/cjs'), join(__dirname, 'main.ts')];
  server = await startServerProcess(nodeArguments, settings, directory);
  return server;
}

it('exits with one line that names a missing setting', async () => {
  await expect(startServer({ SMTP_URL: '' })).rejects.toThrow(
    /^Exit code 1: .*SMTP_URL is not set$/,
  );
});

it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/traccia`;

  await expect(startServer({ DATABASE_URL })).rejects.toThrow(
    /^Exit code 1: .*Set DATABASE_URL.*$/,
  );
});

it('exits with one line that names a port in use', async () => {
  const PORT = new URL(mailCatcher.smtpUrl).port;

  await expect(startServer({ PORT })).rejects.toThrow(
    new RegExp(`^Exit code 1: .*address already in use 127.0.0.1:${PORT}$`),
  );
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const { url, stop } = await startServer();
  const exitCode = new Promise((resolve) => (onMail = () => resolve(stop('SIGTERM'))));

  const response = await fetch(`${url}/auth/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ username: 'anna', email: 'anna@example.com', countryCode: 'IT' }),
  });

  expect([response.status, await exitCode]).toEqual([204, 0]);
});
