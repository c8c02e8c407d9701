import { HOUR_MS } from '../time';

/** One slot per report that a rider can send within an hour. */
export const QUOTA_SLOTS = ['slot0', 'slot1', 'slot2', 'slot3', 'slot4', 'slot5'] as const;
export type QuotaSlot = (typeof QUOTA_SLOTS)[number];

export const QUOTA_WINDOW_MS = HOUR_MS;

/** The time of each slot's last use. An unused slot is absent. */
export type QuotaSlotTimes = Partial<Record<QuotaSlot, number>>;

/** Returns an unused slot or else the least recently used one, or `null` at the limit. */
export function findFreeQuotaSlot(slotTimes: QuotaSlotTimes, now: number): QuotaSlot | null {
  const getLastUse = (slot: QuotaSlot): number => slotTimes[slot] ?? -Infinity;
  const oldestSlot = QUOTA_SLOTS.reduce((a, b) => (getLastUse(b) < getLastUse(a) ? b : a));
  return now - getLastUse(oldestSlot) >= QUOTA_WINDOW_MS ? oldestSlot : null;
}
