export * from './follow';
export * from './followAlerts';
export * from './pushToken';
