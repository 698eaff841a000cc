import { createFeedToken } from '@traccia/api/src/feeds/tokenRepository';
import { grantOperatorRole } from '@traccia/api/src/operators/roles';
import {
  createTestClient,
  createTestUser,
  type TestApi,
  type TestClient,
  type TestUser,
} from './testApi';

export async function createTestOperator(api: TestApi): Promise<TestUser> {
  const user = await createTestUser(api);
  await grantOperatorRole(api.db, user.username);
  return user;
}

/** A client that sends a new feed token, whose name is "Test feed". */
export async function createTestFeed(api: TestApi): Promise<TestClient & { id: string }> {
  const { id, token } = await createFeedToken(api.db, 'Test feed', new Date(api.clock.getTime()));
  return { id, ...createTestClient(api.app, token) };
}
