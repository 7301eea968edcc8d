import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/metrics';
import { listingTitle } from '@/domain/listings/title';
import { isOnSale, isPublic } from '@/domain/listings/visibility';
import { formatShekels } from '@/domain/money/formatShekels';
import type { ListingDetail } from '@/hooks/detail/useListingDetail';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { useLayout } from '@/hooks/theme/useLayout';
import { ContactActions } from '../chat/ContactActions';
import { ActionBar } from '../layout/ActionBar';
import { Column } from '../layout/Column';
import { OwnerActions } from '../listings/OwnerActions';
import { OwnerStatus } from '../listings/OwnerStatus';
import { PriceInsights } from '../pricing/PriceInsights';
import { SaveHeart } from '../saved/SaveHeart';
import { ShareButton } from '../sharing/ShareButton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Facts } from './Facts';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { LISTING_CONTROLS_HEIGHT, ListingControls } from './ListingControls';
import { SellerSection } from './SellerSection';

const GALLERY_WIDTH_RATIO = 0.57;
const MAX_GALLERY_HEIGHT_RATIO = 0.68;

export function ListingPage({ summary, fullListing, isOwner }: ListingDetail) {
  const { wide, width, height, contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [isPastGallery, setIsPastGallery] = useState(false);
  // The first frame shows only the cover, the headline and the actions.
  const isFirstFrameShown = useDeferredValue(true, false);
  const title = listingTitle(summary);
  usePageTitle(title);

  const listing = fullListing.data ?? null;
  const canBuy = !isOwner && (!listing || isOnSale(listing));
  const galleryWidth = wide ? Math.round((contentWidth - space.xl) * GALLERY_WIDTH_RATIO) : width;
  const galleryHeight = Math.min(galleryWidth, height * MAX_GALLERY_HEIGHT_RATIO);

  const gallery = (
    <Gallery
      photoUrls={listing?.photoUrls ?? []}
      thumbUrl={summary.thumbUrl}
      width={galleryWidth}
      height={galleryHeight}
    />
  );
  const controls = (
    <ListingControls title={isPastGallery && !wide ? title : null}>
      {(!listing || isPublic(listing)) && <ShareButton listing={summary} />}
      {canBuy && <SaveHeart listing={summary} isLarge />}
    </ListingControls>
  );
  const headline = (
    <>
      <Headline summary={summary} listing={listing} />
      {isOwner && listing && <OwnerStatus listing={listing} />}
    </>
  );
  const actions = isOwner
    ? listing && <OwnerActions listing={listing} />
    : canBuy && <ContactActions listing={summary} />;
  const insights = listing && <PriceInsights listing={listing} />;
  const facts = isFirstFrameShown && <Facts watch={summary} />;
  const seller = isFirstFrameShown && (
    <SellerSection summary={summary} fullListing={fullListing} isOwner={isOwner} />
  );

  if (wide) {
    return (
      <ScrollView testID="listing-detail" keyboardShouldPersistTaps="handled">
        <Column gap="xl" style={styles.sideBySide}>
          <Stack gap="lg" style={{ width: galleryWidth }}>
            <View>
              {gallery}
              {controls}
            </View>
            {seller}
          </Stack>
          <Stack gap="lg" fill>
            {headline}
            {actions}
            {facts}
            {insights}
          </Stack>
        </Column>
      </ScrollView>
    );
  }
  return (
    <Stack testID="listing-detail" gap="none" fill>
      {controls}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(nativeEvent.contentOffset.y > galleryHeight - LISTING_CONTROLS_HEIGHT)
        }
        style={{ marginTop: top }}
      >
        {gallery}
        <Column gap="lg" style={styles.stacked}>
          {headline}
          {facts}
          {insights}
          {seller}
        </Column>
      </ScrollView>
      {actions && (
        <ActionBar>
          <Row gap="ms">
            {!isOwner && width > MIN_WIDTH_FOR_PRICE * fontScale && (
              <Text variant="lead">{formatShekels(summary.priceIls)}</Text>
            )}
            <Stack fill>{actions}</Stack>
          </Row>
        </ActionBar>
      )}
    </Stack>
  );
}

const MIN_WIDTH_FOR_PRICE = 350;

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: space.xl },
  stacked: { paddingVertical: space.lg },
});
