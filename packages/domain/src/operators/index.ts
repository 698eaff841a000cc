export * from './contentSchemas';
export * from './schemas';
export * from './trophySchemas';
