import type { Difficulty, LiftType } from '@traccia/domain/trailMaps';

export const LIFT_TYPE_LABELS: Record<LiftType, string> = {
  chair: 'Chairlift',
  gondola: 'Gondola',
  cable: 'Cable car',
  drag: 'Surface lift',
};

export const DIFFICULTY_LABELS: Record<Difficulty | 'unrated', string> = {
  green: 'Green',
  blue: 'Blue',
  red: 'Red',
  black: 'Black',
  unrated: 'Unrated',
};
