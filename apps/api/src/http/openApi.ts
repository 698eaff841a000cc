import swagger from '@fastify/swagger';
import { errorBodySchema } from '@traccia/domain/errors';
import type { RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ApiInstance } from './server';

function requiresToken(app: ApiInstance, { url, onRequest }: RouteOptions): boolean {
  const hooks: unknown[] = [onRequest].flat();
  return /^\/(operator|feeds)\//.test(url) || hooks.includes(app.authenticateUser);
}

/** Generates the OpenAPI document from the schemas of the routes that are registered later. */
export async function registerOpenApi(app: ApiInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Traccia API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...document }) {
      const response = { ...(schema?.response as object), default: errorBodySchema };
      const security = requiresToken(app, document.route) ? [{ bearerToken: [] }] : [];
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
    },
  });
}
