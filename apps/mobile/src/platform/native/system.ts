import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { AppLifecycle, Clock, Connectivity, Device, Haptics, Links } from '../system';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');
  return apiUrl.replace(/\/$/, '');
}

export const nativeClock: Clock = { getTime: () => Date.now() };

export const nativeLifecycle: AppLifecycle = {
  // iOS reports `inactive` under a permission prompt, which is not the background.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = nativeLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export function createNativeConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default reachability test sends requests to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    // `isConnected` is null while unknown, and a request is then worth trying.
    const isConnected = state.isConnected !== false;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isConnected));
  });
  // iOS delivers no network change to a suspended app.
  nativeLifecycle.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const nativeDevice: Device = {
  os: Platform.OS === 'android' ? 'android' : 'ios',
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  getRegionCode: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  createUuid: randomUUID,
};

export const nativeLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};

const HAPTIC_PLAYERS = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  play(kind) {
    // A device without a vibrator rejects, and the action that asked for feedback goes on.
    HAPTIC_PLAYERS[kind]().catch(() => undefined);
  },
};
