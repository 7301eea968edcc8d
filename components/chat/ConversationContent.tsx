import { isOnSale } from '@/domain/listings/visibility';
import { isOfferOpen } from '@/domain/offers/expiry';
import type { ConversationContext } from '@/hooks/chat/useConversation';
import { useCounterpart } from '@/hooks/chat/useCounterpart';
import { useMarkRead } from '@/hooks/chat/useMarkRead';
import { useTimeline } from '@/hooks/chat/useTimeline';
import { useClockValue } from '@/hooks/core/useClockValue';
import { useOfferForm } from '@/hooks/offers/useOfferForm';
import { OfferSheet } from '../offers/OfferSheet';
import { Stack } from '../ui/Stack';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { PinnedListing } from './PinnedListing';
import { Timeline } from './Timeline';

interface Props {
  context: ConversationContext;
  hasBackButton: boolean;
}

export function ConversationContent({ context, hasBackButton }: Props) {
  const { conversation, listing, userId, party } = context;
  const { counterpart, contactError } = useCounterpart(conversation, userId);
  const timeline = useTimeline(conversation, userId);
  const offerForm = useOfferForm(listing?.priceIls ?? 0);
  useMarkRead(conversation, userId);

  const hasNoOpenOffer = useClockValue(
    (now) => timeline.offers?.every((offer) => !isOfferOpen(offer, now)) ?? false,
  );
  const canContact = contactError === null;
  const canMakeOffer =
    party === 'buyer' && canContact && hasNoOpenOffer && listing && isOnSale(listing);

  return (
    <Stack testID="conversation" gap="none" fill>
      <ConversationHeader
        context={context}
        counterpart={counterpart}
        hasBackButton={hasBackButton}
      />
      <PinnedListing
        context={context}
        onMakeOffer={canMakeOffer ? () => offerForm.openSheet({ conversation }) : undefined}
      />
      <Timeline
        timeline={timeline}
        context={{
          ...context,
          canContact,
          isCounterpartDeleted: counterpart === null,
          onCounter: (counteredOffer) => offerForm.openSheet({ conversation, counteredOffer }),
        }}
      />
      <Composer conversation={conversation} userId={userId} contactError={contactError} />
      {listing && <OfferSheet listing={listing} form={offerForm} />}
    </Stack>
  );
}
