import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../environment';

export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');

/** Placeholders, since nothing that this check generates is run. */
export const BUILD_SETTINGS = {
  API_URL: 'https://api.example.com',
  APPLICATION_ID: 'com.example.traccia',
  APPLE_TEAM_ID: 'EXAMPLE000',
  GOOGLE_MAPS_IOS_API_KEY: 'example-ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-android-key',
};

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(directory, file));
}
