import { userSchema, userUpdateSchema } from '@traccia/domain/accounts';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { deleteAccount, updateProfile } from './service';

export function registerAccountRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  const onRequest = app.authenticateUser;

  app.get(
    '/me',
    { onRequest, schema: { summary: 'Get the account', response: { 200: userSchema } } },
    async (request) => getUser(request),
  );

  app.patch(
    '/me',
    {
      onRequest,
      schema: {
        summary: 'Change the profile or settings',
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateProfile(dependencies, getUser(request).id, request.body),
  );

  app.delete(
    '/me',
    {
      onRequest,
      schema: { summary: 'Delete the account and its data', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, getUser(request));
      return reply.code(204).send();
    },
  );
}
