import type { Firestore } from 'firebase-admin/firestore';
import type { Block } from '@/domain/blocks/types';
import { getCollection } from '../core/documents';

export const getBlocksCollection = (db: Firestore) => getCollection<Block>(db, 'blocks');
