import {
  friendListSchema,
  friendRequestResultSchema,
  friendRequestSchema,
  positionUpdateSchema,
} from '@traccia/domain/social';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { idParamsSchema, noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { getFriendList } from './friendList';
import { updatePosition } from './positionService';
import {
  answerFriendRequest,
  cancelFriendRequest,
  removeFriend,
  sendFriendRequest,
} from './service';

/** `:id` is always the id of the other user. */
export function registerFriendRoutes(app: ApiInstance, dependencies: AppDependencies): void {
  const onRequest = app.authenticateUser;
  const commandSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

  app.get(
    '/friends',
    {
      onRequest,
      schema: {
        summary: 'List friends, their shared locations and pending requests',
        response: { 200: friendListSchema },
      },
    },
    (request) => getFriendList(dependencies, getUser(request)),
  );

  app.delete(
    '/friends/:id',
    { onRequest, schema: { summary: 'Remove a friend', ...commandSchema } },
    async (request, reply) => {
      await removeFriend(dependencies, getUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/friend-requests',
    {
      onRequest,
      schema: {
        summary: 'Send a friend request',
        body: friendRequestSchema,
        response: { 200: friendRequestResultSchema },
      },
    },
    (request) =>
      sendFriendRequest(dependencies, request.log, getUser(request).id, request.body.username),
  );

  app.post(
    '/friend-requests/:id/accept',
    { onRequest, schema: { summary: "Accept a user's request", ...commandSchema } },
    async (request, reply) => {
      await answerFriendRequest(dependencies, request.log, {
        requesterId: request.params.id,
        addresseeId: getUser(request).id,
        status: 'accepted',
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/friend-requests/:id/decline',
    { onRequest, schema: { summary: "Decline a user's request", ...commandSchema } },
    async (request, reply) => {
      await answerFriendRequest(dependencies, request.log, {
        requesterId: request.params.id,
        addresseeId: getUser(request).id,
        status: 'declined',
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/friend-requests/:id',
    { onRequest, schema: { summary: 'Cancel the request sent to a user', ...commandSchema } },
    async (request, reply) => {
      await cancelFriendRequest(dependencies, getUser(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/position',
    {
      onRequest,
      schema: {
        summary: 'Replace the position that friends see',
        body: positionUpdateSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await updatePosition(dependencies, getUser(request).id, request.body);
      return reply.code(204).send();
    },
  );
}
