import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/environment';
import { runExpo } from '../../dev/tools/expoCli';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview/.cache/export');
const HASH_FILE = path.join(OUTPUT_DIRECTORY, 'source-hash');
const SOURCE_DIRECTORIES = ['apps/mobile/src', 'apps/mobile/assets', 'packages/domain/src', 'dev'];
const UNBUNDLED_PATH_PATTERN = /node_modules|\.expo|\.cache|\.test\.tsx?$/;

function hashSources(): string {
  const hash = createHash('sha256');
  const sourceFiles = SOURCE_DIRECTORIES.map((name) => path.join(REPOSITORY_DIRECTORY, name))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => !UNBUNDLED_PATH_PATTERN.test(file));
  for (const file of [
    ...sourceFiles.sort(),
    path.join(REPOSITORY_DIRECTORY, 'package-lock.json'),
  ]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Resolves the directory of a static export, which is reused while no source file changes. */
export async function exportPreview(): Promise<string> {
  const sourceHash = hashSources();
  if (!existsSync(HASH_FILE) || readFileSync(HASH_FILE, 'utf8') !== sourceHash) {
    await runExpo(path.join(REPOSITORY_DIRECTORY, 'dev/preview'), [
      'export',
      '--no-minify',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ]);
    writeFileSync(HASH_FILE, sourceHash);
  }
  return OUTPUT_DIRECTORY;
}
