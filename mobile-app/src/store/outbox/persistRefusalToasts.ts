import * as z from 'zod/mini';

import { createPersistedValue } from '../../services/createPersistedValue';
import type { ToastStore } from '../core/createToastStore';
import type { StoreContext } from '../StoreContext';

const REFUSAL_MESSAGE_KEYS = [
  'report.refusals.accountChanged',
  'report.refusals.alreadyVoted',
  'report.refusals.ownReport',
  'report.refusals.rateLimited',
  'report.refusals.rejected',
  'report.refusals.reportEnded',
  'report.refusals.tooOld',
  'report.refusals.unconfirmed',
  'report.refusals.voteTooOld',
] as const;

/**
 * Shows the refusals that the rider has not dismissed again after a restart. An entry can be
 * dropped in the background, and the process can end before the rider looks at the screen.
 */
export async function persistRefusalToasts(
  context: StoreContext,
  toasts: ToastStore,
): Promise<void> {
  const persistedKeys = createPersistedValue(context.storage, {
    key: 'refusalToasts',
    version: 1,
    schema: z.array(z.enum(REFUSAL_MESSAGE_KEYS)),
  });
  for (const messageKey of (await persistedKeys.load()) ?? []) {
    toasts.getState().showToast({ messageKey, tone: 'error', isPersistent: true });
  }
  toasts.subscribe((state) => {
    const shownKeys = state.toasts.map((toast) => toast.messageKey);
    persistedKeys.saveInBackground(REFUSAL_MESSAGE_KEYS.filter((key) => shownKeys.includes(key)));
  });
}
