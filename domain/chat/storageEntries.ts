import { getSessionKeyPrefix, type StorageEntry } from '../storage/StorageEntry';

export interface MessageDraft {
  conversationId: string;
  text: string;
}

/** A message that the server has not acknowledged. */
export interface UnsentMessage extends MessageDraft {
  id: string;
  createdAt: Date;
}

interface UnsentText {
  drafts: MessageDraft[];
  messages: UnsentMessage[];
}

export interface CacheRecord {
  key: string;
  value: unknown;
  cachedAt: Date;
}

const MAX_STORED_CACHE_LENGTH = 250_000;

const isString = (value: unknown) => typeof value === 'string';

const isDraft = ({ conversationId, text }: MessageDraft) =>
  isString(conversationId) && isString(text);

const isUnsentMessage = (message: UnsentMessage) =>
  isDraft(message) && isString(message.id) && message.createdAt.getTime() > 0;

export const getUnsentTextEntry = (userId: string): StorageEntry<UnsentText> => ({
  key: `${getSessionKeyPrefix(userId)}unsentText`,
  version: 1,
  parse(stored) {
    const { drafts, messages } = stored as UnsentText;
    const isValid = drafts.every(isDraft) && messages.every(isUnsentMessage);
    return isValid ? { drafts, messages } : null;
  },
});

/** Recently loaded conversations, messages, offers and profiles, most recent first. */
export const getChatCacheEntry = (userId: string): StorageEntry<CacheRecord[]> => ({
  key: `${getSessionKeyPrefix(userId)}chatCache`,
  version: 1,
  parse(stored) {
    const records = stored as CacheRecord[];
    const isValid = records.every(({ key, cachedAt }) => isString(key) && cachedAt.getTime() > 0);
    return isValid ? records : null;
  },
});

/** Returns the longest prefix of `records` that fits the storage budget. */
export function selectRecordsToStore(records: CacheRecord[]): CacheRecord[] {
  let totalLength = 0;
  return records.filter((record) => {
    totalLength += JSON.stringify(record).length;
    return totalLength <= MAX_STORED_CACHE_LENGTH;
  });
}
