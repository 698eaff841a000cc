import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { nativeLocation } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const [taskName, runTask] = (TaskManager.defineTask as jest.Mock).mock.calls[0];

const LOCATION = {
  timestamp: 1000,
  coords: { latitude: 46.5, longitude: 12.9, altitude: 1750, accuracy: 5, speed: 12 },
};

async function getTaskBatch(event: object) {
  const handler = jest.fn();
  nativeLocation.setBatchHandler(handler);
  await runTask(event);
  return handler.mock.calls[0][0];
}

describe('background task', () => {
  it('is defined on import, under the name that tracking starts', async () => {
    await nativeLocation.startTracking({ title: 'Recording', body: 'Tap to open' });
    expect(library.startLocationUpdatesAsync).toHaveBeenLastCalledWith(taskName, expect.anything());
  });

  it('reports altitudes above sea level', async () => {
    const batch = await getTaskBatch({ data: { locations: [LOCATION] } });
    expect(batch.points[0].altM).toBeCloseTo(1700, -1);
  });

  it('flags a batch with a mocked location', async () => {
    const batch = await getTaskBatch({ data: { locations: [{ ...LOCATION, mocked: true }] } });
    expect(batch.hasMockLocation).toBe(true);
  });

  it('reports an error event as an empty batch', async () => {
    const batch = await getTaskBatch({ data: null, error: { message: 'kCLErrorLocationUnknown' } });
    expect(batch).toEqual({ points: [], hasMockLocation: false });
  });

  it('finishes only after the handler has finished', async () => {
    let isHandled = false;
    nativeLocation.setBatchHandler(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isHandled = true;
    });
    await runTask({ data: { locations: [LOCATION] } });
    expect(isHandled).toBe(true);
  });
});

describe('tracking', () => {
  it('starts with options that survive a break and a swipe from recent apps', async () => {
    await nativeLocation.startTracking({ title: 'Recording', body: 'Tap to open' });
    expect(library.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording', killServiceOnDestroy: false },
    });
  });

  it.each([
    { hasStarted: true, expectedStopCount: 1 },
    { hasStarted: false, expectedStopCount: 0 },
  ])('stops the task only if it runs: $hasStarted', async ({ hasStarted, expectedStopCount }) => {
    library.stopLocationUpdatesAsync.mockClear();
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await nativeLocation.stopTracking();
    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedStopCount);
  });
});

describe('access', () => {
  it.each([
    { foreground: { granted: false, canAskAgain: true }, always: false, expected: 'undetermined' },
    { foreground: { granted: false, canAskAgain: false }, always: false, expected: 'denied' },
    { foreground: { granted: true }, always: false, expected: 'whileUsing' },
    { foreground: { granted: true }, always: true, expected: 'always' },
  ])('reports the permission $expected', async ({ foreground, always, expected }) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    library.getBackgroundPermissionsAsync.mockResolvedValue({ granted: always });
    expect((await nativeLocation.getAccess()).permission).toBe(expected);
  });

  it.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('maps %j to isPrecise %s', async (details, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    library.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect((await nativeLocation.getAccess()).isPrecise).toBe(expected);
  });

  it('reports a refused prompt as denied although Android may ask again', async () => {
    const refusal = { granted: false, canAskAgain: true };
    library.requestForegroundPermissionsAsync.mockResolvedValue(refusal);
    library.getForegroundPermissionsAsync.mockResolvedValue(refusal);
    expect((await nativeLocation.requestWhileUsingAccess()).permission).toBe('denied');
  });
});

describe('foreground watcher', () => {
  it('keeps the sea level altitude that iOS reports', () => {
    const listener = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    nativeLocation.watchPosition(listener);
    library.watchPositionAsync.mock.lastCall[1](LOCATION);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ altM: 1750 }));
  });

  it('is removed when unsubscribed before it has started', async () => {
    const remove = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove });
    nativeLocation.watchPosition(jest.fn())();
    await new Promise((resolve) => setTimeout(resolve));
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
