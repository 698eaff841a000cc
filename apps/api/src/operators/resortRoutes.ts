import { operatorResortSchema, resortInputSchema } from '@traccia/domain/operators';
import { sql } from 'kysely';
import { z } from 'zod';
import { isUniqueViolation } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';
import { insertResort, touchResorts } from '../resorts/repository';
import { registerResource } from './registerResource';

export function registerOperatorResortRoutes(
  app: ApiInstance,
  { db, clock }: AppDependencies,
): void {
  const resorts = db
    .selectFrom('resorts')
    .select(['id', 'name', 'otherNames', 'country', 'valley', 'lat', 'lon', 'timeZone'])
    .select(['baseAltM', 'summitAltM', 'avalancheRegionIds'])
    .select(sql<boolean>`bounds is not null`.as('hasTrailMap'));

  registerResource(app, {
    path: '/resorts',
    noun: 'resort',
    idSchema: z.string(),
    inputSchema: resortInputSchema,
    outputSchema: operatorResortSchema,
    list: () => resorts.orderBy('name').execute(),
    find: async (id) => (await resorts.where('id', '=', id).executeTakeFirst()) ?? null,

    async create(input) {
      try {
        await insertResort(db, { ...input, updatedAt: new Date(clock.getTime()) });
        return input.id;
      } catch (error) {
        if (!isUniqueViolation(error, 'resorts_pkey')) throw error;
        throw new ApiError(409, 'resort_id_taken', `Another resort has the id "${input.id}"`);
      }
    },

    update: ({ id }, input) =>
      db.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('resorts')
          .set({ ...input, id, updatedAt: new Date(clock.getTime()) })
          .where('id', '=', id)
          .execute();
        await touchResorts(transaction, [id]);
      }),

    async delete({ id, name }) {
      const sessions = db.selectFrom('sessions').select('id').where('resortId', '=', id);
      const { numDeletedRows } = await db
        .deleteFrom('resorts')
        .where('id', '=', id)
        .where((eb) => eb.not(eb.exists(sessions)))
        .executeTakeFirstOrThrow();
      if (numDeletedRows === 0n) {
        throw new ApiError(
          409,
          'resort_in_use',
          `${name} cannot be deleted: skiers have days there`,
        );
      }
    },
  });
}
