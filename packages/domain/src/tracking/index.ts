export { analyzeSession } from './analyzeSession';
export * from './encoding/trackEncoding';
export { hasValidCoordinates, MAX_ACCURACY_M } from './points/PointFilter';
export { createRouteLines, findRouteIndex, sliceRoute, type RouteLine } from './routeLines';
export { MIN_RUN_DROP_M } from './segments/runs';
export { SessionAnalyzer, type LiveSnapshot } from './SessionAnalyzer';
export { calculateAvgSpeedKmh, SUSPECT_SPEED_KMH } from './statistics';
export { createTrailIndex, type TrailIndex } from './trailIndex/TrailIndex';
export * from './types';
