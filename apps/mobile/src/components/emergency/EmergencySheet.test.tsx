import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { RecordingApp, ZONCOLAN } from '@traccia/dev/testing/recording/RecordingApp';
import { HOUR_MS, MINUTE_MS } from '@traccia/domain/time';
import type { TrackPoint } from '@traccia/domain/tracking';

let app: RecordingApp;

beforeEach(async () => {
  app = await RecordingApp.install(null);
});

function setPosition(changes: Partial<TrackPoint>): void {
  const t = app.platform.clock.getTime();
  app.platform.location.setPosition({
    t,
    lat: 46.5,
    lon: 12.9,
    altM: 1712,
    accuracyM: 8,
    speedMs: 0,
    ...changes,
  });
}

async function openSheet(): Promise<void> {
  await renderApp(app, 'track');
  await userEvent.press(screen.getByRole('button', { name: 'SOS, emergency' }));
}

it('shows the position, altitude, accuracy and age', async () => {
  setPosition({ lat: -32.83612, lon: -70.12904, t: app.platform.clock.getTime() - 12_000 });
  await openSheet();

  for (const text of ['32.83612° S', '70.12904° W', '1,712 m', '±8 m', '12 s ago']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('names the nearest slope offline, from the stored trail map', async () => {
  const slope = ZONCOLAN.slopes[0]!;
  await app.waitForTrailMaps();
  app = await app.relaunch();
  app.platform.connectivity.setOnline(false);
  setPosition(slope.geometry[slope.geometry.length >> 1]!);

  await openSheet();

  expect(await screen.findByText(slope.name!)).toBeOnTheScreen();
});

it('warns about an old position', async () => {
  setPosition({ t: app.platform.clock.getTime() - 600_000 });
  await openSheet();
  expect(await screen.findByText(/This position is old/)).toBeOnTheScreen();
});

it('shows the current position during a session whose clock was set back', async () => {
  app = await RecordingApp.createRecording();
  app.platform.clock.advance(-HOUR_MS);
  await app.play(app.createRoute().wait(10).points);
  app.platform.clock.advance(MINUTE_MS);
  setPosition({ lat: 46.12345 });

  await openSheet();

  expect(await screen.findByText('46.12345° N')).toBeOnTheScreen();
});

it('dials 112 without a location permission', async () => {
  app.platform.location.setPermission('denied');
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Call 112' }));
  expect(app.platform.links.openedUrls).toEqual(['tel:112']);
});

it('says so when the device cannot call', async () => {
  app.platform.links.canOpenUrls = false;
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Call 112' }));
  expect(await screen.findByText(/This device cannot make calls/)).toBeOnTheScreen();
});
