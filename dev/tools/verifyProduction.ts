/**
 * Installs the build of `npm run build` in a temporary directory without development
 * dependencies, and uses it on an empty database: commands, sign-in, admin tool and shutdown.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { authResultSchema } from '@traccia/domain/accounts';
import { createTemporaryDatabase } from '../api/databases';
import { startMailCatcher, type MailCatcher } from '../api/mailCatcher';
import { startServerProcess } from '../testing/api/serverProcess';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const API_BUILD = 'apps/api/dist';
const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  'apps/api/package.json',
  'packages/domain/package.json',
  API_BUILD,
  'apps/admin/dist',
];

function assertBuildHasNoDevFile(): void {
  const buildDirectory = path.join(ROOT_DIRECTORY, API_BUILD);
  const sources = readdirSync(buildDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] => JSON.parse(readFileSync(path.join(buildDirectory, name), 'utf8')).sources,
    )
    .map((source) => path.relative(ROOT_DIRECTORY, path.resolve(buildDirectory, source)));
  assert.ok(
    sources.includes(path.normalize('apps/api/src/main.ts')),
    'The build has no source map',
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith(`dev${path.sep}`)),
    [],
  );
}

function installPrunedCopy(directory: string): void {
  for (const deployedPath of DEPLOYED_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, deployedPath), path.join(directory, deployedPath), {
      recursive: true,
    });
  }
  execFileSync(
    'npm',
    ['ci', '--omit=dev', '--workspace=@traccia/api', '--prefer-offline', '--no-audit'],
    { cwd: directory },
  );
  assert.ok(!existsSync(path.join(directory, 'node_modules/tsx')), 'The install is not pruned');
}

function checkCommands(directory: string, databaseUrl: string): void {
  const runScript = (...npmArguments: string[]): string =>
    execFileSync('npm', ['run', '--silent', ...npmArguments], {
      cwd: directory,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  assert.match(
    runScript('grant-operator', '--', '--email', 'anna@example.com', 'anna'),
    /is an operator/,
  );
  // The usage message shows that the importer has loaded all its modules.
  assert.throws(() => runScript('import-resorts'), /Usage: npm run import-resorts/);
}

async function checkServer(url: string, mailCatcher: MailCatcher): Promise<void> {
  const postJson = (route: string, body: object): Promise<Response> =>
    fetch(url + route, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  assert.deepEqual(await (await fetch(`${url}/resorts`)).json(), []);
  assert.equal((await fetch(`${url}/dev/inbox`)).status, 404);

  const adminPage = await (await fetch(`${url}/admin`)).text();
  const scriptPath = /<script[^>]* src="([^"]+)"/.exec(adminPage)?.[1];
  assert.ok(scriptPath, `/admin has no script: ${adminPage}`);
  assert.equal((await fetch(new URL(scriptPath, `${url}/admin/`))).status, 200);

  await postJson('/auth/request', { username: 'anna' });
  const verification = await postJson('/auth/verify', {
    username: 'anna',
    code: mailCatcher.inbox[0]?.code,
  });
  const { token } = authResultSchema.parse(await verification.json());
  const headers = { authorization: `Bearer ${token}` };
  assert.equal((await fetch(`${url}/operator/me`, { headers })).status, 200);
}

async function verifyProduction(): Promise<void> {
  assertBuildHasNoDevFile();
  const database = await createTemporaryDatabase();
  const directory = mkdtempSync(path.join(tmpdir(), 'traccia-production-'));
  const mailCatcher = await startMailCatcher();
  try {
    installPrunedCopy(directory);
    const settings = {
      DATABASE_URL: database.url,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'traccia@example.com',
      MEDIA_DIRECTORY: 'media',
    };
    const server = await startServerProcess([`${API_BUILD}/main.js`], settings, directory);
    try {
      checkCommands(directory, database.url);
      await checkServer(server.url, mailCatcher);
      assert.equal(await server.stop(), 0);
    } finally {
      await server.stop('SIGKILL');
    }
    console.log('The pruned production build serves the API and the admin tool.');
  } finally {
    await Promise.all([mailCatcher.close(), database.drop()]);
    rmSync(directory, { recursive: true });
  }
}

verifyProduction().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
