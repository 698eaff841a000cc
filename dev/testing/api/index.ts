export * from './testApi';
