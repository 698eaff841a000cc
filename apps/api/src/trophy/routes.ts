import { userSchema } from '@traccia/domain/accounts';
import {
  pinDayListSchema,
  rankingPageSchema,
  rankingQuerySchema,
  rankingScopeSchema,
  standingSchema,
  trophyCalendarSchema,
} from '@traccia/domain/trophy';
import { updateUser } from '../accounts/repository';
import { getUser } from '../auth/authentication';
import type { AppDependencies } from '../dependencies';
import { idParamsSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import { listPinDays } from './pinDays';
import { getRankingPage, getStanding } from './rankings';
import { assertSeasonExists, getTrophyCalendar } from './seasons';

export function registerTrophyRoutes(app: ApiInstance, { db }: AppDependencies): void {
  const onRequest = app.authenticateUser;

  app.get(
    '/trophy',
    {
      schema: {
        summary: 'List the Trophy seasons and their prizes',
        response: { 200: trophyCalendarSchema },
      },
    },
    () => getTrophyCalendar(db),
  );

  app.post(
    '/trophy/join',
    { onRequest, schema: { summary: 'Join the Trophy', response: { 200: userSchema } } },
    (request) => updateUser(db, getUser(request).id, { trophyJoined: true }),
  );

  app.get(
    '/trophy/seasons/:id/standing',
    {
      onRequest,
      schema: {
        summary: "Get the user's pin total and ranks",
        params: idParamsSchema,
        response: { 200: standingSchema },
      },
    },
    async (request) => {
      await assertSeasonExists(db, request.params.id);
      return getStanding(db, getUser(request), request.params.id);
    },
  );

  app.get(
    '/trophy/seasons/:id/pins',
    {
      onRequest,
      schema: {
        summary: "List how the user's pins were earned, by day",
        params: idParamsSchema,
        response: { 200: pinDayListSchema },
      },
    },
    async (request) => {
      const userId = getUser(request).id;
      await assertSeasonExists(db, request.params.id);
      const daysByUserId = await listPinDays(db, request.params.id, [userId]);
      return daysByUserId.get(userId) ?? [];
    },
  );

  app.get(
    '/trophy/seasons/:id/rankings/:scope',
    {
      onRequest,
      schema: {
        summary: "Get a page of the world ranking, or of the user's resort or country ranking",
        params: idParamsSchema.extend({ scope: rankingScopeSchema }),
        querystring: rankingQuerySchema,
        response: { 200: rankingPageSchema },
      },
    },
    async (request) => {
      const { id, scope } = request.params;
      await assertSeasonExists(db, id);
      return getRankingPage(db, getUser(request), id, scope, request.query);
    },
  );
}
