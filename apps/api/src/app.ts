import { registerAccountRoutes } from './accounts/routes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import { registerChallengeRoutes } from './challenges/routes';
import { registerConditionRoutes } from './conditions/routes';
import type { AppDependencies } from './dependencies';
import { registerFriendRoutes } from './friends/routes';
import { registerFeedRoutes } from './feeds/routes';
import { createServer, type ApiInstance, type ServerOptions } from './http/server';
import { registerNotificationRoutes } from './notifications/routes';
import { registerOperationRoutes } from './operations/routes';
import { registerAdminTool } from './operators/adminTool';
import { registerOperatorRoutes } from './operators/routes';
import { registerPhotoRoutes } from './photos/routes';
import { registerRentalRoutes } from './rentals/routes';
import { registerResortRoutes } from './resorts/routes';
import { registerSessionRoutes } from './sessions/routes';
import { registerTrophyRoutes } from './trophy/routes';

interface AppOptions extends ServerOptions {
  /** The admin tool's build. Without it, `/admin` is not served. */
  adminDirectory?: string;
}

export async function buildApp(
  dependencies: AppDependencies,
  options: AppOptions = {},
): Promise<ApiInstance> {
  const app = await createServer(options);
  registerAuthentication(app, dependencies.db);

  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerResortRoutes(app, dependencies);
  registerConditionRoutes(app, dependencies);
  registerRentalRoutes(app, dependencies);
  registerSessionRoutes(app, dependencies);
  registerPhotoRoutes(app, dependencies);
  registerFriendRoutes(app, dependencies);
  registerChallengeRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerTrophyRoutes(app, dependencies);
  registerOperationRoutes(app, dependencies);
  registerFeedRoutes(app, dependencies);
  registerOperatorRoutes(app, dependencies);
  if (options.adminDirectory) registerAdminTool(app, options.adminDirectory);
  return app;
}
