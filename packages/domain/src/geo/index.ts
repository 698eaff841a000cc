export * from './bounds';
export {
  calculateDistanceM,
  getMetersPerDegree,
  interpolatePoint,
  offsetPoint,
  projectPoint,
} from './distance';
export * from './fitLinesToBox';
export * from './lines';
export * from './types';
