export { analyzeSession } from './analyzeSession';
export * from './encoding/trackEncoding';
export { hasValidCoordinates, MAX_ACCURACY_M } from './points/PointFilter';
export { createRouteLines, createRouteThumbnail, sliceRoute } from './routeLines';
export type { RouteLine, RouteThumbnail } from './routeLines';
export { SessionAnalyzer, type LiveSnapshot } from './SessionAnalyzer';
export { SUSPECT_SPEED_KMH } from './statistics';
export { createTrailIndex, type TrailIndex } from './trailIndex/TrailIndex';
export * from './types';
