import { TIER_FILLS } from '@/constants/colors';
import type { Tier } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { Pill } from '../ui/Pill';

export const TIER_ICONS = { diamond: 'diamond', gold: 'trophy', silver: 'ribbon' } as const;

export function TierPill({ tier }: { tier: Tier }) {
  const t = useT();
  return (
    tier !== 'none' && (
      <Pill label={t(`common.tier.${tier}`)} icon={TIER_ICONS[tier]} fill={TIER_FILLS[tier]} />
    )
  );
}
