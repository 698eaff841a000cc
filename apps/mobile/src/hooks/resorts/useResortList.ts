import { searchResorts, type Resort } from '@traccia/domain/resorts';
import { useState } from 'react';
import { resortListResource } from '../../services/resorts/resources';
import { usePublicResource } from '../usePublicResource';
import type { ResourceState } from '../useResourceState';
import { useFavoritePrefetch } from './useFavoritePrefetch';
import { useFavorites } from './useFavorites';

export interface ResortSection {
  key: 'favorites' | 'all';
  data: Resort[];
}

interface ResortList {
  resorts: ResourceState<Resort[]>;
  query: string;
  setQuery(query: string): void;
  /** The resorts that match `query`, without empty sections. */
  sections: ResortSection[];
}

export function useResortList(): ResortList {
  const resorts = usePublicResource(resortListResource);
  const { favoriteIds } = useFavorites();
  const [query, setQuery] = useState('');
  useFavoritePrefetch();

  const matches = searchResorts(resorts.copy?.value ?? [], query);
  const sections: ResortSection[] = [
    { key: 'favorites', data: matches.filter(({ id }) => favoriteIds.includes(id)) },
    { key: 'all', data: matches.filter(({ id }) => !favoriteIds.includes(id)) },
  ];
  return { resorts, query, setQuery, sections: sections.filter(({ data }) => data.length > 0) };
}
