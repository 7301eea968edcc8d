import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { useSessionSync } from '@/hooks/account/useSessionSync';
import { useSignOutReset } from '@/hooks/account/useSignOutReset';
import { useUserSettingsSync } from '@/hooks/account/useUserSettings';
import { useAlertsSync } from '@/hooks/alerts/useAlertsSync';
import { useBlocksSync } from '@/hooks/blocks/useBlocksSync';
import { useCatalogueSync } from '@/hooks/catalogue/useCatalogueSync';
import { useChatSync } from '@/hooks/chat/useChatSync';
import { usePurchaseRecovery } from '@/hooks/promotion/usePurchaseRecovery';
import { useLatestSalesSync } from '@/hooks/sales/useLatestSales';
import { useSavedSync } from '@/hooks/saved/useSavedSync';

/** Mounts the subscriptions and the dialog host that are independent of the focused screen. */
export function BackgroundTasks() {
  useSessionSync();
  useSignOutReset();
  useUserSettingsSync();
  useCatalogueSync();
  useSavedSync();
  useAlertsSync();
  useBlocksSync();
  useChatSync();
  usePurchaseRecovery();
  useLatestSalesSync();
  return <ConfirmDialog />;
}
