import { FakeClock } from './FakeClock';
import { FakeLocationProvider } from './FakeLocationProvider';
import { RoutePlayer } from './RoutePlayer';

const NOW = 1_000_000;

function createPlayer(pointTimesS: number[]) {
  const clock = new FakeClock(NOW);
  const location = new FakeLocationProvider();
  const playedTimes: number[] = [];
  location.isTracking = true;
  location.setBatchHandler(async ({ points }) => {
    playedTimes.push(...points.map(({ t }) => t));
  });
  const player = new RoutePlayer(location, {
    getTime: () => clock.getTime(),
    advanceTo: async (time) => clock.setTime(Math.max(time, clock.getTime())),
  });
  const position = { lat: 46.5, lon: 12.9, altM: null, accuracyM: null, speedMs: null };
  const points = pointTimesS.map((timeS) => ({ ...position, t: timeS * 1000 }));
  player.loadRoute({ name: 'Test route', points });
  player.scheduleTicks();
  return { player, clock, location, playedTimes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retimes the route to start now and keeps its intervals', async () => {
  const { player, playedTimes } = createPlayer([50, 51, 60]);

  await player.playToEnd();

  expect(playedTimes).toEqual([NOW, NOW + 1000, NOW + 10_000]);
});

it('advances the clock to the last point', async () => {
  const { player, clock } = createPlayer([0, 3600]);

  await player.playToEnd();

  expect(clock.getTime()).toBe(NOW + 3_600_000);
});

it('plays only the points that are due at 60 times real time', async () => {
  const { player, playedTimes } = createPlayer([0, 50, 70]);

  player.play();
  await jest.advanceTimersByTimeAsync(1000);

  expect(playedTimes).toEqual([NOW, NOW + 50_000]);
});

it('holds the route until the app starts tracking', async () => {
  const { player, location } = createPlayer([0, 1]);
  location.isTracking = false;

  player.play();
  await jest.advanceTimersByTimeAsync(1000);

  expect(player.nextIndex).toBe(0);
});

it('keeps the position current until the app starts tracking', async () => {
  const { clock, location } = createPlayer([0, 1]);
  location.isTracking = false;

  clock.advance(60_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(location.position?.t).toBe(NOW + 60_000);
});

it('is skipping until the last point is delivered', async () => {
  const { player } = createPlayer([0, 1]);

  const playback = player.playToEnd();
  expect(player.isSkipping).toBe(true);
  await playback;

  expect(player.isSkipping).toBe(false);
});
