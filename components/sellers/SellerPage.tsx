import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import type { User } from '@/domain/account/types';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import { useT } from '@/hooks/language/useLanguage';
import { useSellerPage } from '@/hooks/sellers/useSellerPage';
import { openScreen } from '@/hooks/shell/navigation';
import { useLayout } from '@/hooks/theme/useLayout';
import { BlockButton } from '../blocks/BlockButton';
import { CardRow, SkeletonCards } from '../cards/CardRow';
import { ReportButton } from '../moderation/ReportButton';
import { AsyncContent } from '../ui/AsyncContent';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Row, Stack } from '../ui/Stack';
import { VirtualList } from '../ui/VirtualList';
import { SellerProfile } from './SellerProfile';
import { BlockedState, NoListingsState } from './SellerStates';

function SellerActions({ seller, isOwner }: { seller: User; isOwner: boolean }) {
  const t = useT();
  return (
    <Row wrap justify={useLayout().wide ? 'flex-end' : 'center'}>
      {isOwner ? (
        <Button
          variant="text"
          icon="create-outline"
          label={t('sellers.editProfile')}
          onPress={() => openScreen('Settings')}
        />
      ) : (
        <>
          <ReportButton target={{ type: 'user', id: seller.id }} />
          <BlockButton userId={seller.id} name={seller.displayName} />
        </>
      )}
    </Row>
  );
}

export function SellerPage({ seller }: { seller: User }) {
  const t = useT();
  const columnCount = useLayout().wide ? 4 : 2;
  const { listings, saleCount, isOwner, isBlocked } = useSellerPage(seller.id);
  const rows = isBlocked ? [] : splitIntoChunks(listings.data ?? [], columnCount);

  const header = (
    <Stack gap="sm" style={styles.header}>
      <SellerProfile seller={seller} activeCount={listings.data?.length} saleCount={saleCount} />
      <SellerActions seller={seller} isOwner={isOwner} />
      {rows.length > 0 && <Heading title={t('sellers.watches')} />}
    </Stack>
  );
  const emptyState = isBlocked ? (
    <BlockedState />
  ) : (
    <AsyncContent
      value={listings}
      loading={<SkeletonCards columns={columnCount} />}
      empty={<NoListingsState isOwner={isOwner} />}
    >
      {() => null}
    </AsyncContent>
  );
  return (
    <VirtualList
      testID="seller-listings"
      data={rows}
      renderItem={({ item }) => <CardRow listings={item} columns={columnCount} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.sm, paddingBottom: space.md } });
