import { RouteBuilder } from '../../dev/sampleData/RouteBuilder';
import { expect, test, type Phone } from '../harness';
import { startRecording, stopRecording, takePhoto } from '../harness/recording';

const HOUR_MS = 3_600_000;
const UNMAPPED_SUMMIT = { t: 0, lat: 44.9, lon: 7.1, altM: 2400 };

async function hideToast(phone: Phone): Promise<void> {
  await phone.evaluate(({ services }) => services.toastStore.getState().hideToast());
}

async function setStorageFull(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('recording/')) throw new Error('The disk is full');
      setItem.call(this, key, value);
    };
  });
}

test('track before start', async ({ phone }) => {
  const { t } = phone;
  await phone.launch({
    link: 'track',
    settings: { locationPermission: 'undetermined', locationPromptAnswer: 'denied' },
  });
  await phone.capture('track-first-launch');
  await phone.pressButton(t('track.emergency.openLabel'));
  await phone.capture('emergency-no-location');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('track.start'));
  await phone.capture('track-location-denied');

  for (const [name, settings] of [
    ['track-location-imprecise', { locationPermission: 'whileUsing', isLocationPrecise: false }],
    ['track-location-services-off', { isLocationPrecise: true, areLocationServicesEnabled: false }],
  ] as const) {
    await phone.pressButton(t('common.notNow'));
    await phone.changeSettings(settings);
    await phone.pressButton(t('track.start'));
    await phone.capture(name);
  }

  await phone.pressButton(t('common.notNow'));
  await phone.changeSettings({ areLocationServicesEnabled: true });
  await phone.signIn('giulia');
  const { points } = await phone.createSampleDay({ runCount: 1 });
  await phone.evaluate(
    ({ standIns }, point) =>
      standIns.location.setPosition({ ...point, t: standIns.clock.getTime() }),
    points[0]!,
  );
  await expect(phone.page.getByTestId('last-day')).toBeVisible();
  await expect(phone.page.getByText(t('track.ready.mapReady'))).toBeVisible();
  await phone.capture('track-ready');
  await phone.pressButton(t('track.start'));
  await phone.capture('track-battery-warning');
  await phone.pressButton(t('track.battery.confirm'));
  await phone.capture('track-always-offer');
  await phone.pressButton(t('common.notNow'));
  await phone.capture('track-finding-gps');
});

test('track while recording', async ({ phone }) => {
  const { t } = phone;
  await phone.launch({ username: 'giulia' });
  await startRecording(phone);
  const { points } = await phone.createSampleDay({ runCount: 5 });
  await phone.playPoints(points.slice(0, -130));
  await phone.capture('track-recording');
  await phone.pressButton(t('track.emergency.openLabel'));
  await phone.capture('emergency');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('track.camera.open'));
  await phone.capture('camera');
  await phone.pressButton(t('common.close'));
  await phone.changeSettings({ isCameraAllowed: false });
  await phone.pressButton(t('track.camera.open'));
  await phone.capture('camera-denied');
  await phone.pressButton(t('track.camera.back'));
  await phone.openTab('Journal');
  await phone.capture('recording-bar');
  await phone.page.getByTestId('recording-bar').click();

  await phone.advanceClock(180_000);
  await expect(phone.page.getByText(t('track.gps.lost'), { exact: true })).toBeVisible();
  await phone.capture('track-gps-lost');
  await phone.pressButton(t('track.pause'));
  await phone.capture('track-paused');
  await phone.pressButton(t('track.resume'));
  await phone.relaunch();
  await phone.openTab('Track');
  await phone.capture('track-interrupted');
  await phone.pressButton(t('track.resume'));
  await setStorageFull(phone);
  await phone.playPoints(points.slice(-130));
  await phone.capture('track-storage-full');
  await phone.pressButton(t('track.stop'));
  await phone.capture('track-stop-dialog');
  await phone.pressButton(t('track.stopDialog.cancel'));

  await phone.evaluate(({ services }) => services.account.signOut());
  await phone.capture('track-signed-out-while-recording');
  await phone.signIn('marco');
  await phone.capture('track-other-account');
});

test('session summary', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ username: 'giulia' });
  await startRecording(phone);
  const { points } = await phone.createSampleDay({
    runCount: 11,
    maxSpeedKmh: 88,
    endsWithDrive: true,
  });
  await phone.playPoints(points.slice(0, 2500));
  await takePhoto(phone);
  await phone.playPoints(points.slice(2500, 6200));
  await takePhoto(phone);
  await phone.playPoints(points.slice(6200));
  await hideToast(phone);
  await stopRecording(phone);
  await expect(page.getByTestId('comparison')).toBeAttached();
  await phone.capture('summary');
  await phone.pressButton(t('session.summary.discard'));
  await phone.capture('summary-discard');
  await phone.pressButton(t('session.summary.keep'));
  await phone.pressButton(t('session.map.expand'));
  await phone.capture('summary-map');
  await phone.pressButton(t('common.close'));

  await phone.scrollBy(620);
  await phone.capture('summary-timeline');
  await page.getByTestId('run-row').nth(1).click();
  await phone.capture('summary-run');
  await phone.pressButton(t('common.close'));
  await phone.scrollBy(5000);
  await phone.capture('summary-end');
  await page.getByTestId('photo-thumbnail').first().click();
  await phone.capture('summary-photo');
  await phone.pressButton(t('common.close'));

  await page.getByText(t('session.drive.title')).click();
  await page.getByTestId('trim-end-slider').scrollIntoViewIfNeeded();
  const slider = (await page.getByTestId('trim-end-slider').boundingBox())!;
  await page.mouse.click(slider.x + slider.width * 0.75, slider.y + slider.height / 2);
  await phone.capture('trim');
  await phone.pressButton(t('session.trim.apply'));
  await phone.scrollBy(-5000);
  await phone.capture('summary-trimmed');
});

test('unusual summaries', async ({ phone }) => {
  const { t } = phone;
  async function restartRecording(): Promise<void> {
    await phone.evaluate(({ services }) => services.recorder.discard());
    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('track.start'));
  }

  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  await stopRecording(phone);
  await phone.capture('summary-no-points');

  await restartRecording();
  await phone.playPoints(
    new RouteBuilder(UNMAPPED_SUMMIT)
      .moveBy(200, 80, { speedMs: 1.3 })
      .moveBy(60, -150, { speedMs: 1.3 }).points,
  );
  await stopRecording(phone);
  await phone.capture('summary-no-run');

  await restartRecording();
  const descent = { gainM: -120, speedMs: 9 };
  await phone.playPoints(
    new RouteBuilder(UNMAPPED_SUMMIT)
      .moveBy(400, -200, descent)
      .moveBy(-300, -400, descent)
      .moveBy(450, -250, descent).points,
  );
  await stopRecording(phone);
  await phone.capture('summary-no-resort');

  await restartRecording();
  await phone.playSampleDay({ runCount: 2, maxSpeedKmh: 140 });
  await stopRecording(phone);
  await phone.capture('summary-suspect');

  await restartRecording();
  await phone.playSampleDay({ runCount: 3 });
  await phone.setForeground(false);
  await phone.advanceClock(3 * HOUR_MS);
  await phone.setForeground(true);
  await phone.capture('track-unsaved');
  await phone.pressButton(t('track.unsaved.review'));
  await phone.capture('summary-stopped-automatically');
});

test('failures', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ username: 'nuovo' });
  await startRecording(phone);
  const { points } = await phone.playSampleDay({ runCount: 2 });
  await phone.evaluate(
    ({ standIns }, point) =>
      standIns.location.emitPoints([{ ...point, t: standIns.clock.getTime() + 1000 }], true),
    points.at(-1)!,
  );
  await page.evaluate(() => {
    const chunkKey = Object.keys(localStorage).find((key) => key.endsWith('/chunk/1'))!;
    localStorage.setItem(chunkKey, 'corrupt');
  });
  await phone.relaunch();
  await phone.openTab('Track');
  await phone.evaluate(({ standIns }) => {
    standIns.location.startError = new Error('The system refused the task');
  });
  await phone.pressButton(t('track.resume'));
  await phone.capture('track-gps-did-not-start');
  await phone.pressButton(t('common.notNow'));

  await stopRecording(phone);
  await phone.capture('summary-damaged-and-simulated');
  await phone.evaluate(({ services }) => {
    services.journal.saveSession = () => Promise.reject(new Error('The disk is full'));
  });
  await phone.pressButton(t('session.summary.save'));
  await phone.capture('summary-save-failed');

  await phone.evaluate(({ services, standIns }) => {
    standIns.location.startError = null;
    return services.recorder.discard();
  });
  await phone.pressButton(t('common.back'));
  await setStorageFull(phone);
  await phone.pressButton(t('track.start'));
  await phone.capture('track-no-room');
});
