import { AppError } from '../errors/AppError';
import { cleanLine } from '../language/cleanText';
import { formatNumber } from '../money/formatShekels';
import { CHAT_LIMITS } from './limits';
import type { Message } from './types';

/** Builds a text message. The writer adds `sentAt`. */
export const buildTextMessage = (
  fields: Pick<Message, 'id' | 'conversationId' | 'senderId'> & { text: string },
): Omit<Message, 'sentAt'> => ({ ...fields, kind: 'text', offerId: null, isProcessed: false });

export function findMessageError(text: string): AppError | null {
  if (text.length <= CHAT_LIMITS.messageLength) return null;
  return new AppError('chat.errors.tooLong', {
    max: formatNumber(CHAT_LIMITS.messageLength),
    length: formatNumber(text.length),
  });
}

function buildPreview(text: string): string {
  const characters = [...cleanLine(text)];
  const suffix = characters.length > CHAT_LIMITS.previewLength ? '…' : '';
  return characters.slice(0, CHAT_LIMITS.previewLength).join('') + suffix;
}

/** Returns the `lastMessage` field of a conversation, with `text` shortened to one line. */
export const summarizeMessage = ({ senderId, kind, text, sentAt }: Message) => ({
  senderId,
  kind,
  text: text && buildPreview(text),
  sentAt,
});
