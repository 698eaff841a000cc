import { TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { OTHER_USER, RecordingApp } from '@traccia/dev/testing/recording/RecordingApp';
import type { TrackPoint } from '@traccia/domain/tracking';

let app: RecordingApp;
let points: TrackPoint[];

beforeEach(async () => {
  app = await RecordingApp.createRecording();
  points = app.createSkiPoints({ runCount: 1 });
  await app.play(points.slice(0, 200));
});

it('keeps recording through a 401', async () => {
  app.api.respondWithError('GET /me', 401, 'unauthorized');
  await expect(app.services.account.refreshUser()).rejects.toMatchObject({ status: 401 });
  expect(app.services.accountStore.getState().user).toBeNull();

  await app.play(points.slice(200));

  await app.signIn(TEST_USER);
  expect(await app.stopAndGetPoints()).toEqual(points);
});

it('keeps recording through an account switch', async () => {
  await app.signIn(OTHER_USER);
  await app.play(points.slice(200));

  await app.signIn(TEST_USER);
  expect(await app.stopAndGetPoints()).toEqual(points);
});

it('shows another account nothing of the session', async () => {
  await app.signIn(OTHER_USER);
  expect(app.state).toMatchObject({
    status: 'otherAccount',
    session: null,
    live: null,
    trailMaps: [],
  });
});

it('does not let another account start while the session runs', async () => {
  await app.signIn(OTHER_USER);
  expect(await app.recorder.start()).toBe('otherAccount');
});

it('does not let another account save or discard the session', async () => {
  await app.recorder.stop();
  await app.signIn(OTHER_USER);

  await expect(app.recorder.save()).rejects.toThrow('requires a session of the signed-in user');
  await app.recorder.discard();

  await app.signIn(TEST_USER);
  expect(app.state.status).toBe('stopped');
});

it('keeps a stopped session for its owner while another account records its own', async () => {
  await app.signIn(OTHER_USER);
  await app.recorder.stop();
  expect(await app.recorder.start()).toBeNull();
  await app.play(points.slice(200));

  const relaunchedApp = await app.relaunch();
  await relaunchedApp.signIn(TEST_USER);

  expect(relaunchedApp.state.summary?.recording.points).toEqual(points.slice(0, 200));
});

it('erases the session and stops the task when the account is deleted', async () => {
  await app.recorder.addPhoto('file:///cache/photo.jpg');
  app.api.respond('DELETE /me');

  await app.services.account.deleteAccount();

  expect(app.storedKeys).toEqual([]);
  expect(app.platform.files.contents.size).toBe(0);
  expect(app.platform.location.isTracking).toBe(false);
});
