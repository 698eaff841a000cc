import {
  liftInputSchema,
  operatorLiftSchema,
  operatorSlopeSchema,
  slopeInputSchema,
  statusChangeSchema,
} from '@traccia/domain/operators';
import { max } from 'date-fns';
import { z } from 'zod';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { noContentSchema } from '../http/schemas';
import type { ApiInstance } from '../http/server';
import {
  findResortIdsOfFeatures,
  lockTrailFeatures,
  updateDerivedColumns,
  updateFeatureStatuses,
} from '../resorts/featureRepository';
import { RESORT_FEATURE_TABLES, type FeatureTableName } from '../resorts/tables';
import { registerResource } from './registerResource';

const SCHEMAS = {
  lifts: { noun: 'lift', input: liftInputSchema, output: operatorLiftSchema },
  slopes: { noun: 'slope', input: slopeInputSchema, output: operatorSlopeSchema },
};

type FeatureInput = z.infer<(typeof SCHEMAS)[FeatureTableName]['input']>;
type Feature = z.infer<(typeof SCHEMAS)[FeatureTableName]['output']>;

/** Only features that are on a trail map, and with `resortId` on that resort's. */
async function findFeatures(
  db: Database,
  table: FeatureTableName,
  { id, resortId }: { id?: string; resortId?: string },
): Promise<Feature[]> {
  const mappedIds = db
    .selectFrom(RESORT_FEATURE_TABLES[table])
    .select('featureId')
    .$if(resortId !== undefined, (query) => query.where('resortId', '=', resortId!));
  const rows = await db
    .selectFrom(table)
    .selectAll()
    .where('id', 'in', mappedIds)
    .$if(id !== undefined, (query) => query.where('id', '=', id!))
    .orderBy('name')
    .execute();
  return rows.map((row) =>
    SCHEMAS[table].output.parse({
      ...row,
      statusReportedAt: row.statusReportedAt?.toISOString() ?? null,
    }),
  );
}

async function editFeature(
  transaction: Database,
  table: FeatureTableName,
  id: string,
  input: FeatureInput,
): Promise<void> {
  await lockTrailFeatures(transaction);
  await transaction
    .updateTable(table)
    .set({ ...input, isEdited: true })
    .where('id', '=', id)
    .execute();
  await updateDerivedColumns(transaction, await findResortIdsOfFeatures(transaction, table, [id]));
}

/** Dated no earlier than the stored statuses, which a feed with a fast clock can put after `now`. */
async function setFeatureStatuses(
  transaction: Database,
  table: FeatureTableName,
  { ids, open }: z.infer<typeof statusChangeSchema>,
  now: Date,
): Promise<void> {
  await lockTrailFeatures(transaction);
  const { storedAt } = await transaction
    .selectFrom(table)
    .select((eb) => eb.fn.max('statusReportedAt').as('storedAt'))
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();

  const statuses = ids.map((id) => ({ id, open }));
  await updateFeatureStatuses(transaction, table, statuses, max([now, storedAt ?? now]));
}

export function registerTrailFeatureRoutes(app: ApiInstance, { db, clock }: AppDependencies): void {
  for (const table of ['lifts', 'slopes'] as const) {
    registerResource<FeatureInput, Feature>(app, {
      path: `/${table}`,
      noun: SCHEMAS[table].noun,
      idSchema: z.string(),
      inputSchema: SCHEMAS[table].input,
      outputSchema: SCHEMAS[table].output,
      list: ({ resortId }) => findFeatures(db, table, { resortId }),
      find: async (id) => (await findFeatures(db, table, { id }))[0] ?? null,
      update: ({ id }, input) =>
        db.transaction().execute((transaction) => editFeature(transaction, table, id, input)),
    });

    app.post(
      `/${table}/status`,
      {
        schema: {
          summary: `Open or close ${table}`,
          body: statusChangeSchema,
          response: { 204: noContentSchema },
        },
      },
      async ({ body }, reply) => {
        const now = new Date(clock.getTime());
        await db
          .transaction()
          .execute((transaction) => setFeatureStatuses(transaction, table, body, now));
        return reply.code(204).send();
      },
    );
  }
}
