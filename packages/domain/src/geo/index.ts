export * from './bounds';
export { calculateDistanceM, interpolatePoint, offsetPoint, projectPoint } from './distance';
export * from './lines';
export * from './types';
