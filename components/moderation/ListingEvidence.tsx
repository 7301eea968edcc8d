import { listingTitle } from '@/domain/listings/title';
import type { ListingContent } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useListingFacts } from '@/hooks/detail/useListingFacts';
import { useT } from '@/hooks/language/useLanguage';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EvidencePhoto } from './EvidencePhoto';
import { EvidenceSection } from './EvidenceSection';

const PHOTO_WIDTH = 74;

export function ListingEvidence({ listing }: { listing: ListingContent }) {
  const t = useT();
  const facts = useListingFacts(listing);
  const { photoUrls } = listing;
  return (
    <EvidenceSection title={t('moderation.evidence.listing')}>
      <Row wrap>
        {photoUrls.map((_url, index) => (
          <EvidencePhoto
            key={index}
            photoUrls={photoUrls}
            index={index}
            label={t('detail.photo', { position: index + 1, total: photoUrls.length })}
            width={PHOTO_WIDTH}
          />
        ))}
      </Row>
      <Stack gap="xs">
        <Text variant="strong" direction="auto">
          {listingTitle(listing)}
        </Text>
        <Text variant="small" color="secondary">
          {facts}
        </Text>
        <Text variant="price">{formatShekels(listing.priceIls)}</Text>
      </Stack>
      <Row wrap gap="xs">
        <Pill label={t(`common.condition.${listing.condition}`)} />
        {listing.box && <Pill label={t('moderation.evidence.box')} />}
        {listing.papers && <Pill label={t('moderation.evidence.papers')} />}
      </Row>
      {listing.description !== '' && (
        <Text selectable direction="auto" align="natural">
          {listing.description}
        </Text>
      )}
    </EvidenceSection>
  );
}
