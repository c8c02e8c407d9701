import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { getBoardingPlatforms, isReportOnService } from '../map/platforms';
import { getReportableDirections } from '../report';
import { getChangeOptions } from './changeOptions';
import { findLeg } from './leg';
import { matchReportToTrip } from './matchReportToTrip';
import { createMatchScope } from './matchScope';
import { berlin, createTestTrip } from './testing/tripFixtures';

const directions = { north: ['N1', 'N2', 'M', 'END'], south: ['S1', 'S2', 'M', 'END'] };
const index = createTimetableIndex(createTestTimetable({ lines: [{ id: 'U1', directions }] }));

const findTestLeg = (direction, stationId) =>
  findLeg({ lineId: 'U1', direction, stationId }, index);
const getServices = () => getBoardingPlatforms('M', index).flatMap(({ services }) => services);

describe('at a station where two branches have merged', () => {
  it('one service is listed', () => {
    expect(getServices()).toMatchObject([{ direction: 'north' }]);
  });

  it('that service counts the reports of the other branch', () => {
    expect(isReportOnService({ lineId: 'U1', direction: 'south' }, getServices()[0])).toBe(true);
  });

  it('the label names no origin', () => {
    expect(findTestLeg('south', 'M').directionLabel).not.toHaveProperty('originName');
  });

  it('a stored plan keeps its direction key', () => {
    expect(findTestLeg('south', 'M').direction).toBe('south');
  });

  it('the other branch is not offered as a change', () => {
    expect(getChangeOptions('M', findTestLeg('south', 'S1'), index)).toEqual([]);
  });

  it.each([
    [undefined, ['north']],
    ['south', ['south']],
  ])('a report with the preselected direction %s can name %j', (direction, expected) => {
    expect(getReportableDirections('U1', 'M', index, direction)).toEqual(expected);
  });
});

it.each([
  ['M', 'line'],
  ['N2', undefined],
])('for a trip from %s, a report on the other branch has the reason %s', (stationId, expected) => {
  const leg = findTestLeg('north', stationId);
  const position = { stopIndex: leg.boardingIndex, confirmedAt: 0, ride: null };
  const scope = createMatchScope({ ...createTestTrip(), leg, position }, index);

  const match = matchReportToTrip(
    { lineId: 'U1', direction: 'south', resolvedStationId: 'S2' },
    scope,
  );

  expect(match?.reason).toBe(expected);
});

describe('no station in Berlin offers', () => {
  function findStationsWithDuplicates(getKeys) {
    return berlin.timetable.stations
      .filter(({ id }) => {
        const keys = getKeys(id).map((key) => JSON.stringify(key));
        return new Set(keys).size < keys.length;
      })
      .map(({ name }) => name);
  }

  it('one ride twice', () => {
    const getRides = (id) =>
      berlin
        .getDistinctBoardingOptions(id)
        .map(({ line, sequence, stopIndex }) => [
          line.id,
          sequence.isLoop && sequence.direction,
          sequence.stationIds.slice(stopIndex),
        ]);

    expect(findStationsWithDuplicates(getRides)).toEqual([]);
  });

  it('two directions of a line with one label', () => {
    const getLabels = (id) =>
      berlin
        .getStationLines(id)
        .flatMap((line) =>
          getReportableDirections(line.id, id, berlin).map((direction) => [
            line.id,
            berlin.getDirectionLabel(line.id, direction, id),
          ]),
        );

    expect(findStationsWithDuplicates(getLabels)).toEqual([]);
  });
});
