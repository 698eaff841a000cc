import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { FriendTables } from './tables';

type Position = Selectable<FriendTables['positions']>;
export type ResortPosition = Position & { resortName: string };

/** Keeps the later position when requests arrive out of order. */
export async function upsertPosition(db: Database, position: Position): Promise<void> {
  await db
    .insertInto('positions')
    .values(position)
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet(position)
        .where('positions.recordedAt', '<=', position.recordedAt),
    )
    .execute();
}

export async function listPositions(db: Database, userIds: string[]): Promise<ResortPosition[]> {
  if (userIds.length === 0) return [];
  return db
    .selectFrom('positions')
    .innerJoin('resorts', 'resorts.id', 'positions.resortId')
    .selectAll('positions')
    .select('resorts.name as resortName')
    .where('userId', 'in', userIds)
    .execute();
}

export async function deletePosition(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('positions').where('userId', '=', userId).execute();
}
