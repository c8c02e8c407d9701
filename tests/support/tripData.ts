import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { findLeg, type LegPlan, type TripLeg } from '@gleisfunk/domain';

export function getLeg(plan: LegPlan): TripLeg {
  const leg = findLeg(plan, timetableIndex);
  if (leg === null) {
    throw new RangeError(`The timetable has no leg for the plan ${JSON.stringify(plan)}`);
  }
  return leg;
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
