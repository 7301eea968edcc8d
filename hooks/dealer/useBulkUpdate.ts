import { useState } from 'react';
import type { StockAction, StockChangeResult } from '@/domain/dealer/api';
import { applyBulkResult, planBulkRow } from '@/domain/dealer/bulkUpdate';
import { STOCK_BATCH_SIZE } from '@/domain/dealer/limits';
import { parsePriceAdjustment, type PriceAdjustmentForm } from '@/domain/dealer/priceAdjustment';
import { AppError } from '@/domain/errors/AppError';
import type { OwnedListing } from '@/domain/listings/review';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import { useAction } from '../core/useAction';

export interface BulkRequest {
  action: StockAction;
  /** Snapshot of the selection. Adjustments apply to these prices, also on a retry. */
  items: OwnedListing[];
}

const INITIAL_FORM: PriceAdjustmentForm = { direction: 'lower', unit: 'percent', text: '' };

/** Previews and sends a bulk update in batches. `currentItems` supplies the safety check results. */
export function useBulkUpdate({ action, items }: BulkRequest, currentItems: OwnedListing[]) {
  const [form, setForm] = useState(INITIAL_FORM);
  const [phase, setPhase] = useState<'editing' | 'invalid' | 'started'>('editing');
  const [results, setResults] = useState<StockChangeResult[]>([]);

  const parsed = action === 'reprice' ? parsePriceAdjustment(form) : null;
  const formError = parsed instanceof AppError ? parsed : null;
  const adjustment = parsed instanceof AppError ? null : parsed;
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const listingsById = new Map(currentItems.map(({ listing }) => [listing.id, listing]));
  const rows = items.map((item) => {
    const { id } = item.listing;
    return applyBulkResult(
      planBulkRow(item, action, adjustment),
      resultsById.get(id),
      listingsById.get(id),
    );
  });
  const plannedRows = rows.filter(({ status }) => status === 'planned');

  const request = useAction(async ({ dealer }) => {
    setPhase('started');
    const changes = plannedRows.flatMap(({ change }) => change ?? []);
    for (const batch of splitIntoChunks(changes, STOCK_BATCH_SIZE)) {
      const batchResults = await dealer.updateStock(batch);
      setResults((previous) => [...previous, ...batchResults]);
    }
  });

  return {
    form,
    setForm,
    formError: phase === 'invalid' ? formError : null,
    hasStarted: phase === 'started',
    rows,
    plannedCount: plannedRows.length,
    isSending: request.busy,
    requestError: request.error,
    sendChanges: () => (formError ? setPhase('invalid') : request.run()),
  };
}
