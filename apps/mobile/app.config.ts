import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// Expo reads only the .env beside this file, and the repository keeps one at its root.
const environmentFile = path.join(__dirname, '../../.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.traccia';
const BRAND_COLOR = '#0B6BCB';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const ENGLISH_PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription:
    'Traccia uses your location to record your runs, lifts and speed.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Traccia keeps recording your ski day while the phone is locked in your pocket.',
  NSCameraUsageDescription: 'Traccia uses the camera to pin your photos to your route.',
  NSHealthUpdateUsageDescription: 'Traccia saves your ski days to Health as workouts.',
  NSHealthShareUsageDescription: 'Traccia does not read your health data.',
  // expo-location links Core Motion, and the App Store rejects such a binary without this text.
  NSMotionUsageDescription: 'Traccia does not read your motion and fitness activity.',
};

const ITALIAN_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription:
    'Traccia usa la tua posizione per registrare discese, impianti e velocità.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Traccia continua a registrare la tua giornata anche con il telefono bloccato in tasca.',
  NSCameraUsageDescription: 'Traccia usa la fotocamera per aggiungere le tue foto al percorso.',
  NSHealthUpdateUsageDescription:
    'Traccia salva le tue giornate di sci in Salute come allenamenti.',
  NSHealthShareUsageDescription: 'Traccia non legge i tuoi dati sanitari.',
  NSMotionUsageDescription: 'Traccia non legge i tuoi dati di movimento e fitness.',
};

const config: ExpoConfig = {
  name: 'Traccia',
  slug: 'traccia',
  scheme: 'traccia',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, it: { ios: ITALIAN_PERMISSION_TEXTS } },
  extra: { apiUrl: process.env.API_URL || undefined },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: ENGLISH_PERMISSION_TEXTS,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Tracks are location history, and the server already has every saved day.
    allowBackup: false,
    permissions: [
      // The location task is a persisted job, which crashes on its first point without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_DISTANCE',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      './plugins/withRequiredSettings',
      {
        ios: ['API_URL', 'GOOGLE_MAPS_IOS_API_KEY'],
        android: ['API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY'],
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 64 }],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    'expo-background-task',
    'expo-task-manager',
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription: ENGLISH_PERMISSION_TEXTS.NSHealthUpdateUsageDescription,
        NSHealthShareUsageDescription: ENGLISH_PERMISSION_TEXTS.NSHealthShareUsageDescription,
      },
    ],
    'react-native-health-connect',
    '@bacons/apple-targets',
    './plugins/withWearApp',
  ],
};

export default config;
