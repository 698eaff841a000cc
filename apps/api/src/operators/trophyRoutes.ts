import {
  operatorWinnerSchema,
  prizeInputSchema,
  trophySeasonInputSchema,
  type TrophySeasonInput,
} from '@traccia/domain/operators';
import { prizeSchema, trophySeasonSchema, type TrophySeason } from '@traccia/domain/trophy';
import type { Selectable } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';
import type { TrophyTables } from '../trophy/tables';
import { listPrizeWinners } from '../trophy/winners';
import { registerResource } from './registerResource';

type SeasonRow = Selectable<TrophyTables['trophySeasons']>;

function mapSeasonRow({ startsAt, endsAt, ...season }: SeasonRow): TrophySeason {
  return { ...season, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
}

function createSeasonRow({ name, startsAt, endsAt }: TrophySeasonInput): Omit<SeasonRow, 'id'> {
  return { name, startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

function throwConstraintError(error: unknown): never {
  const constraint = error instanceof pg.DatabaseError ? error.constraint : undefined;
  if (constraint === 'trophy_seasons_no_overlap') {
    throw new ApiError(409, 'season_overlap', 'The dates overlap those of another season');
  }
  if (constraint === 'prizes_season_id_fkey') {
    throw new ApiError(404, 'season_not_found', 'No season has this seasonId');
  }
  throw error;
}

function registerSeasonRoutes(app: ApiInstance, db: Database): void {
  const seasons = db.selectFrom('trophySeasons').selectAll();

  registerResource(app, {
    path: '/seasons',
    noun: 'Trophy season',
    idSchema: z.uuid(),
    inputSchema: trophySeasonInputSchema,
    outputSchema: trophySeasonSchema,
    list: async () => (await seasons.orderBy('startsAt', 'desc').execute()).map(mapSeasonRow),

    async find(id) {
      const row = await seasons.where('id', '=', id).executeTakeFirst();
      return row ? mapSeasonRow(row) : null;
    },

    async create(input) {
      const { id } = await db
        .insertInto('trophySeasons')
        .values(createSeasonRow(input))
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch(throwConstraintError);
      return id;
    },

    update: ({ id }, input) =>
      db
        .updateTable('trophySeasons')
        .set(createSeasonRow(input))
        .where('id', '=', id)
        .execute()
        .catch(throwConstraintError),

    async delete({ id, name }) {
      const totals = db.selectFrom('trophyTotals').select('userId').where('seasonId', '=', id);
      const { numDeletedRows } = await db
        .deleteFrom('trophySeasons')
        .where('id', '=', id)
        .where((eb) => eb.not(eb.exists(totals)))
        .executeTakeFirstOrThrow();
      if (numDeletedRows === 0n) {
        throw new ApiError(
          409,
          'season_in_use',
          `${name} cannot be deleted: skiers have pins in it`,
        );
      }
    },
  });
}

function registerPrizeRoutes(app: ApiInstance, db: Database): void {
  const prizes = db.selectFrom('prizes').selectAll();

  registerResource(app, {
    path: '/prizes',
    noun: 'prize',
    idSchema: z.uuid(),
    inputSchema: prizeInputSchema,
    outputSchema: prizeSchema,
    list: ({ seasonId }) =>
      prizes
        .$if(seasonId !== undefined, (query) => query.where('seasonId', '=', seasonId!))
        .orderBy('rankFrom')
        .execute(),
    find: async (id) => (await prizes.where('id', '=', id).executeTakeFirst()) ?? null,

    async create(input) {
      const { id } = await db
        .insertInto('prizes')
        .values(input)
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch(throwConstraintError);
      return id;
    },

    update: ({ id }, input) =>
      db
        .updateTable('prizes')
        .set(input)
        .where('id', '=', id)
        .execute()
        .catch(throwConstraintError),
    delete: ({ id }) => db.deleteFrom('prizes').where('id', '=', id).execute(),
  });
}

export function registerOperatorTrophyRoutes(app: ApiInstance, { db }: AppDependencies): void {
  registerSeasonRoutes(app, db);
  registerPrizeRoutes(app, db);

  app.get(
    '/winners',
    {
      schema: {
        summary: "List a season's prize winners with the days that earned their pins",
        querystring: z.object({ seasonId: z.uuid() }),
        response: { 200: z.array(operatorWinnerSchema) },
      },
    },
    async (request) => {
      const winners = await listPrizeWinners(db, request.query.seasonId);
      return winners.map((winner) => ({ ...winner, id: `${winner.prize.id}:${winner.userId}` }));
    },
  );
}
