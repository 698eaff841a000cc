import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

const outputDirectory = join(__dirname, 'dist');

rmSync(outputDirectory, { recursive: true, force: true });
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/importResorts.ts', 'src/grantOperator.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20.19',
  sourcemap: true,
  // The workspace's packages are TypeScript source, so they are bundled.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@traccia/')),
  logLevel: 'warning',
});
