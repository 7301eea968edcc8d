import { useSession } from '@/hooks/account/useSession';
import { restoreBlockedIds } from '@/hooks/blocks/restoreBlockedIds';
import { startCatalogue } from '@/hooks/catalogue/startCatalogue';
import { registerServices } from '@/hooks/core/services';
import { startWatchingNetwork } from '@/hooks/core/useOnline';
import { restoreLanguage } from '@/hooks/language/useLanguage';
import type { LazyServices } from '@/services/createLazyServices';
import { createServices } from '@/services/createServices';
import type { Setup } from '@/services/types';
import { App } from './App';
import { loadLazyChunk } from './useLazyChunk';

/** Creates the services from `setup` and returns the root component. */
export function createApp(setup: Setup) {
  const adapters = setup.adapters({ userId: () => useSession.getState().user?.id ?? null });
  let lazyServices: LazyServices | undefined;
  registerServices(
    createServices(setup.config, adapters, async () => {
      const { createLazyServices } = await loadLazyChunk();
      return (lazyServices ??= createLazyServices(setup.config, adapters));
    }),
  );
  startWatchingNetwork();
  void restoreLanguage();
  void restoreBlockedIds();
  void startCatalogue();
  return App;
}
