/// <reference types="jest" />
import { randomBytes } from 'node:crypto';
import { insertUser, type NewUser } from '@traccia/api/src/accounts/repository';
import { buildApp } from '@traccia/api/src/app';
import { createAuthToken } from '@traccia/api/src/auth/repository';
import { createDatabase, type Database } from '@traccia/api/src/db/database';
import { migrateDatabase } from '@traccia/api/src/db/migrate';
import type { AppDependencies } from '@traccia/api/src/dependencies';
import type { ApiInstance, ServerOptions } from '@traccia/api/src/http/server';
import type { User } from '@traccia/domain/accounts';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';
import { createTemporaryDatabase } from '../../api/databases';
import { FakePushSender } from '../../api/FakePushSender';
import { InMemoryMediaStorage } from '../../api/InMemoryMediaStorage';
import { FakeClock, FakeMailer } from './fakes';

/** The clock's time at the start of each test. */
export const TEST_START_TIME = Date.parse('2027-01-15T17:00:00Z');

type Response = Promise<LightMyRequestResponse>;

export interface TestClient {
  get(url: string): Response;
  post(url: string, body?: object): Response;
  put(url: string, body?: object): Response;
  patch(url: string, body?: object): Response;
  delete(url: string): Response;
  inject(options: InjectOptions): Response;
}

/** A user, and a client that sends the user's token. */
export interface TestUser extends User, TestClient {
  token: string;
}

/** The app's dependencies, and a client that is signed out. */
export interface TestApi extends AppDependencies, TestClient {
  app: ApiInstance;
  databaseUrl: string;
  clock: FakeClock;
  mailer: FakeMailer;
  mediaStorage: InMemoryMediaStorage;
  pushSender: FakePushSender;
}

export function createTestClient(app: ApiInstance, token?: string): TestClient {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};
  const inject = (options: InjectOptions): Response =>
    app.inject({ ...options, headers: { ...authorization, ...options.headers } });
  return {
    inject,
    get: (url) => inject({ method: 'GET', url }),
    post: (url, body) => inject({ method: 'POST', url, body }),
    put: (url, body) => inject({ method: 'PUT', url, body }),
    patch: (url, body) => inject({ method: 'PATCH', url, body }),
    delete: (url) => inject({ method: 'DELETE', url }),
  };
}

/** Deletes every row. For a few rows this is much faster than `truncate`. */
async function clearTables(db: Database): Promise<void> {
  const tables = await db.introspection.getTables();
  const deletions = tables.map(({ name }, index) => `d${index} as (delete from "${name}")`);
  await sql.raw(`with ${deletions.join(', ')} select`).execute(db);
}

/**
 * Gives the calling test file an API on a database of its own. Each test starts with empty
 * tables, empty stand-ins and the clock at `TEST_START_TIME`, so create rows in `beforeEach` or
 * in the test.
 */
export function setUpTestApi(options?: ServerOptions): TestApi {
  // `beforeAll` assigns the members.
  const api = {} as TestApi;
  let tearDown: (() => Promise<void>) | undefined;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    const db = createDatabase(database.url, { options: '-c synchronous_commit=off' });
    tearDown = async () => {
      await db.destroy();
      await database.drop();
    };
    await migrateDatabase(db);
    const dependencies = {
      db,
      clock: new FakeClock(TEST_START_TIME),
      mailer: new FakeMailer(),
      mediaStorage: new InMemoryMediaStorage(),
      pushSender: new FakePushSender(),
    };
    const app = await buildApp(dependencies, options);
    Object.assign(api, dependencies, createTestClient(app), { app, databaseUrl: database.url });
  });

  beforeEach(async () => {
    await clearTables(api.db);
    api.clock.setTime(TEST_START_TIME);
    api.mailer.mails.length = 0;
    api.pushSender.messages.length = 0;
    api.mediaStorage.files.clear();
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  afterAll(() => tearDown?.());

  return api;
}

export async function createTestUser(
  api: TestApi,
  overrides: Partial<NewUser> = {},
): Promise<TestUser> {
  const { username = `user_${randomBytes(5).toString('hex')}` } = overrides;
  const createdAt = new Date(api.clock.getTime());
  const user = await insertUser(api.db, {
    username,
    email: `${username.toLowerCase()}@example.com`,
    countryCode: 'IT',
    createdAt,
    ...overrides,
  });
  const token = await createAuthToken(api.db, user.id, createdAt);
  return { ...user, ...createTestClient(api.app, token), token };
}
