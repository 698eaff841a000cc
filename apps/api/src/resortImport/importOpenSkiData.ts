import findTimeZone from '@photostructure/tz-lookup';
import { groupByEach } from '@traccia/domain/collections';
import { calculateDistanceM } from '@traccia/domain/geo';
import type { SkiArea } from '@traccia/domain/openSkiData';
import { resortIdSchema, splitSearchWords } from '@traccia/domain/resorts';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import {
  lockTrailFeatures,
  replaceTrailMap,
  type TrailFeatures,
} from '../resorts/featureRepository';
import type { FeatureTableName } from '../resorts/tables';
import { assignStableIds } from './assignStableIds';
import { readExport, type SkiAreaSelection } from './readExport';

const ATTRIBUTION = '© OpenStreetMap contributors';
const CONTENT_HASH_PATTERN = /^[0-9a-f]{40}$/;
/** An area fills in a resort that an operator created with its id, if that is this close. */
const MAX_ADOPTION_DISTANCE_M = 20_000;

export interface ImportedResort {
  id: string;
  name: string;
  liftCount: number;
  slopeCount: number;
}

type IdentifiedSkiArea = SkiArea & { skiAreaId: string };

function proposeResortId({ id, name }: SkiArea): string {
  const isReadable = !CONTENT_HASH_PATTERN.test(id) && resortIdSchema.safeParse(id).success;
  if (isReadable) return id;
  return resortIdSchema.safeParse(splitSearchWords(name).join('-')).data ?? id;
}

async function identifySkiAreas(db: Database, skiAreas: SkiArea[]): Promise<IdentifiedSkiArea[]> {
  const proposals = skiAreas.map((area) => ({
    ...area,
    id: proposeResortId(area),
    skiAreaId: area.id,
  }));
  const resorts = await db
    .selectFrom('resorts')
    .select(['id', 'lat', 'lon', 'sourceKeys'])
    .execute();
  const stored = resorts.map((resort) => {
    if (resort.sourceKeys.length > 0) return resort;
    const sameArea = proposals.find(
      (area) => area.id === resort.id && calculateDistanceM(area, resort) < MAX_ADOPTION_DISTANCE_M,
    );
    return { ...resort, sourceKeys: sameArea?.sourceKeys ?? [] };
  });
  return assignStableIds(proposals, stored);
}

async function identifyFeatures<T extends { id: string; sourceKeys: string[] }>(
  db: Database,
  table: FeatureTableName,
  features: T[],
): Promise<T[]> {
  const stored = await db.selectFrom(table).select(['id', 'sourceKeys']).orderBy('id').execute();
  return assignStableIds(features, stored);
}

/** A stored resort keeps every value that an operator can edit. */
async function saveResort(
  db: Database,
  { id, name, otherNames, countries, valley, lat, lon, sourceKeys }: SkiArea,
  { lifts, slopes }: TrailFeatures,
  updatedAt: Date,
): Promise<void> {
  const altitudesM = [...lifts, ...slopes]
    .flatMap(({ bottomAltM, topAltM }) => [bottomAltM, topAltM])
    .filter((altM) => altM !== null)
    .sort((a, b) => a - b);
  const importedValues = { sourceKeys, attribution: ATTRIBUTION, updatedAt };
  await db
    .insertInto('resorts')
    .values({
      id,
      name,
      otherNames,
      country: countries[0]!,
      valley,
      lat,
      lon,
      baseAltM: altitudesM[0] ?? null,
      summitAltM: altitudesM.at(-1) ?? null,
      timeZone: findTimeZone(lat, lon),
      ...importedValues,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(importedValues))
    .execute();
}

/**
 * Imports the selected ski areas of an OpenSkiData directory in one transaction. An area without
 * lifts and slopes is left out.
 */
export async function importOpenSkiData(
  { db, clock }: Pick<AppDependencies, 'db' | 'clock'>,
  directory: string,
  selection: SkiAreaSelection = {},
): Promise<ImportedResort[]> {
  const source = await readExport(directory, selection);

  return db.transaction().execute(async (transaction) => {
    await lockTrailFeatures(transaction);
    const allLifts = await identifyFeatures(transaction, 'lifts', source.lifts);
    const allSlopes = await identifyFeatures(transaction, 'slopes', source.slopes);
    const liftsBySkiArea = groupByEach(allLifts, ({ skiAreaIds }) => skiAreaIds);
    const slopesBySkiArea = groupByEach(allSlopes, ({ skiAreaIds }) => skiAreaIds);

    const importedResorts: ImportedResort[] = [];
    for (const area of await identifySkiAreas(transaction, source.skiAreas)) {
      const lifts = liftsBySkiArea.get(area.skiAreaId) ?? [];
      const slopes = slopesBySkiArea.get(area.skiAreaId) ?? [];
      if (lifts.length === 0 && slopes.length === 0) continue;

      await saveResort(transaction, area, { lifts, slopes }, new Date(clock.getTime()));
      await replaceTrailMap(transaction, area.id, { lifts, slopes });
      const { id, name } = area;
      importedResorts.push({ id, name, liftCount: lifts.length, slopeCount: slopes.length });
    }
    return importedResorts;
  });
}
