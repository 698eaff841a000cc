import path from 'node:path';
import { build } from 'vite';
import { REPOSITORY_DIRECTORY } from '../environment';

/** Resolves the directory of a production build. */
export async function buildAdminTool(): Promise<string> {
  const root = path.join(REPOSITORY_DIRECTORY, 'apps/admin');
  const outputDirectory = path.join(root, '.cache/build');
  await build({ root, logLevel: 'warn', build: { outDir: outputDirectory } });
  return outputDirectory;
}
