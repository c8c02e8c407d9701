import {
  getRefusalReason,
  type EventNoticeDraft,
  type ModerationAction,
  type RefusalReason,
  type ReportState,
} from '@gleisfunk/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '../../i18n/translator';
import { isConnectionError } from '../../services/firebase/errors';
import { deleteEventNotice, saveEventNotice } from '../../services/firebase/eventNotices';
import { moderateReport } from '../../services/firebase/moderation';
import { logError } from '../../services/logError';
import type { CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';

const REFUSAL_MESSAGE_KEYS: Partial<Record<RefusalReason, MessageKey>> = {
  moderatorRequired: 'admin.failures.moderatorRequired',
  invalidNotice: 'admin.failures.invalidNotice',
};

/** After these refusals the report has left the queue, so only a toast can tell the moderator. */
const REMOVED_REPORT_MESSAGE_KEYS: Partial<Record<RefusalReason, MessageKey>> = {
  reportNotFound: 'admin.failures.reportNotFound',
  alreadyReviewed: 'admin.failures.alreadyReviewed',
};

/** Each action resolves to `null` once a toast shows its outcome, or to the key of a failure message. */
interface ModerationState {
  moderateReport(reportId: string, action: ModerationAction): Promise<MessageKey | null>;
  saveNotice(noticeId: string, draft: EventNoticeDraft): Promise<MessageKey | null>;
  deleteNotice(noticeId: string): Promise<MessageKey | null>;
}

export type ModerationStore = StoreApi<ModerationState>;

function getFailureMessageKey(error: unknown): MessageKey {
  if (isConnectionError(error)) {
    return 'admin.failures.offline';
  }
  const reason = getRefusalReason(error);
  const messageKey = reason && REFUSAL_MESSAGE_KEYS[reason];
  if (!messageKey) {
    logError('Sending a moderator action', error);
  }
  return messageKey ?? 'admin.failures.unknown';
}

function getResultMessageKey(action: ModerationAction, state: ReportState): MessageKey {
  if (action === 'hide') {
    return 'admin.results.hidden';
  }
  return state === 'active' ? 'admin.results.kept' : 'admin.results.keptEnded';
}

export function createModerationStore(
  context: StoreContext,
  { toasts }: CoreStores,
): ModerationStore {
  const { functions } = context.firebase;

  /** `sendRequest` resolves to the key of the success message. */
  async function runAction(sendRequest: () => Promise<MessageKey>): Promise<MessageKey | null> {
    try {
      const messageKey = await sendRequest();
      toasts.getState().showToast({ messageKey, tone: 'success' });
      return null;
    } catch (error) {
      const reason = getRefusalReason(error);
      const messageKey = reason && REMOVED_REPORT_MESSAGE_KEYS[reason];
      if (!messageKey) {
        return getFailureMessageKey(error);
      }
      toasts.getState().showToast({ messageKey, tone: 'error' });
      return null;
    }
  }

  return createStore<ModerationState>(() => ({
    moderateReport: (reportId, action) =>
      runAction(async () => {
        const state = await moderateReport(functions, { reportId, action });
        return getResultMessageKey(action, state);
      }),
    saveNotice: (noticeId, draft) =>
      runAction(async () => {
        await saveEventNotice(functions, { ...draft, id: noticeId });
        return 'admin.results.noticeSaved';
      }),
    deleteNotice: (noticeId) =>
      runAction(async () => {
        await deleteEventNotice(functions, noticeId);
        return 'admin.results.noticeDeleted';
      }),
  }));
}
