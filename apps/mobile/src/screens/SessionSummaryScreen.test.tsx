import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { RecordingApp } from '@traccia/dev/testing/recording/RecordingApp';
import { DAY_MS } from '@traccia/domain/time';
import type { TrackPoint } from '@traccia/domain/tracking';
const SLOW_READ_DURATION_MS = 400;

let app: RecordingApp;

beforeEach(async () => {
  app = await RecordingApp.createRecording();
});

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function stopAfter(points: TrackPoint[]): Promise<void> {
  await app.play(points);
  await app.recorder.stop();
  await app.waitForTrailMaps();
}

async function openSummary(points = app.createSkiPoints({ runCount: 2 })): Promise<void> {
  await stopAfter(points);
  await renderApp(app, 'track');
  await pressButton('Review and save');
}

describe('content', () => {
  it('lists each lift by name', async () => {
    await openSummary();
    const liftNames = app.state.summary!.analysis.segments.flatMap((segment) =>
      segment.type === 'lift' ? segment.liftName! : [],
    );
    expect(
      screen.getAllByLabelText(/^Lift /).map(({ props }) => props['aria-label'].split(',')[0]),
    ).toEqual(liftNames.map((name) => `Lift ${name}`));
    expect(liftNames).toHaveLength(2);
  });

  it('highlights a tapped run and shows its speed and altitude', async () => {
    await openSummary();
    const secondRun = app.state.summary!.analysis.segments.filter(({ type }) => type === 'run')[1]!;

    await pressButton(/^Run 2,/);

    expect(screen.getByTestId('highlighted-run').props.points[0].t).toBe(secondRun.startT);
    expect(screen.getByLabelText(/^Speed along the run/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Altitude along the run/)).toBeOnTheScreen();
  });

  async function openSummaryAfterShorterDay(): Promise<void> {
    await stopAfter(app.createSkiPoints({ runCount: 1 }));
    await app.recorder.save();
    app.platform.clock.advance(DAY_MS);
    await app.recorder.start();
    await openSummary(app.createSkiPoints({ runCount: 3 }));
  }

  it('announces no record until the journal has been downloaded', async () => {
    await openSummaryAfterShorterDay();
    await waitFor(() => expect(app.services.queryCache.client.isFetching()).toBe(0));
    expect(screen.queryByText(/^New record/)).toBeNull();
  });

  it('announces a record over an earlier day', async () => {
    app.api.respond('GET /sessions/changes', {
      sessions: [],
      deletedSessionIds: [],
      cursor: 0,
      hasMore: false,
    });
    await app.services.journalSync.synchronize();

    await openSummaryAfterShorterDay();

    expect(await screen.findByText('New record: most runs')).toBeOnTheScreen();
    expect(screen.getByText('2 more than 17 January')).toBeOnTheScreen();
  });

  it('says that a drive is left out', async () => {
    await openSummary(app.createSkiPoints({ runCount: 2, endsWithDrive: true }));
    expect(screen.getByText('Drive left out')).toBeOnTheScreen();
  });

  it('explains a session without a run', async () => {
    await openSummary(app.createRoute().moveBy(300, 0, { speedMs: 1.3 }).points);
    expect(screen.getByText('No runs in this recording')).toBeOnTheScreen();
  });

  it('explains a session without a resort', async () => {
    await openSummary(app.createRoute().moveBy(1000, 0, { gainM: -250, speedMs: 9 }).points);
    expect(screen.getByText('No trail map for this route')).toBeOnTheScreen();
  });

  it('offers no challenge for a suspect speed', async () => {
    await openSummary(app.createSkiPoints({ runCount: 2, maxSpeedKmh: 140 }));
    expect(screen.getByText('This speed looks too high')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Challenge a friend' })).toBeNull();
  });

  it('offers no Save for a session without a point', async () => {
    await openSummary([]);
    expect(screen.getByText('No route was recorded')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save day' })).toBeNull();
  });
});

describe('actions', () => {
  it('saves on a second attempt after a failure', async () => {
    await openSummary();
    app.process.disk.database.writeError = new Error('SQLITE_FULL');
    await pressButton('Save day');
    await screen.findByText(/could not be saved, but it is still here/);

    app.process.disk.database.writeError = null;
    await pressButton('Save day');

    await screen.findByText('Saved to your journal');
    expect(await app.listSavedSessions()).toHaveLength(1);
  });

  it('opens the journal only once it lists the saved day', async () => {
    await openSummary();
    const { journal } = app.services;
    const listSessions = journal.listSessions.bind(journal);
    jest.spyOn(journal, 'listSessions').mockImplementation(async (userId) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DURATION_MS));
      return listSessions(userId);
    });

    await pressButton('Save day');

    await screen.findByText('Saved to your journal');
    expect(screen.getByRole('heading', { name: /^Season / })).toBeOnTheScreen();
  });

  it('discards only after a confirmation', async () => {
    await openSummary();
    await pressButton('Discard');
    expect(app.state.status).toBe('stopped');

    await pressButton('Discard');

    await waitFor(() => expect(app.storedKeys).toEqual([]));
  });

  it('saves before it opens the challenge flow', async () => {
    await openSummary();
    await pressButton('Challenge a friend');

    expect(await screen.findByRole('heading', { name: 'New challenge' })).toBeOnTheScreen();
    expect(await app.listSavedSessions()).toHaveLength(1);
  });

  it('opens the share card without saving', async () => {
    await openSummary();
    await pressButton('Share');

    expect(await screen.findByRole('button', { name: 'Share image' })).toBeOnTheScreen();
    expect(app.state.status).toBe('stopped');
  });
});

describe('trim', () => {
  async function trimToFirstRun(): Promise<void> {
    await openSummary();
    const { recording, analysis } = app.state.summary!;
    const firstRun = analysis.segments.find(({ type }) => type === 'run')!;
    await pressButton('Trim');
    fireEvent(
      screen.getByTestId('trim-end-slider'),
      'valueChange',
      Math.ceil((firstRun.endT - recording.startT) / 60_000),
    );
  }

  it('updates the figures before it is applied', async () => {
    await trimToFirstRun();
    await waitFor(() => expect(screen.getByTestId('trim-runs')).toHaveTextContent('1'));
    expect(app.state.summary?.analysis.stats.runCount).toBe(2);
  });

  it('saves the trimmed figures', async () => {
    await trimToFirstRun();
    await pressButton('Apply');
    await pressButton('Save day');

    await screen.findByText('Saved to your journal');
    expect(await app.listSavedSessions()).toMatchObject([{ stats: { runCount: 1 } }]);
  });

  it('removes the trim on Reset', async () => {
    await trimToFirstRun();
    await pressButton('Apply');
    await pressButton('Trim');
    await pressButton('Reset');
    await pressButton('Apply');
    await waitFor(() => expect(app.state.summary?.recording.trim).toBeNull());
  });
});
