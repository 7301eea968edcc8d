import { memo } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import { listingTitle } from '@/domain/listings/title';
import type { Listing, ListingSummary } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useListingFacts } from '@/hooks/detail/useListingFacts';
import { useTier } from '@/hooks/detail/useTier';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { SaveHeart } from '../saved/SaveHeart';
import { Photo } from '../ui/Photo';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { SoldBand } from './SoldBand';
import { TierPill } from './TierPill';

/** With `status: 'sold'`, the card shows the sold overlay and `soldPriceIls`. */
export type CardListing = ListingSummary & Partial<Pick<Listing, 'status' | 'soldPriceIls'>>;

interface Props {
  listing: CardListing;
  /** Renders a non-interactive card. */
  preview?: boolean;
}

export const ListingCard = memo(function ListingCard({ listing, preview }: Props) {
  const t = useT();
  const styles = useStyles();
  const { wide } = useLayout();
  const facts = useListingFacts(listing);
  const tier = useTier(listing);
  const isSold = listing.status === 'sold';
  const hasTierBorder = !isSold && tier !== 'none';
  const price = isSold ? listing.soldPriceIls : listing.priceIls;

  const content = (
    <>
      <View style={[styles.picture, wide && !hasTierBorder && styles.largePicture]}>
        <Photo url={listing.thumbUrl} alt="" style={styles.photo} />
        {isSold && <SoldBand />}
        {hasTierBorder && (
          <View style={styles.badge}>
            <TierPill tier={tier} />
          </View>
        )}
      </View>
      <View style={styles.textBlock}>
        <Text variant="cardTitle" direction="auto" numberOfLines={2}>
          {listingTitle(listing)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {facts}
        </Text>
        {price ? (
          <Text variant="price">{formatShekels(price)}</Text>
        ) : (
          <Text variant="small" color="secondary">
            {t('common.priceNotGiven')}
          </Text>
        )}
      </View>
    </>
  );

  if (preview) return <View style={hasTierBorder && styles.frame}>{content}</View>;
  return (
    <View testID={isSold ? 'sold-card' : 'listing-card'} style={hasTierBorder && styles.frame}>
      <Tappable role="link" label={null} onPress={() => openScreen('Listing', { id: listing.id })}>
        {content}
      </Tappable>
      {!isSold && (
        <View style={[styles.heart, hasTierBorder && styles.framedHeart]}>
          <SaveHeart listing={listing} />
        </View>
      )}
    </View>
  );
});

const FRAME_PADDING = 10;
const { cardTitle, caption, price } = typography;

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: FRAME_PADDING,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  picture: { overflow: 'hidden', borderRadius: radius.tile },
  largePicture: { borderRadius: radius.sheet },
  photo: { aspectRatio: 1 },
  badge: { position: 'absolute', bottom: space.sm, start: space.sm },
  heart: { position: 'absolute', top: 2, end: 2 },
  framedHeart: { top: FRAME_PADDING - 2, end: FRAME_PADDING - 2 },
  // Reserves two title lines so that all cards have equal height.
  textBlock: {
    gap: space.xs,
    marginTop: space.sm,
    minHeight: 2 * cardTitle.lineHeight + caption.lineHeight + price.lineHeight + 2 * space.xs,
  },
}));
