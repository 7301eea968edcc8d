import { useState } from 'react';
import type { ReportReason, ReportTarget } from '@/domain/moderation/types';
import { findReportTextError } from '@/domain/moderation/validation';
import { generateId } from '@/utils/generateId';
import { requireSignIn } from '../account/requireSignIn';
import { useAction } from '../core/useAction';

interface ReportDraft {
  id: string;
  reason: ReportReason | null;
  text: string;
}

const createDraft = (): ReportDraft => ({ id: generateId(), reason: null, text: '' });

/** State of the report sheet. The draft is kept when the sheet is closed. */
export function useReportForm(target: ReportTarget, conversationId: string | null) {
  const [step, setStep] = useState<'closed' | 'editing' | 'sent'>('closed');
  const [draft, setDraft] = useState(createDraft);
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const textError = findReportTextError(draft.text);
  const request = useAction(({ moderation }, reason: ReportReason) =>
    moderation.fileReport({ ...draft, reason, target, conversationId }),
  );

  return {
    step,
    draft,
    isReasonMissing,
    textError,
    isSubmitting: request.busy,
    requestError: request.error,
    openSheet: () => requireSignIn(() => setStep('editing')),
    closeSheet() {
      setStep('closed');
      request.clearError();
    },
    setReason(reason: ReportReason) {
      setDraft({ ...draft, reason });
      setIsReasonMissing(false);
    },
    setText: (text: string) => setDraft({ ...draft, text }),
    async submitReport() {
      setIsReasonMissing(draft.reason === null);
      if (draft.reason === null || textError) return;
      if (!(await request.run(draft.reason))) return;
      setDraft(createDraft());
      setStep('sent');
    },
  };
}

export type ReportForm = ReturnType<typeof useReportForm>;
