import { InMemoryStorage } from '@traccia/dev/standIns/InMemoryStorage';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';

function getUser({ services }) {
  return services.accountStore.getState().user;
}

async function sendUnauthorizedRequest({ services, api }) {
  api.respondWithError('GET /friends', 401, 'unauthorized');
  await services.api.send('GET', '/friends').catch(() => undefined);
}

describe('AccountService', () => {
  it('stays signed in after a relaunch', async () => {
    const { platform } = await createTestApp({ user: TEST_USER });

    expect(getUser(await createTestApp({ platform }))).toEqual(TEST_USER);
  });

  it('keeps the token out of AsyncStorage', async () => {
    const { platform } = await createTestApp({ user: TEST_USER });

    expect([...platform.keyValueStorage.items.values()].join()).not.toContain('token-anna_neve');
  });

  it('signs out on a 401', async () => {
    const app = await createTestApp({ user: TEST_USER });

    await sendUnauthorizedRequest(app);

    expect(getUser(app)).toBeNull();
  });

  it('removes private queries on a 401', async () => {
    const app = await createTestApp({ user: TEST_USER });
    const { client } = app.services.queryCache;
    client.setQueryData(['friends'], ['giulia']);

    await sendUnauthorizedRequest(app);

    expect(client.getQueryData(['friends'])).toBeUndefined();
  });

  it('ignores a 401 for an earlier token', async () => {
    const app = await createTestApp({ user: TEST_USER });
    app.api.respondWith('GET /friends', async () => {
      await app.services.account.signIn({ token: 'new-token', user: TEST_USER });
      return new Response(null, { status: 401 });
    });

    await app.services.api.send('GET', '/friends').catch(() => undefined);

    expect(getUser(app)).toEqual(TEST_USER);
  });

  it('stays signed in while the keychain is unreadable', async () => {
    const { platform } = await createTestApp({ user: TEST_USER });
    platform.secureStorage.readError = new Error('The keychain is locked');
    const app = await createTestApp({ platform });

    await sendUnauthorizedRequest(app);

    expect(getUser(app)).toEqual(TEST_USER);
  });

  it('signs out when the keychain has no token for the stored user', async () => {
    const { platform } = await createTestApp({ user: TEST_USER });

    const app = await createTestApp({
      platform: { ...platform, secureStorage: new InMemoryStorage() },
    });

    expect(getUser(app)).toBeNull();
  });

  it('does not send a token that a previous installation left in the keychain', async () => {
    const { platform } = await createTestApp({ user: TEST_USER });
    const { services, api } = await createTestApp({
      platform: { secureStorage: platform.secureStorage },
    });

    await services.api.send('GET', '/resorts').catch(() => undefined);

    expect(api.getRequests('GET /resorts')[0].token).toBeNull();
  });

  it('revokes the token on sign-out', async () => {
    const { services, api } = await createTestApp({ user: TEST_USER });

    await services.account.signOut();

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([{ token: 'token-anna_neve' }]);
  });

  it('runs the deletion handlers after the server deletes the account', async () => {
    const { services, api } = await createTestApp({ user: TEST_USER });
    const handler = jest.fn();
    services.account.addDeletionHandler(handler);
    api.respond('DELETE /me');

    await services.account.deleteAccount();

    expect(handler).toHaveBeenCalledWith(TEST_USER.id);
  });

  it('keeps local data when the server does not delete the account', async () => {
    const { services } = await createTestApp({ user: TEST_USER });
    const handler = jest.fn();
    services.account.addDeletionHandler(handler);

    await services.account.deleteAccount().catch(() => undefined);

    expect(handler).not.toHaveBeenCalled();
  });
});
