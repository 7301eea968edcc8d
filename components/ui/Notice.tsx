import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, TONES } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import type { AppError } from '@/domain/errors/AppError';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  error: 'alert-circle',
};

interface Props {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ message, tone = 'neutral', title, icon, children }: Props) {
  const colors = useColors();
  const [color, background] = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={18} color={color} />
      <Stack gap="xs" fill>
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={color}>
          {message}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: AppError | null }) {
  const t = useT();
  return error && <Notice tone="error" message={t(error.code, error.values)} />;
}

/** Visible only while offline. Render it next to controls that are disabled offline. */
export function OfflineNotice() {
  const t = useT();
  const isOnline = useOnline();
  return (
    !isOnline && (
      <Notice tone="warning" icon="cloud-offline-outline" message={t('common.errors.offline')} />
    )
  );
}

const styles = StyleSheet.create({ notice: { padding: space.ms, borderRadius: radius.field } });
