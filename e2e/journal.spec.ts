import { calculateDistanceM } from '@traccia/domain/geo';
import { expect, test } from './harness';
import {
  deleteOpenDay,
  getDayRows,
  openLatestDay,
  saveGeneratedSession,
  synchronizeJournal,
} from './harness/journal';
import { saveRecording, startRecording, stopRecording, takePhoto } from './harness/recording';

const FIRST_DAY = { startedAt: '2026-01-09T08:00:00Z', runCount: 2, seed: 1 };
const SECOND_DAY = { startedAt: '2026-01-17T08:00:00Z', runCount: 3, seed: 2 };

function formatMeters(valueM: number) {
  return `${Math.round(valueM).toLocaleString('en')} m`;
}

test('acceptance check 6: a photo has a marker at its capture point in Day detail', async ({
  phone,
}) => {
  await phone.launch({ username: 'nuovo' });
  const { points } = await phone.createSampleDay({ runCount: 2 });
  const captureIndex = Math.floor(points.length / 2);
  await startRecording(phone);
  await phone.playPoints(points.slice(0, captureIndex + 1));
  await takePhoto(phone);
  await phone.playPoints(points.slice(captureIndex + 1));
  await stopRecording(phone);
  await saveRecording(phone);

  await openLatestDay(phone);

  const marker = phone.page.getByTestId('photo-marker').filter({ visible: true });
  const markerPoint = {
    lat: Number(await marker.getAttribute('data-lat')),
    lon: Number(await marker.getAttribute('data-lon')),
  };
  expect(calculateDistanceM(markerPoint, points[captureIndex]!)).toBeLessThan(5);
});

test('acceptance check 7: the season totals in Trends are the sum of two days', async ({
  phone,
}) => {
  await phone.launch({ username: 'nuovo' });
  const first = (await saveGeneratedSession(phone, FIRST_DAY)).analysis.stats;
  const second = (await saveGeneratedSession(phone, SECOND_DAY)).analysis.stats;
  await synchronizeJournal(phone);

  await phone.openTab('Journal');
  await phone.pressButton('Trends');

  const getTotal = (metric: string) => phone.page.getByTestId(`season-total-${metric}`);
  await expect(getTotal('dayCount')).toHaveText('2');
  await expect(getTotal('runCount')).toHaveText('5');
  await expect(getTotal('verticalM')).toHaveText(formatMeters(first.verticalM + second.verticalM));
  await expect(getTotal('distanceM')).toHaveText(
    `${((first.distanceM + second.distanceM) / 1000).toFixed(1)} km`,
  );
});

test('acceptance check 8: with health sync on, Save writes a workout with the distance', async ({
  phone,
  api,
}) => {
  await phone.launch({ username: 'nuovo', link: 'settings' });
  const healthSwitch = phone.page.getByRole('switch', { name: 'Health sync' });
  await healthSwitch.click();
  await expect(healthSwitch).toBeEnabled();
  await phone.pressButton('Back');
  await startRecording(phone);
  await phone.playSampleDay({ runCount: 2 });
  await stopRecording(phone);

  await saveRecording(phone);

  await synchronizeJournal(phone);
  const { id, analysis } = await api.dependencies.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'analysis'])
    .where('username', '=', 'nuovo')
    .executeTakeFirstOrThrow();
  expect((await phone.getOutput()).workouts).toMatchObject([
    { sessionId: id, distanceM: analysis.stats.distanceM },
  ]);
});

test('acceptance check 12: deleting a day offline updates the journal and its totals', async ({
  phone,
  createPhone,
}) => {
  await phone.launch({ username: 'nuovo' });
  const { analysis } = await saveGeneratedSession(phone, FIRST_DAY);
  await saveGeneratedSession(phone, SECOND_DAY);
  await synchronizeJournal(phone);
  await phone.setOnline(false);
  await openLatestDay(phone);

  await deleteOpenDay(phone);

  await expect(getDayRows(phone)).toHaveCount(1);
  await expect(phone.page.getByTestId('season-card')).toContainText(
    formatMeters(analysis.stats.verticalM),
  );

  await phone.relaunch();
  await phone.setOnline(true);
  await synchronizeJournal(phone);
  const otherPhone = await createPhone();
  await otherPhone.launch({ username: 'nuovo', link: 'journal' });
  await expect(getDayRows(otherPhone)).toHaveText([/Fri 9/]);
});

test('a new phone restores a recorded day with its route and photo', async ({
  phone,
  createPhone,
}) => {
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  await phone.playSampleDay({ runCount: 2 });
  await takePhoto(phone);
  await stopRecording(phone);
  const expectedVertical = await phone.page.getByTestId('stat-vertical').innerText();
  await saveRecording(phone);
  await synchronizeJournal(phone);

  const newPhone = await createPhone();
  await newPhone.launch({ username: 'nuovo' });
  await openLatestDay(newPhone);

  await expect(newPhone.page.getByTestId('stat-vertical')).toHaveText(expectedVertical);
  await expect(newPhone.page.getByTestId('photo-marker').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('sharing a day hands a PNG to the share sheet', async ({ phone }) => {
  await phone.launch({ username: 'giulia' });
  await openLatestDay(phone);
  await phone.pressButton('Share');

  await phone.pressButton('Share image');

  await expect
    .poll(async () => (await phone.getOutput()).sharedFiles)
    .toMatchObject([{ url: expect.stringMatching(/^data:image\/png/) }]);
});
