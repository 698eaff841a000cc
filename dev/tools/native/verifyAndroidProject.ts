import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { getAndroidLibraryDirectories, getLinkedModuleNames } from './autolinking';
import { BUILD_SETTINGS, readText } from './projectFiles';

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
];

/** Merges the manifests of the app and its npm libraries as Gradle does. Maven libraries are not read. */
async function getMergedPermissions(projectDirectory: string): Promise<string[]> {
  const manifests = await Promise.all(
    [path.join(projectDirectory, 'android/app'), ...getAndroidLibraryDirectories(projectDirectory)]
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file) && readText(file).includes('<uses-permission'))
      .map((file) => AndroidConfig.Manifest.readAndroidManifestAsync(file)),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

export async function verifyAndroidProject(projectDirectory: string): Promise<void> {
  assert.deepEqual(await getMergedPermissions(projectDirectory), EXPECTED_PERMISSIONS);

  const expectedTexts = [
    ['app/src/main/AndroidManifest.xml', 'android:scheme="traccia"'],
    ['app/src/main/AndroidManifest.xml', BUILD_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY],
    ['gradle.properties', 'android.minSdkVersion=26'],
    ['gradle.properties', 'AsyncStorage_db_size_in_MB=64'],
    ['gradle.properties', `traccia.applicationId=${BUILD_SETTINGS.APPLICATION_ID}`],
    ['settings.gradle', "project(':wear').projectDir = new File(rootDir, '../wear')"],
    ['../wear/build.gradle', "applicationId findProperty('traccia.applicationId')"],
  ] as const;
  for (const [file, text] of expectedTexts) {
    assert.ok(readText(projectDirectory, 'android', file).includes(text), `${file} lacks ${text}`);
  }

  const moduleNames = getLinkedModuleNames(projectDirectory, 'android');
  assert.ok(moduleNames.includes('watch-link'), 'watch-link is not linked on Android');
  console.log(
    `Android project: ${EXPECTED_PERMISSIONS.length} expected permissions, Wear OS module, watch link`,
  );
}
