import type { Lift, Slope } from '@traccia/domain/trailMaps';

export type FeatureStatus = 'open' | 'closed' | 'unknown';

export function getFeatureStatus({ open }: Lift | Slope): FeatureStatus {
  if (open === null) return 'unknown';
  return open ? 'open' : 'closed';
}
