import { expect, test } from '../harness';
import { chooseFiles, createGpxFile, seekReplay } from '../harness/gpx';

test('Replay', async ({ phone }) => {
  await phone.launch({ username: 'nuovo', link: 'import' });
  await chooseFiles(phone, phone.t('gpx.choose'), [await createGpxFile(phone, '2025-02-15', 8)]);
  await expect(phone.page.getByText(phone.t('gpx.noPins'))).toBeVisible();

  await phone.openLink('days/2025-02-15/replay');
  await seekReplay(phone, 0.04);
  await phone.capture('replay-day');

  await phone.pressButton(new RegExp(phone.t('replay.choose')));
  await phone.capture('replay-choose');
  await phone.page.getByRole('radio', { name: / 3 · / }).click();
  await seekReplay(phone, 0.55);
  await phone.capture('replay-run');
});

test('Replay of a missing day', async ({ phone }) => {
  await phone.launch({ username: 'nuovo', link: 'days/2025-02-15/replay' });
  await expect(phone.page.getByText(phone.t('replay.missingDay'))).toBeVisible();
  await phone.capture('replay-empty');
});

test('Replay of a day that is not downloaded, offline', async ({ phone, api }) => {
  await phone.launch({ username: 'giulia', link: 'journal' });
  await expect
    .poll(() =>
      phone.evaluate(({ services }) =>
        services.journal.isRestored(services.accountStore.getState().user!.id),
      ),
    )
    .toBe(true);
  const { localDate } = await api.dependencies.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('localDate')
    .where('username', '=', 'giulia')
    .executeTakeFirstOrThrow();
  await phone.setOnline(false);
  await phone.openLink(`days/${localDate}/replay`);
  await expect(
    phone.page.getByRole('heading', { name: phone.t('common.errors.offlineTitle') }),
  ).toBeVisible();
  await phone.capture('replay-offline');
});

test('GPX import', async ({ phone }) => {
  await phone.launch({ username: 'nuovo', link: 'import' });
  await expect(phone.page.getByText(phone.t('gpx.introTitle'))).toBeVisible();
  await phone.capture('import');

  const day = await createGpxFile(phone, '2025-02-15');
  await chooseFiles(phone, phone.t('gpx.choose'), [
    {
      name: 'Sellaronda planned route with a very long file name.gpx',
      text: day.text.replace(/<time>.*?<\/time>/g, ''),
    },
    { name: 'activity.fit', text: 'binary' },
    day,
    { ...day, name: 'Morning_Alpine_Ski.gpx' },
    await createGpxFile(phone, '2025-02-16', 5),
  ]);
  await expect(phone.page.getByText(phone.t('gpx.noPins'))).toBeVisible();
  await phone.capture('import-results');

  // The second file never finishes reading, which holds the progress card on screen.
  await phone.evaluate(({ standIns }) => {
    standIns.files.pickFiles = async () => [
      { name: 'empty.gpx', sizeBytes: 0, readText: async () => '<gpx/>' },
      { name: 'Kronplatz 2024-12-29.gpx', sizeBytes: 0, readText: () => new Promise(() => {}) },
    ];
  });
  await phone.pressButton(phone.t('gpx.chooseMore'));
  await expect(phone.page.getByText('Kronplatz 2024-12-29.gpx')).toBeVisible();
  await phone.capture('import-progress');
});
