import { View } from 'react-native';
import { TIER_FILLS } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import type { Tier } from '@/domain/listings/types';
import { TIER_DURATION_DAYS } from '@/domain/promotion/limits';
import { useT } from '@/hooks/language/useLanguage';
import type { TierOption } from '@/hooks/promotion/useTierOptions';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { TIER_ICONS } from '../cards/TierPill';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Divider } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  option: TierOption;
  currentTier: Tier;
  isSelected: boolean;
  onSelect(): void;
}

function StatusPill({ option, currentTier }: Pick<Props, 'option' | 'currentTier'>) {
  const t = useT();
  if (!option.isAvailable && currentTier !== 'none') {
    const label = t('promotion.lowerTier', { tier: t(`common.tier.${currentTier}`) });
    return <Pill icon="lock-closed" label={label} />;
  }
  if (option.unfinishedPurchase?.state === 'pending') {
    return <Pill tone="warning" icon="time" label={t('promotion.awaitingPayment')} />;
  }
  return option.tier === currentTier && <Pill icon="time" label={t('promotion.currentTier')} />;
}

export function TierCard({ option, currentTier, isSelected, onSelect }: Props) {
  const t = useT();
  const styles = useStyles();
  const { wide } = useLayout();
  const { tier, price, homePosition, isAvailable, unfinishedPurchase } = option;
  const tierName = t(`common.tier.${tier}`);
  return (
    <Tappable
      role="radio"
      label={null}
      aria-checked={isSelected}
      disabled={!isAvailable}
      onPress={onSelect}
      style={[styles.card, wide && styles.wideCard, isSelected && styles.selectedCard]}
    >
      <Row gap="ms">
        <View style={[styles.tierIcon, { backgroundColor: TIER_FILLS[tier] }]}>
          <Icon name={TIER_ICONS[tier]} size={18} color="onFrost" />
        </View>
        <Stack fill>
          <Text variant="heading">{tierName}</Text>
        </Stack>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'mintText' : 'muted'}
        />
      </Row>
      <Stack gap="sm" style={styles.features}>
        <StatusPill option={option} currentTier={currentTier} />
        <IconLine icon="trending-up" text={t(`promotion.features.${tier}`)} />
        <IconLine
          icon="sparkles-outline"
          text={t('promotion.features.badge', { tier: tierName })}
        />
        {isAvailable && homePosition !== null && (
          <IconLine
            icon="home-outline"
            text={t('promotion.features.position', { position: homePosition })}
          />
        )}
      </Stack>
      <Divider />
      <Row wrap justify="space-between">
        <Text variant="title" direction="auto">
          {unfinishedPurchase?.state === 'paid' ? t('promotion.alreadyPaid') : price}
        </Text>
        <Text variant="strong" color="secondary">
          {t('common.days', { count: TIER_DURATION_DAYS[tier] })}
        </Text>
      </Row>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: space.ms,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  wideCard: { flex: 1 },
  selectedCard: { borderColor: colors.mint, backgroundColor: colors.mintTint },
  tierIcon: { padding: space.sm, borderRadius: radius.pill },
  features: { flexGrow: 1 },
}));
