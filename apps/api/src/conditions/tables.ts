import type { Bulletin, SnowReport, Weather, WeatherPoint } from '@traccia/domain/conditions';
import type { Generated, JSONColumnType } from 'kysely';

export interface ConditionTables {
  weatherReports: {
    resortId: string;
    point: WeatherPoint;
    current: JSONColumnType<Weather['current']>;
    hourly: JSONColumnType<Weather['hourly']>;
    daily: JSONColumnType<Weather['daily']>;
    fetchedAt: Date;
  };
  snowReports: {
    resortId: string;
    baseCm: number;
    summitCm: number;
    fresh24hCm: number;
    forecast: JSONColumnType<SnowReport['forecast']>;
    reportedAt: Date;
  };
  cameras: {
    id: Generated<string>;
    resortId: string;
    name: string;
    altitudeM: number | null;
    imageUrl: string;
    capturedAt: Date | null;
  };
  bulletins: {
    id: Generated<string>;
    /** The publisher's id; `null` for a bulletin that an operator wrote. */
    externalId: string | null;
    regionIds: string[];
    headline: string;
    text: string;
    ratings: JSONColumnType<Bulletin['ratings']>;
    problems: JSONColumnType<Bulletin['problems']>;
    sourceName: string;
    sourceUrl: string | null;
    issuedAt: Date;
    validFrom: Date;
    validUntil: Date;
  };
}
