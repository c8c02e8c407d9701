export * from './batch';
export * from './catalog';
export * from './consent';
export * from './counters';
export * from './counts';
export * from './figures';
export * from './summary';
export * from './totals';
