import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ApiError } from './ApiError';
import { handleError } from './errorHandler';
import { registerOpenApi } from './openApi';

/** The default. A route that accepts more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 256 * 1024;
/** Time to receive a request, long enough for a photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export type ApiInstance = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface ServerOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** The web origins that may call the API, or `true` for all. The phone app needs none. */
  corsOrigins?: string[] | true;
  /** Per client address and instance. Without it, requests are not limited. */
  maxRequestsPerMinute?: number;
}

/**
 * Closing the server ends only the connections that are idle at that moment. Without this, a
 * connection with a request in progress would stay alive afterwards and block the shutdown.
 */
function disableKeepAliveOnClose(app: ApiInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

/**
 * The plugin's own hook runs after a route's hooks, so it would not count a request that fails
 * authentication or matches no route.
 */
async function registerRateLimit(app: ApiInstance, maxRequestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: maxRequestsPerMinute,
    allowList: (request) => request.routeOptions.config?.rateLimit === false,
  });
  app.addHook('onRequest', app.rateLimit());
}

/** Creates a Fastify instance with the behaviour that all routes share. */
export async function createServer(options: ServerOptions): Promise<ApiInstance> {
  const { logger, trustProxy, corsOrigins = [], maxRequestsPerMinute } = options;
  const app = fastify({
    logger,
    trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  disableKeepAliveOnClose(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async (request) => {
    throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.url}`);
  });

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  if (maxRequestsPerMinute) await registerRateLimit(app, maxRequestsPerMinute);
  await app.register(multipart);
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(app);
  return app;
}
