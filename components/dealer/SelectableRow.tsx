import { radius, space } from '@/constants/metrics';
import type { OwnedListing } from '@/domain/listings/review';
import { listingTitle } from '@/domain/listings/title';
import { formatShekels } from '@/domain/money/formatShekels';
import type { Selection } from '@/hooks/dealer/useSelection';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { ListingIdentifiers } from '../listings/ListingIdentifiers';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export function SelectableRow({ item, selection }: { item: OwnedListing; selection: Selection }) {
  const styles = useStyles();
  const { listing } = item;
  const isSelected = selection.ids.includes(listing.id);
  return (
    <Tappable
      testID="my-listing-row"
      role="checkbox"
      label={null}
      aria-checked={isSelected}
      onPress={() => selection.toggleId(listing.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={22}
        color={isSelected ? 'mintText' : 'muted'}
      />
      <Photo url={listing.thumbUrl} alt="" style={styles.photo} />
      <Stack gap="none" fill>
        <Text variant="cardTitle" direction="auto" numberOfLines={1}>
          {listingTitle(listing)}
        </Text>
        <ListingIdentifiers {...item} />
        <Text variant="price">{formatShekels(listing.priceIls)}</Text>
      </Stack>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.mint, backgroundColor: colors.mintTint },
  photo: { width: 56, height: 56, borderRadius: radius.tile },
}));
