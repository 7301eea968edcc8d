import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { isUnread } from '@/domain/chat/conversation';
import { getParty } from '@/domain/chat/parties';
import { AppError } from '@/domain/errors/AppError';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { documentIdSchema } from '../core/schemas';
import { getConversationsCollection } from './collections';

export const markConversationRead: Callable<'markConversationRead'> = {
  access: 'member',
  input: z.strictObject({ conversationId: documentIdSchema }),
  async run({ db }, caller, { conversationId }) {
    const ref = getConversationsCollection(db).doc(conversationId);
    const conversation = await readDocument(ref);
    if (!conversation || !getParty(conversation, caller.id))
      throw new AppError('common.errors.notFound');
    if (isUnread(conversation, caller.id))
      await ref.update({ unreadFor: FieldValue.arrayRemove(caller.id) });
  },
};
