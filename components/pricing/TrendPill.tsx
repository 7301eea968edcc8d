import { View } from 'react-native';
import { formatPercent, getChangeDirection } from '@/domain/pricing/formatFigures';
import { useT } from '@/hooks/language/useLanguage';
import { Pill } from '../ui/Pill';

const APPEARANCE = {
  up: { tone: 'success', icon: 'arrow-up' },
  down: { tone: 'accent', icon: 'arrow-down' },
  flat: { tone: 'neutral', icon: 'swap-horizontal' },
} as const;

export function TrendPill({ changePct }: { changePct: number }) {
  const t = useT();
  const direction = getChangeDirection(changePct);
  const percent = formatPercent(changePct);
  return (
    <View accessible role="img" aria-label={t(`pricing.trend.${direction}`, { percent })}>
      <Pill label={percent} {...APPEARANCE[direction]} />
    </View>
  );
}
