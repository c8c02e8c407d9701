/** Ids in the bundled timetable that seeds, scenes and tests refer to. */
export const STATIONS = {
  alexanderplatz: 'de:11000:900100003',
  hauptbahnhof: 'de:11000:900003201',
  heinrichHeineStrasse: 'de:11000:900100008',
  hermannplatz: 'de:11000:900078101',
  hermannstrasse: 'de:11000:900079221',
  jannowitzbruecke: 'de:11000:900100004',
  kottbusserTor: 'de:11000:900013102',
  moritzplatz: 'de:11000:900013101',
  olympiastadion: 'de:11000:900025321',
  stadtmitte: 'de:11000:900100011',
  warschauerStrasse: 'de:11000:900120004',
};

export const U8_SOUTHBOUND = { lineId: 'subway:U8', direction: STATIONS.hermannstrasse };
