import { findUserByUsername, insertUser } from '@traccia/api/src/accounts/repository';
import { createAuthToken } from '@traccia/api/src/auth/repository';
import type { AppDependencies } from '@traccia/api/src/dependencies';
import type { ApiInstance } from '@traccia/api/src/http/server';
import { usernameSchema, type AuthResult } from '@traccia/domain/accounts';
import { weatherConditionSchema } from '@traccia/domain/conditions';
import { z } from 'zod';
import { TEST_LOGINS } from '../seed/testLogins';
import { drawCameraStill } from './drawCameraStill';
import type { DevClock } from './devClock';
import type { FakePushSender } from './FakePushSender';
import type { CaughtMail } from './mailCatcher';

export interface DevDependencies extends AppDependencies {
  clock: DevClock;
  pushSender: FakePushSender;
}

/** The routes behind the preview's control panel and the end-to-end tests. */
export function registerDevRoutes(
  app: ApiInstance,
  { db, clock, pushSender }: DevDependencies,
  inbox: CaughtMail[],
): void {
  app.get('/dev/inbox', async () => inbox);

  app.get('/dev/push-messages', async () => pushSender.messages);

  app.get('/dev/clock', async () => ({ time: clock.getTime() }));

  app.post('/dev/clock', { schema: { body: z.object({ time: z.number() }) } }, async (request) => {
    await clock.advanceTo(request.body.time);
    return { time: clock.getTime() };
  });

  app.get(
    '/dev/cameras/:name.jpg',
    {
      schema: {
        params: z.object({ name: z.string() }),
        querystring: z.object({ condition: weatherConditionSchema.optional() }),
      },
    },
    async (request, reply) =>
      reply
        .type('image/jpeg')
        .send(await drawCameraStill(request.params.name, request.query.condition)),
  );

  app.get('/dev/logins', async () => TEST_LOGINS);

  // Signs in without a code. An unknown username gets a new, empty account.
  app.post(
    '/dev/logins/:username',
    { schema: { params: z.object({ username: usernameSchema }) } },
    async (request): Promise<AuthResult> => {
      const { username } = request.params;
      const createdAt = new Date(clock.getTime());
      const email = `${username.toLowerCase()}@example.com`;
      const user =
        (await findUserByUsername(db, username)) ??
        (await insertUser(db, { username, email, countryCode: 'IT', createdAt }));
      return { user, token: await createAuthToken(db, user.id, createdAt) };
    },
  );
}
