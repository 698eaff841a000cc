import { createReadStream } from 'node:fs';
import path from 'node:path';
import { Duplex, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { TextDecoderStream } from 'node:stream/web';
import {
  getSkiAreaIds,
  joinWays,
  parseLiftFeature,
  parseRunFeature,
  parseSkiAreaFeature,
  type MappedLift,
  type MappedSlope,
  type SkiArea,
} from '@traccia/domain/openSkiData';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { ZodError } from 'zod';

/** With neither member, every ski area is selected. With both, an area needs to match either. */
export interface SkiAreaSelection {
  /** OpenSkiData ids or names. */
  areas?: string[];
  /** ISO 3166-1 alpha-2 */
  country?: string;
}

export interface OpenSkiDataExport {
  skiAreas: SkiArea[];
  lifts: MappedLift[];
  slopes: MappedSlope[];
}

function describeError(error: unknown, featureNumber: number): string {
  if (!(error instanceof ZodError)) return (error as Error).message;
  const problems = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  return `feature ${featureNumber} is invalid (${problems.slice(0, 3).join('; ')})`;
}

/** Streams a FeatureCollection, so that only the features that `parse` returns stay in memory. */
async function readFeatures<T extends { id: string }>(
  filePath: string,
  parse: (feature: unknown) => T | null,
): Promise<T[]> {
  const featuresById = new Map<string, T>();
  let featureCount = 0;
  try {
    await pipeline(
      createReadStream(filePath),
      Duplex.fromWeb(new TextDecoderStream()),
      pick.withParserAsStream({ filter: 'features', streamValues: false }),
      streamArray.asStream(),
      new Writable({
        objectMode: true,
        write({ value }: { value: unknown }, _encoding, callback) {
          featureCount += 1;
          try {
            const feature = parse(value);
            if (feature) featuresById.set(feature.id, feature);
            callback();
          } catch (error) {
            callback(error as Error);
          }
        },
      }),
    );
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${describeError(cause, featureCount)}`, { cause });
  }
  if (featureCount === 0) throw new Error(`${filePath} has no GeoJSON features`);
  return [...featuresById.values()];
}

function hasIdOrName({ id, name, otherNames }: SkiArea, idOrName: string): boolean {
  return [id, name, ...otherNames].some((text) => text.toLowerCase() === idOrName.toLowerCase());
}

function selectSkiAreas(skiAreas: SkiArea[], { areas = [], country }: SkiAreaSelection): SkiArea[] {
  const unknownArea = areas.find((area) => !skiAreas.some((skiArea) => hasIdOrName(skiArea, area)));
  if (unknownArea !== undefined) {
    throw new Error(`No operating downhill ski area has the id or name "${unknownArea}"`);
  }
  if (country && !skiAreas.some(({ countries }) => countries.includes(country))) {
    throw new Error(`No operating downhill ski area has the country code "${country}"`);
  }
  if (areas.length === 0 && !country) return skiAreas;
  return skiAreas.filter(
    (skiArea) =>
      areas.some((area) => hasIdOrName(skiArea, area)) ||
      (country !== undefined && skiArea.countries.includes(country)),
  );
}

/** Reads the selected ski areas, with their lifts and slopes, from an OpenSkiData directory. */
export async function readExport(
  directory: string,
  selection: SkiAreaSelection,
): Promise<OpenSkiDataExport> {
  const skiAreas = selectSkiAreas(
    await readFeatures(path.join(directory, 'ski_areas.geojson'), parseSkiAreaFeature),
    selection,
  );
  const selectedIds = new Set(skiAreas.map(({ id }) => id));
  const isSelected = (feature: unknown): boolean =>
    getSkiAreaIds(feature).some((id) => selectedIds.has(id));

  const lifts = await readFeatures(path.join(directory, 'lifts.geojson'), (feature) =>
    isSelected(feature) ? parseLiftFeature(feature) : null,
  );
  const ways = await readFeatures(path.join(directory, 'runs.geojson'), (feature) =>
    isSelected(feature) ? parseRunFeature(feature) : null,
  );
  return { skiAreas, lifts, slopes: joinWays(ways) };
}
