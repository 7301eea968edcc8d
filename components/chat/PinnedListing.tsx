import { radius, space } from '@/constants/metrics';
import { getListingAvailability } from '@/domain/chat/listingAvailability';
import { formatShekels } from '@/domain/money/formatShekels';
import type { ConversationContext } from '@/hooks/chat/useConversation';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Button } from '../ui/Button';
import { Photo } from '../ui/Photo';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { AvailabilityPill } from './AvailabilityPill';

interface Props {
  context: ConversationContext;
  /** Omit it when the user cannot make an offer. */
  onMakeOffer?(): void;
}

export function PinnedListing({ context: { conversation, listing }, onMakeOffer }: Props) {
  const t = useT();
  const styles = useStyles();
  const isOnline = useOnline();
  const summary = (
    <Row gap="ms" fill>
      <Photo url={listing?.thumbUrl ?? null} alt="" style={styles.photo} />
      <Stack gap="xs" fill>
        <Text variant="label" direction="auto" numberOfLines={1}>
          {conversation.listingTitle ?? t('chat.deletedListing')}
        </Text>
        <Row wrap>
          {listing && <Text variant="price">{formatShekels(listing.priceIls)}</Text>}
          {listing !== undefined && (
            <AvailabilityPill availability={getListingAvailability(listing)} />
          )}
        </Row>
      </Stack>
    </Row>
  );
  return (
    <Row testID="pinned-listing" style={styles.bar}>
      {listing ? (
        <Tappable
          role="link"
          label={null}
          onPress={() => openScreen('Listing', { id: listing.id })}
          style={styles.link}
        >
          {summary}
        </Tappable>
      ) : (
        summary
      )}
      {onMakeOffer && (
        <Button
          bar
          variant="accent"
          label={t('offers.make')}
          disabled={!isOnline}
          onPress={onMakeOffer}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  link: { flex: 1, flexDirection: 'row' },
  photo: { width: 48, height: 48, borderRadius: radius.tile },
}));
