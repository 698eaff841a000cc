import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import type { TrailThumbnail } from '@traccia/domain/resorts';
import type { Difficulty, LiftType } from '@traccia/domain/trailMaps';
import type { Generated, JSONColumnType } from 'kysely';

/** A feature that leaves every trail map keeps its row, since runs and challenges refer to it. */
interface TrailFeatureTable {
  id: string;
  name: string | null;
  lengthM: number;
  bottomAltM: number | null;
  topAltM: number | null;
  geometry: JSONColumnType<GeoPoint[]>;
  open: boolean | null;
  statusReportedAt: Date | null;
  /** Identify the feature in a later import. */
  sourceKeys: Generated<string[]>;
  /** An import keeps the name, type and difficulty of a feature that an operator edited. */
  isEdited: Generated<boolean>;
}

interface ResortFeatureTable {
  resortId: string;
  featureId: string;
}

export interface ResortTables {
  resorts: {
    id: string;
    name: string;
    otherNames: Generated<string[]>;
    country: string;
    valley: string;
    lat: number;
    lon: number;
    baseAltM: number | null;
    summitAltM: number | null;
    timeZone: string;
    avalancheRegionIds: Generated<string[]>;
    attribution: string | null;
    sourceKeys: Generated<string[]>;
    /** `bounds` and `thumbnail` are derived from the trail map. */
    bounds: JSONColumnType<GeoBounds | null, string | null, string | null>;
    thumbnail: JSONColumnType<TrailThumbnail, string | undefined>;
    /** A random number that `touchResorts` replaces. Cached responses are keyed by it. */
    revision: Generated<number>;
    updatedAt: Date;
  };
  lifts: TrailFeatureTable & { type: LiftType };
  slopes: TrailFeatureTable & { difficulty: Difficulty | null };
  resortLifts: ResortFeatureTable;
  resortSlopes: ResortFeatureTable;
}

export type FeatureTableName = 'lifts' | 'slopes';

export const RESORT_FEATURE_TABLES = { lifts: 'resortLifts', slopes: 'resortSlopes' } as const;
