import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import { getScenario } from '../sampleData/conditions/scenarios';
import { getSampleCameraId, publishSampleReports } from './publishSampleReports';
import type { SeedContext } from './SeedContext';

const CAMERA_COUNT = 4;

/** Puts a camera on top of the highest lifts. Its URL follows the dev API's current address. */
async function seedCameras({ db, apiUrl }: SeedContext, resortId: string): Promise<void> {
  const { lifts } = await getTrailMap(db, resortId);
  const [condition] = getScenario(resortId).hourlyConditions;
  const liftsByTopAltM = new Map(
    lifts.filter(({ name }) => name).map((lift) => [lift.topAltM, lift]),
  );
  const cameras = [...liftsByTopAltM.values()]
    .sort((a, b) => (b.topAltM ?? 0) - (a.topAltM ?? 0))
    .slice(0, CAMERA_COUNT)
    .map(({ name, topAltM }, index) => {
      const id = getSampleCameraId(resortId, index);
      const imageUrl = `${apiUrl}/dev/cameras/${id}.jpg?condition=${condition}`;
      return { id, resortId, name: name!, altitudeM: topAltM, imageUrl };
    });
  if (cameras.length === 0) return;
  await db
    .insertInto('cameras')
    .values(cameras)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ imageUrl: eb.ref('excluded.imageUrl') })),
    )
    .execute();
}

export async function seedConditions(context: SeedContext): Promise<void> {
  const { db, clock } = context;
  for (const { id } of await db.selectFrom('resorts').select('id').execute()) {
    await seedCameras(context, id);
  }
  await publishSampleReports(db, clock.getTime());
}
