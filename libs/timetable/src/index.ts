export * from './collections';
export * from './createTimetableIndex';
export { getRotation } from './directionLabel';
export * from './distance';
export * from './linkTimetable';
export * from './model';
export * from './search';
export * from './snapshot';
export * from './spatialIndex';
