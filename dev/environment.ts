import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

/** Loads `.env` if there is one. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  const environmentFile = path.join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
}
