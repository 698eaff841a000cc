import { normalizeIP } from '@fastify/rate-limit';
import {
  authRequestSchema,
  authResultSchema,
  authVerificationSchema,
} from '@traccia/domain/accounts';
import type { AppDependencies } from '../dependencies';
import { noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { getBearerToken } from './authentication';
import { deleteAuthToken } from './repository';
import { requestAuthCode } from './requestAuthCode';
import { verifyAuthCode } from './verifyAuthCode';

export function registerAuthRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  app.post(
    '/auth/request',
    {
      schema: {
        summary: 'Mail a code to sign in or to create an account',
        body: authRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await requestAuthCode(dependencies, request.body, normalizeIP(request.ip));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a bearer token',
        body: authVerificationSchema,
        response: { 200: authResultSchema },
      },
    },
    (request) => verifyAuthCode(dependencies, request.body, normalizeIP(request.ip)),
  );

  app.post(
    '/auth/sign-out',
    {
      onRequest: app.authenticateUser,
      schema: { summary: 'Revoke the bearer token', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteAuthToken(dependencies.db, getBearerToken(request));
      return reply.code(204).send();
    },
  );
}
