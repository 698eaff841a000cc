import { expect, type Phone, test } from '../harness';

const DAY_LINK = 'days/2020-01-01';

type ReadOutcome = 'pending' | 'rejected' | 'malformed';

/** Replaces the reads of the phone's journal. A `malformed` result throws during rendering. */
function stubJournalReads(phone: Phone, outcome: ReadOutcome): Promise<void> {
  return phone.evaluate(({ services }, name) => {
    const read = {
      pending: () => new Promise(() => undefined),
      rejected: () => Promise.reject(new Error('SQLITE_IOERR')),
      malformed: () => Promise.resolve([null]),
    }[name];
    Object.assign(services.journal, { listSessions: read, loadDay: read });
  }, outcome);
}

async function launchWithStubbedJournal(phone: Phone, outcome: ReadOutcome): Promise<void> {
  await phone.launch();
  await stubJournalReads(phone, outcome);
  await phone.signIn('nuovo');
}

test('screens that wait for the phone’s storage', async ({ phone }) => {
  await launchWithStubbedJournal(phone, 'pending');
  await phone.openLink('trends');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.capture('trends-loading');
  await phone.openLink(DAY_LINK);
  await phone.capture('day-loading');
});

test('screens that cannot read the phone’s storage', async ({ phone }) => {
  await launchWithStubbedJournal(phone, 'rejected');
  const links = { journal: 'journal', trends: 'trends', day: DAY_LINK };
  for (const [name, link] of Object.entries(links)) {
    await phone.openLink(link);
    await expect(
      phone.page.getByRole('heading', { name: phone.t('common.errors.loadTitle') }),
    ).toBeVisible();
    await phone.capture(`${name}-storage-error`);
  }
});

test('a screen that throws', async ({ phone }) => {
  phone.allowConsoleMessage(/TypeError/);
  await launchWithStubbedJournal(phone, 'malformed');
  await phone.openLink('trends');
  await expect(
    phone.page.getByRole('heading', { name: phone.t('common.errors.crashTitle') }),
  ).toBeVisible();
  await phone.capture('error-boundary');

  await phone.pressButton(phone.t('common.back'));
  await expect(phone.page.getByLabel(phone.t('resorts.search'))).toBeVisible();
});
