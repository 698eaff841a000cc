// The polyfills load before any module that formats a number or a date.
import './src/i18n/intlPolyfills';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { nativeCamera } from './src/platform/native/camera';
import { nativeFiles } from './src/platform/native/files';
import { createNativeHealthStore } from './src/platform/native/health';
import { nativeLocation } from './src/platform/native/location';
import { nativeMap } from './src/platform/native/map';
import { createNativeNotifications } from './src/platform/native/notifications';
import { nativeSharing } from './src/platform/native/sharing';
import { nativeSecureStorage, openNativeDatabase } from './src/platform/native/storage';
import {
  createNativeConnectivity,
  getApiUrl,
  nativeClock,
  nativeDevice,
  nativeHaptics,
  nativeLifecycle,
  nativeLinks,
} from './src/platform/native/system';
import { nativeWatchLink } from './src/platform/native/watch';
import { createAppServices } from './src/services/createAppServices';

void SplashScreen.preventAutoHideAsync();

// At module scope, because a background launch runs the tasks without mounting a view.
const services = createAppServices({
  apiUrl: getApiUrl(),
  fetch,
  clock: nativeClock,
  connectivity: createNativeConnectivity(),
  lifecycle: nativeLifecycle,
  device: nativeDevice,
  links: nativeLinks,
  haptics: nativeHaptics,
  secureStorage: nativeSecureStorage,
  keyValueStorage: AsyncStorage,
  openDatabase: openNativeDatabase,
  location: nativeLocation,
  camera: nativeCamera,
  files: nativeFiles,
  sharing: nativeSharing,
  healthStore: createNativeHealthStore(),
  notifications: createNativeNotifications(),
  watchLink: nativeWatchLink,
  map: nativeMap,
});

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, onReady: SplashScreen.hide }),
  );
}

registerRootComponent(Root);
