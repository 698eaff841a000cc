import type { GeoPoint } from '@traccia/domain/geo';
import { splitSearchWords } from '@traccia/domain/resorts';
import type { Difficulty, Lift, Slope, TrailMap } from '@traccia/domain/trailMaps';
import type { ResortLayout, Station } from './types';

type Offset = [eastM: number, northM: number];

const METERS_PER_DEGREE = 111_150;
const POINT_SPACING_M = 25;

/** An easy slope meanders, and a steep one follows the fall line. */
const MEANDER_AMPLITUDE_M: Record<Difficulty, number> = { green: 40, blue: 85, red: 70, black: 55 };
const MEANDER_WAVES = [
  { wavelengthM: 1870, weight: 1.3 },
  { wavelengthM: 830, weight: 0.8 },
  { wavelengthM: 390, weight: 0.28 },
];

function getStation(layout: ResortLayout, key: string): Station {
  const station = layout.stations[key];
  if (!station) throw new Error(`Resort ${layout.id} has no station "${key}"`);
  return station;
}

function toGeoPoint(layout: ResortLayout, [eastM, northM]: Offset | Station): GeoPoint {
  const lonRatio = Math.cos((layout.lat * Math.PI) / 180);
  return {
    lat: Number((layout.lat + northM / METERS_PER_DEGREE).toFixed(6)),
    lon: Number((layout.lon + eastM / (METERS_PER_DEGREE * lonRatio)).toFixed(6)),
  };
}

function measureLengthM(offsets: (Offset | Station)[]): number {
  const stepsM = offsets.slice(1).map(([eastM, northM], index) => {
    const [previousEastM, previousNorthM] = offsets[index]!;
    return Math.hypot(eastM - previousEastM, northM - previousNorthM);
  });
  return Math.round(stepsM.reduce((sum, stepM) => sum + stepM, 0));
}

/** One wide arc between two stations, with meanders that fade out at both ends. */
function drawCurve(top: Station, bottom: Station, bendM: number, amplitudeM: number): Offset[] {
  const [eastM, northM] = [bottom[0] - top[0], bottom[1] - top[1]];
  const chordM = Math.hypot(eastM, northM);
  const stepCount = Math.ceil(chordM / POINT_SPACING_M);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const progress = index / stepCount;
    const arc = Math.sin(Math.PI * progress);
    const meander = MEANDER_WAVES.reduce((sum, { wavelengthM, weight }, waveIndex) => {
      const phase = (chordM + bendM * waveIndex) % (2 * Math.PI);
      return sum + weight * Math.sin((2 * Math.PI * progress * chordM) / wavelengthM + phase);
    }, 0);
    const leftM = bendM * arc + amplitudeM * meander * Math.min(1, arc * 2.5);
    return [
      top[0] + eastM * progress - (northM / chordM) * leftM,
      top[1] + northM * progress + (eastM / chordM) * leftM,
    ];
  });
}

function createFeatureId(layout: ResortLayout, kind: 'lift' | 'slope', name: string): string {
  return [layout.id, kind, ...splitSearchWords(name)].join('-');
}

function drawLifts(layout: ResortLayout): Lift[] {
  return layout.lifts.map(([name, type, bottomKey, topKey]) => {
    const [bottom, top] = [getStation(layout, bottomKey), getStation(layout, topKey)];
    const [bottomGeo, topGeo] = [toGeoPoint(layout, bottom), toGeoPoint(layout, top)];
    return {
      id: createFeatureId(layout, 'lift', name),
      name,
      type,
      lengthM: measureLengthM([bottom, top]),
      bottomAltM: bottom[2],
      topAltM: top[2],
      bottomGeo,
      topGeo,
      geometry: [bottomGeo, topGeo],
      open: true,
    };
  });
}

function drawSlopes(layout: ResortLayout): Slope[] {
  return layout.slopes.map(([name, difficulty, topKey, bottomKey, bendM]) => {
    const [top, bottom] = [getStation(layout, topKey), getStation(layout, bottomKey)];
    const curve = drawCurve(top, bottom, bendM, MEANDER_AMPLITUDE_M[difficulty]);
    return {
      id: createFeatureId(layout, 'slope', name),
      name,
      difficulty,
      lengthM: measureLengthM(curve),
      topAltM: top[2],
      bottomAltM: bottom[2],
      geometry: curve.map((offset) => toGeoPoint(layout, offset)),
      open: true,
    };
  });
}

export function drawTrailMap(layout: ResortLayout): TrailMap {
  return {
    resortId: layout.id,
    resortName: layout.name,
    timeZone: 'Europe/Rome',
    lifts: drawLifts(layout),
    slopes: drawSlopes(layout),
    attribution: null,
    statusUpdatedAt: null,
  };
}
