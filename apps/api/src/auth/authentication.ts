import type { User } from '@traccia/domain/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';
import { findUserByToken } from './repository';

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook that responds with 401 unless the request has a user's token. */
    authenticateUser: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  }
  interface FastifyRequest {
    user: User | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError(401, 'unauthorized', 'The request has no bearer token');
  return token;
}

export function registerAuthentication(app: ApiInstance, db: Database): void {
  app.decorateRequest('user', null);
  app.decorate('authenticateUser', async (request: FastifyRequest, reply: FastifyReply) => {
    // A phone's HTTP cache would keep positions and tracks on disk after sign-out.
    reply.header('cache-control', 'no-store');
    request.user = await findUserByToken(db, getBearerToken(request));
    if (!request.user) throw new ApiError(401, 'unauthorized', 'The bearer token is not valid');
  });
}

export function getUser(request: FastifyRequest): User {
  if (!request.user) throw new Error(`${request.routeOptions.url} lacks the authenticateUser hook`);
  return request.user;
}
