import type { ListingInterest, StockChange } from '@/domain/dealer/api';
import { STOCK_BATCH_SIZE } from '@/domain/dealer/limits';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import type { Backend } from '../firebase/connectBackend';

export const createDealerService = ({ callFunction }: Backend) => ({
  updateStock: (changes: StockChange[]) => callFunction('updateStock', { changes }),

  async countListingInterest(listingIds: string[]): Promise<Record<string, ListingInterest>> {
    const results = await Promise.all(
      splitIntoChunks(listingIds, STOCK_BATCH_SIZE).map((ids) =>
        callFunction('countListingInterest', { ids }),
      ),
    );
    return Object.assign({}, ...results);
  },
});
