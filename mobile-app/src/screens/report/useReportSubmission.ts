import type { ReportContent } from '@gleisfunk/domain';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { MessageKey } from '../../i18n/translator';
import { useStores } from '../../store/hooks';
import { getRefusalMessageKey } from '../../store/outbox/getRefusalMessageKey';
import { playHaptic } from '../../theme';

interface ReportSubmission {
  isSubmitting: boolean;
  errorKey: MessageKey | null;
  submitReport(content: ReportContent): Promise<void>;
}

/**
 * Calls `onAccepted` once the report is sent or queued. A refusal is shown in the form, or as a
 * toast if the rider has closed the form meanwhile.
 */
export function useReportSubmission(onAccepted: () => void): ReportSubmission {
  const { outbox, toasts } = useStores();
  const [reportId] = useState(() => createUuid());
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorKey, setErrorKey] = useState<MessageKey | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isLocked = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitReport(content: ReportContent): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsSubmitting(true);
    setErrorKey(null);

    const result = await outbox.getState().submitReport(reportId, content);
    if (result === 'sent' || result === 'queued') {
      playHaptic('success');
      const tone = result === 'sent' ? 'success' : 'info';
      toasts.getState().showToast({ messageKey: `report.form.${result}`, tone });
      onAccepted();
      return;
    }
    const messageKey = getRefusalMessageKey('report', result);
    if (isMounted.current) {
      playHaptic('error');
      setErrorKey(messageKey);
      setIsSubmitting(false);
      isLocked.current = false;
    } else {
      toasts.getState().showToast({ messageKey, tone: 'error', isPersistent: true });
    }
  }

  return { isSubmitting, errorKey, submitReport };
}
