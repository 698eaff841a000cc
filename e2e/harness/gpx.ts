import { writeGpx } from '@traccia/domain/trackFiles';
import type { Phone } from './Phone';

export interface TextFile {
  name: string;
  text: string;
}

/** A day at Zoncolan, as another app would export it. */
export async function createGpxFile(
  phone: Phone,
  localDate: string,
  runCount = 3,
): Promise<TextFile> {
  const day = await phone.createSampleDay({ runCount });
  const offsetMs = Date.parse(`${localDate}T08:30:00Z`) - day.startT;
  const points = day.points.map((point) => ({ ...point, t: point.t + offsetMs }));
  const recording = { ...day, points, startT: day.startT + offsetMs, endT: day.endT + offsetMs };
  return { name: `Zoncolan ${localDate}.gpx`, text: writeGpx('Zoncolan', [recording]) };
}

/** Presses `buttonName` and answers the file picker with `files`. */
export async function chooseFiles(
  phone: Phone,
  buttonName: string,
  files: TextFile[],
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles(
    files.map(({ name, text }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    })),
  );
}

/** Pauses Replay and touches its speed graph at `share` of its width. */
export async function seekReplay(phone: Phone, share: number): Promise<void> {
  const slider = phone.page.getByRole('slider');
  await slider.waitFor();
  const pauseButton = phone.page.getByRole('button', {
    name: phone.t('replay.pause'),
    exact: true,
  });
  if (await pauseButton.isVisible()) await pauseButton.click();
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * share, y: height / 2 } });
}
