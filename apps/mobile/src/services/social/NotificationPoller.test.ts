import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { createSocialApi } from '@traccia/dev/testing/social';

const MESSAGE = {
  id: '3f2b8c1e-5a47-4d09-9c3e-7b1a2d4e6f80',
  title: 'Friend request',
  body: 'marco wants to be your friend.',
  url: 'traccia://friends',
};
const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';

let app: TestApp;

/** The message stays on the server, and acknowledging it fails, unless a test says otherwise. */
beforeEach(async () => {
  app = await createTestApp({ user: TEST_USER, api: createSocialApi() });
  await app.services.journalSync.synchronize();
  await app.services.social.synchronize();
  app.api.respond('GET /notifications', { notifications: [MESSAGE] });
});

function pollNotifications() {
  return app.services.social.notificationPoller.poll();
}

describe('poll', () => {
  it('shows a message and acknowledges it', async () => {
    app.api.respond(ACKNOWLEDGE_ROUTE);

    await pollNotifications();

    expect(app.platform.notifications.shownNotifications).toEqual([MESSAGE]);
    expect(app.api.getRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([{ body: { ids: [MESSAGE.id] } }]);
  });

  it('shows a message once for concurrent polls', async () => {
    await Promise.all([pollNotifications(), pollNotifications(), pollNotifications()]);

    expect(app.platform.notifications.shownNotifications).toHaveLength(1);
  });

  it('does not show an unacknowledged message again after a relaunch', async () => {
    await pollNotifications();

    const relaunched = await createTestApp({ api: app.api, platform: app.platform });
    await relaunched.services.social.synchronize();

    expect(app.api.getRequests(ACKNOWLEDGE_ROUTE).length).toBeGreaterThan(1);
    expect(app.platform.notifications.shownNotifications).toHaveLength(1);
  });

  it('leaves a message on the server when showing it fails', async () => {
    jest.spyOn(app.platform.notifications, 'show').mockRejectedValue(new Error('show failed'));

    await pollNotifications();

    expect(app.api.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
  });

  it('shows no message that arrives after a sign-out', async () => {
    app.api.respondWith('GET /notifications', async () => {
      await app.services.account.signOut();
      return new Response(JSON.stringify({ notifications: [MESSAGE] }));
    });

    await pollNotifications();

    expect(app.platform.notifications.shownNotifications).toEqual([]);
  });
});

describe('triggers', () => {
  it('polls when the app comes to the foreground', async () => {
    const show = new Promise((resolve) => {
      jest
        .spyOn(app.platform.notifications, 'show')
        .mockImplementation(async (value) => resolve(value));
    });

    app.platform.lifecycle.setForeground(false);
    app.platform.lifecycle.setForeground(true);

    await expect(show).resolves.toEqual(MESSAGE);
  });

  it('polls from the background task', async () => {
    await app.platform.notifications.runBackgroundTask();

    expect(app.platform.notifications.shownNotifications).toEqual([MESSAGE]);
  });

  it.each([
    [119_000, 0],
    [120_000, 1],
  ])(
    'on a batch of points %d ms after the last poll shows %d',
    async (elapsedMs, expectedCount) => {
      const { recorder } = app.services;
      recorder.promptsStore.setState({ hasSeenBatteryWarning: true, hasSeenAlwaysOffer: true });
      await recorder.start();
      app.platform.clock.advance(elapsedMs);
      const t = app.platform.clock.getTime();

      await app.platform.location.emitPoints([
        { t, lat: 46, lon: 11, altM: 1500, accuracyM: 5, speedMs: 0 },
      ]);

      expect(app.platform.notifications.shownNotifications).toHaveLength(expectedCount);
    },
  );
});

describe('checkAccess', () => {
  it('prompts only once on a phone', async () => {
    await app.services.social.notificationPoller.checkAccess();

    const relaunched = await createTestApp({ api: app.api, platform: app.platform });
    await relaunched.services.social.notificationPoller.checkAccess();

    expect(app.platform.notifications.promptCount).toBe(1);
  });
});
