import { savePublishedBulletin } from '@traccia/api/src/conditions/bulletinRepository';
import { saveCapture } from '@traccia/api/src/conditions/cameraRepository';
import { saveSnowReport, saveWeather } from '@traccia/api/src/conditions/reportRepository';
import type { Database } from '@traccia/api/src/db/database';
import { updateFeatureStatuses } from '@traccia/api/src/resorts/featureRepository';
import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import { calculateDistanceM } from '@traccia/domain/geo';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  getLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
} from '@traccia/domain/time';
import { getSampleBulletin } from '../sampleData/conditions/bulletins';
import { generateWeather } from '../sampleData/conditions/generateWeather';
import { getScenario } from '../sampleData/conditions/scenarios';

const MORNING_REPORT_HOUR = 7;
const BULLETIN_HOUR = 17;
const CAPTURE_AGES_MS = [4, 9, 16].map((minutes) => minutes * MINUTE_MS);
const STALE_CAPTURE_AGE_MS = 5 * HOUR_MS;
/** A slope that starts this close to the top of a closed lift closes with it. */
const LIFT_ACCESS_RADIUS_M = 80;

interface SampleSite {
  id: string;
  timeZone: string;
  baseAltM: number | null;
  summitAltM: number | null;
  avalancheRegionIds: string[];
}

/** The latest time up to `t` at which the clocks of `timeZone` showed `hour` o'clock. */
function getLatestTimeOfDay(t: number, timeZone: string, hour: number): number {
  const local = getLocalDateTime(t, timeZone);
  const elapsedMs = ((local.hour - hour + 24) % 24) * HOUR_MS + local.minute * MINUTE_MS;
  return t - (t % MINUTE_MS) - elapsedMs;
}

async function publishWeather(db: Database, resort: SampleSite, t: number): Promise<void> {
  const { id, timeZone, baseAltM, summitAltM } = resort;
  const base = { altM: baseAltM ?? 1200, timeZone, exposure: 0.5 };
  const summit = { altM: summitAltM ?? 2200, timeZone, exposure: 1 };
  await saveWeather(db, id, 'base', generateWeather(getScenario(id), base, t));
  await saveWeather(db, id, 'summit', generateWeather(getScenario(id), summit, t));
}

async function publishSnow(db: Database, { id, timeZone }: SampleSite, t: number): Promise<void> {
  const { baseCm, summitCm, fresh24hCm, dailySnowCm } = getScenario(id);
  const today = getLocalDate(t, timeZone);
  await saveSnowReport(db, id, {
    baseCm,
    summitCm,
    fresh24hCm,
    forecast: dailySnowCm.map((snowCm, index) => ({ date: addDays(today, index), snowCm })),
    reportedAt: new Date(getLatestTimeOfDay(t, timeZone, MORNING_REPORT_HOUR)).toISOString(),
  });
}

async function publishStatuses(db: Database, resort: SampleSite, t: number): Promise<void> {
  const { lifts, slopes } = await getTrailMap(db, resort.id);
  const closedLifts = lifts
    .toSorted((a, b) => (b.topAltM ?? 0) - (a.topAltM ?? 0))
    .slice(0, Math.ceil(lifts.length * getScenario(resort.id).closedLiftFraction));
  const liftStatuses = lifts.map((lift) => ({ id: lift.id, open: !closedLifts.includes(lift) }));
  const slopeStatuses = slopes.map(({ id, geometry: [start] }) => ({
    id,
    open: closedLifts.every(
      ({ topGeo }) => calculateDistanceM(topGeo, start!) > LIFT_ACCESS_RADIUS_M,
    ),
  }));
  const reportedAt = new Date(getLatestTimeOfDay(t, resort.timeZone, MORNING_REPORT_HOUR));
  await db.transaction().execute(async (transaction) => {
    await updateFeatureStatuses(transaction, 'lifts', liftStatuses, reportedAt);
    await updateFeatureStatuses(transaction, 'slopes', slopeStatuses, reportedAt);
  });
}

export function getSampleCameraId(resortId: string, index: number): string {
  return `${resortId}-camera-${index + 1}`;
}

async function publishCaptures(db: Database, { id }: SampleSite, t: number): Promise<void> {
  const lastAgeMs = getScenario(id).hasStaleCamera ? STALE_CAPTURE_AGE_MS : 2 * MINUTE_MS;
  for (const [index, ageMs] of [...CAPTURE_AGES_MS, lastAgeMs].entries()) {
    await saveCapture(db, getSampleCameraId(id, index), { capturedAt: new Date(t - ageMs) });
  }
}

async function publishBulletins(db: Database, resort: SampleSite, t: number): Promise<void> {
  for (const regionId of resort.avalancheRegionIds) {
    const { ageDays, ...content } = getSampleBulletin(regionId);
    const issuedT = getLatestTimeOfDay(t, resort.timeZone, BULLETIN_HOUR) - ageDays * DAY_MS;
    await savePublishedBulletin(db, {
      ...content,
      externalId: `sample-${regionId}`,
      regionIds: [regionId],
      sourceName: 'Traccia sample bulletin',
      sourceUrl: null,
      issuedAt: new Date(issuedT).toISOString(),
      validFrom: new Date(issuedT).toISOString(),
      validUntil: new Date(issuedT + DAY_MS).toISOString(),
    });
  }
}

/**
 * Publishes what the operator's feeds would have sent by `t`, for every resort with a trail map.
 * Snow and statuses date from the morning, so an operator's later edit lasts until the next one.
 */
export async function publishSampleReports(db: Database, t: number): Promise<void> {
  const resorts = await db
    .selectFrom('resorts')
    .select(['id', 'timeZone', 'baseAltM', 'summitAltM', 'avalancheRegionIds'])
    .where('bounds', 'is not', null)
    .execute();
  for (const resort of resorts) {
    await publishWeather(db, resort, t);
    await publishSnow(db, resort, t);
    await publishStatuses(db, resort, t);
    await publishCaptures(db, resort, t);
    await publishBulletins(db, resort, t);
  }
}
