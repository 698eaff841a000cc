import { expect, type Phone, test } from './harness';

async function openWatch(phone: Phone) {
  await phone.pressButton('Control panel');
  return phone.page.getByRole('group', { name: 'Watch screen' });
}

test('a skier starts, pauses, resumes and stops from the watch', async ({ phone }) => {
  await phone.launch({ username: 'watch_wearer' });
  await phone.evaluate(({ services }) => {
    services.recorder.promptsStore.setState({ hasSeenBatteryWarning: true });
  });
  const { points } = await phone.createSampleDay({ runCount: 1, maxSpeedKmh: 54, noiseScale: 0 });
  const fastIndex = points.findIndex(({ speedMs }) => (speedMs ?? 0) > 14.9) + 4;
  const watch = await openWatch(phone);

  await watch.getByRole('button', { name: 'Start' }).click();
  await phone.playPoints(points.slice(0, fastIndex));
  await expect(watch.getByRole('group', { name: 'Speed' })).toHaveText('54 km/h');
  await expect(watch.getByRole('group', { name: 'Distance' })).toHaveText(/^[1-9]\.\d km$/);
  await expect(watch.getByRole('group', { name: 'Duration' })).toHaveText(/^[1-9]\d?:\d\d/);

  await watch.getByRole('button', { name: 'Pause' }).click();
  await expect(watch).toContainText('Paused');
  await watch.getByRole('button', { name: 'Resume' }).click();
  await expect(watch).toContainText('Recording');

  await watch.getByRole('button', { name: 'Stop' }).click();
  await expect(watch).toContainText('Stop recording?');
  await watch.getByRole('button', { name: 'Stop' }).click();
  await expect(watch).toContainText('Save it on your phone.');

  await phone.pressButton('Control panel');
  await phone.openTab('Track');
  await expect(phone.page.getByRole('button', { name: /Review and save|Save day/ })).toBeVisible();
});

test('the watch sends a signed-out skier to the phone', async ({ phone }) => {
  await phone.launch();
  const watch = await openWatch(phone);

  await watch.getByRole('button', { name: 'Start' }).click();

  await expect(watch).toContainText('Sign in to Traccia on your phone first.');
});
