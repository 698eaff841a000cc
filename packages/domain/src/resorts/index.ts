export * from './httpUrl';
export * from './liftCounts';
export * from './schemas';
export * from './search';
export * from './thumbnail';
