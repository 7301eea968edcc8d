import type { AppPushService, Push } from '@/domain/alerts/PushService';
import { AppError } from '@/domain/errors/AppError';
import { SECOND } from '@/domain/time/durations';
import type { LocalAdapterContext } from '../LocalAdapterContext';

const POLL_INTERVAL_MS = SECOND;

/** One user's pushes after a log offset, and the offset to poll from next. */
export interface PushPage {
  pushes: Push[];
  nextOffset: number;
}

/** Polls the push log of the local server. */
export function createLocalPush({ serverUrl, userId }: LocalAdapterContext): AppPushService {
  /** Pushes below this log offset were sent while the device was unregistered. */
  let minOffset = 0;
  let isUnregistered = false;

  async function fetchJson<T>(path: string): Promise<T> {
    try {
      return await (await fetch(`${serverUrl}/push/${path}`)).json();
    } catch (cause) {
      throw new AppError('common.errors.unreachable', {}, { cause });
    }
  }

  return {
    async register() {
      if (isUnregistered) minOffset = await fetchJson<number>('offset');
      isUnregistered = false;
      return fetchJson<string | null>(`users/${userId()}/token`);
    },

    async unregister() {
      isUnregistered = true;
    },

    listen({ arrived }) {
      let offset: number | undefined;
      let timer: ReturnType<typeof setTimeout>;
      let isListening = true;

      async function deliverNewPushes() {
        offset ??= await fetchJson<number>('offset');
        const recipientId = userId();
        if (!recipientId || isUnregistered) return;
        offset = Math.max(offset, minOffset);
        const page = await fetchJson<PushPage>(`users/${recipientId}/pushes?offset=${offset}`);
        offset = page.nextOffset;
        if (isListening) page.pushes.forEach((push) => arrived(push));
      }

      async function pollPushes() {
        // A request fails while offline, and the next poll repeats it.
        await deliverNewPushes().catch(() => undefined);
        if (isListening) timer = setTimeout(pollPushes, POLL_INTERVAL_MS);
      }

      void pollPushes();
      return () => {
        isListening = false;
        clearTimeout(timer);
      };
    },
  };
}
