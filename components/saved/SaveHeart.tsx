import { StyleSheet } from 'react-native';
import { iconShadow } from '@/constants/effects';
import { radius, TOUCH_TARGET } from '@/constants/metrics';
import { listingTitle } from '@/domain/listings/title';
import type { ListingSummary } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { useSaveHeart } from '@/hooks/saved/useSaveHeart';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';

interface Props {
  listing: ListingSummary;
  /** Draws a dark circle behind the heart instead of a shadow. */
  circled?: boolean;
}

export function SaveHeart({ listing, circled }: Props) {
  const t = useT();
  const { isOwner, isSaved, toggleSaved } = useSaveHeart(listing);
  if (isOwner) return null;

  const icon = isSaved ? 'heart' : 'heart-outline';
  const color = isSaved ? 'accentOnInk' : 'onInk';
  const buttonProps = {
    testID: 'save-heart',
    label: t(isSaved ? 'saved.removeWatch' : 'saved.saveWatch', { title: listingTitle(listing) }),
    onPress: toggleSaved,
  };
  if (circled) return <IconButton {...buttonProps} icon={icon} color={color} fill="scrim" />;
  return (
    <Tappable {...buttonProps} style={styles.target}>
      <Icon name={icon} size={22} color={color} style={iconShadow} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
