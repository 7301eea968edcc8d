import { StyleSheet } from 'react-native';
import type { Party } from '@/domain/chat/parties';
import type { Listing } from '@/domain/listings/types';
import { getAvailableActions } from '@/domain/offers/lifecycle';
import type { Offer } from '@/domain/offers/types';
import { SECOND } from '@/domain/time/durations';
import { useNow } from '@/hooks/core/useNow';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import { useOfferActions } from '@/hooks/offers/useOfferActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { MarkSoldButton } from './MarkSoldButton';

export interface OfferActionsProps {
  offer: Offer;
  party: Party;
  /** Null if it is unknown or not readable. */
  listing: Listing | null;
  canContact: boolean;
  onCounter(offer: Offer): void;
}

export function OfferActions({ offer, party, listing, canContact, onCounter }: OfferActionsProps) {
  const t = useT();
  const isOnline = useOnline();
  const { runAction, runningAction } = useOfferActions(offer);
  const actions = getAvailableActions(offer, party, { listing, canContact }, useNow(SECOND));
  if (actions.length === 0) return null;
  return (
    <Row wrap>
      {offer.status === 'accepted' && party === 'seller' && listing && (
        <MarkSoldButton listing={listing} style={styles.button} />
      )}
      {actions.map((action) => (
        <Button
          key={action}
          bar
          variant={action === 'accept' ? 'accent' : 'outlined'}
          label={t(`offers.actions.${action}`)}
          busy={runningAction === action}
          disabled={!isOnline}
          onPress={() => (action === 'counter' ? onCounter(offer) : runAction(action))}
          style={action === 'accept' ? styles.fullWidthButton : styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, fullWidthButton: { width: '100%' } });
