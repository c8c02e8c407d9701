export * from './cityTime';
export * from './durations';
export * from './instant';
