import {
  bulletinListSchema,
  cameraListSchema,
  snowReportSchema,
  weatherPointSchema,
  weatherSchema,
  type Camera,
} from '@traccia/domain/conditions';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { assertResortExists } from '../resorts/repository';
import { ResponseCache } from '../resorts/responseCache';
import { resortParamsSchema } from '../resorts/routes';
import { findResortBulletins } from './bulletinRepository';
import { findCameras } from './cameraRepository';
import { findSnowReport, findWeather } from './reportRepository';

export const weatherQuerySchema = z.object({ point: weatherPointSchema });

/** Most webcams overwrite one file, so the capture time is what makes the URL change. */
function addCaptureTimeToUrl(camera: Camera): Camera {
  if (!camera.capturedAt) return camera;
  const url = new URL(camera.imageUrl);
  url.search += `${url.search ? '&' : ''}capturedAt=${Date.parse(camera.capturedAt)}`;
  return { ...camera, imageUrl: url.href };
}

export function registerConditionRoutes(app: ApiInstance, { db, clock }: AppDependencies): void {
  const cache = new ResponseCache(db);

  app.get(
    '/resorts/:id/weather',
    {
      schema: {
        summary: 'Get the forecast at the base or the summit, or null without one',
        params: resortParamsSchema,
        querystring: weatherQuerySchema,
        response: { 200: weatherSchema.nullable() },
      },
    },
    ({ params: { id }, query: { point } }, reply) =>
      cache.sendResortContent(reply, id, point, () => findWeather(db, id, point)),
  );

  app.get(
    '/resorts/:id/snow',
    {
      schema: {
        summary: 'Get the snow report, or null without one',
        params: resortParamsSchema,
        response: { 200: snowReportSchema.nullable() },
      },
    },
    ({ params: { id } }, reply) =>
      cache.sendResortContent(reply, id, 'snow', () => findSnowReport(db, id)),
  );

  app.get(
    '/resorts/:id/cameras',
    {
      schema: {
        summary: "List a resort's cameras",
        params: resortParamsSchema,
        response: { 200: cameraListSchema },
      },
    },
    async ({ params: { id } }, reply) => {
      await assertResortExists(db, id);
      reply.header('cache-control', 'no-cache');
      return (await findCameras(db, id)).map(addCaptureTimeToUrl);
    },
  );

  app.get(
    '/resorts/:id/bulletins',
    {
      schema: {
        summary: 'List the current, upcoming and last expired avalanche bulletins',
        params: resortParamsSchema,
        response: { 200: bulletinListSchema },
      },
    },
    ({ params: { id } }, reply) => {
      reply.header('cache-control', 'no-cache');
      return findResortBulletins(db, id, new Date(clock.getTime()));
    },
  );
}
