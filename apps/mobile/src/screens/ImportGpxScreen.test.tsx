import { fireEvent, screen } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { writeGpx } from '@traccia/domain/trackFiles';

const DAY_FILE = {
  name: 'day.gpx',
  text: writeGpx('Day', [createNewSession(TEST_USER.id).recording]),
};

async function chooseFiles(files: { name: string; text: string }[]): Promise<void> {
  const app = await createTestApp({ user: TEST_USER });
  app.platform.files.setPickedTextFiles(files);
  await renderApp(app, 'import');
  fireEvent.press(await screen.findByRole('button', { name: 'Choose GPX files' }));
}

describe('Import days', () => {
  it('imports the files after one that fails', async () => {
    await chooseFiles([{ name: 'notes.txt', text: 'notes' }, DAY_FILE]);

    expect(await screen.findByText('1 day added')).toBeOnTheScreen();
    expect(screen.getByText(/9 January 2027\s2 runs/)).toBeOnTheScreen();
  });

  it('names the cause of a failure', async () => {
    await chooseFiles([
      { name: 'route.gpx', text: '<gpx><rte><rtept lat="46" lon="11"/></rte></gpx>' },
    ]);

    expect(await screen.findByText(/This track has no times/)).toBeOnTheScreen();
  });

  it('marks a second copy as already in the journal', async () => {
    await chooseFiles([DAY_FILE, DAY_FILE]);

    expect(await screen.findByText('Already in your journal, on 9 January 2027')).toBeOnTheScreen();
  });

  it('offers the choice again after the picker is cancelled', async () => {
    await chooseFiles([]);

    expect(
      await screen.findByRole('button', { name: 'Choose GPX files', busy: false }),
    ).toBeEnabled();
  });
});
