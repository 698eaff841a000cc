import type { AppDependencies } from '@traccia/api/src/dependencies';
import type { FastifyBaseLogger } from 'fastify';

export interface SeedContext extends AppDependencies {
  log: FastifyBaseLogger;
  /** The dev API's own address, without a trailing slash. */
  apiUrl: string;
  /** An OpenSkiData directory to seed in place of the drawn resorts. */
  resortDirectory?: string;
}
