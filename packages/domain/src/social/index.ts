export * from './challengeRules';
export * from './challengeSchemas';
export * from './friendSchemas';
export * from './notificationSchemas';
export * from './positionRules';
