import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeApi } from '@traccia/dev/testing/mobile/FakeApi';
import { pressButton } from '@traccia/dev/testing/mobile/pressButton';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import type { NewSession } from '../services/journal';

const NO_CHANGES = { sessions: [], deletedSessionIds: [], cursor: 0, hasMore: false };

function createSession(startedAt: string, stats = {}, photoCount = 0): NewSession {
  const session = createNewSession(TEST_USER.id, { startedAt, photoCount });
  const { analysis } = session;
  return { ...session, analysis: { ...analysis, stats: { ...analysis.stats, ...stats } } };
}

const december = createSession('2026-12-22T08:00:00Z', { verticalM: 4_420, maxSpeedKmh: 74 });
const january = createSession('2027-01-09T08:00:00Z', { verticalM: 1_200, maxSpeedKmh: 51 }, 2);

/** Uploads fail as network errors unless `api` answers them. */
async function renderJournal(sessions: NewSession[], linkPath = 'journal', api = new FakeApi()) {
  api.respond('GET /sessions/changes', NO_CHANGES);
  const app = await createTestApp({ user: TEST_USER, api });
  for (const session of sessions) await app.services.journal.saveSession(session);
  await app.services.journalSync.synchronize();
  await renderApp(app, linkPath);
  return app;
}

describe('Journal', () => {
  it('invites a signed-out user to sign in', async () => {
    await renderApp(await createTestApp(), 'journal');

    expect(await screen.findByText('Every ski day, kept')).toBeOnTheScreen();
  });

  it('does not call the journal empty before the server has answered', async () => {
    const app = await createTestApp({ user: TEST_USER });
    await renderApp(app, 'journal');
    expect(await screen.findByText('Your journal has not loaded yet')).toBeOnTheScreen();
    app.api.respond('GET /sessions/changes', NO_CHANGES);

    await pressButton('Retry');

    expect(await screen.findByText('Your season starts here')).toBeOnTheScreen();
  });

  it('shows a day that is saved while the screen is open', async () => {
    const { services } = await renderJournal([]);

    await act(() => services.journal.saveSession(january));

    expect(await screen.findByText('Sat 9 · waiting to upload')).toBeOnTheScreen();
  });

  it('shows two sessions of one date as one day', async () => {
    await renderJournal([january, createSession('2027-01-09T13:00:00Z', { verticalM: 900 })]);

    expect(await screen.findByTestId('day-row')).toHaveTextContent(/2,100 m4 runs/);
  });

  it('explains a rejected upload in Day detail', async () => {
    const api = new FakeApi();
    api.respondWithError(`PUT /sessions/${january.id}`, 413, 'too_many_points');
    await renderJournal([january], 'journal', api);

    await pressButton('See why');

    expect(await screen.findByText(/the track is too long/)).toBeOnTheScreen();
  });
});

describe('Day detail', () => {
  it('deletes a photo after confirmation', async () => {
    await renderJournal([january], 'days/2027-01-09');
    fireEvent.press((await screen.findAllByTestId('photo-thumbnail'))[0]!);
    await pressButton('Delete photo');

    await pressButton('Delete');

    await waitFor(() =>
      expect(screen.getAllByTestId('photo-marker', { includeHiddenElements: true })).toHaveLength(
        1,
      ),
    );
  });

  it('marks 12 of 36 photos on the map', async () => {
    await renderJournal([createSession('2027-01-09T08:00:00Z', {}, 36)], 'days/2027-01-09');

    const markers = await screen.findAllByTestId('photo-marker', { includeHiddenElements: true });

    expect(markers).toHaveLength(12);
  });

  it('keeps the dialog open when deleting the day fails', async () => {
    const { platform } = await renderJournal([january], 'days/2027-01-09');
    await pressButton('Day options');
    await pressButton('Delete day');
    platform.database.writeError = new Error('disk full');

    await pressButton('Delete');

    expect(await screen.findByText('Nothing was deleted. Try again.')).toBeOnTheScreen();
  });

  it('says that a date without sessions is no longer there', async () => {
    await renderJournal([january], 'days/2027-01-01');

    expect(await screen.findByText('This day is no longer here')).toBeOnTheScreen();
  });

  it('offers no challenge for an imported day', async () => {
    await renderJournal([{ ...january, source: 'imported' }], 'days/2027-01-09');

    await screen.findByRole('button', { name: 'Replay' });

    expect(screen.queryByRole('button', { name: /Challenge/ })).toBeNull();
  });

  it('exports the day as GPX', async () => {
    const { platform } = await renderJournal([january], 'days/2027-01-09');
    await pressButton('Day options');

    await pressButton(/Export as GPX/);

    expect(platform.sharing.sharedTextFiles).toMatchObject([{ name: 'traccia-2027-01-09.gpx' }]);
  });
});

describe('Trends', () => {
  it('shows the value of a tapped week', async () => {
    await renderJournal([december, january], 'trends');

    fireEvent.press(await screen.findByRole('radio', { name: /Week of 21 December/ }));

    expect(screen.getByTestId('week-value')).toHaveTextContent('4,420 m');
  });

  it('switches the metric of the weekly chart', async () => {
    await renderJournal([december, january], 'trends');

    fireEvent.press(await screen.findByRole('radio', { name: 'Max speed' }));

    expect(screen.getByTestId('week-value')).toHaveTextContent('51 km/h');
  });

  it('opens the share card of a record', async () => {
    await renderJournal([december, january], 'trends');

    await pressButton(/Top speed/);

    const card = within(await screen.findByTestId('share-card'));
    expect(card.getByText('22 December 2026')).toBeOnTheScreen();
    expect(card.getByText('74 km/h')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it.each([
    ['Story', { width: 1080, height: 1920 }],
    ['Square', { width: 1080, height: 1080 }],
  ])('shares the %s format at its size in pixels', async (name, expectedSize) => {
    const { platform } = await renderJournal([january], 'days/2027-01-09');
    await pressButton('Share');
    fireEvent.press(await screen.findByRole('radio', { name }));

    await pressButton('Share image');

    await waitFor(() => expect(platform.sharing.sharedImageSizes).toEqual([expectedSize]));
  });

  it('reports a failed capture', async () => {
    const { platform } = await renderJournal([january], 'days/2027-01-09');
    platform.sharing.error = new Error('capture failed');
    await pressButton('Share');

    await pressButton('Share image');

    expect(await screen.findByText('The image could not be shared. Try again.')).toBeOnTheScreen();
  });
});
