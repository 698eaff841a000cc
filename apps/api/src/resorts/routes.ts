import { resortListSchema, resortSchema } from '@traccia/domain/resorts';
import { trailMapSchema } from '@traccia/domain/trailMaps';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { findResorts } from './repository';
import { ResponseCache } from './responseCache';
import { getTrailMap } from './trailMapRepository';

export const resortParamsSchema = z.object({ id: z.string() });

export function registerResortRoutes(app: ApiInstance, { db }: AppDependencies): void {
  const cache = new ResponseCache(db);

  app.get(
    '/resorts',
    { schema: { summary: 'List the resorts by name', response: { 200: resortListSchema } } },
    (_request, reply) => cache.sendResortList(reply, () => findResorts(db)),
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
    ({ params: { id } }, reply) =>
      cache.sendResortContent(reply, id, 'summary', async () => {
        const [resort] = await findResorts(db, id);
        return resort;
      }),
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
    ({ params: { id } }, reply) =>
      cache.sendResortContent(reply, id, 'trail-map', () => getTrailMap(db, id)),
  );
}
