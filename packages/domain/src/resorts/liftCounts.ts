import type { Lift } from '../trailMaps';
import type { LiftCounts } from './schemas';

export function countLifts(lifts: readonly Pick<Lift, 'open'>[]): LiftCounts {
  return {
    open: lifts.filter((lift) => lift.open === true).length,
    closed: lifts.filter((lift) => lift.open === false).length,
    unknown: lifts.filter((lift) => lift.open === null).length,
  };
}
