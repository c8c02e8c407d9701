import { CREATED_AT as NOW } from '../testing/fixtures';
import { MINUTE_MS } from '../time';
import { findFreeQuotaSlot, QUOTA_SLOTS } from './quota';

function findSlot(...slotAgesMinutes: number[]) {
  const entries = slotAgesMinutes.map((age, index) => [QUOTA_SLOTS[index], NOW - age * MINUTE_MS]);
  return findFreeQuotaSlot(Object.fromEntries(entries), NOW);
}

it('returns the first slot for a new rider', () => {
  expect(findSlot()).toBe('slot0');
});

it('returns the unused slot for the 6th report', () => {
  expect(findSlot(5, 4, 3, 2, 1)).toBe('slot5');
});

it('returns null for the 7th report in an hour', () => {
  expect(findSlot(59.9, 5, 4, 3, 2, 1)).toBeNull();
});

it('returns the least recently used slot once it is an hour old', () => {
  expect(findSlot(2, 1, 60, 5, 4, 3)).toBe('slot2');
});
