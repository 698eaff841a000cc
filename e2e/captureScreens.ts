import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: npm run capture-screens -- DIRECTORY [FILE_FILTER...] [--variant dark|light|small] [--grep TITLE] [--workers N] [--skip-axe]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: [] },
    grep: { type: 'string', default: '.' },
    workers: { type: 'string', default: '1' },
    'skip-axe': { type: 'boolean' },
  },
});
const [outputDirectory, ...fileFilters] = positionals;
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    ...fileFilters,
    `--config=${path.join(__dirname, 'screens.config.ts')}`,
    `--grep=${values.grep}`,
    `--workers=${values.workers}`,
    ...values.variant.map((variant) => `--project=${variant}`),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      // npm runs scripts in the repository root and passes the caller's directory as INIT_CWD.
      CAPTURE_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
      CAPTURE_SKIP_AXE: values['skip-axe'] ? '1' : '',
    },
  },
);
process.exit(status ?? 1);
