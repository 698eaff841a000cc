import type { Difficulty, LiftType } from '@traccia/domain/trailMaps';

/** Metres east and north of the resort's coordinates, and metres above sea level. */
export type Station = [eastM: number, northM: number, altM: number];

/** A trail map as a graph. Every slope runs from a lift's top station to a lift's bottom one. */
export interface ResortLayout {
  id: string;
  name: string;
  otherNames: string[];
  valley: string;
  lat: number;
  lon: number;
  avalancheRegionIds: string[];
  stations: Record<string, Station>;
  lifts: [name: string, type: LiftType, bottom: string, top: string][];
  /** `bendM` is how far the slope swings to the skier's left, or to the right when negative. */
  slopes: [name: string, difficulty: Difficulty, top: string, bottom: string, bendM: number][];
}
