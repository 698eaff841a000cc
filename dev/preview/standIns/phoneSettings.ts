import type { HealthAccess, SkiWorkout } from '@traccia/mobile/src/platform/health';
import type { LocationAccess } from '@traccia/mobile/src/platform/location';
import { PHONE_SETTINGS_KEY } from '../storageKeys';
import type { StandIns } from './createStandIns';

/** What the operating system keeps when the app is killed. */
export interface PhoneSettings {
  isOnline: boolean;
  locationPermission: LocationAccess['permission'];
  /** The most that the user grants when the app asks for location. */
  locationPromptAnswer: 'denied' | 'whileUsing' | 'always';
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
  isCameraAllowed: boolean;
  areNotificationsAllowed: boolean;
  healthAccess: HealthAccess;
  workouts: SkiWorkout[];
}

export function readPhoneSettings(standIns: StandIns): PhoneSettings {
  const { connectivity, location, camera, notifications, healthStore } = standIns;
  return {
    isOnline: connectivity.isOnline(),
    locationPermission: location.access.permission,
    locationPromptAnswer: location.promptAnswer,
    isLocationPrecise: location.access.isPrecise,
    areLocationServicesEnabled: location.access.areServicesEnabled,
    isCameraAllowed: camera.isAllowed,
    areNotificationsAllowed: notifications.isAllowed,
    healthAccess: healthStore.access,
    workouts: [...healthStore.workouts.values()],
  };
}

export function applyPhoneSettings(standIns: StandIns, changes: Partial<PhoneSettings>): void {
  const { connectivity, location, camera, notifications, healthStore } = standIns;
  const settings = { ...readPhoneSettings(standIns), ...changes };
  location.access = {
    permission: settings.locationPermission,
    isPrecise: settings.isLocationPrecise,
    areServicesEnabled: settings.areLocationServicesEnabled,
  };
  location.promptAnswer = settings.locationPromptAnswer;
  camera.isAllowed = settings.isCameraAllowed;
  notifications.isAllowed = settings.areNotificationsAllowed;
  healthStore.access = settings.healthAccess;
  for (const workout of settings.workouts) healthStore.workouts.set(workout.sessionId, workout);
  connectivity.setOnline(settings.isOnline);
}

/** Restores the settings now and saves them when the page unloads. */
export function persistPhoneSettings(standIns: StandIns): void {
  const savedSettings = localStorage.getItem(PHONE_SETTINGS_KEY);
  applyPhoneSettings(
    standIns,
    savedSettings ? JSON.parse(savedSettings) : { locationPermission: 'undetermined' },
  );
  window.addEventListener('pagehide', () => {
    localStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(readPhoneSettings(standIns)));
  });
}
