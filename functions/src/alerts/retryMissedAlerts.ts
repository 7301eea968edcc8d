import type { Job } from '../core/area';
import { getListingsCollection } from '../listings/collections';
import { getSavedSearchesCollection } from '../saved/collections';
import { indexSearch } from './indexSavedSearch';
import { processListingChange } from './processListingChange';
import { processSinceCursor } from './processSinceCursor';

/** Completes the work of lost or interrupted `indexSavedSearch` and `alertListingChange` events. */
export const retryMissedAlerts: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const { db } = server;
    try {
      await processSinceCursor(server, getSavedSearchesCollection(db), 'createdAt', indexSearch);
    } finally {
      await processSinceCursor(
        server,
        getListingsCollection(db),
        'updatedAt',
        processListingChange,
      );
    }
  },
};
