import { useState } from 'react';
import { hasNoEffect } from '@/domain/moderation/actions';
import type { CaseAction, ReportTarget, ReversalAction } from '@/domain/moderation/types';
import { findDecisionReasonError } from '@/domain/moderation/validation';
import { generateId } from '@/utils/generateId';
import type { LazyServices } from '../core/services';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { showSuccess } from '../shell/useToast';

type Decision =
  | { action: CaseAction; target: ReportTarget; reportIds: string[] }
  | { action: ReversalAction; logEntryId: string };

type PendingDecision = Decision & { id: string };

function sendDecision({ moderation }: LazyServices, decision: PendingDecision, reason: string) {
  return 'logEntryId' in decision
    ? moderation.reverseDecision({ id: decision.id, logEntryId: decision.logEntryId, reason })
    : moderation.decideCase({ ...decision, reason });
}

/**
 * State of the decision sheet. `reportIds` is fixed when the sheet opens, so a report that arrives
 * later stays open. The reason is kept when the sheet is closed.
 */
export function useDecisionForm() {
  const t = useT();
  const [decision, setDecision] = useState<PendingDecision | null>(null);
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reasonError = findDecisionReasonError(reason);

  const request = useAction(async (services, pendingDecision: PendingDecision) => {
    const { action } = pendingDecision;
    const { hasChangedTarget } = await sendDecision(services, pendingDecision, reason);
    const hadNoEffect = hasNoEffect({ action, hasChangedTarget });
    showSuccess(
      t(hadNoEffect ? 'moderation.decision.unchanged' : `moderation.actions.${action}.done`),
    );
    setDecision(null);
    setReason('');
  });

  return {
    decision,
    reason,
    setReason,
    reasonError: hasSubmitted || reason.trim() !== '' ? reasonError : null,
    isSubmitting: request.busy,
    requestError: request.error,
    openSheet(newDecision: Decision) {
      setDecision({ ...newDecision, id: generateId() });
      setHasSubmitted(false);
      request.clearError();
    },
    closeSheet: () => setDecision(null),
    submitDecision() {
      setHasSubmitted(true);
      if (decision && !reasonError) void request.run(decision);
    },
  };
}

export type DecisionForm = ReturnType<typeof useDecisionForm>;
