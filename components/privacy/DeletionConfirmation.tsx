import { useState } from 'react';
import { useT } from '@/hooks/language/useLanguage';
import { goBack } from '@/hooks/shell/navigation';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { FieldError } from '../ui/FieldLayout';
import { Heading } from '../ui/Heading';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DeletionSummary } from './DeletionSummary';

interface Props {
  email: string;
  busy: boolean;
  onConfirm(): void;
}

export function DeletionConfirmation({ email, busy, onConfirm }: Props) {
  const t = useT();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitConfirmation() {
    setIsSubmitted(true);
    if (isAcknowledged) onConfirm();
  }

  return (
    <>
      <Heading title={t('privacy.confirm.title')} lead={t('privacy.confirm.lead')} />
      <Panel gap="ms">
        <Text variant="strong" direction="ltr">
          {email}
        </Text>
        <Stack gap="none">
          <Choice
            role="checkbox"
            label={t('privacy.confirm.acknowledge')}
            checked={isAcknowledged}
            onPress={() => setIsAcknowledged(!isAcknowledged)}
          />
          <FieldError
            message={isSubmitted && !isAcknowledged ? t('privacy.errors.notAcknowledged') : null}
          />
        </Stack>
        <Button
          large
          variant="danger"
          icon="trash-outline"
          label={t('privacy.confirm.submit')}
          busy={busy}
          onPress={submitConfirmation}
        />
        <Button
          large
          variant="outlined"
          label={t('privacy.confirm.cancel')}
          disabled={busy}
          onPress={goBack}
        />
      </Panel>
      <DeletionSummary />
    </>
  );
}
