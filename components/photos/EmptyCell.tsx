import { ActivityIndicator, View } from 'react-native';
import { radius } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles, useColors } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface Props {
  index: number;
  /** True if a file that is being imported will fill this cell. */
  isReserved: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function EmptyCell({ index, isReserved, isDisabled, onPress }: Props) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  if (isReserved) {
    return (
      <View style={[styles.cell, styles.reserved]}>
        <ActivityIndicator aria-label={t('sell.photos.preparing')} color={colors.secondary} />
      </View>
    );
  }
  return (
    <Tappable
      label={t('sell.photos.add', { number: index + 1 })}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, styles.dashed]}
    >
      <Icon name="add" size={24} color="muted" />
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.panel },
  reserved: { backgroundColor: colors.skeleton },
  dashed: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
}));
