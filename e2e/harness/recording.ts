import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Opens Track and starts the first recording on this phone. */
export async function startRecording(phone: Phone): Promise<void> {
  await phone.openTab('Track');
  await phone.pressButton(phone.t('track.start'));
  await phone.pressButton(phone.t('track.battery.confirm'));
  await expect(phone.page.getByTestId('live-speed')).toBeVisible();
}

export async function takePhoto(phone: Phone): Promise<void> {
  await phone.pressButton(phone.t('track.camera.open'));
  await phone.pressButton(phone.t('track.camera.shutter'));
  await expect(phone.page.getByTestId('live-speed')).toBeVisible();
}

/** Stops the recording, which opens the summary. */
export async function stopRecording(phone: Phone): Promise<void> {
  await phone.pressButton(phone.t('track.stop'));
  await phone.pressButton(phone.t('track.stopDialog.confirm'));
  await expect(
    phone.page.getByRole('button', { name: phone.t('session.summary.discard') }),
  ).toBeVisible();
}

/** Saves the summary, which opens the journal. */
export async function saveRecording(phone: Phone): Promise<void> {
  await phone.pressButton(phone.t('session.summary.save'));
  await expect(phone.page.getByText(phone.t('session.summary.saved'))).toBeVisible();
}
