import { screen, waitFor } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { pressButton } from '@traccia/dev/testing/mobile/pressButton';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { parseGpx } from '@traccia/domain/trackFiles';

const session = createNewSession(TEST_USER.id);

async function exportDay(app: TestApp): Promise<void> {
  await app.services.journal.saveSession(session);
  await renderApp(app, 'days/2027-01-09');
  await pressButton('Day options');
  await pressButton(/Export as GPX/);
}

describe('GPX export', () => {
  it('shares every point of the day', async () => {
    const app = await createTestApp({ user: TEST_USER });
    const { sharedTextFiles } = app.platform.sharing;

    await exportDay(app);

    await waitFor(() =>
      expect(sharedTextFiles).toMatchObject([{ name: 'traccia-2027-01-09.gpx' }]),
    );
    expect(parseGpx(sharedTextFiles[0]!.text).points).toEqual(session.recording.points);
  });

  it('says so when sharing fails', async () => {
    const app = await createTestApp({ user: TEST_USER });
    app.platform.sharing.error = new Error('No space left on device');

    await exportDay(app);

    expect(
      await screen.findByText('The GPX file could not be shared. Try again.'),
    ).toBeOnTheScreen();
  });
});
