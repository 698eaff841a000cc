import type { CreatedFeedToken, FeedToken } from '@traccia/domain/operators';
import type { Selectable } from 'kysely';
import { generateToken, hashSecret } from '../auth/secrets';
import type { Database } from '../db/database';
import type { OperatorTables } from '../operators/tables';

function mapTokenRow(row: Selectable<OperatorTables['feedTokens']>): FeedToken {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

export async function listFeedTokens(db: Database): Promise<FeedToken[]> {
  const rows = await db.selectFrom('feedTokens').selectAll().orderBy('createdAt').execute();
  return rows.map(mapTokenRow);
}

export async function createFeedToken(
  db: Database,
  name: string,
  createdAt: Date,
): Promise<CreatedFeedToken> {
  const token = `feed_${generateToken()}`;
  const row = await db
    .insertInto('feedTokens')
    .values({ name, tokenHash: hashSecret(token), createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...mapTokenRow(row), token };
}

export async function deleteFeedToken(db: Database, id: string): Promise<void> {
  await db.deleteFrom('feedTokens').where('id', '=', id).execute();
}

/** Returns `null` for an unknown or revoked token. */
export async function recordFeedTokenUse(
  db: Database,
  token: string,
  usedAt: Date,
): Promise<FeedToken | null> {
  const row = await db
    .updateTable('feedTokens')
    .set({ lastUsedAt: usedAt })
    .where('tokenHash', '=', hashSecret(token))
    .returningAll()
    .executeTakeFirst();
  return row ? mapTokenRow(row) : null;
}
