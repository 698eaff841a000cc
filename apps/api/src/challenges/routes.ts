import {
  challengeListSchema,
  challengeRequestSchema,
  challengeSchema,
} from '@traccia/domain/social';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { idParamsSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { getChallenge, listChallenges } from './challengeViews';
import { createChallenge } from './service';

export function registerChallengeRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  const onRequest = app.authenticateUser;

  app.get(
    '/challenges',
    {
      onRequest,
      schema: {
        summary: 'List sent and received challenges',
        response: { 200: challengeListSchema },
      },
    },
    async (request) => ({ challenges: await listChallenges(dependencies, getUser(request).id) }),
  );

  app.get(
    '/challenges/:id',
    {
      onRequest,
      schema: {
        summary: 'Get a challenge',
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => getChallenge(dependencies, getUser(request).id, request.params.id),
  );

  app.put(
    '/challenges/:id',
    {
      onRequest,
      schema: {
        summary: 'Challenge a friend with a result from a saved session',
        params: idParamsSchema,
        body: challengeRequestSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => {
      const identity = { id: request.params.id, senderId: getUser(request).id };
      return createChallenge(dependencies, request.log, identity, request.body);
    },
  );
}
