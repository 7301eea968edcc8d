import type { Sale, WatchAttributes } from '@/domain/sales/types';
import { pickWatchAttributes } from '@/domain/sales/buildSale';
import { modelKey } from '@/domain/watches/modelKey';
import type { Server } from '@/functions/src/core/server';
import { rebuildModelIndex } from '@/functions/src/pricing/rebuildModelIndex';
import { getSalesCollection } from '@/functions/src/sales/collections';
import { generateId } from './generateId';

export type SaleInput = WatchAttributes &
  Pick<Sale, 'priceIls' | 'soldAt'> &
  Partial<Pick<Sale, 'sellerId' | 'isFinalPrice'>>;

/** Builds a counted, indexed sale without a listing. By default it has a seller of its own. */
const buildCountedSale = ({
  priceIls,
  soldAt,
  sellerId = generateId(),
  isFinalPrice = true,
  ...watch
}: SaleInput): Sale => ({
  ...pickWatchAttributes(watch),
  id: generateId(),
  sellerId,
  modelKey: modelKey(watch.brand, watch.model),
  priceIls,
  isFinalPrice,
  soldAt,
  status: 'counted',
  isVoidedByModerator: false,
  previousListingStatus: 'active',
  isIndexed: true,
});

/** Writes `inputs` directly to the ledger and rebuilds the index of their models. */
export async function addSales(server: Server, inputs: SaleInput[]): Promise<Sale[]> {
  const sales = inputs.map(buildCountedSale);
  const batch = server.db.batch();
  for (const sale of sales) batch.set(getSalesCollection(server.db).doc(sale.id), sale);
  await batch.commit();
  for (const key of new Set(sales.map((sale) => sale.modelKey)))
    await rebuildModelIndex(server, key);
  return sales;
}
