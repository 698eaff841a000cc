import type { ResortInput } from '@traccia/domain/operators';
import { useGetList } from 'react-admin';

const ALL_RESORTS = {
  pagination: { page: 1, perPage: Number.MAX_SAFE_INTEGER },
  sort: { field: 'name', order: 'ASC' },
} as const;

/** The names of the resorts in each avalanche region that has any. */
export function useRegions(): Map<string, string[]> {
  const { data: resorts = [] } = useGetList<ResortInput>('resorts', ALL_RESORTS);
  const regions = new Map<string, string[]>();
  for (const { name, avalancheRegionIds } of resorts) {
    for (const id of avalancheRegionIds) regions.set(id, [...(regions.get(id) ?? []), name]);
  }
  return regions;
}
