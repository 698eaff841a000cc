import type { AppDependencies } from '@traccia/api/src/dependencies';
import type { ApiInstance } from '@traccia/api/src/http/server';
import { MINUTE_MS } from '@traccia/domain/time';
import { publishSampleReports } from '../seed/publishSampleReports';

const PUBLISH_INTERVAL_MS = 15 * MINUTE_MS;
const CONTENT_PATH_PATTERN = /^\/(resorts|operator)\b/;

/**
 * Stands in for the operator's feeds. It publishes before a content request rather than on a
 * timer, so the reports are current as soon as the dev clock has jumped.
 */
export function registerSampleFeed(app: ApiInstance, { db, clock }: AppDependencies): void {
  let publishedT = clock.getTime();
  let publication = Promise.resolve();

  app.addHook('onRequest', async (request) => {
    if (!CONTENT_PATH_PATTERN.test(request.url)) return;
    const t = clock.getTime();
    if (t - publishedT >= PUBLISH_INTERVAL_MS) {
      publishedT = t;
      publication = publishSampleReports(db, t).catch((error) => app.log.error(error));
    }
    await publication;
  });

  app.addHook('preClose', async () => publication);
}
