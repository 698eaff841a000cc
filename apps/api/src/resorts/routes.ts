import { resortListSchema, resortSchema } from '@traccia/domain/resorts';
import { trailMapSchema } from '@traccia/domain/trailMaps';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { findResorts, getResortListRevision, getResortRevision } from './repository';
import { ResponseCache } from './responseCache';
import { getTrailMap } from './trailMapRepository';

export const resortParamsSchema = z.object({ id: z.string() });

export function registerResortRoutes(app: ApiInstance, { db }: AppDependencies): void {
  const cache = new ResponseCache();

  app.get(
    '/resorts',
    { schema: { summary: 'List the resorts by name', response: { 200: resortListSchema } } },
    async (_request, reply) => {
      const revision = await getResortListRevision(db);
      await cache.send(reply, `list@${revision}`, () => findResorts(db));
    },
  );

  app.get(
    '/resorts/:id',
    {
      schema: {
        summary: 'Get a resort',
        params: resortParamsSchema,
        response: { 200: resortSchema },
      },
    },
    async ({ params: { id } }, reply) => {
      const revision = await getResortRevision(db, id);
      await cache.send(reply, `${id}/summary@${revision}`, async () => {
        const [resort] = await findResorts(db, id);
        return resort;
      });
    },
  );

  app.get(
    '/resorts/:id/trail-map',
    {
      schema: {
        summary: "Get a resort's lifts and slopes",
        params: resortParamsSchema,
        response: { 200: trailMapSchema },
      },
    },
    async ({ params: { id } }, reply) => {
      const revision = await getResortRevision(db, id);
      await cache.send(reply, `${id}/trail-map@${revision}`, () => getTrailMap(db, id));
    },
  );
}
