export * from './localDate';
export * from './skiSeason';
