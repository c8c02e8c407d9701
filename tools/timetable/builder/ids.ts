import { createHash } from 'node:crypto';

/** An id has at most two parts, so it stays below 100 characters. */
const MAX_PART_LENGTH = 44;
const HASH_LENGTH = 12;

/** Country, municipality and stop number of an IFOPT id such as `de:11000:900100003::1`. */
const NATIONAL_ID_PATTERN = /^[a-z]{2}:[^:]+:[^:]*\d[^:]*/i;

export function getNationalId(stopId: string): string {
  return NATIONAL_ID_PATTERN.exec(stopId)?.[0] ?? stopId;
}

/** Returns `text` in a form that can be part of a Firestore document id. Distinct stays distinct. */
export function createIdPart(text: string): string {
  const escapedText = text.replace(/[/%]/g, encodeURIComponent);
  if (escapedText.length <= MAX_PART_LENGTH) {
    return escapedText;
  }
  const hash = createHash('sha256').update(text).digest('hex').slice(0, HASH_LENGTH);
  return escapedText.replace(/\W/g, '').slice(0, MAX_PART_LENGTH - HASH_LENGTH) + hash;
}

/** Returns `id`, or `id~qualifier` if `usedIds` holds it, and adds the result to `usedIds`. */
export function reserveUniqueId(usedIds: Set<string>, id: string, qualifier: string): string {
  let uniqueId = usedIds.has(id) ? `${id}~${qualifier}` : id;
  for (let number = 2; usedIds.has(uniqueId); number++) {
    uniqueId = `${id}~${number}`;
  }
  usedIds.add(uniqueId);
  return uniqueId;
}

/** Compares by code unit, so the order does not depend on the locale. */
export function compareIds(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
