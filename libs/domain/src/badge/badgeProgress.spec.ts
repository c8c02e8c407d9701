import { addReliablePoint, getBadgeTier, getNextTierProgress } from './badgeProgress';

it.each([
  [4, null],
  [5, 'anchor'],
  [24, 'anchor'],
  [25, 'buoy'],
  [99, 'buoy'],
  [100, 'harbor_crane'],
  [299, 'harbor_crane'],
  [300, 'landmark_hall'],
])('getBadgeTier of %d points is %s', (points, expected) => {
  expect(getBadgeTier(points)).toBe(expected);
});

it.each([
  [0, { tier: 'anchor', remainingPoints: 5, fraction: 0 }],
  [5, { tier: 'buoy', remainingPoints: 20, fraction: 0 }],
  [40, { tier: 'harbor_crane', remainingPoints: 60, fraction: 0.2 }],
  [300, null],
])('getNextTierProgress of %d points is %j', (points, expected) => {
  expect(getNextTierProgress(points)).toEqual(expected);
});

describe('addReliablePoint', () => {
  const anchor = { tier: 'anchor', earnedAt: { anchor: 1000 } } as const;

  it('records the time of a new tier', () => {
    expect(addReliablePoint({ ...anchor, reliablePoints: 24 }, 2000)).toEqual({
      tier: 'buoy',
      reliablePoints: 25,
      earnedAt: { anchor: 1000, buoy: 2000 },
    });
  });

  it('keeps the time of the current tier', () => {
    expect(addReliablePoint({ ...anchor, reliablePoints: 5 }, 2000).earnedAt).toEqual({
      anchor: 1000,
    });
  });
});
