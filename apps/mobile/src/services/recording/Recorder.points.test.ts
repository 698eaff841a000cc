import { RecordingApp } from '@traccia/dev/testing/recording/RecordingApp';
import { MAX_PHOTOS_PER_SESSION } from '@traccia/domain/sessions';
import { MINUTE_MS } from '@traccia/domain/time';
import { MAX_TRACK_POINT_COUNT } from '@traccia/domain/tracking';
import { AUTO_STOP_TIMEOUT_MS } from './UnsavedSession';

const DESCENT = { gainM: -200, speedMs: 10 };

let app: RecordingApp;

beforeEach(async () => {
  app = await RecordingApp.createRecording();
});

describe('batches', () => {
  it('gives the same figures live and in the summary', async () => {
    await app.play(app.createSkiPoints({ runCount: 3 }), 7);
    await app.waitForTrailMaps();
    const liveStats = app.state.live?.stats;

    await app.recorder.stop();

    expect(liveStats).toMatchObject({ runCount: 3, liftCount: 3 });
    expect(app.state.summary?.analysis.stats).toEqual(liveStats);
  });

  it('sorts a batch and stores a repeated batch once', async () => {
    const points = app.createSkiPoints({ runCount: 1 }).slice(0, 20);
    await app.play([...points].reverse());
    await app.play(points);
    expect(await app.stopAndGetPoints()).toEqual(points);
  });

  it('stores batches that overlap in time in their order of arrival', async () => {
    const points = app.createSkiPoints({ runCount: 1 }).slice(0, 500);
    await Promise.all([app.play(points.slice(0, 250)), app.play(points.slice(250))]);
    expect(await (await app.relaunch()).stopAndGetPoints()).toEqual(points);
  });

  it.each([{ lat: 0, lon: 0 }, { lat: NaN }, { t: 0 }, { t: Date.parse('2040-01-01') }])(
    'ignores a point with %j and keeps the following ones',
    async (changes) => {
      const points = app.createSkiPoints({ runCount: 1 }).slice(0, 20);
      await app.platform.location.emitPoints([{ ...points[0]!, ...changes }]);
      await app.play(points);
      expect(await app.stopAndGetPoints()).toEqual(points);
    },
  );

  it('remembers a mock location across a relaunch', async () => {
    await app.platform.location.emitPoints(app.createRoute().wait(3).points, true);
    expect((await app.relaunch()).state.session?.hasMockLocation).toBe(true);
  });

  it('names the resort once its trail map has loaded', async () => {
    await app.play(app.createSkiPoints({ runCount: 1 }));
    await app.recorder.stop();
    await app.waitForTrailMaps();
    expect(app.state.summary).toMatchObject({ resortName: 'Zoncolan', timeZone: 'Europe/Rome' });
  });

  it('does not wait for a trail map request that hangs', async () => {
    let respond = (_response: Response): void => undefined;
    app.api.respondWith('GET /resorts', () => new Promise((resolve) => (respond = resolve)));

    await app.play(app.createSkiPoints({ runCount: 2 }));

    expect(app.state.live?.stats.runCount).toBe(2);
    respond(new Response('[]'));
  });

  it('keeps recording when a batch listener rejects', async () => {
    app.recorder.subscribeToBatches(() => Promise.reject(new Error('Network request failed')));
    const points = app.createSkiPoints({ runCount: 1 });
    await app.play(points);
    expect(await app.stopAndGetPoints()).toEqual(points);
  });
});

describe('pause', () => {
  it('stores no point while paused', async () => {
    await app.recorder.pause();
    await app.play(app.createRoute().moveBy(1000, 0, DESCENT).points);
    await app.recorder.resume();
    expect(await app.stopAndGetPoints()).toEqual([]);
  });

  it('stores a late point that was measured before the pause', async () => {
    const points = app.createSkiPoints({ runCount: 1 }).slice(0, 10);
    app.platform.clock.advance(20_000);
    await app.recorder.pause();
    await app.play(points);
    expect(await app.stopAndGetPoints()).toEqual(points);
  });

  it('leaves the pause out of the duration', async () => {
    const { clock } = app.platform;
    clock.advance(10 * MINUTE_MS);
    await app.recorder.pause();
    clock.advance(30 * MINUTE_MS);
    await app.recorder.resume();
    clock.advance(5 * MINUTE_MS);
    await app.recorder.stop();
    expect(app.state.summary?.analysis.stats.durationS).toBe(15 * 60);
  });

  it('resumes from the background on Android, since the task keeps running', async () => {
    app.platform.device.os = 'android';
    app.platform.lifecycle.setForeground(false);
    await app.recorder.pause();

    expect(await app.recorder.resume()).toBeNull();
    expect(app.platform.location.isTracking).toBe(true);
  });
});

describe('automatic stop', () => {
  it('ends the session at the last movement after 2 hours of standing still', async () => {
    const route = app.createRoute().moveBy(1000, 0, DESCENT);
    const lastMovementT = route.lastPoint.t;

    await app.play(route.wait(AUTO_STOP_TIMEOUT_MS / 1000 + 60).points);

    expect(app.state.session?.stop?.reason).toBe('noMovement');
    expect(Math.abs(app.state.summary!.recording.endT - lastMovementT)).toBeLessThan(10_000);
    expect(app.platform.location.isTracking).toBe(false);
  });

  it('does not stop after a break of just under 2 hours', async () => {
    await app.play(
      app
        .createRoute()
        .moveBy(1000, 0, DESCENT)
        .wait(118 * 60)
        .moveBy(1000, 0, DESCENT)
        .wait(600).points,
    );
    expect(app.state.status).toBe('recording');
  });

  it('leaves out movement after the timeout that arrives in the same batch', async () => {
    const { points } = app
      .createRoute()
      .moveBy(1000, 0, DESCENT)
      .wait(130 * 60)
      .moveBy(1000, 0, DESCENT);
    await app.play(points, points.length);
    expect(app.state.summary?.analysis.stats.verticalM).toBeLessThan(210);
  });

  it('does not count movement during a pause', async () => {
    await app.recorder.pause();
    await app.play(app.createRoute().moveBy(7300 * 2, 0, { speedMs: 2 }).points);
    expect(app.state.status).toBe('stopped');
  });

  it('is checked on Resume', async () => {
    await app.recorder.pause();
    app.platform.clock.advance(AUTO_STOP_TIMEOUT_MS);
    await app.recorder.resume();
    expect(app.state.status).toBe('stopped');
  });

  it('is checked on launch', async () => {
    app.platform.clock.advance(AUTO_STOP_TIMEOUT_MS);
    expect((await app.relaunch()).state.status).toBe('stopped');
  });

  it('is checked on foreground, and raises one notification', async () => {
    const { clock, lifecycle, notifications } = app.platform;
    lifecycle.setForeground(false);
    clock.advance(AUTO_STOP_TIMEOUT_MS);
    lifecycle.setForeground(true);
    await app.recorder.pause();
    expect(notifications.shownNotifications).toEqual([
      expect.objectContaining({ title: 'Recording stopped', url: 'traccia://track' }),
    ]);
  });
});

it('stops at the point limit with a session that can be saved', async () => {
  const startT = app.platform.clock.getTime();
  const points = Array.from({ length: MAX_TRACK_POINT_COUNT + 50 }, (_, index) => ({
    t: startT + 10 * index,
    lat: 44.9,
    lon: 7.1,
    altM: null,
    // Only the first point passes the filter, which keeps the analysis short.
    accuracyM: index === 0 ? 5 : 50,
    speedMs: null,
  }));

  await app.play(points, 30_000);

  expect(app.state.session?.stop?.reason).toBe('pointLimit');
  expect(app.state.summary?.recording.points.length).toBe(MAX_TRACK_POINT_COUNT);
  await app.recorder.save();
  expect(await app.listSavedSessions()).toHaveLength(1);
});

describe('photos', () => {
  it('ties a photo to the last point and moves its file to the documents', async () => {
    const points = app.createSkiPoints({ runCount: 1 }).slice(0, 300);
    await app.play(points);

    await app.recorder.addPhoto('file:///cache/photo.jpg');

    const [photo] = app.state.session!.photos;
    expect(photo).toMatchObject({ lat: points[299]!.lat, lon: points[299]!.lon });
    expect([...app.platform.files.contents.keys()]).toEqual([photo!.path]);
  });

  it('ties a photo during a pause to where the skier has walked', async () => {
    const points = app.createSkiPoints({ runCount: 1 });
    await app.play(points.slice(0, 200));
    await app.recorder.pause();
    await app.play(points.slice(200, 300));

    await app.recorder.addPhoto('file:///cache/photo.jpg');

    expect(app.state.session?.photos[0]?.lat).toBe(points[299]!.lat);
  });

  it('keeps a photo from before the first point, without a position', async () => {
    await app.recorder.addPhoto('file:///cache/photo.jpg');
    expect(app.state.session?.photos).toMatchObject([{ lat: null, lon: null }]);
  });

  it('refuses more photos than the server accepts', async () => {
    for (let count = 0; count < MAX_PHOTOS_PER_SESSION; count++)
      await app.recorder.addPhoto('file:///a.jpg');
    expect(await app.recorder.addPhoto('file:///a.jpg')).toBe('limitReached');
  });

  it('deletes the files on Discard', async () => {
    await app.recorder.addPhoto('file:///cache/photo.jpg');
    await app.recorder.stop();
    await app.recorder.discard();
    expect(app.platform.files.contents.size).toBe(0);
  });
});
