import { create } from 'zustand';
import {
  type CacheRecord,
  getChatCacheEntry,
  selectRecordsToStore,
} from '@/domain/chat/storageEntries';
import { SECOND } from '@/domain/time/durations';
import type { Unsubscribe } from '@/types/Observer';
import { getServices } from '../core/services';

const MAX_RECORD_COUNT = 500;
const WRITE_DEBOUNCE_MS = SECOND;

/** `records` is ordered most recent first. */
export const useChatCache = create<{ records: CacheRecord[] }>(() => ({ records: [] }));

export const findCacheRecord = (records: CacheRecord[], key: string) =>
  records.find((record) => record.key === key);

export function setCachedValue(key: string, value: unknown): void {
  useChatCache.setState(({ records }) => {
    const otherRecords = records.filter((record) => record.key !== key);
    const newRecord = { key, value, cachedAt: new Date() };
    return { records: [newRecord, ...otherRecords].slice(0, MAX_RECORD_COUNT) };
  });
}

/** Restores the cache of `userId` and persists its changes. Unsubscribing empties it. */
export function persistChatCache(userId: string): Unsubscribe {
  const { storage } = getServices();
  const entry = getChatCacheEntry(userId);
  let isActive = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  void storage.read(entry).then((storedRecords) => {
    if (!isActive || !storedRecords) return;
    useChatCache.setState(({ records }) => ({
      records: [...records, ...storedRecords.filter(({ key }) => !findCacheRecord(records, key))],
    }));
  });
  const unsubscribe = useChatCache.subscribe(({ records }) => {
    clearTimeout(timer);
    const writeRecords = () => storage.writeCache(entry, selectRecordsToStore(records));
    timer = setTimeout(writeRecords, WRITE_DEBOUNCE_MS);
  });

  return () => {
    isActive = false;
    unsubscribe();
    clearTimeout(timer);
    useChatCache.setState({ records: [] });
  };
}
