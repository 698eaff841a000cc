import {
  createdFeedTokenSchema,
  feedTokenInputSchema,
  feedTokenSchema,
} from '@traccia/domain/operators';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { createFeedToken, deleteFeedToken, listFeedTokens } from '../feeds/tokenRepository';
import { idParamsSchema, noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';

export function registerFeedTokenRoutes(app: ApiInstance, { db, clock }: AppDependencies): void {
  app.get(
    '/feed-tokens',
    { schema: { summary: 'List feed tokens', response: { 200: z.array(feedTokenSchema) } } },
    () => listFeedTokens(db),
  );

  app.post(
    '/feed-tokens',
    {
      schema: {
        summary: 'Create a feed token',
        body: feedTokenInputSchema,
        response: { 201: createdFeedTokenSchema },
      },
    },
    async (request, reply) => {
      const feedToken = await createFeedToken(db, request.body.name, new Date(clock.getTime()));
      return reply.code(201).send(feedToken);
    },
  );

  app.delete(
    '/feed-tokens/:id',
    {
      schema: {
        summary: 'Revoke a feed token',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteFeedToken(db, request.params.id);
      return reply.code(204).send();
    },
  );
}
