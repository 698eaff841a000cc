import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationAccess, LocationBatch, LocationProvider } from '../location';
import { hasValidCoordinate, mapToTrackPoint, type LocationSource } from './locationMapper';

const LOCATION_TASK_NAME = 'traccia-recording';

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let batchHandler: ((batch: LocationBatch) => Promise<void>) | null = null;

function getSource(kind: 'task' | 'watcher'): LocationSource {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  return { os, altitudeDatum: os === 'ios' && kind === 'watcher' ? 'seaLevel' : 'ellipsoid' };
}

// A background launch mounts no views, and the system unregisters a task that is defined late.
// The entry file sets `batchHandler` synchronously, before the first event can be delivered.
TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(
  LOCATION_TASK_NAME,
  async ({ data }) => {
    // An error event has no data. Its empty batch still lets the recorder check the automatic stop.
    const locations = (data?.locations ?? []).filter(hasValidCoordinate);
    await batchHandler?.({
      points: locations.map((location) => mapToTrackPoint(location, getSource('task'))),
      hasMockLocation: locations.some((location) => location.mocked === true),
    });
  },
);

async function readPermission(
  foreground: Location.LocationPermissionResponse,
): Promise<LocationAccess['permission']> {
  if (!foreground.granted) return foreground.canAskAgain ? 'undetermined' : 'denied';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whileUsing';
}

async function getAccess(): Promise<LocationAccess> {
  const foreground = await Location.getForegroundPermissionsAsync();
  return {
    permission: await readPermission(foreground),
    isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

export const nativeLocation: LocationProvider = {
  getAccess,

  async requestWhileUsingAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    const access = await getAccess();
    // Android allows a second prompt after one refusal, which `getAccess` calls undetermined.
    return granted ? access : { ...access, permission: 'denied' };
  },

  async requestAlwaysAccess() {
    await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },

  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => {
        if (hasValidCoordinate(location)) listener(mapToTrackPoint(location, getSource('watcher')));
      },
      // Without access there are no positions. Screens read the reason from `getAccess`.
    ).catch(() => null);
    return () => void subscription.then((watcher) => watcher?.remove());
  },

  startTracking({ title, body }) {
    return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // The iOS code defaults this to true, whatever the types say, and then stops at lunch.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  setBatchHandler(handler) {
    batchHandler = handler;
  },
};
