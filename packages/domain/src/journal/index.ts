export * from './days';
export * from './outline';
export * from './records';
export * from './seasons';
export * from './trends';
