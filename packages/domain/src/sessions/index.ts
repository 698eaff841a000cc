export * from './schemas';
export * from './thumbnail';
