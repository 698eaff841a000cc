import { calculateDistanceM } from '@traccia/domain/geo';
import { expect, test, type Phone } from './harness';
import { saveRecording, startRecording, stopRecording, takePhoto } from './harness/recording';

function getSyncedFlags(phone: Phone): Promise<boolean[]> {
  return phone.evaluate(async ({ services }) => {
    const sessions = await services.journal.listSessions(services.accountStore.getState().user!.id);
    return sessions.map(({ synced }) => synced);
  });
}

test('acceptance check 2: a denied location is explained and no session starts', async ({
  phone,
}) => {
  await phone.launch({
    username: 'nuovo',
    link: 'track',
    settings: { locationPermission: 'denied' },
  });

  await phone.pressButton('Start');
  await expect(phone.page.getByText('Location is turned off')).toBeVisible();
  await phone.pressButton('Open settings');

  expect((await phone.getOutput()).settingsOpenCount).toBe(1);
  expect(
    await phone.evaluate(({ services }) => services.recorder.store.getState().session),
  ).toBeNull();
});

test('acceptance check 3: the battery warning appears on the first start only', async ({
  phone,
}) => {
  const warning = phone.page.getByRole('heading', { name: 'GPS drains the battery' });
  await phone.launch({ username: 'nuovo', link: 'track' });
  await phone.pressButton('Start');
  await expect(warning).toBeVisible();
  await phone.pressButton('Got it');
  await stopRecording(phone);
  await phone.pressButton('Discard');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(phone.page.getByRole('button', { name: 'Start' })).toBeVisible();
  await phone.relaunch();

  await phone.openTab('Track');
  await phone.pressButton('Start');

  await expect(phone.page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(warning).toBeHidden();
});

test('acceptance check 4: 2 lifts and 2 descents give 2 lifts, 2 runs and their distance', async ({
  phone,
}) => {
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  const { expected } = await phone.playSampleDay({ runCount: 2 });

  await stopRecording(phone);

  await expect(phone.page.getByRole('heading', { name: 'Zoncolan', exact: true })).toBeVisible();
  await expect(phone.page.getByTestId('stat-lifts')).toHaveText('2');
  await expect(phone.page.getByTestId('stat-runs')).toHaveText('2');
  const distanceM = await phone.evaluate(
    ({ services }) => services.recorder.store.getState().summary!.analysis.stats.distanceM,
  );
  expect(Math.abs(distanceM / expected.distanceM - 1)).toBeLessThan(0.02);
  await expect(phone.page.getByTestId('stat-distance')).toHaveText(
    `${(distanceM / 1000).toFixed(1)} km`,
  );
});

test('acceptance check 5: a session saved in airplane mode syncs once back online', async ({
  phone,
  api,
}) => {
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  await phone.setOnline(false);
  await phone.playSampleDay({ runCount: 2 });
  await stopRecording(phone);
  await saveRecording(phone);
  expect(await getSyncedFlags(phone)).toEqual([false]);

  await phone.setOnline(true);

  await expect.poll(() => getSyncedFlags(phone)).toEqual([true]);
  const rows = await api.dependencies.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('username', '=', 'nuovo')
    .select(['resortId', 'runCount'])
    .execute();
  expect(rows).toEqual([{ resortId: 'zoncolan', runCount: 2 }]);
});

test('a photo taken while recording has its marker at the capture point on the summary', async ({
  phone,
}) => {
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  const { points } = await phone.createSampleDay({ runCount: 2 });
  const captureIndex = points.length >> 1;
  await phone.playPoints(points.slice(0, captureIndex + 1));

  await takePhoto(phone);
  await phone.playPoints(points.slice(captureIndex + 1));
  await stopRecording(phone);

  const marker = phone.page
    .getByRole('button', { name: /^Photo taken/ })
    .and(phone.page.getByTestId('photo-marker'));
  const markerPoint = {
    lat: Number(await marker.getAttribute('data-lat')),
    lon: Number(await marker.getAttribute('data-lon')),
  };
  expect(calculateDistanceM(markerPoint, points[captureIndex]!)).toBeLessThan(1);
});

test('a killed app offers Resume and keeps the runs from before and after', async ({ phone }) => {
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  await phone.playSampleDay({ runCount: 2 });

  await phone.relaunch();
  await phone.advanceClock(600_000);
  await phone.openTab('Track');
  await phone.pressButton('Resume');
  await phone.playSampleDay({ runCount: 1 });
  await stopRecording(phone);

  await expect(phone.page.getByTestId('stat-runs')).toHaveText('3');
});
