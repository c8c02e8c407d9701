import { getElement } from '@gleisfunk/timetable';
import { randomInt } from 'node:crypto';

export function pickRandomElement<Item>(items: readonly Item[]): Item {
  return getElement(items, randomInt(items.length));
}
