export * from './caaml';
export * from './schemas';
