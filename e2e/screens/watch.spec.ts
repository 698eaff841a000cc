import { expect, test } from '../harness';

test('watch', async ({ phone }) => {
  const { page, t } = phone;
  const watch = page.getByRole('group', { name: 'Watch screen' });

  async function captureWatch(name: string, expectedText: string) {
    await expect(watch).toContainText(expectedText);
    await phone.capture(`watch-${name}`, watch);
  }

  await phone.launch({ username: 'watch_wearer' });
  await phone.pressButton('Control panel');
  await captureWatch('idle', t('watch.status.idle'));

  await watch.getByRole('button', { name: t('watch.start') }).click();
  await captureWatch('needs-phone', t('watch.notices.firstStart'));

  await phone.evaluate(({ services }) => {
    services.recorder.promptsStore.setState({ hasSeenBatteryWarning: true });
  });
  await watch.getByRole('button', { name: t('watch.start') }).click();
  const { points } = await phone.createSampleDay({ runCount: 5 });
  await phone.playPoints(
    points.slice(
      0,
      points.findLastIndex(({ speedMs }) => (speedMs ?? 0) > 12),
    ),
  );
  await captureWatch('recording', t('watch.status.recording'));

  await page.getByRole('switch', { name: 'Wrist raised' }).click();
  await phone.advanceClock(60_000);
  await captureWatch('stale', t('watch.stale'));

  await page.getByRole('switch', { name: 'In range' }).click();
  await page.getByRole('switch', { name: 'Wrist raised' }).click();
  await captureWatch('unreachable', t('watch.unreachable'));

  await page.getByRole('switch', { name: 'In range' }).click();
  await phone.advanceClock(10_000);
  await watch.getByRole('button', { name: t('watch.pause') }).click();
  await captureWatch('paused', t('watch.status.paused'));

  await watch.getByRole('button', { name: t('watch.stop') }).click();
  await captureWatch('confirm-stop', t('watch.stopQuestion'));

  await watch.getByRole('button', { name: t('watch.stop') }).click();
  await captureWatch('stopped', t('watch.notices.save'));
});
