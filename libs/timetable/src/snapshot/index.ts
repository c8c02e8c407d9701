export * from './decodeTimetable';
export * from './encodeTimetable';
export * from './snapshotSchema';
