import { useT } from '@/hooks/language/useLanguage';
import { Icon } from '../ui/Icon';
import { Divider } from '../ui/Panel';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const STEPS = [
  { key: 'watchmaker', icon: 'construct-outline' },
  { key: 'serialNumber', icon: 'barcode-outline' },
  { key: 'payment', icon: 'card-outline' },
  { key: 'cash', icon: 'cash-outline' },
] as const;

export function DealChecklist() {
  const t = useT();
  return (
    <Stack gap="sm">
      <Divider />
      <Text variant="label">{t('offers.checklist.title')}</Text>
      {STEPS.map(({ key, icon }) => (
        <Row key={key} align="flex-start">
          <Icon name={icon} size={18} color="mintText" />
          <Stack fill>
            <Text variant="small" color="secondary">
              {t(`offers.checklist.${key}`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
