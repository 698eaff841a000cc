import { sumBy } from '@traccia/domain/collections';
import type { Segment } from '@traccia/domain/tracking';
import { getDurationS } from './sessionRoutes';

export interface TimeSplit {
  skiing: number;
  lifts: number;
  resting: number;
}

/** In seconds. Walking counts as resting, and a drive as nothing. */
export function calculateTimeSplit(segments: readonly Segment[]): TimeSplit {
  const sumDurationS = (...types: Segment['type'][]): number =>
    sumBy(
      segments.filter(({ type }) => types.includes(type)),
      getDurationS,
    );
  return {
    skiing: sumDurationS('run'),
    lifts: sumDurationS('lift'),
    resting: sumDurationS('idle', 'other'),
  };
}
