import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { groupSavedItems } from './savedItems';

const index = createTimetableIndex(
  createTestTimetable({
    lines: [
      { id: 'U1', directions: { east: ['A', 'B', 'C'] } },
      { id: 'U2', directions: { east: ['C', 'D'] } },
    ],
  }),
);

const createFollow = (targetType, targetId) => ({ targetType, targetId, createdAt: 0, name: null });
const createReport = (resolvedStationId, lineId = null) => ({ resolvedStationId, lineId });
const getTargetIds = (items) => items.map(({ follow }) => follow.targetId);

it('orders items with reports by their highest-ranked report', () => {
  const follows = [createFollow('line', 'U1'), createFollow('station', 'D')];

  const groups = groupSavedItems(follows, [createReport('D'), createReport('A', 'U1')], index);

  expect(getTargetIds(groups.withReports)).toEqual(['D', 'U1']);
});

it('orders items without reports as lines first, then stations by name', () => {
  const follows = [
    createFollow('station', 'C'),
    createFollow('line', 'U2'),
    createFollow('station', 'A'),
    createFollow('line', 'U1'),
  ];

  const groups = groupSavedItems(follows, [], index);

  expect(getTargetIds(groups.withoutReports)).toEqual(['U1', 'U2', 'A', 'C']);
});

it('lists a report under both its line and its station', () => {
  const follows = [createFollow('line', 'U1'), createFollow('station', 'A')];

  const groups = groupSavedItems(follows, [createReport('A', 'U1')], index);

  expect(getTargetIds(groups.withReports)).toEqual(['U1', 'A']);
});

it('does not list a report without a line under the lines of its station', () => {
  const groups = groupSavedItems([createFollow('line', 'U1')], [createReport('A')], index);

  expect(groups.withReports).toEqual([]);
});

it('separates targets that are not in the timetable', () => {
  const follows = [createFollow('line', 'U9'), createFollow('station', 'Z')];

  expect(groupSavedItems(follows, [], index)).toEqual({
    withReports: [],
    withoutReports: [],
    unavailable: follows,
  });
});
