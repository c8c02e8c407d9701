import { CREATED_AT, createTestReport } from '../testing/fixtures';
import { MINUTE_MS } from '../time';
import { createReport } from './createReport';
import { getMostSevereType, getReportOrigin, reportContentSchema, reportSchema } from './report';

it('creates an active report without votes and with its base lifetime', () => {
  const content = reportContentSchema.parse(createTestReport({ type: 'crowding' }));
  const report = createReport(content, { id: 'report', authorEmoji: '🦊', createdAt: CREATED_AT });
  expect(report).toMatchObject({
    state: 'active',
    confirmCount: 0,
    denyCount: 0,
    flagCount: 0,
    expiresAt: CREATED_AT + 20 * MINUTE_MS,
  });
});

it("ignores the server's additional fields", () => {
  const report = createTestReport();
  expect(reportSchema.parse({ ...report, reviewStatus: 'pending' })).toEqual(report);
});

it.each([
  ['A', 'station'],
  [null, 'mapPoint'],
])('gives a report with stationId %s the origin %s', (stationId, expected) => {
  expect(getReportOrigin({ stationId })).toBe(expected);
});

it.each([
  [['inspection', 'disruption', 'delay'], 'disruption'],
  [['inspection', 'crowding'], 'crowding'],
  [[], null],
] as const)('takes the most severe of %j to be %s', (types, expected) => {
  expect(getMostSevereType(types.map((type) => ({ type })))).toBe(expected);
});
