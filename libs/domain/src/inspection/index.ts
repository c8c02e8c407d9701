export * from './inspectionHistory';
