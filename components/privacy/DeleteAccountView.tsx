import { useT } from '@/hooks/language/useLanguage';
import { useAccountDeletion } from '@/hooks/privacy/useAccountDeletion';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { ErrorNotice } from '../ui/Notice';
import { PanelList } from '../ui/Panel';
import { Stack } from '../ui/Stack';
import { StateCard } from '../ui/StateCard';
import { DeletionConfirmation } from './DeletionConfirmation';
import { DeletionSummary } from './DeletionSummary';
import { DownloadDataRow } from './DownloadDataRow';
import { IdentityForm } from './IdentityForm';

/** Each stage has its own `key`, which resets the scroll position. */
export function DeleteAccountView() {
  const t = useT();
  const { identityCheck, verifiedAccount, isDeleted, confirmDeletion, busy, error } =
    useAccountDeletion();
  const screenProps = { title: t('privacy.deleteAccount'), width: 'form' } as const;

  if (isDeleted) {
    return (
      <Screen key="deleted" {...screenProps} back={false}>
        <StateCard
          icon="checkmark"
          title={t('privacy.deleted.title')}
          body={t('privacy.deleted.body')}
          action={{ label: t('common.goHome'), onPress: () => openScreen('Home') }}
        />
      </Screen>
    );
  }
  if (verifiedAccount) {
    return (
      <Screen key="confirmation" {...screenProps}>
        <ErrorNotice error={error} />
        <DeletionConfirmation
          email={verifiedAccount.email}
          busy={busy}
          onConfirm={() => confirmDeletion(verifiedAccount)}
        />
      </Screen>
    );
  }
  if (identityCheck.step) {
    return (
      <Screen key="identity" {...screenProps}>
        <ErrorNotice error={error} />
        <IdentityForm step={identityCheck.step} identityCheck={identityCheck} />
      </Screen>
    );
  }
  return (
    <Screen
      key="summary"
      {...screenProps}
      footer={
        <Stack fill>
          <Button
            large
            label={t('common.continue')}
            onPress={() => identityCheck.goToStep('signIn')}
          />
        </Stack>
      }
    >
      <Heading title={t('privacy.intro.title')} lead={t('privacy.intro.lead')} />
      <DeletionSummary />
      {identityCheck.currentEmail !== null && (
        <PanelList>
          <DownloadDataRow />
        </PanelList>
      )}
    </Screen>
  );
}
