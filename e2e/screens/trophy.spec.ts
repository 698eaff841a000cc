import { expect, test, type Phone } from '../harness';
import { startRecording, stopRecording } from '../harness/recording';

const DAY_MS = 86_400_000;

async function openTrophy(phone: Phone, username?: string): Promise<void> {
  await phone.launch({ username, link: 'trophy' });
  await expect(phone.page.getByText(phone.t('trophy.prizes.title'), { exact: true })).toBeVisible();
}

test('Trophy of a racer', async ({ phone }) => {
  await openTrophy(phone, 'giulia');
  await expect(phone.page.getByText(phone.t('trophy.ranking.you'), { exact: true })).toBeVisible();
  await phone.capture('trophy');
  await phone.scrollBy(560);
  await phone.capture('trophy-prizes');
  await phone.scrollBy(2000);
  await phone.capture('trophy-rules');

  await phone.pressButton(phone.t('trophy.history.open'));
  await expect(phone.page.getByText(phone.t('trophy.history.challenges'))).toBeVisible();
  await phone.capture('trophy-pin-history');
  await phone.pressButton(phone.t('common.back'));

  await phone.page.getByRole('radio', { name: phone.t('trophy.scope.world') }).click();
  await phone.pressButton(phone.t('trophy.ranking.showAll'));
  await expect(phone.page.getByRole('group').nth(12)).toBeAttached();
  await phone.capture('trophy-ranking');
  await phone.pressButton(phone.t('common.back'));

  await phone.setOnline(false);
  await phone.scrollBy(-2000);
  await phone.capture('trophy-offline');
});

test('Trophy while signed out', async ({ phone }) => {
  await openTrophy(phone);
  await phone.capture('trophy-signed-out');
});

test('Trophy before and after joining', async ({ phone }) => {
  await openTrophy(phone, 'nuovo');
  await expect(phone.page.getByText(phone.t('trophy.ranking.showAll'))).toBeVisible();
  await phone.capture('trophy-not-joined');

  await phone.pressButton(phone.t('trophy.invitation.join'));
  await phone.page.getByRole('radio', { name: phone.t('trophy.scope.resort') }).click();
  await expect(phone.page.getByText(phone.t('trophy.ranking.empty.resort.title'))).toBeVisible();
  await phone.capture('trophy-no-pins');
});

test('Trophy between seasons', async ({ phone, createPhone, api }) => {
  const { db, clock } = api.dependencies;
  await clock.advanceTo(clock.getTime() + 120 * DAY_MS);
  const startsAt = new Date(clock.getTime() + 200 * DAY_MS);
  const endsAt = new Date(clock.getTime() + 340 * DAY_MS);
  await db.insertInto('trophySeasons').values({ name: 'Next winter', startsAt, endsAt }).execute();

  await openTrophy(phone, 'giulia');
  await expect(phone.page.getByText(phone.t('trophy.ranking.you'), { exact: true })).toBeVisible();
  await phone.capture('trophy-finished');

  const newcomer = await createPhone();
  await newcomer.launch({ username: 'nuovo', link: 'trophy' });
  await expect(newcomer.page.getByText(phone.t('trophy.invitation.title'))).toBeVisible();
  await newcomer.capture('trophy-upcoming');
});

test('Trophy without a season', async ({ phone, api }) => {
  await api.dependencies.db.deleteFrom('trophySeasons').execute();
  await phone.launch({ link: 'trophy' });
  await expect(phone.page.getByText(phone.t('trophy.season.noneTitle'))).toBeVisible();
  await phone.capture('trophy-no-season');
});

test('Trophy loading and failed', async ({ phone }) => {
  let failRequest = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  phone.allowConsoleMessage(/ERR_FAILED/);
  await phone.page.route('**/standing', (route) => failure.then(() => route.abort()));
  await phone.launch({ username: 'giulia', link: 'trophy' });
  await phone.capture('trophy-loading');

  failRequest();
  await expect(phone.page.getByText(phone.t('common.errors.loadTitle'))).toBeVisible();
  await phone.capture('trophy-error');
});

test("A summary's pins before and after joining", async ({ phone }) => {
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  await phone.playSampleDay({ verticalM: 1500, intervalS: 3 });
  await stopRecording(phone);
  const card = phone.page.getByTestId('day-pins');
  await card.scrollIntoViewIfNeeded();
  await phone.capture('trophy-day-not-joined');

  await phone.pressButton(phone.t('trophy.invitation.join'));
  await expect(card).toContainText('+6');
  await phone.capture('trophy-day-pins');
});

test('Trophy with long names and six-digit ranks', async ({ phone }) => {
  const rank = 188_888;
  const resortName = 'Madonna di Campiglio–Pinzolo–Folgarida–Marilleva';
  const ranks = { resort: rank, country: rank, world: rank };
  const entry = {
    username: 'massimiliano_mammana',
    countryCode: 'GB',
    pins: 1288,
    isViewer: false,
  };
  const entries = [1, 2, 3].map((place) => ({ ...entry, rank: place }));
  const viewerEntries = [
    { ...entry, rank: rank - 1 },
    { ...entry, rank, isViewer: true },
  ];
  await phone.page.route('**/standing', (route) =>
    route.fulfill({ json: { pins: 1288, resortName, countryCode: 'GB', ranks } }),
  );
  await phone.page.route('**/rankings/*', (route) =>
    route.fulfill({ json: { entries, viewerEntries, nextCursor: 'next' } }),
  );

  await openTrophy(phone, 'giulia');
  await phone.capture('trophy-long-content');
  await phone.scrollBy(330);
  await phone.capture('trophy-long-content-ranking');
});
