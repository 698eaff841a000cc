import Flatbush from 'flatbush';
import {
  calculateBounds,
  calculateDistanceM,
  calculateDistanceToLineM,
  createBoundsAround,
  getMetersPerDegree,
  projectPoint,
  type GeoPoint,
} from '../../geo';

interface LineFeature {
  geometry: readonly GeoPoint[];
}

/** The position of a point relative to the line of a feature. */
export interface LineMatch<Feature> {
  feature: Feature;
  /** From the point to the line. */
  offsetM: number;
  /** From the start of the line to the place nearest to the point. */
  alongM: number;
  /** The horizontal length of the line. */
  lineLengthM: number;
}

/** One straight piece of a line, in metres from the centre of a cell. */
interface Edge {
  startEastM: number;
  startNorthM: number;
  eastM: number;
  northM: number;
  lengthM: number;
  startAlongM: number;
}

interface Cell<Feature> {
  center: GeoPoint;
  metersPerDegree: { eastM: number; northM: number };
  lines: { feature: Feature; lineLengthM: number; edges: Edge[] }[];
}

/** `matchLines` finds the lines within this distance. */
const MATCH_RADIUS_M = 60;
const CELLS_PER_DEGREE = 1000;
/** Half the diagonal of a cell at the equator, where cells are largest. */
const CELL_RADIUS_M = 80;
const CELL_REACH_M = CELL_RADIUS_M + MATCH_RADIUS_M;

const NO_MATCHES: readonly never[] = [];

/** A spatial index of polylines. */
export class LineIndex<Feature extends LineFeature> {
  private readonly tree: Flatbush | null = null;
  /** Filled on demand, since a session visits few cells and each of them many times. */
  private readonly cells = new Map<number, Cell<Feature>>();

  constructor(private readonly features: readonly Feature[]) {
    if (features.length === 0) return;
    this.tree = new Flatbush(features.length);
    for (const feature of features) {
      const { minLon, minLat, maxLon, maxLat } = calculateBounds(feature.geometry)!;
      this.tree.add(minLon, minLat, maxLon, maxLat);
    }
    this.tree.finish();
  }

  /** The features whose bounding box is within `radiusM` of `point`. */
  findCandidates(point: GeoPoint, radiusM: number): Feature[] {
    const { minLon, minLat, maxLon, maxLat } = createBoundsAround(point, radiusM);
    const indexes = this.tree?.search(minLon, minLat, maxLon, maxLat) ?? [];
    return indexes.sort((a, b) => a - b).map((index) => this.features[index]!);
  }

  findNearest(point: GeoPoint, radiusM: number): { feature: Feature; distanceM: number } | null {
    let nearest = null;
    for (const feature of this.findCandidates(point, radiusM)) {
      const distanceM = calculateDistanceToLineM(point, feature.geometry);
      if (distanceM <= radiusM && (!nearest || distanceM < nearest.distanceM)) {
        nearest = { feature, distanceM };
      }
    }
    return nearest;
  }

  /** One match for each line within `MATCH_RADIUS_M` of `point`. */
  matchLines(point: GeoPoint): readonly LineMatch<Feature>[] {
    const { center, metersPerDegree, lines } = this.getCell(point);
    if (lines.length === 0) return NO_MATCHES;
    const matches: LineMatch<Feature>[] = [];
    const eastM = (point.lon - center.lon) * metersPerDegree.eastM;
    const northM = (point.lat - center.lat) * metersPerDegree.northM;
    for (const { feature, lineLengthM, edges } of lines) {
      let offsetM = Infinity;
      let alongM = 0;
      for (const edge of edges) {
        const fraction = findNearestFraction(edge, eastM, northM);
        const edgeOffsetM = calculateOffsetM(edge, fraction, eastM, northM);
        if (edgeOffsetM < offsetM) {
          offsetM = edgeOffsetM;
          alongM = edge.startAlongM + fraction * edge.lengthM;
        }
      }
      if (offsetM <= MATCH_RADIUS_M) matches.push({ feature, offsetM, alongM, lineLengthM });
    }
    // A pushed array reserves room for 17 items, and every waypoint retains two of these.
    return matches.length > 0 ? matches.slice() : NO_MATCHES;
  }

  private getCell({ lat, lon }: GeoPoint): Cell<Feature> {
    const row = Math.round(lat * CELLS_PER_DEGREE);
    const column = Math.round(lon * CELLS_PER_DEGREE);
    const key = row * 361 * CELLS_PER_DEGREE + column;
    let cell = this.cells.get(key);
    if (!cell) {
      const center = { lat: row / CELLS_PER_DEGREE, lon: column / CELLS_PER_DEGREE };
      const candidates = this.findCandidates(center, CELL_REACH_M);
      cell = this.createCell(center, candidates);
      // Storing only the cells around features bounds a long-lived index by the size of its map.
      if (candidates.length > 0) this.cells.set(key, cell);
    }
    return cell;
  }

  private createCell(center: GeoPoint, candidates: Feature[]): Cell<Feature> {
    const lines: Cell<Feature>['lines'] = [];
    for (const feature of candidates) {
      const edges: Edge[] = [];
      let alongM = 0;
      for (let index = 1; index < feature.geometry.length; index++) {
        const edge = createEdge(feature.geometry[index - 1]!, feature.geometry[index]!, center);
        edge.startAlongM = alongM;
        alongM += edge.lengthM;
        if (calculateOffsetM(edge, findNearestFraction(edge, 0, 0), 0, 0) <= CELL_REACH_M) {
          edges.push(edge);
        }
      }
      if (edges.length > 0) lines.push({ feature, lineLengthM: alongM, edges });
    }
    return { center, metersPerDegree: getMetersPerDegree(center.lat), lines };
  }
}

function createEdge(from: GeoPoint, to: GeoPoint, origin: GeoPoint): Edge {
  const start = projectPoint(from, origin);
  const end = projectPoint(to, origin);
  return {
    startEastM: start.eastM,
    startNorthM: start.northM,
    eastM: end.eastM - start.eastM,
    northM: end.northM - start.northM,
    lengthM: calculateDistanceM(from, to),
    startAlongM: 0,
  };
}

function findNearestFraction(edge: Edge, eastM: number, northM: number): number {
  if (edge.lengthM === 0) return 0;
  const dotProduct =
    (eastM - edge.startEastM) * edge.eastM + (northM - edge.startNorthM) * edge.northM;
  return Math.max(0, Math.min(1, dotProduct / (edge.eastM ** 2 + edge.northM ** 2)));
}

function calculateOffsetM(edge: Edge, fraction: number, eastM: number, northM: number): number {
  const offsetEastM = edge.startEastM + fraction * edge.eastM - eastM;
  const offsetNorthM = edge.startNorthM + fraction * edge.northM - northM;
  return Math.sqrt(offsetEastM * offsetEastM + offsetNorthM * offsetNorthM);
}
