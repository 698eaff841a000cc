export * from './features';
export * from './joinWays';
