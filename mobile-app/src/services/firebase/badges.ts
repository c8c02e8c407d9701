import {
  COLLECTIONS,
  INITIAL_BADGE_PROGRESS,
  badgeProgressSchema,
  type BadgeProgress,
  type WeeklyRanking,
} from '@gleisfunk/domain';
import { doc, onSnapshot, type Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Unsubscribe } from '../../ports';
import { callFunction } from './callFunction';
import { createServerObserver, type ServerListener } from './serverListener';

export function subscribeToBadgeProgress(
  firestore: Firestore,
  uid: string,
  listener: ServerListener<BadgeProgress>,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, COLLECTIONS.badgeProgress, uid),
    { includeMetadataChanges: true },
    createServerObserver(listener, (snapshot) =>
      snapshot.exists() ? badgeProgressSchema.parse(snapshot.data()) : INITIAL_BADGE_PROGRESS,
    ),
  );
}

export function fetchWeeklyRanking(functions: Functions): Promise<WeeklyRanking> {
  return callFunction(functions, 'getWeeklyRanking', {});
}
