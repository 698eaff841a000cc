import fastifyStatic from '@fastify/static';
import type { ApiInstance } from '../http/server';

/** Serves the admin tool's build from `adminDirectory` at `/admin/`. */
export function registerAdminTool(app: ApiInstance, adminDirectory: string): void {
  app.register(fastifyStatic, { root: adminDirectory, prefix: '/admin', redirect: true });
}
