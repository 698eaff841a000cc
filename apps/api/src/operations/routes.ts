import { sql } from 'kysely';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';

const statusSchema = z.object({ status: z.literal('ok') });

export function registerOperationRoutes(app: ApiInstance, { db }: AppDependencies): void {
  const probeOptions = { logLevel: 'warn', config: { rateLimit: false } } as const;

  app.get(
    '/health',
    {
      ...probeOptions,
      schema: { summary: 'Check that the process is alive', response: { 200: statusSchema } },
    },
    async () => ({ status: 'ok' }) as const,
  );

  app.get(
    '/ready',
    {
      ...probeOptions,
      schema: { summary: 'Check that PostgreSQL is reachable', response: { 200: statusSchema } },
    },
    async () => {
      try {
        await sql`select 1`.execute(db);
      } catch (cause) {
        throw new ApiError(503, 'database_unavailable', 'PostgreSQL is not reachable', { cause });
      }
      return { status: 'ok' } as const;
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
