export * from './bulletins';
export * from './cameras';
export * from './snow';
export * from './staleness';
export * from './weather';
