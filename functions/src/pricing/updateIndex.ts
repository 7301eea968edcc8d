import type { Sale } from '@/domain/sales/types';
import { israelDay } from '@/domain/time/israel';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import { getSalesCollection } from '../sales/collections';
import { getIndexModelsCollection } from './collections';
import { rebuildModelIndex } from './rebuildModelIndex';

export const indexSale: Trigger<Sale> = {
  document: 'sales/{id}',
  when: (_before, after) => after?.isIndexed === false,
  async run(server, { id }) {
    const sale = await readDocument(getSalesCollection(server.db).doc(id));
    if (sale && !sale.isIndexed) await rebuildModelIndex(server, sale.modelKey);
  },
};

/** Processes the sales whose `indexSale` event was lost. */
export const indexPendingSales: Job = {
  schedule: 'every 15 minutes',
  async run(server) {
    const query = getSalesCollection(server.db).where('isIndexed', '==', false);
    await processDocuments(query, ({ id }) => indexSale.run(server, { id }));
  },
};

/** Moves the 30-day windows forward. Skips models that have no sale in either window. */
export const refreshTrends: Job = {
  schedule: 'every day 00:05',
  async run(server) {
    const today = israelDay(server.now());
    const query = getIndexModelsCollection(server.db).where('trendDay', '<', today);
    await processDocuments(query, ({ modelKey }) => rebuildModelIndex(server, modelKey));
  },
};
