import fc from 'fast-check';

import { VOTE_KINDS, type VoteKind } from '../report';
import { CREATED_AT, createTestReport } from '../testing/fixtures';
import { MINUTE_MS } from '../time';
import { applyModerationAction, applyVotes, type ReviewedReport } from './reportTransitions';

function createReviewedReport(fields: Partial<ReviewedReport> = {}): ReviewedReport {
  return { reviewStatus: 'unflagged', ...createTestReport(fields) };
}

function applyVoteList(kinds: string, fields: Partial<ReviewedReport> = {}) {
  return applyVotes(createReviewedReport(fields), kinds.split(' ') as VoteKind[]);
}

describe('applyVotes', () => {
  it.each([
    ['deny deny', 'active'],
    ['deny deny deny', 'resolved'],
    ['confirm confirm confirm deny deny deny', 'active'],
    ['deny deny deny confirm confirm confirm', 'resolved'],
    ['flag flag flag flag', 'active'],
    ['flag flag flag flag flag', 'hidden'],
  ])('after "%s" gives the state %s', (kinds, state) => {
    expect(applyVoteList(kinds).report.state).toBe(state);
  });

  it.each([
    ['confirm', false],
    ['confirm confirm', true],
    ['confirm confirm deny deny deny', true],
    ['deny deny deny confirm confirm', false],
    ['flag flag flag flag flag confirm confirm', false],
  ])('after "%s" earns a point: %s', (kinds, expected) => {
    expect(applyVoteList(kinds).isPointEarned).toBe(expected);
  });

  it.each(VOTE_KINDS)('earns no second point for a %s after 2 confirmations', (kind) => {
    expect(applyVoteList(kind, { confirmCount: 2 }).isPointEarned).toBe(false);
  });

  it('puts a report up for review at its first flag', () => {
    expect(applyVoteList('flag').report.reviewStatus).toBe('pending');
  });

  it('does not reactivate an expired report', () => {
    expect(applyVoteList('confirm', { state: 'expired' }).report.state).toBe('expired');
  });

  it('gives the same result wherever the votes are split into batches', () => {
    const kindsArbitrary = fc.array(fc.constantFrom(...VOTE_KINDS));
    fc.assert(
      fc.property(kindsArbitrary, kindsArbitrary, (firstKinds, secondKinds) => {
        const first = applyVotes(createReviewedReport(), firstKinds);
        const second = applyVotes(first.report, secondKinds);
        const singleBatch = applyVotes(createReviewedReport(), [...firstKinds, ...secondKinds]);
        expect(second.report).toEqual(singleBatch.report);
        expect(Number(first.isPointEarned) + Number(second.isPointEarned)).toBe(
          Number(singleBatch.isPointEarned),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('keep', () => {
  it.each<[string, Partial<ReviewedReport>, number, string]>([
    ['an unexpired hidden report', { state: 'hidden' }, 29, 'active'],
    ['a hidden report past its time', { state: 'hidden' }, 30, 'expired'],
    ['a hidden report with 3 denials', { state: 'hidden', denyCount: 3 }, 1, 'resolved'],
    ['a withdrawn report', { state: 'resolved' }, 1, 'resolved'],
  ])('of %s', (_name, fields, ageMinutes, state) => {
    const report = createReviewedReport({ flagCount: 5, reviewStatus: 'pending', ...fields });
    const now = CREATED_AT + ageMinutes * MINUTE_MS;
    expect(applyModerationAction(report, 'keep', now).state).toBe(state);
  });
});
