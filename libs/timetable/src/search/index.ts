export * from './createStationSearch';
export * from './rankStations';
export * from './searchLines';
