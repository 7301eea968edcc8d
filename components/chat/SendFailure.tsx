import type { AppError } from '@/domain/errors/AppError';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  error?: AppError;
  canRetry: boolean;
  onRetry(): void;
  onDelete(): void;
}

export function SendFailure({ error, canRetry, onRetry, onDelete }: Props) {
  const t = useT();
  return (
    <Stack gap="none" align="flex-end">
      <Text role="alert" variant="small" color="error" align="end">
        {t('chat.delivery.failed')}
        {error && `. ${t(error.code, error.values)}`}
      </Text>
      <Row>
        <Button variant="text" icon="trash-outline" label={t('common.delete')} onPress={onDelete} />
        <Button
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          disabled={!canRetry}
          onPress={onRetry}
        />
      </Row>
    </Stack>
  );
}
