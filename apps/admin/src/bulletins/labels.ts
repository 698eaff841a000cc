import type { AvalancheProblemType, DangerLevel, DangerRating } from '@traccia/domain/conditions';

export const DANGER_LABELS: Record<DangerLevel, string> = {
  1: '1 Low',
  2: '2 Moderate',
  3: '3 Considerable',
  4: '4 High',
  5: '5 Very high',
};

export const PERIOD_LABELS: Record<DangerRating['period'], string> = {
  allDay: 'All day',
  earlier: 'Earlier',
  later: 'Later',
};

export const PROBLEM_LABELS: Record<AvalancheProblemType, string> = {
  newSnow: 'New snow',
  windSlab: 'Wind slab',
  persistentWeakLayers: 'Persistent weak layers',
  wetSnow: 'Wet snow',
  glidingSnow: 'Gliding snow',
  cornices: 'Cornices',
  noDistinctProblem: 'No distinct problem',
  favorableSituation: 'Favourable situation',
};
