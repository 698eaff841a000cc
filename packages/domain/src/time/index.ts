export * from './durations';
export * from './localDate';
export * from './schemas';
export * from './skiSeason';
