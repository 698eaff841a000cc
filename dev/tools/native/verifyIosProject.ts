import assert from 'node:assert/strict';
import plist from '@expo/plist';
import { getLinkedModuleNames } from './autolinking';
import { BUILD_SETTINGS, readText } from './projectFiles';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
const EXPECTED_BACKGROUND_MODES = ['fetch', 'location', 'processing'];
/** expo-notifications always adds `aps-environment`. */
const EXPECTED_ENTITLEMENTS = ['aps-environment', 'com.apple.developer.healthkit'];

export function verifyIosProject(projectDirectory: string): void {
  const readIosFile = (file: string): string => readText(projectDirectory, 'ios', file);

  const infoPlist = plist.parse(readIosFile('Traccia/Info.plist'));
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), EXPECTED_BACKGROUND_MODES);

  const entitlements = plist.parse(readIosFile('Traccia/Traccia.entitlements'));
  assert.deepEqual(Object.keys(entitlements).sort(), EXPECTED_ENTITLEMENTS);

  const { APPLICATION_ID, GOOGLE_MAPS_IOS_API_KEY } = BUILD_SETTINGS;
  const xcodeProject = 'Traccia.xcodeproj/project.pbxproj';
  const expectedTexts: [file: string, text: string][] = [
    ['Podfile', 'react-native-maps/Google'],
    ['Traccia/AppDelegate.swift', GOOGLE_MAPS_IOS_API_KEY],
    [xcodeProject, 'SDKROOT = watchos;'],
    [xcodeProject, 'Embed Watch Content'],
    [xcodeProject, `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID}.watchkitapp;`],
    [xcodeProject, `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${APPLICATION_ID};`],
    ...EXPECTED_USAGE_KEYS.map((key): [string, string] => [
      'Traccia/Supporting/it.lproj/InfoPlist.strings',
      key,
    ]),
  ];
  for (const [file, text] of expectedTexts) {
    assert.ok(readIosFile(file).includes(text), `${file} lacks ${text}`);
  }

  const moduleNames = getLinkedModuleNames(projectDirectory, 'apple');
  assert.ok(moduleNames.includes('watch-link'), 'watch-link is not linked on iOS');
  console.log(
    `iOS project: ${EXPECTED_USAGE_KEYS.length} expected permissions, watchOS target, watch link`,
  );
}
