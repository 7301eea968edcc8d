import type { ReactNode } from 'react';
import { View } from 'react-native';
import { frosted } from '@/constants/effects';
import { radius } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const BRANDS = ['Rolex', 'Omega', 'Cartier', 'Tudor', 'Patek Philippe', 'Breitling'] as const;

function Tile({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress(): void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={onPress} style={styles.shortcut}>
      <View aria-hidden style={[styles.tile, frosted]}>
        {children}
      </View>
      <Text variant="tiny" color="onInk" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

export function Shortcuts() {
  const t = useT();
  const { wide } = useLayout();
  return (
    <Row gap="none" align="flex-start">
      <Tile label={t('common.nav.priceIndex')} onPress={() => openScreen('PriceIndex')}>
        <Icon name="trending-up" size={24} color="accentOnInk" />
      </Tile>
      {BRANDS.slice(0, wide ? BRANDS.length : 4).map((brand) => (
        <Tile
          key={brand}
          label={t(`home.brands.${brand}`)}
          onPress={() => openScreen('Search', { brands: brand })}
        >
          <Text variant="heading" color="onInk" allowFontScaling={false}>
            {brand.replace(/[^A-Z]/g, '')}
          </Text>
        </Tile>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.tileOnInk,
  },
}));
