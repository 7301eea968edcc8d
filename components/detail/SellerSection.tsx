import { useUser } from '@/hooks/account/useUser';
import type { ListingDetail } from '@/hooks/detail/useListingDetail';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { BlockButton } from '../blocks/BlockButton';
import { ReportButton } from '../moderation/ReportButton';
import { Avatar } from '../ui/Avatar';
import { Heading } from '../ui/Heading';
import { ListRow } from '../ui/ListRow';
import { AsyncContent } from '../ui/AsyncContent';
import { Notice } from '../ui/Notice';
import { PanelList } from '../ui/Panel';
import { SkeletonRows } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Description, seller profile link, and the report and block actions. */
export function SellerSection({ summary, fullListing, isOwner }: Omit<ListingDetail, 'isBlocked'>) {
  const t = useT();
  const format = useFormat();
  const seller = useUser(summary.sellerId).data;
  return (
    <Stack>
      <AsyncContent
        value={fullListing}
        loading={<SkeletonRows count={1} photo={44} />}
        empty={null}
      >
        {({ description }) =>
          description !== '' && (
            <Stack gap="sm">
              <Heading variant="lead" title={t('detail.description')} />
              <Text selectable direction="auto" align="natural">
                {description}
              </Text>
            </Stack>
          )
        }
      </AsyncContent>
      {seller && (
        <PanelList>
          <ListRow
            role="link"
            start={<Avatar name={seller.displayName} />}
            label={seller.displayName}
            detail={t('detail.memberSince', { date: format.monthAndYear(seller.createdAt) })}
            onPress={() => openScreen('Seller', { id: seller.id })}
          />
        </PanelList>
      )}
      {!isOwner && (
        <>
          <Notice message={t('detail.caution')} />
          <Row wrap justify="center">
            <ReportButton target={{ type: 'listing', id: summary.id }} />
            {seller && (
              <BlockButton
                userId={seller.id}
                name={seller.displayName}
                label={t('detail.blockSeller')}
              />
            )}
          </Row>
        </>
      )}
    </Stack>
  );
}
