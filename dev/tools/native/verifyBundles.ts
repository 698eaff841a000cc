import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../expoCli';
import { BUILD_SETTINGS, findFiles, MOBILE_DIRECTORY, readText } from './projectFiles';

/** A source map lists paths relative to the repository, with a leading slash. */
const DEV_MODULE_PATTERN = /^\/(dev|e2e|benchmarks)\/|@traccia\/(dev|preview)\/|\.test\.tsx?$/;

/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function formatSize(files: string[]): string {
  const byteCount = files.reduce((sum, file) => sum + statSync(file).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

export async function verifyBundles(outputDirectory: string): Promise<void> {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  await runExpo(
    MOBILE_DIRECTORY,
    CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode'],
    BUILD_SETTINGS,
  );

  for (const platform of ['ios', 'android']) {
    const [bundle] = findFiles(
      path.join(outputDirectory, '_expo/static/js', platform),
      /\.(hbc|js)$/,
    );
    assert.ok(bundle, `expo export wrote no ${platform} bundle`);
    const { sources }: { sources: string[] } = JSON.parse(readText(`${bundle}.map`));
    assert.ok(
      sources.includes('/apps/mobile/index.ts'),
      `The ${platform} source map lacks the entry file`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
      [],
    );
    console.log(
      `${platform} bundle: ${formatSize([bundle])} (${path.extname(bundle)}), ${sources.length} modules, none from dev/`,
    );
  }
  console.log(
    `Fonts and images: ${formatSize(findFiles(path.join(outputDirectory, 'assets'), /./))}`,
  );
}
