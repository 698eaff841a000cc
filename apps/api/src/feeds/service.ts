import type { SnowReport, Weather, WeatherPoint } from '@traccia/domain/conditions';
import {
  convertCaamlBulletin,
  type BulletinFeedResult,
  type BulletinSource,
  type CaamlDocument,
  type CameraCapture,
  type FeedResult,
  type StatusReport,
} from '@traccia/domain/feeds';
import { MINUTE_MS } from '@traccia/domain/time';
import { savePublishedBulletin } from '../conditions/bulletinRepository';
import { findCamera, saveCapture } from '../conditions/cameraRepository';
import { saveSnowReport, saveWeather } from '../conditions/reportRepository';
import type { AppDependencies, Clock } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { findFeatureIds, updateFeatureStatuses } from '../resorts/featureRepository';
import { assertResortExists, findResortIdsInRegions } from '../resorts/repository';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_LISTED_ID_COUNT = 20;

/** A report dated in the future would outrank every correct one until that date. */
function assertNotInFuture(clock: Clock, fieldName: string, time: string): void {
  if (Date.parse(time) <= clock.getTime() + MAX_CLOCK_SKEW_MS) return;
  const serverTime = new Date(clock.getTime()).toISOString();
  throw new ApiError(400, 'future_report', `${fieldName} ${time} is after ${serverTime}`);
}

function createResult(appliedCount: number, totalCount = 1): FeedResult {
  return { appliedCount, outdatedCount: totalCount - appliedCount };
}

export async function receiveWeather(
  { db, clock }: AppDependencies,
  resortId: string,
  point: WeatherPoint,
  weather: Weather,
): Promise<FeedResult> {
  assertNotInFuture(clock, 'fetchedAt', weather.fetchedAt);
  await assertResortExists(db, resortId);
  const hourly = weather.hourly.toSorted((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const daily = weather.daily.toSorted((a, b) => a.date.localeCompare(b.date));
  const isApplied = await saveWeather(db, resortId, point, { ...weather, hourly, daily });
  return createResult(Number(isApplied));
}

export async function receiveSnowReport(
  { db, clock }: AppDependencies,
  resortId: string,
  report: SnowReport,
): Promise<FeedResult> {
  assertNotInFuture(clock, 'reportedAt', report.reportedAt);
  await assertResortExists(db, resortId);
  return createResult(Number(await saveSnowReport(db, resortId, report)));
}

export async function receiveStatusReport(
  { db, clock }: AppDependencies,
  resortId: string,
  report: StatusReport,
): Promise<FeedResult> {
  assertNotInFuture(clock, 'reportedAt', report.reportedAt);
  await assertResortExists(db, resortId);
  const reportedAt = new Date(report.reportedAt);

  return db.transaction().execute(async (transaction) => {
    let appliedCount = 0;
    for (const table of ['lifts', 'slopes'] as const) {
      const knownIds = new Set(await findFeatureIds(transaction, table, resortId));
      const unknownIds = report[table].map(({ id }) => id).filter((id) => !knownIds.has(id));
      if (unknownIds.length > 0) {
        const idList = unknownIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
        throw new ApiError(
          400,
          'unknown_feature',
          `${resortId} has no ${table} with ids ${idList}`,
        );
      }
      appliedCount += await updateFeatureStatuses(transaction, table, report[table], reportedAt);
    }
    return createResult(appliedCount, report.lifts.length + report.slopes.length);
  });
}

export async function receiveCapture(
  { db, clock }: AppDependencies,
  cameraId: string,
  { capturedAt, imageUrl }: CameraCapture,
): Promise<FeedResult> {
  assertNotInFuture(clock, 'capturedAt', capturedAt);
  if (!(await findCamera(db, cameraId))) {
    throw new ApiError(404, 'camera_not_found', `No camera has the id "${cameraId}"`);
  }
  const isApplied = await saveCapture(db, cameraId, { capturedAt: new Date(capturedAt), imageUrl });
  return createResult(Number(isApplied));
}

/** Stores every rated bulletin, also for regions that no resort has yet. */
export async function receiveBulletins(
  { db }: AppDependencies,
  document: CaamlDocument,
  defaultSource: BulletinSource,
): Promise<BulletinFeedResult> {
  const bulletins = document.bulletins.flatMap(
    (bulletin) => convertCaamlBulletin(bulletin, defaultSource) ?? [],
  );
  const regionIds = bulletins.flatMap((bulletin) => bulletin.regionIds);

  return db.transaction().execute(async (transaction) => {
    let appliedCount = 0;
    for (const bulletin of bulletins) {
      if (await savePublishedBulletin(transaction, bulletin)) appliedCount += 1;
    }
    return {
      ...createResult(appliedCount, bulletins.length),
      unratedCount: document.bulletins.length - bulletins.length,
      resortIds: await findResortIdsInRegions(transaction, regionIds),
    };
  });
}
