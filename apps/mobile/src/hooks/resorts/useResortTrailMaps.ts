import type { TrailMap } from '@traccia/domain/trailMaps';
import { useMemo } from 'react';
import { getTrailMapResource } from '../../services/resorts/resources';
import { usePublicResource } from '../usePublicResource';

/** The resort's trail map as the list that a map layer takes. Empty until it has loaded. */
export function useResortTrailMaps(resortId: string): TrailMap[] {
  const trailMap = usePublicResource(getTrailMapResource(resortId)).copy?.value;
  return useMemo(() => (trailMap ? [trailMap] : []), [trailMap]);
}
