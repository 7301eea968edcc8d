import { beforeEach, describe, expect, test } from '@jest/globals';
import type { BillingService, ReceiptVerifier } from '@/domain/promotion/BillingService';

interface BillingFixture {
  buyerId: string;
  verifier: ReceiptVerifier;
  /** Creates the adapter of a new app launch, signed in as `buyerId`. */
  createBilling(): BillingService;
  /** Sets the result of later purchases by `buyerId`. They succeed by default. */
  setOutcome(outcome: 'cancel' | 'fail' | 'pending'): void | Promise<void>;
}

/** The behaviour required of every billing adapter. `createFixture` must return a new buyer. */
export function describeBillingContract(createFixture: () => BillingFixture) {
  describe('BillingService contract', () => {
    let fixture: BillingFixture;
    let billing: BillingService;
    const buyGold = () => billing.purchase('listing1', 'gold');

    beforeEach(() => {
      fixture = createFixture();
      billing = fixture.createBilling();
    });

    test.each(['diamond', 'gold', 'silver'])('%s has a price', async (tier) => {
      expect(await billing.getTiers()).toContainEqual({ tier, price: expect.stringMatching(/\d/) });
    });

    test('the verifier reports the buyer and tier of a paid receipt', async () => {
      const { receiptId } = await buyGold();
      expect(await fixture.verifier.verify(receiptId)).toEqual({
        buyerId: fixture.buyerId,
        tier: 'gold',
      });
    });

    test('the verifier rejects an altered receipt id', async () => {
      const { receiptId } = await buyGold();
      expect(await fixture.verifier.verify(`${receiptId} `)).toBeNull();
    });

    test('an unfinished purchase is listed after a relaunch', async () => {
      const { receiptId } = await buyGold();
      expect(await fixture.createBilling().getUnfinishedPurchases()).toMatchObject([
        { receiptId, listingId: 'listing1', tier: 'gold', state: 'paid' },
      ]);
    });

    test("another buyer's purchase is not listed", async () => {
      await buyGold();
      expect(await createFixture().createBilling().getUnfinishedPurchases()).toEqual([]);
    });

    test('a finished purchase is not listed', async () => {
      await billing.finishPurchase((await buyGold()).receiptId);
      expect(await billing.getUnfinishedPurchases()).toEqual([]);
    });

    test('a finished purchase still verifies', async () => {
      const { receiptId } = await buyGold();
      await billing.finishPurchase(receiptId);
      expect(await fixture.verifier.verify(receiptId)).not.toBeNull();
    });

    test('finishing is idempotent', async () => {
      const { receiptId } = await buyGold();
      await billing.finishPurchase(receiptId);
      await expect(billing.finishPurchase(receiptId)).resolves.toBeUndefined();
    });

    test.each([
      ['cancel', 'promotion.errors.cancelled'],
      ['fail', 'promotion.errors.paymentFailed'],
    ] as const)('outcome %s rejects with %s and leaves no purchase', async (outcome, code) => {
      await fixture.setOutcome(outcome);
      await expect(buyGold()).rejects.toMatchObject({ code });
      expect(await billing.getUnfinishedPurchases()).toEqual([]);
    });

    test('a pending purchase is listed as pending', async () => {
      await fixture.setOutcome('pending');
      await buyGold();
      expect(await billing.getUnfinishedPurchases()).toMatchObject([{ state: 'pending' }]);
    });

    test('a pending purchase does not verify', async () => {
      await fixture.setOutcome('pending');
      expect(await fixture.verifier.verify((await buyGold()).receiptId)).toBeNull();
    });
  });
}
