import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  getNoticePeriod,
  validateEventNotice,
  type CallableRequest,
  type CallableResponse,
} from '@gleisfunk/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { logModerationAction } from '../moderation/moderationLog';
import type { CallerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { loadTimeZone } from '../shared/timetable';
import { assertAccountExists } from '../shared/tombstone';

/** Creates or replaces the notice `id`. */
export async function saveEventNotice(
  context: CallerContext,
  { id, ...draft }: CallableRequest<'saveEventNotice'>,
): Promise<CallableResponse<'saveEventNotice'>> {
  const { firestore, now, userId } = context;
  const timeZone = await loadTimeZone(context);
  const errors = validateEventNotice(draft, now, timeZone);
  if (Object.keys(errors).length > 0) {
    throw createRefusal('invalidNotice', `Invalid fields: ${JSON.stringify(errors)}`);
  }
  const { startsAt, endsAt } = getNoticePeriod(draft.date, timeZone);
  await firestore.runTransaction(async (transaction) => {
    await assertAccountExists(firestore, transaction, userId);
    transaction.set(firestore.collection(COLLECTIONS.eventNotices).doc(id), {
      ...draft,
      schemaVersion: DOCUMENT_SCHEMA_VERSION,
      stationIds: [...new Set(draft.stationIds)],
      startsAt: Timestamp.fromMillis(startsAt),
      endsAt: Timestamp.fromMillis(endsAt),
    });
    logModerationAction(context, transaction, 'saveNotice', id);
  });
  return {};
}

/** Succeeds if the notice is already deleted. */
export async function deleteEventNotice(
  context: CallerContext,
  { id }: CallableRequest<'deleteEventNotice'>,
): Promise<CallableResponse<'deleteEventNotice'>> {
  const { firestore, userId } = context;
  await firestore.runTransaction(async (transaction) => {
    await assertAccountExists(firestore, transaction, userId);
    const notice = await transaction.get(firestore.collection(COLLECTIONS.eventNotices).doc(id));
    if (notice.exists) {
      transaction.delete(notice.ref);
      logModerationAction(context, transaction, 'deleteNotice', id);
    }
  });
  return {};
}
