import { DAY_MS, HOUR_MS } from '../time';

/** The age beyond which each kind of report is stale. */
export const MAX_REPORT_AGE_MS = {
  weather: HOUR_MS,
  camera: 2 * HOUR_MS,
  snow: DAY_MS,
  liftStatus: DAY_MS,
} as const;
export type ReportKind = keyof typeof MAX_REPORT_AGE_MS;

/** Whether a report made at `reportedAt` (ISO 8601) is stale at `t`. */
export function isReportStale(kind: ReportKind, reportedAt: string, t: number): boolean {
  return t - Date.parse(reportedAt) > MAX_REPORT_AGE_MS[kind];
}
