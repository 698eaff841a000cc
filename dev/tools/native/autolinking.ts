import { execFileSync } from 'node:child_process';

const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Runs the command that Gradle and CocoaPods run to find the native libraries. */
function runAutolinking<Result>(projectDirectory: string, args: string[]): Result {
  const output = execFileSync(process.execPath, [AUTOLINKING_CLI, ...args, '--json'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

function resolveExpoModules(projectDirectory: string, platform: string): ExpoModules['modules'] {
  return runAutolinking<ExpoModules>(projectDirectory, ['resolve', '--platform', platform]).modules;
}

export function getLinkedModuleNames(
  projectDirectory: string,
  platform: 'apple' | 'android',
): string[] {
  return resolveExpoModules(projectDirectory, platform).map(({ packageName }) => packageName);
}

export function getAndroidLibraryDirectories(projectDirectory: string): string[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>(projectDirectory, [
    'react-native-config',
    '--platform',
    'android',
  ]);
  return [
    ...resolveExpoModules(projectDirectory, 'android').flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
