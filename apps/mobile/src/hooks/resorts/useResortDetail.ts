import type { Resort } from '@traccia/domain/resorts';
import { resortListResource } from '../../services/resorts/resources';
import { useFormatters } from '../useFormatters';
import { usePublicResource } from '../usePublicResource';
import type { ResourceState } from '../useResourceState';

interface ResortDetail {
  resorts: ResourceState<Resort[]>;
  resort: Resort | undefined;
  /** The valley and the altitude range. */
  subtitle: string | undefined;
}

/** The resort comes from the list, so that it opens offline once the list is cached. */
export function useResortDetail(resortId: string): ResortDetail {
  const { formatHeight } = useFormatters();
  const resorts = usePublicResource(resortListResource);
  const resort = resorts.copy?.value.find(({ id }) => id === resortId);
  if (!resort) return { resorts, resort, subtitle: undefined };

  const { valley, baseAltM, summitAltM } = resort;
  const altitudes =
    baseAltM !== null &&
    summitAltM !== null &&
    `${formatHeight(baseAltM).value}–${formatHeight(summitAltM).text}`;
  return { resorts, resort, subtitle: [valley, altitudes].filter(Boolean).join(' · ') };
}
