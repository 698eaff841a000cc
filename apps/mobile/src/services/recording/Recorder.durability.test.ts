import { TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { RecordingApp } from '@traccia/dev/testing/recording/RecordingApp';
import type { TrackPoint } from '@traccia/domain/tracking';
import { CHUNK_POINT_COUNT } from './recordingStorage';
import { AUTO_STOP_TIMEOUT_MS } from './UnsavedSession';

const DISK_FULL_ERROR = new Error('SQLITE_FULL');

async function recordOneRun(): Promise<{ app: RecordingApp; points: TrackPoint[] }> {
  const app = await RecordingApp.createRecording();
  const points = app.createSkiPoints({ runCount: 1 }).slice(0, 2.5 * CHUNK_POINT_COUNT);
  await app.play(points);
  await app.waitForTrailMaps();
  return { app, points };
}

/** Calls `runTrial` with 0, 1, 2... until it reports that no write was left to kill. */
async function repeatForEachWrite(
  runTrial: (writeIndex: number) => Promise<boolean>,
): Promise<void> {
  let writeIndex = 0;
  while (await runTrial(writeIndex)) writeIndex += 1;
  expect(writeIndex).toBeGreaterThan(0);
}

describe('a kill at each write', () => {
  it('of Start leaves either no session or one to resume', () =>
    repeatForEachWrite(async (writeIndex) => {
      const app = await RecordingApp.createReady();
      await app.services.journalSync.synchronize();
      const isKilled = await app.process.killAtWrite(writeIndex, () => app.recorder.start());

      const { state, platform } = await app.relaunch({ isTaskAlive: true });
      expect([state.status, platform.location.isTracking]).toEqual(
        isKilled ? ['idle', false] : ['interrupted', true],
      );
      return isKilled;
    }));

  it('of recording keeps every batch that the task had finished', () =>
    repeatForEachWrite(async (writeIndex) => {
      const app = await RecordingApp.createRecording();
      const points = app.createSkiPoints({ runCount: 1 }).slice(0, 490);
      let finishedPointCount = 0;
      const isKilled = await app.process.killAtWrite(writeIndex, async () => {
        for (; finishedPointCount < points.length; finishedPointCount += 70) {
          await app.play(points.slice(finishedPointCount, finishedPointCount + 70));
        }
      });

      const relaunchedApp = await app.relaunch();
      expect(relaunchedApp.state.status).toBe('interrupted');
      const restoredPoints = await relaunchedApp.stopAndGetPoints();
      expect(restoredPoints?.slice(0, finishedPointCount)).toEqual(
        points.slice(0, finishedPointCount),
      );
      return isKilled;
    }));

  it('of Pause, a photo, Resume and Stop keeps every point', () =>
    repeatForEachWrite(async (writeIndex) => {
      const { app, points } = await recordOneRun();
      const isKilled = await app.process.killAtWrite(writeIndex, async () => {
        await app.recorder.pause();
        await app.recorder.addPhoto('file:///cache/photo.jpg');
        await app.recorder.resume();
        await app.recorder.stop();
      });

      expect(await (await app.relaunch()).stopAndGetPoints()).toEqual(points);
      return isKilled;
    }));

  it('of Save leaves the session in exactly one place, whole', () =>
    repeatForEachWrite(async (writeIndex) => {
      const { app, points } = await recordOneRun();
      await app.recorder.stop();
      const isKilled = await app.process.killAtWrite(writeIndex, () => app.recorder.save());

      const relaunchedApp = await app.relaunch();
      const isUnsaved = relaunchedApp.state.status === 'stopped';
      expect(await relaunchedApp.listSavedSessions()).toHaveLength(isUnsaved ? 0 : 1);
      if (isUnsaved) await relaunchedApp.recorder.save();
      const day = await relaunchedApp.services.journal.loadDay(TEST_USER.id, '2026-01-17');
      expect(day?.sessions.map(({ recording }) => recording?.points)).toEqual([points]);
      expect(relaunchedApp.storedKeys).toEqual([]);
      return isKilled;
    }));

  it('of Discard leaves the whole session or nothing', () =>
    repeatForEachWrite(async (writeIndex) => {
      const { app, points } = await recordOneRun();
      await app.recorder.stop();
      const isKilled = await app.process.killAtWrite(writeIndex, () => app.recorder.discard());

      const { state, storedKeys } = await app.relaunch();
      expect(state.summary?.recording.points ?? storedKeys).toEqual(writeIndex === 0 ? points : []);
      return isKilled;
    }));
});

describe('after a kill', () => {
  it('records the gap as a pause on Resume', async () => {
    const { app, points } = await recordOneRun();
    const lastT = points.at(-1)!.t;
    const relaunchedApp = await app.relaunch();
    relaunchedApp.platform.clock.advance(600_000);

    await relaunchedApp.recorder.resume();

    expect(relaunchedApp.state.session?.pauses).toEqual([{ startT: lastT, endT: lastT + 600_000 }]);
    expect(relaunchedApp.platform.location.isTracking).toBe(true);
  });

  it('continues without the user when the task relaunches the app', async () => {
    const app = await RecordingApp.createRecording();
    const points = app.createSkiPoints({ runCount: 1 });
    await app.play(points.slice(0, 250));

    const relaunchedApp = await app.relaunch({ isTaskAlive: true });
    await relaunchedApp.play(points.slice(250));

    expect(relaunchedApp.state).toMatchObject({ status: 'recording', session: { pauses: [] } });
    expect(await (await relaunchedApp.relaunch()).stopAndGetPoints()).toEqual(points);
  });

  it('ends the session at its last point on Stop', async () => {
    const { app, points } = await recordOneRun();
    const relaunchedApp = await app.relaunch();
    relaunchedApp.platform.clock.advance(600_000);
    await relaunchedApp.recorder.stop();
    expect(relaunchedApp.state.summary?.recording.endT).toBe(points.at(-1)!.t);
  });

  it('keeps the session when Resume finds the permission revoked', async () => {
    const relaunchedApp = await (await recordOneRun()).app.relaunch();
    relaunchedApp.platform.location.setPermission('denied');

    expect(await relaunchedApp.recorder.resume()).toBe('permissionDenied');
    expect(relaunchedApp.state.status).toBe('interrupted');
  });

  it('keeps the trim', async () => {
    const { app, points } = await recordOneRun();
    const trim = { startT: points[100]!.t, endT: points[400]!.t };
    await app.recorder.stop();
    await app.recorder.setTrim(trim);
    expect((await app.relaunch()).state.summary?.recording.trim).toEqual(trim);
  });

  it('holds batches until unreadable storage can be read again', async () => {
    const app = await RecordingApp.createRecording();
    const points = app.createSkiPoints({ runCount: 1 }).slice(0, 300);
    const { keyValueStorage } = app.process.disk;
    await app.play(points.slice(0, 100));
    keyValueStorage.readError = new Error('The device is locked');
    const relaunchedApp = await app.relaunch({ isTaskAlive: true });
    await relaunchedApp.play(points.slice(100, 200));

    keyValueStorage.readError = null;
    await relaunchedApp.play(points.slice(200));

    await relaunchedApp.signIn(TEST_USER);
    expect(await relaunchedApp.stopAndGetPoints()).toEqual(points);
  });

  it('stores held batches before it checks the automatic stop', async () => {
    const app = await RecordingApp.createRecording();
    const points = app.createSkiPoints({ runCount: 1 }).slice(0, 300);
    const { keyValueStorage } = app.process.disk;
    await app.play(points.slice(0, 100));
    keyValueStorage.readError = new Error('The device is locked');
    const relaunchedApp = await app.relaunch({ isTaskAlive: true });
    await relaunchedApp.play(points.slice(100));
    relaunchedApp.platform.clock.advance(AUTO_STOP_TIMEOUT_MS - 60_000);

    keyValueStorage.readError = null;
    await relaunchedApp.recorder.refresh();

    await relaunchedApp.signIn(TEST_USER);
    expect(await relaunchedApp.stopAndGetPoints()).toEqual(points);
  });
});

describe('a full disk', () => {
  it('is reported once, while recording goes on', async () => {
    const app = await RecordingApp.createRecording();
    await app.waitForTrailMaps();
    app.process.disk.keyValueStorage.writeError = DISK_FULL_ERROR;

    await app.play(app.createSkiPoints({ runCount: 2 }));

    expect(app.state).toMatchObject({ hasStorageError: true, live: { stats: { runCount: 2 } } });
    expect(app.platform.notifications.shownNotifications).toMatchObject([
      { title: 'Your phone is full' },
    ]);
  });

  it('loses nothing once there is room again', async () => {
    const app = await RecordingApp.createRecording();
    const points = app.createSkiPoints({ runCount: 2 });
    await app.play(points.slice(0, 150));
    await app.waitForTrailMaps();
    app.process.disk.keyValueStorage.writeError = DISK_FULL_ERROR;
    await app.play(points.slice(150, -1));

    app.process.disk.keyValueStorage.writeError = null;
    await app.play(points.slice(-1));

    expect(app.state.hasStorageError).toBe(false);
    expect(await (await app.relaunch()).stopAndGetPoints()).toEqual(points);
  });

  it('in the journal rejects Save and keeps the session', async () => {
    const { app, points } = await recordOneRun();
    await app.recorder.stop();
    app.process.disk.database.writeError = DISK_FULL_ERROR;

    await expect(app.recorder.save()).rejects.toThrow(DISK_FULL_ERROR);

    expect((await app.relaunch()).state.summary?.recording.points).toEqual(points);
  });

  it('in key-value storage does not bring a saved session back', async () => {
    const { app } = await recordOneRun();
    app.process.disk.keyValueStorage.writeError = DISK_FULL_ERROR;
    await app.recorder.stop();
    await app.recorder.save();

    expect((await app.relaunch()).state.status).toBe('idle');
  });
});

describe('corruption', () => {
  function corruptValue(app: RecordingApp, keySuffix: string): void {
    const { items } = app.process.disk.keyValueStorage;
    const key = app.storedKeys.find((storedKey) => storedKey.endsWith(keySuffix))!;
    items.set(key, items.get(key)!.slice(0, 40));
  }

  it('of a chunk loses only that chunk', async () => {
    const { app, points } = await recordOneRun();
    corruptValue(app, '/chunk/1');

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.state.isDamaged).toBe(true);
    expect(await relaunchedApp.stopAndGetPoints()).toEqual([
      ...points.slice(0, CHUNK_POINT_COUNT),
      ...points.slice(2 * CHUNK_POINT_COUNT),
    ]);
  });

  it('of the header loses no point', async () => {
    const { app, points } = await recordOneRun();
    corruptValue(app, '/header');
    expect((await app.relaunch()).state.summary?.recording.points).toEqual(points);
  });
});
