import express from 'express';
import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import { createBillingRouter } from '@/dev/billing/createBillingRouter';
import { createLocalBilling } from '@/dev/billing/createLocalBilling';
import { generateId } from '@/dev/seed/generateId';
import { describeBillingContract } from '../contracts/billingService';
import { serveOnLoopback } from '../support/serveOnLoopback';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const { stackConfig, server } = setUpIsolatedBackend();
const ledger = createBillingLedger(stackConfig);
const getServerUrl = serveOnLoopback(express().use('/billing', createBillingRouter(stackConfig)));

describeBillingContract(() => {
  const buyerId = generateId();
  return {
    buyerId,
    verifier: server.receipts,
    createBilling: () => createLocalBilling({ serverUrl: getServerUrl(), userId: () => buyerId }),
    setOutcome: (outcome) => ledger.setOutcome(buyerId, outcome),
  };
});

describe('the control page', () => {
  const submitForm = (path, fields) =>
    fetch(`${getServerUrl()}/billing${path}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });

  afterEach(() => ledger.setOutcome(null, 'succeed'));

  test('sets the default outcome', async () => {
    await submitForm('/outcome', { outcome: 'fail' });
    expect(ledger.getOutcome(generateId())).toBe('fail');
  });

  test.each(['paid', 'declined'])('settles a pending purchase as %s', async (state) => {
    const { receiptId } = ledger.addReceipt({
      buyerId: 'buyer1',
      listingId: 'listing1',
      tier: 'gold',
      state: 'pending',
    });
    const response = await submitForm(`/receipts/${receiptId}`, { state });
    expect(response.status).toBe(200);
    expect(ledger.findReceipt(receiptId).state).toBe(state);
  });
});
