import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { calculateDistanceM, type GeoPoint } from '@traccia/domain/geo';

const session = createNewSession(TEST_USER.id, { intervalS: 1, noiseScale: 0 });
const secondRun = session.analysis.segments.findLast(({ type }) => type === 'run')!;

async function openReplay(query = ''): Promise<void> {
  const app = await createTestApp({ user: TEST_USER });
  await app.services.journal.saveSession(session);
  await renderApp(app, `days/2027-01-09/replay${query}`);
  await screen.findByTestId('replay-marker');
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getMarkerPoint(): GeoPoint {
  return screen.getByTestId('replay-marker').props.point;
}

function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Fake timers start after loading, which needs the real ones, and leave React's scheduler alone. */
function playWithFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  pressButton('Play');
}

afterEach(() => jest.useRealTimers());

describe('Replay', () => {
  it('starts paused when motion is reduced', async () => {
    await openReplay();

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('moves the marker ten times as far at 10× as at 1×', async () => {
    await openReplay();
    playWithFakeTimers();
    const measureDistanceM = (rate: string): number => {
      fireEvent.press(screen.getByRole('radio', { name: rate }));
      const start = getMarkerPoint();
      advanceTime(4000);
      return calculateDistanceM(start, getMarkerPoint());
    };

    expect(measureDistanceM('10×') / measureDistanceM('1×')).toBeCloseTo(10, 0);
  });

  it('holds the marker while paused', async () => {
    await openReplay();
    playWithFakeTimers();
    pressButton('Pause');
    const point = getMarkerPoint();

    advanceTime(2000);

    expect(getMarkerPoint()).toEqual(point);
  });

  it('draws no line again while the marker moves', async () => {
    await openReplay(`?runStartT=${secondRun.startT}`);
    playWithFakeTimers();
    const { props } = screen.getByTestId('replay-line');

    advanceTime(2000);

    expect(screen.getByTestId('replay-line').props).toBe(props);
  });

  it('offers to play again at the end', async () => {
    await openReplay(`?runStartT=${secondRun.startT}`);
    playWithFakeTimers();

    advanceTime((secondRun.endT - secondRun.startT) / 10 + 1000);

    expect(screen.getByRole('button', { name: 'Play again' })).toBeOnTheScreen();
  });

  it('switches from the day to one run', async () => {
    await openReplay();

    pressButton(/Choose what to replay/);
    fireEvent.press(screen.getByRole('radio', { name: /Run 2/ }));

    expect(screen.getByText('Run 2 of 2')).toBeOnTheScreen();
  });

  it('lets a screen reader move the position', async () => {
    await openReplay();
    const slider = screen.getByRole('adjustable');

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ now: 5 });
  });

  it('says so when the day is not in the journal', async () => {
    await renderApp(await createTestApp({ user: TEST_USER }), 'days/2027-01-01/replay');

    expect(await screen.findByText('This day is no longer in your journal.')).toBeOnTheScreen();
  });
});
