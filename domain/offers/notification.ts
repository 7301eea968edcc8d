import type { OfferEvent } from '../alerts/types';
import { getOtherParty, type Party } from '../chat/parties';
import type { Offer } from './types';

/** Returns the alert for the latest change of `offer`, or null if that change needs none. */
export function getOfferNotification(offer: Offer): { recipient: Party; event: OfferEvent } | null {
  const author = offer.madeBy;
  switch (offer.transition) {
    case null:
      return { recipient: getOtherParty(author), event: offer.isCounter ? 'countered' : 'made' };
    case 'accept':
      return { recipient: author, event: 'accepted' };
    case 'decline':
      return { recipient: author, event: 'declined' };
    case 'acceptOther':
    case 'closeListing':
      return author === 'buyer' ? { recipient: author, event: 'declined' } : null;
    case 'cancelDeal':
      return offer.changedBy && { recipient: getOtherParty(offer.changedBy), event: 'cancelled' };
    default:
      return null;
  }
}
