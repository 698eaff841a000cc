import { expect, type Phone, test } from '../harness';
import {
  getDayRows,
  openLatestDay,
  saveGeneratedSession,
  synchronizeJournal,
} from '../harness/journal';

async function openTrends(phone: Phone) {
  await phone.pressButton(phone.t('journal.trends.title'));
  await expect(phone.page.getByTestId('weekly-chart')).toBeVisible();
}

function selectOption(phone: Phone, name: string) {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

test('journal, trends and a shared record', async ({ phone }) => {
  await phone.launch({ username: 'giulia', link: 'journal' });
  await expect(getDayRows(phone).first()).toBeVisible();
  await phone.capture('journal');
  await phone.scrollBy(800);
  await phone.capture('journal-last-season');

  await openTrends(phone);
  await phone.capture('trends');
  await phone.page.getByRole('button', { name: /^\d{4}\/\d{2}$/ }).click();
  await phone.capture('trends-seasons');
  await phone.page.getByRole('dialog').getByRole('radio').last().click();
  await selectOption(phone, phone.t('journal.metrics.distanceM'));
  await phone.capture('trends-last-season');
  await phone.scrollBy(2000);
  await phone.capture('trends-records');

  await phone.page.getByText(phone.t('journal.records.maxSpeedKmh'), { exact: true }).click();
  await phone.capture('share-record');
  await selectOption(phone, phone.t('journal.share.square'));
  await phone.capture('share-record-square');
});

test('day detail', async ({ phone }) => {
  await phone.launch({ username: 'giulia' });
  await openLatestDay(phone);
  await expect(phone.page.getByTestId('photo-marker').locator('img')).toHaveCount(3);
  await phone.capture('day');
  await phone.pressButton(phone.t('journal.day.options'));
  await phone.capture('day-options');
  await phone.pressButton(phone.t('journal.day.delete'));
  await phone.capture('day-delete');
  await phone.pressButton(phone.t('common.cancel'));
  await phone.scrollBy(5000);
  await phone.capture('day-photos');
  await phone.page.getByTestId('photo-thumbnail').first().click();
  await phone.capture('day-photo');
  await phone.pressButton(phone.t('journal.photo.delete'));
  await phone.capture('day-photo-delete');
  await phone.pressButton(phone.t('common.cancel'));
  await phone.pressButton(phone.t('common.close'));

  await phone.pressButton(phone.t('journal.share.title'));
  await phone.capture('share-day');
  await selectOption(phone, phone.t('journal.share.square'));
  await phone.capture('share-day-square');
});

test('a restored day without a network', async ({ phone }) => {
  await phone.launch({ username: 'giulia', link: 'journal' });
  await synchronizeJournal(phone);
  await phone.setOnline(false);
  await getDayRows(phone).nth(1).click();
  await expect(phone.page.getByText(phone.t('journal.day.downloadFailed'))).toBeVisible();
  await phone.capture('day-not-downloaded');

  await phone.openLink('days/2020-01-01');
  await expect(phone.page.getByText(phone.t('journal.day.missingTitle'))).toBeVisible();
  await phone.capture('day-missing');
});

test('a journal without days', async ({ phone }) => {
  phone.allowConsoleMessage(/ERR_FAILED/);
  await phone.launch({ link: 'journal' });
  await phone.capture('journal-signed-out');

  const changesRoute = '**/sessions/changes*';
  const changesRequest = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void phone.page.route(changesRoute, resolve);
  });
  await phone.signIn('nuovo');
  await phone.capture('journal-loading');
  await (await changesRequest).abort();
  await expect(phone.page.getByText(phone.t('journal.restoreFailed.title'))).toBeVisible();
  await phone.capture('journal-restore-failed');

  await phone.page.unroute(changesRoute);
  await synchronizeJournal(phone);
  await expect(phone.page.getByText(phone.t('journal.empty.title'))).toBeVisible();
  await phone.capture('journal-empty');
  await phone.openLink('trends');
  await phone.capture('trends-empty');
});

test('a first day that waits to upload and is then refused', async ({ phone }) => {
  await phone.launch({ username: 'nuovo', link: 'journal' });
  await phone.setOnline(false);
  // The photo has no file, so its upload is refused.
  await saveGeneratedSession(phone, {
    startedAt: '2026-01-09T08:00:00Z',
    runCount: 5,
    photoCount: 1,
  });
  await expect(getDayRows(phone)).toHaveCount(1);
  await phone.capture('journal-offline');
  await openTrends(phone);
  await phone.capture('trends-one-day');
  await phone.pressButton(phone.t('common.back'));

  await phone.setOnline(true);
  await synchronizeJournal(phone);
  await phone.capture('journal-rejected');
  await phone.pressButton(phone.t('journal.upload.showReason'));
  await expect(phone.page.getByTestId('stat-runs')).toBeVisible();
  await phone.capture('day-rejected');
});
