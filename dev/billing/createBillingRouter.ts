import express, { Router } from 'express';
import { z } from 'zod';
import type { TierPrice } from '@/domain/promotion/BillingService';
import { PAID_TIERS } from '@/domain/promotion/types';
import type { StackConfig } from '../stack/stackConfig';
import { createBillingLedger, OUTCOMES, type Receipt } from './createBillingLedger';
import { renderBillingPage } from './renderBillingPage';

const TIER_PRICES: TierPrice[] = [
  { tier: 'diamond', price: '₪249' },
  { tier: 'gold', price: '₪119' },
  { tier: 'silver', price: '₪49' },
];

const orderSchema = z.object({ listingId: z.string(), tier: z.enum(PAID_TIERS) });

const isUnfinished = ({ state }: Receipt) => state === 'paid' || state === 'pending';

/** Serves the API behind `createLocalBilling`, and a page that controls its outcomes. */
export function createBillingRouter(stackConfig: StackConfig) {
  const ledger = createBillingLedger(stackConfig);
  const router = Router().use(express.json(), express.urlencoded());

  router.get('/tiers', (_request, response) => response.json(TIER_PRICES));

  router.get('/buyers/:buyerId/purchases', ({ params }, response) => {
    const receipts = ledger.listReceipts().filter(({ buyerId }) => buyerId === params.buyerId);
    response.json(receipts.filter(isUnfinished));
  });

  router.post('/buyers/:buyerId/purchases', ({ params: { buyerId }, body }, response) => {
    const outcome = ledger.getOutcome(buyerId);
    if (outcome === 'cancel') return response.sendStatus(409);
    if (outcome === 'fail') return response.sendStatus(402);
    const state = outcome === 'pending' ? 'pending' : 'paid';
    const receipt = ledger.addReceipt({ ...orderSchema.parse(body), buyerId, state });
    return outcome === 'interrupt' ? response.sendStatus(504) : response.json(receipt);
  });

  router.delete('/buyers/:buyerId/purchases/:receiptId', ({ params }, response) => {
    if (ledger.findReceipt(params.receiptId)?.buyerId !== params.buyerId) {
      return response.sendStatus(404);
    }
    ledger.transitionReceipt(params.receiptId, 'paid', 'finished');
    return response.sendStatus(204);
  });

  router.get('/', (_request, response) =>
    response.send(renderBillingPage(ledger.getOutcome(null), ledger.listReceipts())),
  );

  router.post('/outcome', ({ body, baseUrl }, response) => {
    ledger.setOutcome(null, z.enum(OUTCOMES).parse(body.outcome));
    response.redirect(303, baseUrl);
  });

  router.post('/receipts/:receiptId', ({ params, body, baseUrl }, response) => {
    const state = z.enum(['paid', 'declined']).parse(body.state);
    ledger.transitionReceipt(params.receiptId, 'pending', state);
    response.redirect(303, baseUrl);
  });

  return router;
}
