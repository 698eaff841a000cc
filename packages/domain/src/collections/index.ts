export * from './groupBy';
export * from './sumBy';
