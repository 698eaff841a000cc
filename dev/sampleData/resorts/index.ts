import type { TrailMap } from '@traccia/domain/trailMaps';
import { drawTrailMap } from './drawTrailMap';
import { ALTA_BADIA } from './layouts/altaBadia';
import { BORMIO } from './layouts/bormio';
import { COURMAYEUR } from './layouts/courmayeur';
import { KRONPLATZ } from './layouts/kronplatz';
import { LIVIGNO } from './layouts/livigno';
import { VAL_GARDENA } from './layouts/valGardena';
import { ZONCOLAN } from './layouts/zoncolan';
import type { ResortLayout } from './types';

/** Real places with trail maps of our own drawing. */
export const SAMPLE_RESORTS: readonly ResortLayout[] = [
  ALTA_BADIA,
  BORMIO,
  COURMAYEUR,
  KRONPLATZ,
  LIVIGNO,
  VAL_GARDENA,
  ZONCOLAN,
];

export function getSampleLayout(resortId: string): ResortLayout {
  const layout = SAMPLE_RESORTS.find(({ id }) => id === resortId);
  if (!layout) throw new Error(`No sample resort has the id "${resortId}"`);
  return layout;
}

/** Every lift and slope is open. Ids read `kronplatz-lift-korer` and `kronplatz-slope-sonne`. */
export function getSampleTrailMap(resortId: string): TrailMap {
  return drawTrailMap(getSampleLayout(resortId));
}
