import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setUpTestApi } from '@traccia/dev/testing/api';
import { createTestResort } from '@traccia/dev/testing/api/resorts';
import {
  createDescent,
  createLiftFeature,
  createRunFeature,
  createSkiAreaFeature,
  createSkiAreaReferences,
} from '@traccia/dev/testing/openSkiDataFeatures';
import { findResorts } from '../resorts/repository';
import { getTrailMap } from '../resorts/trailMapRepository';
import { importOpenSkiData } from './importOpenSkiData';

const api = setUpTestApi();
let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'traccia-import-'));
  await writeFeatures('ski_areas', createSkiAreaFeature());
  await writeFeatures('lifts', createLiftFeature());
  await writeFeatures('runs', createRunFeature());
});

afterEach(() => rm(directory, { recursive: true }));

function writeExportFile(name: string, text: string) {
  return writeFile(path.join(directory, `${name}.geojson`), text);
}

function writeFeatures(name: string, ...features: object[]) {
  return writeExportFile(name, JSON.stringify({ type: 'FeatureCollection', features }));
}

function createOsmSources(...wayIds: number[]) {
  return wayIds.map((wayId) => ({ type: 'openstreetmap', id: `way/${wayId}` }));
}

describe('a first import', () => {
  it('derives the time zone and altitudes of a resort', async () => {
    await importOpenSkiData(api, directory);

    expect(await findResorts(api.db)).toMatchObject([
      { id: 'monte-prova', timeZone: 'Europe/Rome', baseAltM: 1750, summitAltM: 2000 },
    ]);
  });

  it("names a resort by its name when the export's id is a hash", async () => {
    const id = 'dc24f332f3117625dc09479b5d10cbb31a592be4';
    await writeFeatures('ski_areas', createSkiAreaFeature({ id, name: "Sauze d'Oulx" }));
    await writeFeatures('lifts', createLiftFeature({ skiAreas: createSkiAreaReferences(id) }));

    expect(await importOpenSkiData(api, directory)).toMatchObject([{ id: 'sauze-doulx' }]);
  });

  it('adds the trail map to a nearby resort that has the same id', async () => {
    await createTestResort(api, { name: 'Typed by hand' });

    await importOpenSkiData(api, directory);

    expect(await findResorts(api.db)).toMatchObject([
      { name: 'Typed by hand', liftCounts: { unknown: 1 } },
    ]);
  });

  it('leaves a distant resort with the same id alone', async () => {
    await createTestResort(api, { lat: 42, lon: 14 });

    await importOpenSkiData(api, directory);

    expect((await getTrailMap(api.db, 'monte-prova')).lifts).toEqual([]);
  });

  it('reads a file with a byte order mark', async () => {
    await writeExportFile('runs', `\uFEFF${JSON.stringify({ features: [createRunFeature()] })}`);

    expect(await importOpenSkiData(api, directory)).toMatchObject([{ slopeCount: 1 }]);
  });
});

describe('with two areas that share a lift', () => {
  beforeEach(async () => {
    const places = [{ iso3166_1Alpha2: 'AT', localized: { en: { region: 'Tyrol' } } }];
    const skiAreas = createSkiAreaReferences('monte-prova', 'testalm');
    const testalm = createSkiAreaFeature({ id: 'testalm', name: 'Testalm', places });
    await writeFeatures('ski_areas', createSkiAreaFeature(), testalm);
    await writeFeatures('lifts', createLiftFeature({ skiAreas }));
  });

  it.each([
    [{ country: 'AT' }, ['testalm']],
    [{ areas: ['probeberg'] }, ['monte-prova']],
    [{}, ['monte-prova', 'testalm']],
  ])('selection %j imports %j', async (selection, expectedIds) => {
    const resorts = await importOpenSkiData(api, directory, selection);

    expect(resorts.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('stores the lift once when the areas are imported separately', async () => {
    await importOpenSkiData(api, directory, { country: 'AT' });
    await importOpenSkiData(api, directory, { country: 'IT' });

    expect(await api.db.selectFrom('lifts').select('id').execute()).toEqual([{ id: 'lift-1' }]);
  });

  it('rejects an unknown area', async () => {
    await expect(importOpenSkiData(api, directory, { areas: ['Aspen'] })).rejects.toThrow('Aspen');
  });
});

describe('a second import', () => {
  it("keeps a slope's id when the export's id changed with its geometry", async () => {
    const sources = createOsmSources(7);
    await writeFeatures('runs', createRunFeature({ id: 'old', sources }));
    await importOpenSkiData(api, directory);
    await writeFeatures('runs', createRunFeature({ id: 'new', sources }, createDescent(0, 20)));

    await importOpenSkiData(api, directory);

    const { slopes } = await getTrailMap(api.db, 'monte-prova');
    expect(slopes).toMatchObject([{ id: 'old', bottomAltM: 1500 }]);
  });

  it("gives a split slope's id to its larger part", async () => {
    await writeFeatures('runs', createRunFeature({ sources: createOsmSources(1, 2, 3) }));
    await importOpenSkiData(api, directory);
    await writeFeatures(
      'runs',
      createRunFeature({ id: 'a', name: 'Alta', sources: createOsmSources(1) }),
      createRunFeature({ id: 'b', name: 'Bassa', sources: createOsmSources(2, 3) }),
    );

    await importOpenSkiData(api, directory);

    const { slopes } = await getTrailMap(api.db, 'monte-prova');
    expect(slopes.map(({ id, name }) => `${id} ${name}`)).toEqual(['a Alta', 'run-1 Bassa']);
  });

  it("keeps a lift's status", async () => {
    await importOpenSkiData(api, directory);
    await api.db.updateTable('lifts').set({ open: false }).execute();

    await importOpenSkiData(api, directory);

    expect((await getTrailMap(api.db, 'monte-prova')).lifts).toMatchObject([{ open: false }]);
  });

  it("keeps an operator's edits", async () => {
    await importOpenSkiData(api, directory);
    await api.db.updateTable('resorts').set({ valley: 'Val di Sole' }).execute();
    await api.db.updateTable('slopes').set({ difficulty: 'black', isEdited: true }).execute();

    await importOpenSkiData(api, directory);

    expect(await findResorts(api.db)).toMatchObject([
      { valley: 'Val di Sole', thumbnail: [{ difficulty: 'black' }] },
    ]);
  });

  it('takes a removed slope off the map and keeps its row for past runs', async () => {
    await importOpenSkiData(api, directory);
    await writeFeatures('runs', createRunFeature({ id: 'run-2', name: 'Abeti' }));

    await importOpenSkiData(api, directory);

    expect((await getTrailMap(api.db, 'monte-prova')).slopes).toMatchObject([{ id: 'run-2' }]);
    expect(await api.db.selectFrom('slopes').select('id').execute()).toContainEqual({
      id: 'run-1',
    });
  });
});

describe('a failed import', () => {
  it.each([
    ['truncated', '{"features": [{"type": "Fea', /Cannot read .*runs\.geojson/],
    ['not a FeatureCollection', '{"runs": []}', /runs\.geojson has no GeoJSON features/],
    [
      'malformed',
      JSON.stringify({ features: [createRunFeature(), createRunFeature({}, [[11, 460]])] }),
      /runs\.geojson: feature 2 is invalid \(geometry\.coordinates/,
    ],
  ])('names the file when it is %s', async (_problem, text, expectedMessage) => {
    await writeExportFile('runs', text);

    await expect(importOpenSkiData(api, directory)).rejects.toThrow(expectedMessage);
  });

  it('changes nothing when PostgreSQL rejects the last feature', async () => {
    await writeFeatures('runs', createRunFeature({ name: 'Lari\u0000ci' }));

    await expect(importOpenSkiData(api, directory)).rejects.toThrow();

    expect(await findResorts(api.db)).toEqual([]);
  });
});
