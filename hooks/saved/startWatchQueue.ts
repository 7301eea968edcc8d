import { hasErrorCode } from '@/domain/errors/AppError';
import { getWatchChangesEntry } from '@/domain/saved/storageEntries';
import type { WatchChange } from '@/domain/saved/types';
import { SECOND } from '@/domain/time/durations';
import type { Unsubscribe } from '@/types/Observer';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { getServices, type LazyServices } from '../core/services';
import { useOnline } from '../core/useOnline';
import { showError } from '../shell/useToast';
import { enqueueWatchChange, useSavedStore } from './useSavedStore';

const RETRY_DELAY_MS = 3 * SECOND;

const getChanges = () => useSavedStore.getState().watchChanges;
const setChanges = (watchChanges: WatchChange[]) => useSavedStore.setState({ watchChanges });

/** Resolves to false if the server was unreachable and `change` has to be retried. */
async function sendChange({ saved }: LazyServices, userId: string, change: WatchChange) {
  try {
    if (change.isSaved) {
      await saved.saveWatch(userId, change.watch);
      requestPushPermission();
    } else {
      await saved.removeWatch(userId, change.watch.listingId);
    }
  } catch (error) {
    if (hasErrorCode(error, 'common.errors.unreachable')) return false;
    showError(error);
  }
  return true;
}

/**
 * Persists `watchChanges` and sends them one at a time while online. Dequeuing a rejected change
 * rolls its heart back.
 */
export function startWatchQueue(services: LazyServices, userId: string): Unsubscribe {
  const { storage } = getServices();
  const entry = getWatchChangesEntry(userId);
  let isRestored = false;
  let isSending = false;
  let isStopped = false;

  async function sendNextChange() {
    const [change] = getChanges();
    if (!change || !isRestored || isSending || isStopped || !useOnline.getState()) return;
    isSending = true;
    const isSettled = await sendChange(services, userId, change);
    isSending = false;
    if (isSettled) setChanges(getChanges().filter((queued) => queued !== change));
    else setTimeout(sendNextChange, RETRY_DELAY_MS);
  }

  async function restoreChanges() {
    const storedChanges = await storage.read(entry);
    if (isStopped) return;
    const newerChanges = getChanges();
    isRestored = true;
    setChanges(storedChanges ?? []);
    newerChanges.forEach(enqueueWatchChange);
  }

  const unsubscribeFromStore = useSavedStore.subscribe(({ watchChanges }, previous) => {
    if (!isRestored || watchChanges === previous.watchChanges) return;
    storage.write(entry, watchChanges).catch((error) => {
      // Online, the changes are sent at once and do not depend on storage.
      if (watchChanges.length > 0 && !useOnline.getState()) showError(error);
    });
    void sendNextChange();
  });
  const unsubscribeFromNetwork = useOnline.subscribe(sendNextChange);
  void restoreChanges();

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    setChanges([]);
  };
}
