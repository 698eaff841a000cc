import { registerAccountRoutes } from './accounts/routes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import type { AppDependencies } from './dependencies';
import { createServer, type ApiInstance, type ServerOptions } from './http/server';

export async function buildApp(
  dependencies: AppDependencies,
  options: ServerOptions = {},
): Promise<ApiInstance> {
  const app = await createServer(options);
  registerAuthentication(app, dependencies.db);

  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  return app;
}
