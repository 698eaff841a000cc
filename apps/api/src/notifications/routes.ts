import { notificationAcknowledgmentSchema, notificationListSchema } from '@traccia/domain/social';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { deleteNotifications, listNotifications } from './repository';

export function registerNotificationRoutes(app: ApiInstance, { db, clock }: AppDependencies): void {
  const onRequest = app.authenticateUser;

  app.get(
    '/notifications',
    {
      onRequest,
      schema: {
        summary: 'List the notifications that no phone has shown yet',
        response: { 200: notificationListSchema },
      },
    },
    async (request) => ({
      notifications: await listNotifications(db, getUser(request).id, new Date(clock.getTime())),
    }),
  );

  app.post(
    '/notifications/acknowledge',
    {
      onRequest,
      schema: {
        summary: 'Delete notifications that the phone has shown',
        body: notificationAcknowledgmentSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteNotifications(db, getUser(request).id, request.body.ids);
      return reply.code(204).send();
    },
  );
}
