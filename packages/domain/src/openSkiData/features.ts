import { z } from 'zod';
import { sumBy } from '../collections';
import type { GeoPoint } from '../geo';
import type { Difficulty, Lift, LiftType, Slope } from '../trailMaps';
import { createMappedLine, type Position } from './lines';

/** What identifies a feature across exports. */
interface SourceIdentity {
  /** The export's id, which changes with the geometry, and the ids of the feature's sources. */
  sourceKeys: string[];
}

interface SkiAreaMembership {
  skiAreaIds: string[];
}

export interface SkiArea extends SourceIdentity, GeoPoint {
  id: string;
  name: string;
  otherNames: string[];
  /** ISO 3166-1 alpha-2 codes; an area can span a border. */
  countries: string[];
  valley: string;
}

export type MappedLift = Lift & SourceIdentity & SkiAreaMembership;
export type MappedSlope = Slope & SourceIdentity & SkiAreaMembership & { ref: string | null };

/** Every other lift type is a surface lift. */
const AERIAL_AND_RAIL_LIFT_TYPES = new Map<string, LiftType>([
  ['chair_lift', 'chair'],
  ['gondola', 'gondola'],
  ['mixed_lift', 'gondola'],
  ['cable_car', 'cable'],
  ['funicular', 'cable'],
  ['railway', 'cable'],
]);

const DIFFICULTIES = new Map<string, Difficulty>([
  ['novice', 'green'],
  ['easy', 'blue'],
  ['intermediate', 'red'],
  ['advanced', 'black'],
  ['expert', 'black'],
]);

const OFF_PISTE_DIFFICULTIES = ['freeride', 'extreme'];

const idSchema = z.union([z.string(), z.number()]).transform(String);
/** Normalised, since the ways of a slope are joined by comparing their names. */
const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.normalize().replace(/\s+/g, ' ').trim() || null);

const positionSchema = z.tuple(
  [z.number().min(-180).max(180), z.number().min(-90).max(90)],
  z.number(),
);
const lineSchema = z.array(positionSchema).min(2);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema).min(1) }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(lineSchema).min(1)).min(1),
  }),
]);
type Geometry = z.infer<typeof geometrySchema>;

const commonPropertiesSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
  status: z.string().nullish(),
  sources: z.array(z.object({ type: z.string(), id: idSchema })).default([]),
});
type CommonProperties = z.infer<typeof commonPropertiesSchema>;

const skiAreaIdsSchema = z
  .array(z.object({ properties: z.object({ id: idSchema }) }))
  .default([])
  .transform((skiAreas) => skiAreas.map(({ properties }) => properties.id).sort());

const placeSchema = z.object({
  iso3166_1Alpha2: z.string(),
  localized: z.object({
    en: z.object({ region: optionalTextSchema, locality: optionalTextSchema }),
  }),
});

const skiAreaFeatureSchema = z.object({
  geometry: geometrySchema,
  properties: commonPropertiesSchema.extend({
    activities: z.array(z.string()),
    places: z.array(placeSchema).default([]),
  }),
});

const liftFeatureSchema = z.object({
  geometry: geometrySchema,
  properties: commonPropertiesSchema.extend({ liftType: z.string(), skiAreas: skiAreaIdsSchema }),
});

const runFeatureSchema = z.object({
  geometry: geometrySchema,
  properties: commonPropertiesSchema.extend({
    ref: optionalTextSchema,
    uses: z.array(z.string()),
    difficulty: optionalTextSchema,
    skiAreas: skiAreaIdsSchema,
  }),
});

const membershipSchema = z.object({ properties: z.object({ skiAreas: skiAreaIdsSchema }) });

/** The ski areas of a lift or run feature, without parsing its geometry. */
export function getSkiAreaIds(feature: unknown): string[] {
  return membershipSchema.parse(feature).properties.skiAreas;
}

function isOperating({ status }: CommonProperties): boolean {
  return (status ?? 'operating') === 'operating';
}

function getSourceKeys({ id, sources }: CommonProperties): string[] {
  return [id, ...sources.map((source) => `${source.type}:${source.id}`)];
}

function getPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

function getCenter(positions: Position[]): GeoPoint {
  return {
    lat: sumBy(positions, ([, lat]) => lat) / positions.length,
    lon: sumBy(positions, ([lon]) => lon) / positions.length,
  };
}

/**
 * Maps a feature of `ski_areas.geojson`. Returns `null` unless it is a named, located, operating
 * downhill area, and throws a `ZodError` for a malformed feature.
 */
export function parseSkiAreaFeature(feature: unknown): SkiArea | null {
  const { geometry, properties } = skiAreaFeatureSchema.parse(feature);
  const [name, ...otherNames] = properties.name?.split(/\s*[,;]\s*/).filter(Boolean) ?? [];
  const addressNames = properties.places[0]?.localized.en;
  if (!name || !addressNames) return null;
  if (!isOperating(properties) || !properties.activities.includes('downhill')) return null;
  return {
    id: properties.id,
    sourceKeys: getSourceKeys(properties),
    name,
    otherNames,
    countries: properties.places.map(({ iso3166_1Alpha2 }) => iso3166_1Alpha2),
    valley: addressNames.locality ?? addressNames.region ?? '',
    ...getCenter(getPositions(geometry)),
  };
}

/**
 * Maps a feature of `lifts.geojson`. Returns `null` unless it is an operating lift drawn as a
 * line, and throws a `ZodError` for a malformed feature.
 */
export function parseLiftFeature(feature: unknown): MappedLift | null {
  const { geometry, properties } = liftFeatureSchema.parse(feature);
  const isLine = geometry.type === 'LineString' || geometry.type === 'MultiLineString';
  if (!isLine || !isOperating(properties)) return null;
  const line = createMappedLine(getPositions(geometry), 'up');
  return {
    id: properties.id,
    sourceKeys: getSourceKeys(properties),
    skiAreaIds: properties.skiAreas,
    name: properties.name,
    type: AERIAL_AND_RAIL_LIFT_TYPES.get(properties.liftType) ?? 'drag',
    lengthM: line.lengthM,
    bottomAltM: line.firstAltM,
    topAltM: line.lastAltM,
    bottomGeo: line.geometry[0]!,
    topGeo: line.geometry.at(-1)!,
    geometry: line.geometry,
    open: null,
  };
}

/**
 * Maps a feature of `runs.geojson` to one way of a slope. Returns `null` for an off-piste or
 * non-downhill route and for a slope's outline, and throws a `ZodError` for a malformed feature.
 */
export function parseRunFeature(feature: unknown): MappedSlope | null {
  const { geometry, properties } = runFeatureSchema.parse(feature);
  const difficulty = properties.difficulty ?? 'unrated';
  const isPiste =
    properties.uses.includes('downhill') && !OFF_PISTE_DIFFICULTIES.includes(difficulty);
  if (geometry.type !== 'LineString' || !isPiste || !isOperating(properties)) return null;
  const line = createMappedLine(geometry.coordinates, 'down');
  return {
    id: properties.id,
    sourceKeys: getSourceKeys(properties),
    skiAreaIds: properties.skiAreas,
    name: properties.name,
    ref: properties.ref,
    difficulty: DIFFICULTIES.get(difficulty) ?? null,
    lengthM: line.lengthM,
    topAltM: line.firstAltM,
    bottomAltM: line.lastAltM,
    geometry: line.geometry,
    open: null,
  };
}
