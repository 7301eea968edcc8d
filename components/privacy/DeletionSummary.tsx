import { useT } from '@/hooks/language/useLanguage';
import { Heading } from '../ui/Heading';
import { IconLine } from '../ui/IconLine';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/Stack';
import { POLICY_VALUES } from './policyValues';

const REMOVED_ITEMS = [
  ['account', 'person-outline'],
  ['listings', 'watch-outline'],
  ['saved', 'heart-outline'],
  ['offers', 'pricetag-outline'],
] as const;

const RETAINED_ITEMS = [
  ['messages', 'chatbubble-outline'],
  ['sales', 'trending-up'],
  ['ids', 'document-text-outline'],
  ['evidence', 'flag-outline'],
] as const;

export function DeletionSummary() {
  const t = useT();
  return (
    <Stack>
      <Panel gap="ms">
        <Heading variant="lead" title={t('privacy.removed.title')} />
        {REMOVED_ITEMS.map(([key, icon]) => (
          <IconLine key={key} icon={icon} iconColor="error" text={t(`privacy.removed.${key}`)} />
        ))}
      </Panel>
      <Panel gap="ms">
        <Heading variant="lead" title={t('privacy.kept.title')} />
        {RETAINED_ITEMS.map(([key, icon]) => (
          <IconLine
            key={key}
            icon={icon}
            iconColor="secondary"
            text={t(`privacy.kept.${key}`, POLICY_VALUES)}
          />
        ))}
      </Panel>
    </Stack>
  );
}
