import { StyleSheet } from 'react-native';
import { buildConversationHeader } from '@/domain/chat/conversation';
import type { ConversationHeader } from '@/domain/chat/types';
import type { ListingSummary } from '@/domain/listings/types';
import { requireSignIn } from '@/hooks/account/requireSignIn';
import { useT } from '@/hooks/language/useLanguage';
import { useOfferForm } from '@/hooks/offers/useOfferForm';
import { openScreen } from '@/hooks/shell/navigation';
import { OfferSheet } from '../offers/OfferSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

const openConversation = (id: string) => openScreen('Conversation', { id });

/** The Chat and Make offer buttons of a listing. */
export function ContactActions({ listing }: { listing: ListingSummary }) {
  const t = useT();
  const offerForm = useOfferForm(listing.priceIls, openConversation);

  // A signed-out visitor can sign in as the seller, in which case `action` is skipped.
  const requireBuyer = (action: (conversation: ConversationHeader) => void) =>
    requireSignIn((user) => {
      if (user.id !== listing.sellerId) action(buildConversationHeader(listing, user.id));
    });

  return (
    <Row align="stretch">
      <Button
        bar
        icon="chatbubble-outline"
        label={t('chat.chat')}
        onPress={() => requireBuyer(({ id }) => openConversation(id))}
        style={styles.button}
      />
      <Button
        bar
        variant="accent"
        label={t('offers.make')}
        onPress={() => requireBuyer((conversation) => offerForm.openSheet({ conversation }))}
        style={styles.button}
      />
      <OfferSheet listing={listing} form={offerForm} onOpenConversation={openConversation} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
