import type { Block } from '@/domain/blocks/types';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { watchDocument, watchQuery } from '../firebase/documents';
import { blockUser, getBlockRef, queryBlocks, unblockUser } from './blockDocuments';

export const createBlocksService = ({ db }: Backend) => ({
  watchBlocks: (blockerId: string, observer: Observer<Block[]>) =>
    watchQuery(queryBlocks(db, blockerId), observer),
  watchBlock: (blockerId: string, blockedId: string, observer: Observer<Block | null>) =>
    watchDocument(getBlockRef(db, blockerId, blockedId), observer),

  blockUser: (blockerId: string, blockedId: string) => blockUser(db, blockerId, blockedId),
  unblockUser: (blockerId: string, blockedId: string) => unblockUser(db, blockerId, blockedId),
});
