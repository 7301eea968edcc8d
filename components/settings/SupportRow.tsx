import { leftToRight } from '@/domain/language/bidi';
import { useT } from '@/hooks/language/useLanguage';
import { getSupportEmail, openSupportEmail } from '@/hooks/settings/appInfo';
import { showError } from '@/hooks/shell/useToast';
import { ListRow } from '../ui/ListRow';

export function SupportRow() {
  const t = useT();
  return (
    <ListRow
      icon="mail-outline"
      label={t('account.contactSupport')}
      detail={leftToRight(getSupportEmail())}
      onPress={() => openSupportEmail().catch(showError)}
    />
  );
}
