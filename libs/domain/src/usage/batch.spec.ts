import { addCalendarDays } from '../time';
import { usageBatchSchema } from './batch';
import { USAGE_COUNTERS } from './counters';

const DAY = '2027-01-11';
const BATCH = {
  batchId: '3f0c2a4e-7b1d-4c58-9a36-0d5e8f7b2c91',
  consentVersion: 1,
  days: { [DAY]: { 'tripEnded:arrived': 2 } },
};

function repeatOnDays(dayCount: number, counts: object) {
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_, index) => [addCalendarDays(DAY, -index), counts]),
  );
}

describe('usageBatchSchema', () => {
  it('accepts a batch', () => {
    expect(usageBatchSchema.parse(BATCH)).toEqual(BATCH);
  });

  it('accepts the largest batch that a device can hold', () => {
    const counts = Object.fromEntries(USAGE_COUNTERS.map(({ key }) => [key, 1000]));
    const batch = { ...BATCH, days: repeatOnDays(8, counts) };
    expect(usageBatchSchema.safeParse(batch).success).toBe(true);
  });

  it.each([
    ['an unknown event', { days: { [DAY]: { positionChanged: 1 } } }],
    ['an unknown value', { days: { [DAY]: { 'screenViewed:Alexanderplatz': 1 } } }],
    ['a count of 1,001', { days: { [DAY]: { tierReached: 1001 } } }],
    ['a count of 0', { days: { [DAY]: { tierReached: 0 } } }],
    ['a negative count', { days: { [DAY]: { tierReached: -1 } } }],
    ['a fractional count', { days: { [DAY]: { tierReached: 1.5 } } }],
    ['a time of day', { days: { '2027-01-11T08:12': { tierReached: 1 } } }],
    ['a date that does not exist', { days: { '2027-02-30': { tierReached: 1 } } }],
    ['no day', { days: {} }],
    ['a day without counts', { days: { [DAY]: {} } }],
    ['nine days', { days: repeatOnDays(9, { tierReached: 1 }) }],
    ['no consent version', { consentVersion: undefined }],
    ['an unknown consent version', { consentVersion: 99 }],
    ['a batch id that holds a time', { batchId: '01890a5d-ac96-774b-bcce-b302099a8057' }],
    ['an additional field', { userId: 'rider' }],
  ])('refuses %s', (_description, changes) => {
    expect(usageBatchSchema.safeParse({ ...BATCH, ...changes }).success).toBe(false);
  });

  it('refuses an oversized request without parsing its entries', () => {
    const counts = Object.fromEntries(
      Array.from({ length: 10_000 }, (_, index) => [`k${index}`, 1]),
    );
    const { error } = usageBatchSchema.safeParse({ ...BATCH, days: { [DAY]: counts } });
    expect(error?.issues.map(({ message }) => message)).toEqual([
      'The request is longer than 40000 characters',
    ]);
  });
});
