import { createSnapshotService } from './catalogue/createSnapshotService';
import type { LazyServices } from './createLazyServices';
import { language } from './device/language';
import { watchOnline } from './device/network';
import { storage } from './device/storage';
import type { Adapters, AppConfig } from './types';

/** Services of the initial bundle. All others are loaded through `loadLazyServices`. */
export function createServices(
  config: AppConfig,
  adapters: Adapters,
  loadLazyServices: () => Promise<LazyServices>,
) {
  const snapshots = createSnapshotService(config);
  return { config, adapters, loadLazyServices, language, snapshots, storage, watchOnline };
}

export type Services = ReturnType<typeof createServices>;
