import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/metrics';
import type { User } from '@/domain/account/types';
import { listingTitle } from '@/domain/listings/title';
import type { Listing } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { Photo } from '../ui/Photo';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';

/** Each value is undefined until it has loaded, and null if it is deleted or not public. */
interface Props {
  user?: User | null;
  listing?: Listing | null;
}

/** The current state of the reported user and listing. */
export function CaseTarget({ user, listing }: Props) {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Row wrap gap="xs">
        {listing === null && <Pill icon="eye-off-outline" label={t('moderation.case.notPublic')} />}
        {listing?.status === 'sold' && <Pill label={t('common.sold')} />}
        {user === null && <Pill icon="person-outline" label={t('common.deletedUser')} />}
        {user?.suspended && <Pill tone="error" icon="ban" label={t('moderation.case.suspended')} />}
      </Row>
      {(listing || user) && (
        <PanelList>
          {listing && (
            <ListRow
              role="link"
              start={<Photo url={listing.thumbUrl} alt="" style={styles.thumbnail} />}
              label={listingTitle(listing)}
              detail={formatShekels(listing.soldPriceIls ?? listing.priceIls)}
              onPress={() => openScreen('Listing', { id: listing.id })}
            />
          )}
          {user && (
            <ListRow
              role="link"
              start={<Avatar name={user.displayName} />}
              label={user.displayName}
              detail={t('detail.memberSince', { date: format.monthAndYear(user.createdAt) })}
              onPress={() => openScreen('Seller', { id: user.id })}
            />
          )}
        </PanelList>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.field },
});
