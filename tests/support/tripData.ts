import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import type { LegPlan, TripLeg } from '@gleisfunk/domain';
import { getLeg as getLegOfTimetable } from '@gleisfunk/domain/src/trip/testing/tripFixtures';

export function getLeg(plan: LegPlan): TripLeg {
  return getLegOfTimetable(plan, timetableIndex);
}

/** Alexanderplatz, Jannowitzbrücke, Heinrich-Heine-Str., Moritzplatz, Kottbusser Tor. */
export const U8_PLAN = {
  ...U8_SOUTHBOUND,
  stationId: STATIONS.alexanderplatz,
  exitStationId: STATIONS.kottbusserTor,
};

/** Kottbusser Tor, Görlitzer Bahnhof, Schlesisches Tor, Warschauer Str. */
export const U1_PLAN = {
  lineId: 'subway:U1',
  direction: STATIONS.warschauerStrasse,
  stationId: STATIONS.kottbusserTor,
};
