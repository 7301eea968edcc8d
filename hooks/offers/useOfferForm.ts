import { useState } from 'react';
import type { Conversation } from '@/domain/chat/types';
import { type OfferTerms, parseOfferForm } from '@/domain/offers/offerTerms';
import type { Offer } from '@/domain/offers/types';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { useAction } from '../core/useAction';

interface OfferTarget {
  conversation: Conversation;
  /** The offer to counter. Absent for a new offer. */
  counteredOffer?: Offer;
}

/** State of the offer sheet, which is open while `target` is set. Closing it keeps the input. */
export function useOfferForm(askingPriceIls: number, onSent?: (conversationId: string) => void) {
  const [target, setTarget] = useState<OfferTarget | null>(null);
  const [amountText, setAmountText] = useState('');
  const [noteText, setNoteText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parseOfferForm(amountText, noteText, askingPriceIls);

  const request = useAction(
    async ({ offers }, { conversation, counteredOffer }: OfferTarget, terms: OfferTerms) => {
      if (counteredOffer)
        await offers.answerOffer(counteredOffer.id, { action: 'counter', ...terms });
      else await offers.makeOffer(conversation, terms);
      setTarget(null);
      setAmountText('');
      setNoteText('');
      onSent?.(conversation.id);
      requestPushPermission();
    },
  );

  function openSheet(newTarget: OfferTarget) {
    request.clearError();
    setHasSubmitted(false);
    setTarget(newTarget);
  }

  function submitOffer() {
    const { amountIls, note, noteError } = parsed;
    setHasSubmitted(true);
    if (target && amountIls !== null && !noteError) void request.run(target, { amountIls, note });
  }

  // Syntax errors wait for submission, because a half-typed amount such as "45," is invalid.
  const isOverPrice = parsed.amountError?.code === 'offers.errors.overPrice';
  return {
    target,
    amountText,
    noteText,
    amountIls: parsed.amountIls,
    amountError: hasSubmitted || isOverPrice ? parsed.amountError : null,
    noteError: parsed.noteError,
    requestError: request.error,
    isSending: request.busy,
    setAmountText,
    setNoteText,
    openSheet,
    closeSheet: () => setTarget(null),
    submitOffer,
  };
}

export type OfferForm = ReturnType<typeof useOfferForm>;
