import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/api/databases';
import { loadDevClock } from '../../dev/api/devClock';
import { startDevApi } from '../../dev/api/startDevApi';
import { createDatabase } from '@traccia/api/src/db/database';
import { buildAdminTool } from '../../dev/tools/buildAdminTool';
import { exportPreview } from './exportPreview';

const DAY_MS = 86_400_000;
const START_OF_SKI_DAY_MS = 8 * 3_600_000;

/** The next 08:00 UTC, so that a played day never crosses midnight in Italy. */
function getNextMorning(): number {
  return Math.ceil((Date.now() - START_OF_SKI_DAY_MS) / DAY_MS) * DAY_MS + START_OF_SKI_DAY_MS;
}

async function seedTemplateDatabase({ url }: TemporaryDatabase): Promise<void> {
  const db = createDatabase(url);
  await (await loadDevClock(db)).advanceTo(getNextMorning());
  await db.destroy();

  const resortDirectory = process.env.E2E_RESORT_DIRECTORY;
  const api = await startDevApi({ databaseUrl: url, port: 0, resortDirectory });
  await api.close();
}

/** Serves the preview and seeds the database that each test clones. Resolves the teardown. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  const server = fastify({ forceCloseConnections: true });

  async function tearDown(): Promise<void> {
    await server.close();
    await template.drop();
  }

  try {
    const [root, adminDirectory] = await Promise.all([
      exportPreview(),
      buildAdminTool(),
      seedTemplateDatabase(template),
    ]);
    await server.register(fastifyStatic, { root, dotfiles: 'allow' });
    server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
    process.env.E2E_PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
    process.env.E2E_ADMIN_DIRECTORY = adminDirectory;
    process.env.E2E_TEMPLATE_DATABASE_URL = template.url;
    return tearDown;
  } catch (error) {
    await tearDown();
    throw error;
  }
}
