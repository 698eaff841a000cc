import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { offsetPoint } from '@traccia/domain/geo';
import { HOUR_MS } from '@traccia/domain/time';
import { type WatchCommand, type WatchSnapshot, watchSnapshotSchema } from '@traccia/domain/watch';

let app: TestApp;
let snapshots: WatchSnapshot[];

function connectWatch(testApp: TestApp) {
  app = testApp;
  snapshots = [];
  app.platform.watchLink.subscribeOnWatch((text) => {
    snapshots.push(watchSnapshotSchema.parse(JSON.parse(text)));
  });
}

/** Resolves the snapshot that answers `text`. */
async function sendText(text: string) {
  app.platform.watchLink.sendFromWatch(text);
  await app.services.watchController.waitUntilIdle();
  return snapshots.at(-1);
}

function sendCommand(type: WatchCommand['type'], overrides: Partial<WatchCommand> = {}) {
  const { clock, device } = app.platform;
  const sessionId = snapshots.at(-1)?.sessionId;
  const command = { version: 1, id: device.createUuid(), type, sentT: clock.getTime(), sessionId };
  return sendText(JSON.stringify({ ...command, ...overrides }));
}

/** One point a second, northwards at 36 km/h. */
async function skiFor(durationS: number) {
  const { clock, location } = app.platform;
  for (let second = 1; second <= durationS; second += 1) {
    clock.advance(1000);
    const position = offsetPoint({ lat: 46.5, lon: 12.9 }, 0, second * 10);
    await location.emitPoints([
      { ...position, t: clock.getTime(), altM: 2000 - second * 2, accuracyM: 5, speedMs: 10 },
    ]);
  }
}

function getRecorderStatus() {
  return app.services.recorder.store.getState().status;
}

beforeEach(async () => {
  connectWatch(await createTestApp({ user: TEST_USER }));
  app.services.recorder.promptsStore.setState({ hasSeenBatteryWarning: true });
});

describe('commands', () => {
  it.each([
    { types: ['start'], expectedStatus: 'recording' },
    { types: ['start', 'pause'], expectedStatus: 'paused' },
    { types: ['start', 'pause', 'resume'], expectedStatus: 'recording' },
    { types: ['start', 'stop'], expectedStatus: 'stopped' },
    { types: ['pause', 'resume', 'stop'], expectedStatus: 'idle' },
  ] as const)(
    'leaves the recorder $expectedStatus after $types',
    async ({ types, expectedStatus }) => {
      for (const type of types) await sendCommand(type);

      expect(getRecorderStatus()).toBe(expectedStatus);
    },
  );

  it('answers with the id of the command', async () => {
    expect((await sendCommand('start', { id: 'command-1' }))?.commandId).toBe('command-1');
  });

  it('starts nothing for a Start sent an hour ago', async () => {
    const snapshot = await sendCommand('start', { sentT: app.platform.clock.getTime() - HOUR_MS });

    expect(snapshot).toMatchObject({ status: 'idle', notice: expect.stringContaining('too late') });
  });

  it('does not repeat a Pause that is delivered again after the phone resumed', async () => {
    await sendCommand('start');
    await sendCommand('pause', { id: 'pause-1' });
    await app.services.recorder.resume();

    await sendCommand('pause', { id: 'pause-1' });

    expect(getRecorderStatus()).toBe('recording');
  });

  it('ignores a Pause that a later Resume overtook', async () => {
    await sendCommand('start');
    const startT = app.platform.clock.getTime();
    app.platform.clock.advance(5000);
    await sendCommand('resume', { sentT: startT + 2000 });

    await sendCommand('pause', { sentT: startT + 1000 });

    expect(getRecorderStatus()).toBe('recording');
  });

  it('ignores a Stop for another session', async () => {
    await sendCommand('start');

    await sendCommand('stop', { sessionId: 'an-earlier-session' });

    expect(getRecorderStatus()).toBe('recording');
  });

  it("answers a command of another version with the phone's version", async () => {
    const snapshot = await sendText('{"version":2,"type":"start"}');

    expect(snapshot).toMatchObject({ version: 1, status: 'idle' });
  });
});

describe('a Start that needs the phone', () => {
  it.each([
    {
      reason: 'signed out',
      arrange: () => app.services.account.signOut(),
      expectedNotice: 'Sign in to Traccia on your phone first.',
    },
    {
      reason: 'location is denied',
      arrange: () => app.platform.location.setPermission('denied'),
      expectedNotice: 'Allow precise location for Traccia on your phone.',
    },
    {
      reason: 'the battery warning is unread',
      arrange: () => app.services.recorder.promptsStore.setState({ hasSeenBatteryWarning: false }),
      expectedNotice: 'Start your first day on your phone.',
    },
    {
      reason: 'Android is in the background',
      arrange: () => {
        app.platform.device.os = 'android';
        app.platform.lifecycle.setForeground(false);
      },
      expectedNotice: 'Open Traccia on your phone, then try again.',
    },
    {
      reason: 'iOS is in the background with "while using" only',
      arrange: () => {
        app.platform.location.setPermission('whileUsing');
        app.platform.lifecycle.setForeground(false);
      },
      expectedNotice: 'Open Traccia on your phone, then try again.',
    },
  ])('tells the watch when $reason', async ({ arrange, expectedNotice }) => {
    await arrange();

    expect(await sendCommand('start')).toMatchObject({ status: 'idle', notice: expectedNotice });
  });

  it('clears the notice once the phone starts', async () => {
    app.platform.location.setPermission('denied');
    await sendCommand('start');
    app.platform.location.setPermission('always');

    await app.services.recorder.start();

    expect(snapshots.at(-1)).toMatchObject({ status: 'recording', notice: null });
  });
});

describe('snapshots', () => {
  it("has the live figures in the user's units and language", async () => {
    app.services.settingsStore.setState({ units: 'imperial', language: 'it' });
    await sendCommand('start');
    await skiFor(65);

    expect(await sendCommand('refresh')).toMatchObject({
      elapsedS: 65,
      speed: { label: 'Velocità', value: '22', unit: 'mph' },
      distance: { label: 'Distanza', value: '0,4', unit: 'mi' },
    });
  });

  it('has no speed once points stop arriving', async () => {
    await sendCommand('start');
    await skiFor(10);
    app.platform.clock.advance(16_000);

    expect((await sendCommand('refresh'))?.speed.value).toBe('–');
  });

  it('sends one every two seconds for points that arrive every second', async () => {
    await sendCommand('start');
    snapshots.length = 0;

    await skiFor(10);

    expect(snapshots.map(({ elapsedS }) => elapsedS)).toEqual([2, 4, 6, 8, 10]);
  });

  it("sends none more than 30 seconds after the watch's last message", async () => {
    await sendCommand('start');

    await skiFor(60);

    expect(snapshots.at(-1)?.elapsedS).toBe(28);
  });

  it('sends none without a watch', async () => {
    await app.services.recorder.start();
    await skiFor(5);

    expect(snapshots).toEqual([]);
  });

  it('keeps the sequence growing across a relaunch', async () => {
    const earlierSnapshot = await sendCommand('refresh');
    const { clock } = app.platform;
    clock.advance(1000);

    connectWatch(await createTestApp({ platform: { clock } }));

    expect((await sendCommand('refresh'))?.sequence).toBeGreaterThan(
      earlierSnapshot?.sequence ?? Infinity,
    );
  });
});
