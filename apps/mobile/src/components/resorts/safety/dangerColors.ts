import type { DangerLevel } from '@traccia/domain/conditions';

/** The colours of the European avalanche danger scale, each with a legible text colour. */
export const DANGER_COLORS: Record<DangerLevel, { fill: string; text: string }> = {
  1: { fill: '#CCFF66', text: '#0F1720' },
  2: { fill: '#FFFF00', text: '#0F1720' },
  3: { fill: '#FF9900', text: '#0F1720' },
  4: { fill: '#FF0000', text: '#000000' },
  5: { fill: '#8B0000', text: '#FFFFFF' },
};
