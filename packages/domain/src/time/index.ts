export * from './durations';
export * from './localDate';
export * from './skiSeason';
