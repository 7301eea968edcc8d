import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/metrics';
import { listingTitle } from '@/domain/listings/title';
import type { ListingSummary } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { useSaveHeart } from '@/hooks/saved/useSaveHeart';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';

interface Props {
  listing: ListingSummary;
  /** Matches the size of an `IconButton`. The default size fits a card. */
  isLarge?: boolean;
}

export function SaveHeart({ listing, isLarge }: Props) {
  const t = useT();
  const styles = useStyles();
  const { isOwner, isSaved, toggleSaved } = useSaveHeart(listing);
  if (isOwner) return null;

  const icon = isSaved ? 'heart' : 'heart-outline';
  const color = isSaved ? 'accentOnInk' : 'onInk';
  const buttonProps = {
    testID: 'save-heart',
    label: t(isSaved ? 'saved.removeWatch' : 'saved.saveWatch', { title: listingTitle(listing) }),
    onPress: toggleSaved,
  };
  if (isLarge) return <IconButton {...buttonProps} icon={icon} color={color} fill="scrim" />;
  return (
    <Tappable {...buttonProps} style={styles.target}>
      <View style={styles.circle}>
        <Icon name={icon} size={18} color={color} />
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
