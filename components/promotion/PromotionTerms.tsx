import { useT } from '@/hooks/language/useLanguage';
import { Heading } from '../ui/Heading';
import { IconLine } from '../ui/IconLine';
import { Panel } from '../ui/Panel';

const TERMS = [
  { name: 'order', icon: 'podium-outline' },
  { name: 'changes', icon: 'swap-vertical' },
  { name: 'clock', icon: 'time-outline' },
  { name: 'payment', icon: 'card-outline' },
] as const;

export function PromotionTerms() {
  const t = useT();
  return (
    <Panel padding="lg" gap="ms">
      <Heading variant="lead" title={t('promotion.terms.title')} />
      {TERMS.map(({ name, icon }) => (
        <IconLine
          key={name}
          icon={icon}
          iconColor="secondary"
          text={t(`promotion.terms.${name}`)}
        />
      ))}
    </Panel>
  );
}
