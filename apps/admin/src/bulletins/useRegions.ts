import { groupByEach } from '@traccia/domain/collections';
import type { ResortInput } from '@traccia/domain/operators';
import { useGetList } from 'react-admin';

const ALL_RESORTS = {
  pagination: { page: 1, perPage: Number.MAX_SAFE_INTEGER },
  sort: { field: 'name', order: 'ASC' },
} as const;

/** The names of the resorts in each avalanche region that has any. */
export function useRegions(): Map<string, string[]> {
  const { data: resorts = [] } = useGetList<ResortInput>('resorts', ALL_RESORTS);
  const regions = groupByEach(resorts, ({ avalancheRegionIds }) => avalancheRegionIds);
  return new Map([...regions].map(([id, members]) => [id, members.map(({ name }) => name)]));
}
