import { applyBlock, retryMissedBlocks } from '../blocks/applyBlock';
import type { Area } from '../core/area';
import { markConversationRead } from './markConversationRead';
import { processNewMessage, retryUnprocessedMessages } from './processMessage';

export const chatArea: Area = {
  callables: { markConversationRead },
  triggers: { processNewMessage, applyBlock },
  jobs: { retryUnprocessedMessages, retryMissedBlocks },
};
