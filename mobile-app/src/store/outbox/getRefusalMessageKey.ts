import type { MessageKey } from '../../i18n/translator';
import type { OutboxEntry, Refusal } from './outboxEntry';

export function getRefusalMessageKey(
  entryKind: OutboxEntry['kind'],
  refusal: Refusal | 'notSaved',
): MessageKey {
  return entryKind === 'vote' && refusal === 'tooOld'
    ? 'report.refusals.voteTooOld'
    : `report.refusals.${refusal}`;
}
