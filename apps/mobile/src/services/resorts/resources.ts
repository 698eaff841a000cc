import {
  bulletinListSchema,
  cameraListSchema,
  isReportStale,
  snowReportSchema,
  weatherSchema,
  type Bulletin,
  type Camera,
  type SnowReport,
  type Weather,
  type WeatherPoint,
} from '@traccia/domain/conditions';
import { resortRentalsSchema, type ResortRentals } from '@traccia/domain/rentals';
import { resortListSchema, type Resort } from '@traccia/domain/resorts';
import { trailMapSchema, type TrailMap } from '@traccia/domain/trailMaps';
import type { PublicResource } from '../api/QueryCache';

function getResortPath(resortId: string, content: string): string {
  return `/resorts/${encodeURIComponent(resortId)}/${content}`;
}

export const resortListResource: PublicResource<Resort[]> = {
  path: '/resorts',
  schema: resortListSchema,
};

export function getTrailMapResource(resortId: string): PublicResource<TrailMap> {
  return { path: getResortPath(resortId, 'trail-map'), schema: trailMapSchema };
}

export function getWeatherResource(
  resortId: string,
  point: WeatherPoint,
): PublicResource<Weather | null> {
  return {
    path: getResortPath(resortId, `weather?point=${point}`),
    schema: weatherSchema.nullable(),
    isStale: ({ value }, t) => value === null || isReportStale('weather', value.fetchedAt, t),
  };
}

export function getSnowResource(resortId: string): PublicResource<SnowReport | null> {
  return { path: getResortPath(resortId, 'snow'), schema: snowReportSchema.nullable() };
}

export function getCamerasResource(resortId: string): PublicResource<Camera[]> {
  return { path: getResortPath(resortId, 'cameras'), schema: cameraListSchema };
}

/** Safety data is refreshed whenever a screen opens. */
export function getBulletinsResource(resortId: string): PublicResource<Bulletin[]> {
  return {
    path: getResortPath(resortId, 'bulletins'),
    schema: bulletinListSchema,
    isStale: () => true,
  };
}

export function getRentalsResource(resortId: string): PublicResource<ResortRentals> {
  return { path: getResortPath(resortId, 'rentals'), schema: resortRentalsSchema };
}
