import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../environment';
import { runExpo } from './expoCli';
import { findSyntaxErrorLines, parseSourceFile } from './native/nativeSource';
import { BUILD_SETTINGS, findFiles, MOBILE_DIRECTORY } from './native/projectFiles';
import { verifyAndroidProject } from './native/verifyAndroidProject';
import { verifyBundles } from './native/verifyBundles';
import { verifyIosProject } from './native/verifyIosProject';

/** A copy of the app. Prebuild would overwrite the native projects of a development build. */
const PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/verify-native');
const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, '.cache/export');
const UNCOPIED_NAMES = ['ios', 'android', 'src', '.cache', '.expo'];

function verifyNativeSources(): void {
  const files = ['modules', 'targets', 'wear/src'].flatMap((directory) =>
    findFiles(path.join(MOBILE_DIRECTORY, directory), /\.(swift|kt)$/),
  );
  const errorLocations = files.flatMap((file) =>
    findSyntaxErrorLines(parseSourceFile(file)).map((line) => `${file}:${line}`),
  );
  assert.ok(errorLocations.length === 0, `Syntax errors at\n${errorLocations.join('\n')}`);
  console.log(`Swift and Kotlin: ${files.length} files parse`);
}

async function generateNativeProjects(): Promise<void> {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  cpSync(MOBILE_DIRECTORY, PROJECT_DIRECTORY, {
    recursive: true,
    filter: (source) => !UNCOPIED_NAMES.includes(path.relative(MOBILE_DIRECTORY, source)),
  });
  await runExpo(PROJECT_DIRECTORY, ['prebuild', '--no-install'], { ...BUILD_SETTINGS, CI: '1' });
}

async function verifyNative(): Promise<void> {
  verifyNativeSources();
  await generateNativeProjects();
  verifyIosProject(PROJECT_DIRECTORY);
  await verifyAndroidProject(PROJECT_DIRECTORY);
  await verifyBundles(EXPORT_DIRECTORY);
  console.log('Verified. No native code was compiled or run.');
}

verifyNative().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
