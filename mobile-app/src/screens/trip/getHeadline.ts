import { getStop, type Trip } from '@gleisfunk/domain';

interface Headline {
  kind: 'next' | 'exit' | 'change' | 'passed';
  stopName: string;
}

/** Returns the stop that the hero and the trip bar name while `stopIndex` is displayed. */
export function getHeadline({ leg, nextLeg, position }: Trip, stopIndex: number): Headline {
  if (stopIndex < leg.exitIndex) {
    return { kind: 'next', stopName: getStop(leg, stopIndex + 1).name };
  }
  const stopName = getStop(leg, leg.exitIndex).name;
  if (position.deviation === 'pastExit') {
    return { kind: 'passed', stopName };
  }
  return { kind: nextLeg === null ? 'exit' : 'change', stopName };
}
