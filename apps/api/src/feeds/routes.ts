import { snowReportSchema, weatherSchema } from '@traccia/domain/conditions';
import {
  bulletinFeedResultSchema,
  bulletinSourceQuerySchema,
  caamlDocumentSchema,
  cameraCaptureSchema,
  feedResultSchema,
  statusReportSchema,
} from '@traccia/domain/feeds';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getBearerToken } from '../auth/authentication';
import { weatherQuerySchema } from '../conditions/routes';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';
import {
  receiveBulletins,
  receiveCapture,
  receiveSnowReport,
  receiveStatusReport,
  receiveWeather,
} from './service';
import { recordFeedTokenUse } from './tokenRepository';

const CAAML_BODY_LIMIT_BYTES = 5 * 1024 * 1024;

declare module 'fastify' {
  interface FastifyRequest {
    /** The name of the request's feed token, on feed routes. */
    feedName: string;
  }
}

export function registerFeedRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  const { db, clock } = dependencies;
  const params = z.object({ id: z.string() });
  const response = { 200: feedResultSchema };
  app.decorateRequest('feedName', '');

  async function onRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const feed = await recordFeedTokenUse(db, getBearerToken(request), new Date(clock.getTime()));
    if (!feed) {
      // An unknown token gets 401 here, and a user's token goes on to the 403.
      await app.authenticateUser(request, reply);
      throw new ApiError(403, 'forbidden', 'Feed routes require a feed token');
    }
    request.feedName = feed.name;
  }

  app.put(
    '/feeds/resorts/:id/weather',
    {
      onRequest,
      schema: {
        summary: 'Report the forecast at the base or the summit',
        params,
        querystring: weatherQuerySchema,
        body: weatherSchema,
        response,
      },
    },
    (request) => receiveWeather(dependencies, request.params.id, request.query.point, request.body),
  );

  app.put(
    '/feeds/resorts/:id/snow',
    { onRequest, schema: { summary: 'Report snow', params, body: snowReportSchema, response } },
    (request) => receiveSnowReport(dependencies, request.params.id, request.body),
  );

  app.put(
    '/feeds/resorts/:id/status',
    {
      onRequest,
      schema: {
        summary: 'Report lift and slope status',
        params,
        body: statusReportSchema,
        response,
      },
    },
    (request) => receiveStatusReport(dependencies, request.params.id, request.body),
  );

  app.put(
    '/feeds/cameras/:id/capture',
    {
      onRequest,
      schema: { summary: 'Report a camera capture', params, body: cameraCaptureSchema, response },
    },
    (request) => receiveCapture(dependencies, request.params.id, request.body),
  );

  app.post(
    '/feeds/bulletins',
    {
      onRequest,
      bodyLimit: CAAML_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Publish avalanche bulletins in CAAML v6 JSON',
        querystring: bulletinSourceQuerySchema,
        body: caamlDocumentSchema,
        response: { 200: bulletinFeedResultSchema },
      },
    },
    ({ body, query, feedName }) =>
      receiveBulletins(dependencies, body, {
        sourceName: query.sourceName ?? feedName,
        sourceUrl: query.sourceUrl ?? null,
      }),
  );
}
