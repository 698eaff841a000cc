import { RecordingApp } from '@traccia/dev/testing/recording/RecordingApp';

it('starts the location task and stores a session', async () => {
  const app = await RecordingApp.createReady();

  expect(await app.recorder.start()).toBeNull();

  expect(app.state.status).toBe('recording');
  expect(app.platform.location.isTracking).toBe(true);
  expect(app.storedKeys).toHaveLength(1);
});

it.each([
  [{ permission: 'undetermined' }, 'permissionUndetermined'],
  [{ permission: 'denied' }, 'permissionDenied'],
  [{ isPrecise: false }, 'impreciseLocation'],
  [{ areServicesEnabled: false, permission: 'denied' }, 'servicesDisabled'],
] as const)('creates no session with access %j', async (access, expectedBlocker) => {
  const app = await RecordingApp.createReady();
  Object.assign(app.platform.location.access, access);

  expect(await app.recorder.start()).toBe(expectedBlocker);
  expect(app.storedKeys).toEqual([]);
});

it('starts with the "while using" permission', async () => {
  const app = await RecordingApp.createReady();
  app.platform.location.setPermission('whileUsing');
  expect(await app.recorder.start()).toBeNull();
});

it('requires an account', async () => {
  const app = await RecordingApp.install(null);
  expect(await app.recorder.start()).toBe('signedOut');
});

it('reports a denied permission before a missing account', async () => {
  const app = await RecordingApp.install(null);
  app.platform.location.setPermission('denied');
  expect(await app.recorder.start()).toBe('permissionDenied');
});

it('requires the battery warning on a fresh install', async () => {
  const app = await RecordingApp.install();
  expect(await app.recorder.start()).toBe('batteryWarning');
});

it.each([
  { os: 'android', permission: 'always', expectedBlocker: 'backgroundRestricted' },
  { os: 'ios', permission: 'whileUsing', expectedBlocker: 'backgroundRestricted' },
  { os: 'ios', permission: 'always', expectedBlocker: null },
] as const)(
  'answers $expectedBlocker in the background on $os with $permission',
  async ({ os, permission, expectedBlocker }) => {
    const app = await RecordingApp.createReady();
    app.platform.device.os = os;
    app.platform.location.setPermission(permission);
    app.platform.lifecycle.setForeground(false);
    expect(await app.recorder.start()).toBe(expectedBlocker);
  },
);

it('creates no session when the location task fails to start', async () => {
  const app = await RecordingApp.createReady();
  app.platform.location.startError = new Error('ForegroundServiceStartNotAllowedException');

  expect(await app.recorder.start()).toBe('trackingFailed');
  expect(app.storedKeys).toEqual([]);
});

it('leaves no location task running when the session cannot be stored', async () => {
  const app = await RecordingApp.createReady();
  app.process.disk.keyValueStorage.writeError = new Error('SQLITE_FULL');

  expect(await app.recorder.start()).toBe('storageFull');
  expect(app.platform.location.isTracking).toBe(false);
});

it('creates one session for two simultaneous starts', async () => {
  const { recorder } = await RecordingApp.createReady();
  expect(await Promise.all([recorder.start(), recorder.start()])).toEqual([
    null,
    'sessionInProgress',
  ]);
});

it('does not replace a stopped session that is unsaved', async () => {
  const { recorder } = await RecordingApp.createRecording();
  await recorder.stop();
  expect(await recorder.start()).toBe('unsavedSession');
});

it('stops a location task that was relaunched without a session', async () => {
  const app = await RecordingApp.createReady();
  const relaunchedApp = await app.relaunch({ isTaskAlive: true });
  expect(relaunchedApp.platform.location.isTracking).toBe(false);
});

it('renews the location task when the app returns to the foreground', async () => {
  const { platform, recorder } = await RecordingApp.createRecording();
  platform.lifecycle.setForeground(false);
  await platform.location.stopTracking();

  platform.lifecycle.setForeground(true);
  await recorder.pause();

  expect(platform.location.isTracking).toBe(true);
});
