import {
  operatorSnowReportSchema,
  snowReportInputSchema,
  type OperatorSnowReport,
  type SnowReportInput,
} from '@traccia/domain/operators';
import { max } from 'date-fns';
import { z } from 'zod';
import { findSnowReport, saveSnowReport } from '../conditions/reportRepository';
import type { AppDependencies } from '../dependencies';
import type { ApiInstance } from '../http/server';
import { assertResortExists, touchResorts } from '../resorts/repository';
import { registerResource } from './registerResource';

export function registerSnowReportRoutes(app: ApiInstance, { db, clock }: AppDependencies): void {
  async function findReports(resortId?: string): Promise<OperatorSnowReport[]> {
    const rows = await db
      .selectFrom('snowReports')
      .selectAll()
      .$if(resortId !== undefined, (query) => query.where('resortId', '=', resortId!))
      .execute();
    return rows.map((row) => ({
      ...row,
      id: row.resortId,
      reportedAt: row.reportedAt.toISOString(),
    }));
  }

  async function publishReport({ resortId, ...report }: SnowReportInput): Promise<string> {
    await assertResortExists(db, resortId);
    // A feed with a fast clock can date the stored report after the server's time.
    const stored = await findSnowReport(db, resortId);
    const reportedAt = max([clock.getTime(), stored?.reportedAt ?? 0]).toISOString();
    await saveSnowReport(db, resortId, { ...report, reportedAt });
    return resortId;
  }

  registerResource(app, {
    path: '/snow-reports',
    noun: 'snow report',
    idSchema: z.string(),
    inputSchema: snowReportInputSchema,
    outputSchema: operatorSnowReportSchema,
    list: ({ resortId }) => findReports(resortId),
    find: async (id) => (await findReports(id))[0] ?? null,
    create: publishReport,
    update: ({ resortId }, input) => publishReport({ ...input, resortId }),
    delete: ({ resortId }) =>
      db.transaction().execute(async (transaction) => {
        await touchResorts(transaction, [resortId]);
        await transaction.deleteFrom('snowReports').where('resortId', '=', resortId).execute();
      }),
  });
}
