export * from './groupBy';
export * from './hasUniqueValues';
export * from './sumBy';
