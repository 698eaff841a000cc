import {
  sessionChangesQuerySchema,
  sessionChangesSchema,
  sessionTrackSchema,
  sessionUploadSchema,
  syncedSessionSchema,
} from '@traccia/domain/sessions';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { idParamsSchema, noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { findTrack } from './repository';
import {
  createSessionNotFoundError,
  deleteSession,
  getSessionChanges,
  saveSession,
} from './service';

/** Holds the longest allowed track at 15 bytes a point, in base64. */
const UPLOAD_BODY_LIMIT_BYTES = 4 * 1024 * 1024;

export function registerSessionRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  const { db } = dependencies;
  const onRequest = app.authenticateUser;

  app.put(
    '/sessions/:id',
    {
      onRequest,
      bodyLimit: UPLOAD_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Upload a session and get its analysis',
        params: idParamsSchema,
        body: sessionUploadSchema,
        response: { 200: syncedSessionSchema },
      },
    },
    (request) =>
      saveSession(dependencies, request.log, getUser(request).id, request.params.id, request.body),
  );

  app.delete(
    '/sessions/:id',
    {
      onRequest,
      schema: {
        summary: 'Delete a session with its photos and pins',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteSession(dependencies, getUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/sessions/changes',
    {
      onRequest,
      schema: {
        summary: 'List the sessions changed or deleted after a cursor',
        querystring: sessionChangesQuerySchema,
        response: { 200: sessionChangesSchema },
      },
    },
    (request) => getSessionChanges(db, getUser(request).id, request.query),
  );

  app.get(
    '/sessions/:id/track',
    {
      onRequest,
      schema: {
        summary: "Download a session's track",
        params: idParamsSchema,
        response: { 200: sessionTrackSchema },
      },
    },
    async (request) => {
      const track = await findTrack(db, getUser(request).id, request.params.id);
      if (!track) throw createSessionNotFoundError(request.params.id);
      return { track: track.toString('base64') };
    },
  );
}
