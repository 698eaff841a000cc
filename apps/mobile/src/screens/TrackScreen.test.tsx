import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { OTHER_USER, RecordingApp, ZONCOLAN } from '@traccia/dev/testing/recording/RecordingApp';

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderRecording(): Promise<RecordingApp> {
  const app = await RecordingApp.createRecording();
  await app.play(app.createSkiPoints({ runCount: 2 }).slice(0, -90));
  await app.waitForTrailMaps();
  await renderApp(app, 'track');
  return app;
}

/** Advances the clock as time in a pocket does. */
async function advanceInBackground({ platform }: RecordingApp, durationMs: number): Promise<void> {
  await act(async () => {
    platform.lifecycle.setForeground(false);
    platform.clock.advance(durationMs);
    platform.lifecycle.setForeground(true);
  });
}

describe('before Start', () => {
  it('shows the nearest resort and the GPS quality', async () => {
    const app = await RecordingApp.createReady();
    app.platform.location.setPosition({
      ...app.createSkiPoints({ runCount: 1 })[0]!,
      accuracyM: 80,
    });
    await renderApp(app, 'track');

    expect(await screen.findByText('You are at this resort')).toBeOnTheScreen();
    expect(screen.getByLabelText('GPS signal is weak')).toBeOnTheScreen();
  });

  it('names no resort when the nearest is far away', async () => {
    const app = await RecordingApp.createReady();
    app.platform.location.setPosition(app.createSkiPoints({ runCount: 1 })[0]!);
    await renderApp(app, 'track');
    await screen.findByText('You are at this resort');

    await act(async () => app.platform.location.setPosition(app.createRoute().lastPoint));

    expect(screen.getByText('Ready to ski')).toBeOnTheScreen();
  });

  it('opens Sign in for a signed-out user', async () => {
    await renderApp(await RecordingApp.install(null), 'track');
    await pressButton('Start');
    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });

  it('asks for the permission and then starts', async () => {
    const app = await RecordingApp.createReady();
    app.platform.location.setPermission('undetermined');
    await renderApp(app, 'track');
    await pressButton('Start');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('waits for Android to return from the permission prompt before it starts', async () => {
    const app = await RecordingApp.createReady();
    const { device, lifecycle, location } = app.platform;
    device.os = 'android';
    location.setPermission('undetermined');
    await renderApp(app, 'track');
    await act(async () => lifecycle.setForeground(false));
    await pressButton('Start');

    await act(async () => lifecycle.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('drops the explanation once the permission is granted in the settings', async () => {
    const app = await RecordingApp.createReady();
    app.platform.location.setPermission('denied');
    await renderApp(app, 'track');
    await pressButton('Start');
    await screen.findByText('Location is turned off');

    app.platform.location.setPermission('whileUsing');
    await advanceInBackground(app, 5000);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('keeps recording when the offer of "always" is declined', async () => {
    const app = await RecordingApp.install();
    app.platform.location.setPermission('whileUsing');
    await renderApp(app, 'track');
    await pressButton('Start');
    await pressButton('Got it');

    await pressButton('Not now');

    expect(app.state.status).toBe('recording');
    expect(app.platform.location.access.permission).toBe('whileUsing');
  });
});

describe('while recording', () => {
  it('names the current run and its slope', async () => {
    const { state } = await renderRecording();
    const slope = ZONCOLAN.slopes.find(
      ({ id }) =>
        state.live?.currentSegment?.type === 'run' && id === state.live.currentSegment.slopeId,
    );
    expect(screen.getByTestId('live-activity')).toHaveTextContent(
      new RegExp(`Run 2.*${slope!.name}`),
    );
  });

  it('draws only the tail again for a new point', async () => {
    const app = await RecordingApp.createRecording();
    const points = app.createSkiPoints({ runCount: 2 }).slice(0, -90);
    await app.play(points.slice(0, -2), points.length);
    await app.waitForTrailMaps();
    await renderApp(app, 'track');
    const listMapProps = () =>
      ['map', 'map-line', 'run-line']
        .flatMap((id) => screen.getAllByTestId(id))
        .map(({ props }) => props);
    const propsBefore = listMapProps();

    await act(() => app.play(points.slice(-2), 1));

    expect(screen.getByTestId('route-tail').props.points).toHaveLength(3);
    expect(listMapProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
  });

  it('renders nothing for points that arrive in the background', async () => {
    const app = await renderRecording();

    const linesBefore = screen.getAllByTestId('run-line');
    await act(async () => app.platform.lifecycle.setForeground(false));

    await act(() => app.play(app.createSkiPoints({ runCount: 1 })));
    expect(screen.getAllByTestId('run-line')).toHaveLength(linesBefore.length);

    await act(async () => app.platform.lifecycle.setForeground(true));
    expect(screen.getAllByTestId('run-line')).toHaveLength(linesBefore.length + 1);
  });

  it('leaves the map where the user has moved it', async () => {
    const app = await renderRecording();
    fireEvent(screen.getByTestId('map'), 'pan');
    const fitCount = app.platform.map.fittedBounds.length;

    await act(() => app.play(app.createRoute().wait(10).points));

    expect(app.platform.map.fittedBounds).toHaveLength(fitCount);
    expect(screen.getByRole('button', { name: 'Centre the map on me' })).toBeOnTheScreen();
  });

  it('shows the age of the last point when GPS is lost', async () => {
    await advanceInBackground(await renderRecording(), 180_000);
    expect(await screen.findByText(/No GPS position for 3 min/)).toBeOnTheScreen();
  });

  it('says so when points stop because location was turned off', async () => {
    const app = await renderRecording();
    app.platform.location.setPermission('denied');
    await advanceInBackground(app, 180_000);
    expect(
      await screen.findByText(/Location is off, so nothing is being recorded/),
    ).toBeOnTheScreen();
  });

  it('keeps recording when Stop is cancelled', async () => {
    const app = await renderRecording();
    await pressButton('Stop');
    await pressButton('Keep going');
    expect(app.state.status).toBe('recording');
  });

  it('returns from another tab through the recording bar', async () => {
    await renderRecording();
    await userEvent.press(screen.getByRole('tab', { name: 'Journal' }));
    await pressButton('Recording. Open Track');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('pauses from the recording bar', async () => {
    await renderRecording();
    await userEvent.press(screen.getByRole('tab', { name: 'Journal' }));

    await pressButton('Pause recording');

    expect(await screen.findByRole('button', { name: 'Resume recording' })).toBeOnTheScreen();
  });

  it('hides the figures from another account', async () => {
    const app = await renderRecording();
    await act(() => app.signIn(OTHER_USER));

    expect(screen.getByText('Another account is recording')).toBeOnTheScreen();
    expect(screen.queryByTestId('live-vertical')).toBeNull();
  });
});

describe('camera', () => {
  it('explains a denied camera while recording goes on', async () => {
    const app = await renderRecording();
    app.platform.camera.isAllowed = false;
    await pressButton('Take a photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(app.state.status).toBe('recording');
  });

  it('starts on Retry after a failure', async () => {
    const { platform } = await renderRecording();
    platform.camera.canStart = false;
    await pressButton('Take a photo');
    await screen.findByText('The camera did not start');

    platform.camera.canStart = true;
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
  });

  it('reports a photo that cannot be stored', async () => {
    const app = await renderRecording();
    app.platform.files.writeError = new Error('ENOSPC');
    await pressButton('Take a photo');
    await pressButton('Shutter');

    expect(await screen.findByText(/The photo could not be saved/)).toBeOnTheScreen();
    expect(app.state.session?.photos).toEqual([]);
  });
});
