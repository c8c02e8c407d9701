export * from './decodeTimetable';
export { encodeTimetable } from './encodeTimetable';
export * from './snapshotSchema';
