import { StyleSheet } from 'react-native';
import type { User } from '@/domain/account/types';
import { formatNumber } from '@/domain/money/formatShekels';
import { cityName } from '@/domain/places/cities';
import { useFormat } from '@/hooks/language/useFormat';
import { useLanguage, useT } from '@/hooks/language/useLanguage';
import { useLayout } from '@/hooks/theme/useLayout';
import { Avatar } from '../ui/Avatar';
import { Divider, Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** An undefined count is unknown and renders as a dash. */
interface Props {
  seller: User;
  activeCount?: number;
  saleCount?: number;
}

function Statistic({ label, count, testID }: { label: string; count?: number; testID: string }) {
  return (
    <Stack gap="none" fill>
      <Text variant="title" align="center" testID={testID}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Text variant="small" color="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export function SellerProfile({ seller, activeCount, saleCount }: Props) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { wide } = useLayout();
  return (
    <Panel padding={wide ? 'lg' : 'md'} testID="seller-profile" style={wide && styles.widePanel}>
      <Row gap="md" fill={wide}>
        <Avatar name={seller.displayName} size={60} />
        <Stack gap="xs" fill>
          <Text
            role="heading"
            aria-level={2}
            variant={wide ? 'subtitle' : 'heading'}
            direction="auto"
          >
            {seller.displayName}
          </Text>
          {seller.city ? <Text variant="label">{cityName(seller.city, language)}</Text> : null}
          <Text variant="small" color="secondary">
            {t('detail.memberSince', { date: format.monthAndYear(seller.createdAt) })}
          </Text>
          {seller.emailConfirmed && (
            <Pill tone="success" icon="mail" label={t('sellers.emailConfirmed')} />
          )}
        </Stack>
      </Row>
      {!wide && <Divider />}
      <Row align="flex-start" style={wide && styles.wideStatistics}>
        <Statistic label={t('sellers.activeCount')} count={activeCount} testID="active-count" />
        <Statistic label={t('sellers.saleCount')} count={saleCount} testID="sale-count" />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  widePanel: { flexDirection: 'row', alignItems: 'center' },
  wideStatistics: { width: 300 },
});
