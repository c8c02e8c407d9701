import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getCityTime,
  getNoticePeriod,
  type EventNoticeDraft,
} from '@gleisfunk/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { STATIONS } from './berlin';
import { CITY_TIME_ZONE } from './timetable';

const CUP_MATCH_TEXTS: EventNoticeDraft['texts'] = {
  de: {
    title: 'Pokalspiel im Olympiastadion',
    body: 'Ab 17 Uhr wird es in der U2, S3 und S9 sehr voll.',
  },
  en: {
    title: 'Cup match at Olympiastadion',
    body: 'Expect crowds on the U2, S3 and S9 from 17:00.',
  },
  es: {
    title: 'Partido de copa en el Olympiastadion',
    body: 'La U2, la S3 y la S9 irán muy llenas desde las 17:00.',
  },
  tr: {
    title: 'Olympiastadion’da kupa maçı',
    body: 'U2, S3 ve S9 saat 17.00’den sonra çok kalabalık olacak.',
  },
};

/** Writes an event notice, by default for a cup match today, and returns its id. */
export async function seedEventNotice(
  firestore: Firestore,
  fields: Partial<EventNoticeDraft> = {},
): Promise<string> {
  const draft: EventNoticeDraft = {
    date: getCityTime(Date.now(), CITY_TIME_ZONE).date,
    texts: CUP_MATCH_TEXTS,
    stationIds: [STATIONS.olympiastadion, STATIONS.hauptbahnhof],
    ...fields,
  };
  const { startsAt, endsAt } = getNoticePeriod(draft.date, CITY_TIME_ZONE);
  const { id } = await firestore.collection(COLLECTIONS.eventNotices).add({
    ...draft,
    startsAt: Timestamp.fromMillis(startsAt),
    endsAt: Timestamp.fromMillis(endsAt),
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
  });
  return id;
}
