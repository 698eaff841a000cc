import type { RankingScope } from '@traccia/domain/trophy';

export const SCOPE_LABELS: Record<RankingScope, string> = {
  world: 'World',
  country: 'Each country',
  resort: 'Each resort',
};
