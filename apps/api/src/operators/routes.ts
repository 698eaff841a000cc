import { operatorSchema, resortOverviewSchema } from '@traccia/domain/operators';
import { z } from 'zod';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';
import { registerBulletinRoutes } from './bulletinRoutes';
import { registerCameraRoutes } from './cameraRoutes';
import { registerFeedTokenRoutes } from './feedTokenRoutes';
import { listResortOverviews } from './overview';
import { registerRentalShopRoutes } from './rentalShopRoutes';
import { registerOperatorResortRoutes } from './resortRoutes';
import { isOperator } from './roles';
import { registerSnowReportRoutes } from './snowReportRoutes';
import { registerTrailFeatureRoutes } from './trailFeatureRoutes';
import { registerOperatorTrophyRoutes } from './trophyRoutes';

function registerScopedRoutes(scope: ApiInstance, dependencies: AppDependencies): void {
  const { db, clock } = dependencies;

  // These hooks cover every route of the scope, so a new route cannot miss the role check.
  scope.addHook('onRequest', scope.authenticateUser);
  scope.addHook('onRequest', async (request) => {
    if (!(await isOperator(db, getUser(request).id))) {
      throw new ApiError(403, 'forbidden', 'The account does not have the operator role');
    }
  });

  scope.get(
    '/me',
    { schema: { summary: 'Get the signed-in operator', response: { 200: operatorSchema } } },
    async (request) => ({
      username: getUser(request).username,
      serverTime: new Date(clock.getTime()).toISOString(),
    }),
  );

  scope.get(
    '/overview',
    {
      schema: {
        summary: 'List what is stale or missing for each resort',
        response: { 200: z.array(resortOverviewSchema) },
      },
    },
    () => listResortOverviews(db, clock.getTime()),
  );

  registerOperatorResortRoutes(scope, dependencies);
  registerTrailFeatureRoutes(scope, dependencies);
  registerSnowReportRoutes(scope, dependencies);
  registerCameraRoutes(scope, dependencies);
  registerBulletinRoutes(scope, dependencies);
  registerRentalShopRoutes(scope, dependencies);
  registerOperatorTrophyRoutes(scope, dependencies);
  registerFeedTokenRoutes(scope, dependencies);
}

export function registerOperatorRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  app.register(async (scope) => registerScopedRoutes(scope, dependencies), { prefix: '/operator' });
}
