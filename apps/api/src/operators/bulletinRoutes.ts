import {
  bulletinInputSchema,
  operatorBulletinSchema,
  type OperatorBulletin,
} from '@traccia/domain/operators';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import { createBulletinRow, mapBulletinRow } from '../conditions/bulletinRepository';
import type { ConditionTables } from '../conditions/tables';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ApiInstance } from '../http/server';
import { registerResource } from './registerResource';

const MAX_LISTED_BULLETIN_COUNT = 500;

type BulletinRow = Selectable<ConditionTables['bulletins']>;

function getStatus({ validFrom, validUntil }: BulletinRow, t: number): OperatorBulletin['status'] {
  if (t < validFrom.getTime()) return 'upcoming';
  return t < validUntil.getTime() ? 'valid' : 'expired';
}

export function registerBulletinRoutes(app: ApiInstance, { db, clock }: AppDependencies): void {
  const bulletins = db.selectFrom('bulletins').selectAll();
  const getIssuedAt = (): string => new Date(clock.getTime()).toISOString();
  const mapRow = (row: BulletinRow): OperatorBulletin => ({
    ...mapBulletinRow(row),
    isFromFeed: row.externalId !== null,
    status: getStatus(row, clock.getTime()),
  });

  registerResource(app, {
    path: '/bulletins',
    noun: 'bulletin',
    idSchema: z.uuid(),
    inputSchema: bulletinInputSchema,
    outputSchema: operatorBulletinSchema,

    async list({ resortId }) {
      const rows = await bulletins
        .$if(resortId !== undefined, (query) =>
          query.where(
            sql<boolean>`region_ids && (select avalanche_region_ids from resorts where id = ${resortId})`,
          ),
        )
        .orderBy('validUntil', 'desc')
        .limit(MAX_LISTED_BULLETIN_COUNT)
        .execute();
      return rows.map(mapRow);
    },

    async find(id) {
      const row = await bulletins.where('id', '=', id).executeTakeFirst();
      return row ? mapRow(row) : null;
    },

    async create(input) {
      const { id } = await db
        .insertInto('bulletins')
        .values(createBulletinRow({ ...input, issuedAt: getIssuedAt() }))
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    },

    async update({ id, isFromFeed }, input) {
      if (isFromFeed) {
        throw new ApiError(409, 'official_bulletin', 'A bulletin from a feed cannot be edited');
      }
      await db
        .updateTable('bulletins')
        .set(createBulletinRow({ ...input, issuedAt: getIssuedAt() }))
        .where('id', '=', id)
        .execute();
    },

    delete: ({ id }) => db.deleteFrom('bulletins').where('id', '=', id).execute(),
  });
}
