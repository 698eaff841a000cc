/// <reference types="jest" />
import type { User } from '@traccia/domain/accounts';
import {
  createAppServices,
  type AppServices,
} from '@traccia/mobile/src/services/createAppServices';
import {
  createTestPlatformServices,
  type TestPlatformServices,
} from './createTestPlatformServices';
import { FakeApi } from './FakeApi';

export const TEST_USER: User = {
  id: '5b0e0c0e-7a57-4c6e-9d0a-000000000001',
  username: 'anna_neve',
  email: 'anna@example.com',
  countryCode: 'IT',
  units: 'metric',
  language: 'en',
  shareLocation: false,
  healthSync: false,
  notifyChallenges: true,
  notifyFriendRequests: true,
  trophyJoined: false,
  createdAt: '2025-12-01T09:00:00.000Z',
};

export interface TestApp {
  services: AppServices;
  platform: TestPlatformServices;
  api: FakeApi;
}

interface TestAppOptions {
  /** Signs in as this user. */
  user?: User;
  api?: FakeApi;
  /** Pass a previous app's `platform` to relaunch on the same phone. */
  platform?: Partial<TestPlatformServices>;
}

// The sync's retry timer and the timeout of an unanswered request would keep the process alive.
const runningApps: TestApp[] = [];
afterEach(() => {
  for (const { services, api } of runningApps.splice(0)) {
    services.journalSync.stop();
    api.dropConnections();
  }
});

/** The app's real services on stand-ins. */
export async function createTestApp({
  user,
  api = new FakeApi(),
  platform: overrides,
}: TestAppOptions = {}): Promise<TestApp> {
  const platform = createTestPlatformServices({ ...overrides, fetch: api.fetch });
  const services = createAppServices(platform);
  const app = { services, platform, api };
  runningApps.push(app);
  // The garbage collection timers would keep the test process alive.
  const { client } = services.queryCache;
  const { queries, mutations } = client.getDefaultOptions();
  client.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  await services.ready;
  if (user) await services.account.signIn({ token: `token-${user.username}`, user });
  return app;
}
