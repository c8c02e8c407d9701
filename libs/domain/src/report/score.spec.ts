import { CREATED_AT, createTestReport } from '../testing/fixtures';
import { MINUTE_MS } from '../time';
import type { Report } from './report';
import { getFreshness, getReportScore, rankReports, RELEVANCE } from './score';

describe('getFreshness', () => {
  it.each([
    [-1, 1],
    [0, 1],
    [15, 0.5],
    [45, 0],
  ])('after %d of 30 minutes is %d', (minutes, expected) => {
    expect(getFreshness(createTestReport(), CREATED_AT + minutes * MINUTE_MS)).toBe(expected);
  });

  it('uses the extended lifetime', () => {
    const report = createTestReport({ confirmCount: 3 });
    expect(getFreshness(report, CREATED_AT + 30 * MINUTE_MS)).toBe(0.5);
  });
});

describe('getReportScore', () => {
  it('multiplies freshness, the confirmation term and relevance', () => {
    const report = createTestReport({ confirmCount: 3, denyCount: 1 });
    const score = getReportScore(report, RELEVANCE.followed, CREATED_AT + 30 * MINUTE_MS);
    expect(score).toBeCloseTo(0.5 * (1 + Math.log(3)) * 1.5);
  });

  it('scores 0 confirmations and 2 denials like no votes', () => {
    const report = createTestReport({ denyCount: 2 });
    expect(getReportScore(report, RELEVANCE.default, CREATED_AT)).toBe(1);
  });

  it('doubles the score on the trip', () => {
    expect(getReportScore(createTestReport(), RELEVANCE.trip, CREATED_AT)).toBe(2);
  });
});

describe('rankReports', () => {
  function rankIds(reports: Partial<Report>[], now = CREATED_AT) {
    const getRelevance = ({ id }: Report) => (id === 'trip' ? 2 : 1);
    return rankReports(reports.map(createTestReport), getRelevance, now).map(({ id }) => id);
  }

  it('sorts by descending score', () => {
    const reports = [{ id: 'plain' }, { id: 'trip' }, { id: 'confirmed', confirmCount: 1 }];
    expect(rankIds(reports)).toEqual(['trip', 'confirmed', 'plain']);
  });

  it('breaks a tie in favor of the newer report', () => {
    const reports = [{ id: 'a' }, { id: 'b', createdAt: CREATED_AT + 1 }];
    expect(rankIds(reports, CREATED_AT + 60 * MINUTE_MS)).toEqual(['b', 'a']);
  });

  it('breaks a remaining tie by id', () => {
    expect(rankIds([{ id: 'b' }, { id: 'a' }])).toEqual(['a', 'b']);
  });
});
