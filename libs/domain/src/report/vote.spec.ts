import { getVoteId, isResolvedByVotes } from './vote';

it.each([
  [2, 0, false],
  [3, 2, true],
  [3, 3, false],
  [4, 3, true],
])(
  'isResolvedByVotes with %d denials and %d confirmations is %s',
  (denyCount, confirmCount, expected) => {
    expect(isResolvedByVotes({ denyCount, confirmCount })).toBe(expected);
  },
);

it('getVoteId joins reportId and userId', () => {
  expect(getVoteId('report', 'rider')).toBe('report_rider');
});
