import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { waitFor } from '@testing-library/react-native';

describe('after a launch with unreadable storage', () => {
  async function relaunchAndUnlock({ platform: { keyValueStorage, secureStorage } }) {
    keyValueStorage.readError = new Error('The storage is locked');
    const app = await createTestApp({ platform: { keyValueStorage, secureStorage } });
    keyValueStorage.readError = null;
    app.platform.lifecycle.setForeground(false);
    app.platform.lifecycle.setForeground(true);
    return app;
  }

  it('restores the user on foreground', async () => {
    const { services } = await relaunchAndUnlock(await createTestApp({ user: TEST_USER }));

    await waitFor(() => expect(services.accountStore.getState().user).toEqual(TEST_USER));
  });

  it('restores the rental state on foreground', async () => {
    const app = await createTestApp();
    await app.services.rentalStore.setState({ dayCount: 6 });

    const { services } = await relaunchAndUnlock(app);

    await waitFor(() => expect(services.rentalStore.getState().dayCount).toBe(6));
  });
});

it('erases the journal of a deleted account on the next launch when the first attempt fails', async () => {
  const { services, platform, api } = await createTestApp({ user: TEST_USER });
  await services.journal.saveSession(createNewSession(TEST_USER.id));
  api.respond('DELETE /me');
  platform.database.writeError = new Error('The disk is full');
  await Promise.allSettled([services.account.deleteAccount()]);
  platform.database.writeError = null;

  const { journal } = (await createTestApp({ platform })).services;

  await waitFor(async () => expect(await journal.listSessions(TEST_USER.id)).toEqual([]));
});
