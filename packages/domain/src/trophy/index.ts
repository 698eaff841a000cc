export * from './pins';
export * from './schemas';
export * from './seasons';
