import { randomUUID } from 'node:crypto';
import { savePhoto } from '@traccia/api/src/photos/service';
import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import { saveSession } from '@traccia/api/src/sessions/service';
import { addDays, getLocalDate, MINUTE_MS } from '@traccia/domain/time';
import { drawCameraStill } from '../api/drawCameraStill';
import { createSessionUpload } from '../sampleData/createSessionUpload';
import { generateSkiDay } from '../sampleData/generateSkiDay';
import type { SeedContext } from './SeedContext';
import { DEMO_USERNAME } from './testLogins';

const TIME_ZONE = 'Europe/Rome';
const POINT_INTERVAL_S = 3;
/** Marks the seeded photos, whose files are written again on each start. */
const PHOTO_ID_PREFIX = '5eed5eed';
const VIEW_COUNT = 4;

type DemoDay = [
  ageDays: number,
  resortId: string,
  runCount: number,
  maxSpeedKmh: number,
  photoCount: number,
];

/** Oldest first: last season, then the current one. */
const DEMO_DAYS: DemoDay[] = [
  [399, 'livigno', 7, 48, 0],
  [386, 'zoncolan', 9, 52, 1],
  [380, 'val-gardena', 10, 55, 0],
  [379, 'val-gardena', 11, 57, 2],
  [372, 'alta-badia', 9, 54, 0],
  [371, 'alta-badia', 12, 58, 0],
  [366, 'kronplatz', 8, 61, 0],
  [351, 'bormio', 9, 63, 0],
  [344, 'zoncolan', 12, 56, 0],
  [330, 'courmayeur', 10, 59, 1],
  [329, 'courmayeur', 11, 60, 0],
  [316, 'kronplatz', 10, 64, 0],
  [302, 'livigno', 12, 57, 0],
  [36, 'livigno', 8, 51, 0],
  [29, 'bormio', 8, 58, 0],
  [22, 'livigno', 12, 60, 1],
  [20, 'zoncolan', 10, 62, 2],
  [15, 'val-gardena', 13, 66, 0],
  [14, 'val-gardena', 11, 59, 0],
  [9, 'alta-badia', 11, 57, 0],
  [8, 'alta-badia', 14, 68, 2],
  [2, 'kronplatz', 12, 64, 3],
];

const views: Promise<Buffer>[] = [];

function getPhotoImage(photoId: string): Promise<Buffer> {
  const viewIndex = Number(photoId.slice(-1)) % VIEW_COUNT;
  return (views[viewIndex] ??= drawCameraStill(`journal-photo-${viewIndex}`));
}

function createPhotoId(ageDays: number, photoIndex: number): string {
  return `${PHOTO_ID_PREFIX}-0000-4000-8000-${String(ageDays * 11 + photoIndex).padStart(12, '0')}`;
}

async function uploadDemoDay(
  context: SeedContext,
  userId: string,
  demoDay: DemoDay,
): Promise<void> {
  const [ageDays, resortId, runCount, maxSpeedKmh, photoCount] = demoDay;
  const localDate = addDays(getLocalDate(context.clock.getTime(), TIME_ZONE), -ageDays);
  const day = generateSkiDay({
    trailMap: await getTrailMap(context.db, resortId),
    startT: Date.parse(`${localDate}T08:00:00Z`) + (ageDays % 50) * MINUTE_MS,
    seed: ageDays,
    runCount,
    maxSpeedKmh,
    intervalS: POINT_INTERVAL_S,
  });
  const { id: sessionId } = await saveSession(
    context,
    context.log,
    userId,
    randomUUID(),
    createSessionUpload(day),
  );
  const { points } = day;
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex++) {
    const { t, lat, lon } = points[Math.floor((points.length * (photoIndex + 0.7)) / photoCount)]!;
    const photoId = createPhotoId(ageDays, photoIndex);
    const fields = { sessionId, lat, lon, takenAt: new Date(t).toISOString() };
    await savePhoto(context, userId, photoId, fields, await getPhotoImage(photoId));
  }
}

/** An API that keeps media in memory starts without the files of the seeded photos. */
async function restoreDemoPhotoFiles({ db, mediaStorage }: SeedContext): Promise<void> {
  const photos = await db.selectFrom('photos').select(['id', 'remoteKey']).execute();
  for (const { id, remoteKey } of photos.filter(({ id }) => id.startsWith(PHOTO_ID_PREFIX))) {
    await mediaStorage.write(remoteKey, await getPhotoImage(id));
  }
}

/** Gives the demo login two seasons of days, unless it has ever had a session. */
export async function seedJournal(context: SeedContext): Promise<void> {
  const { db } = context;
  const user = await db
    .selectFrom('users')
    .select(['id', 'journalVersion'])
    .where('username', '=', DEMO_USERNAME)
    .executeTakeFirst();
  if (user?.journalVersion === 0) {
    const resorts = await db.selectFrom('resorts').select('id').execute();
    const resortIds = new Set(resorts.map(({ id }) => id));
    for (const demoDay of DEMO_DAYS.filter(([, resortId]) => resortIds.has(resortId))) {
      await uploadDemoDay(context, user.id, demoDay);
    }
  }
  await restoreDemoPhotoFiles(context);
}
