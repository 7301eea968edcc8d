import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import { generateId } from '@/dev/seed/generateId';
import { PROFILE_UPDATE_RATE_LIMIT } from '@/domain/account/limits';
import { STOCK_BATCH_SIZE } from '@/domain/dealer/limits';
import {
  EDIT_RATE_LIMIT,
  LISTING_LIMITS,
  NEW_LISTING_RATE_LIMIT,
  RESUME_RATE_LIMIT,
} from '@/domain/listings/limits';
import { RECEIPT_CHECK_RATE_LIMIT } from '@/domain/promotion/limits';
import { MARK_SOLD_RATE_LIMIT } from '@/domain/sales/limits';
import { getQuotaRef } from '@/functions/src/core/quota';
import { sellListing } from '../support/sales';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let user, seller;

beforeEach(async () => {
  user = await backend.createUser();
  seller = new SellerDriver(backend, user);
});

const callFunction = (name, input) => backend.callFunction(user, name, input);

async function createListingId(status = 'active') {
  return (await backend.createListing(user, { status, photoUrls: [] })).id;
}

const submitListing = (changes = {}, stockNumber = null) =>
  seller.submitListing({ photoUrls: [], ...changes }, stockNumber);
const editListing = async () => seller.editListing(await createListingId(), { priceIls: 41_000 });
const resumeListing = async () => seller.runCommand(await createListingId('paused'), 'resume');
const updateProfile = () => callFunction('updateProfile', { displayName: 'Dials', city: null });

async function resumeStock() {
  const changes = [{ id: await createListingId('paused'), action: 'resume' }];
  await callFunction('updateStock', { changes });
}

async function redeemReceipt() {
  const purchase = { buyerId: user.id, listingId: await createListingId(), tier: 'gold' };
  const ledger = createBillingLedger(backend.stackConfig);
  await callFunction('redeemReceipt', ledger.addReceipt({ ...purchase, state: 'paid' }));
}

describe.each([
  ['a new listing', NEW_LISTING_RATE_LIMIT, submitListing],
  ['an edit', EDIT_RATE_LIMIT, editListing],
  ['a resume', RESUME_RATE_LIMIT, resumeListing],
  ['a bulk resume', RESUME_RATE_LIMIT, resumeStock],
  ['a sale', MARK_SOLD_RATE_LIMIT, () => sellListing(backend, user, null)],
  ['a profile update', PROFILE_UPDATE_RATE_LIMIT, updateProfile],
  ['a receipt check', RECEIPT_CHECK_RATE_LIMIT, redeemReceipt],
])('after %s reaches its rate limit', (_description, limit, runAction) => {
  beforeEach(async () => {
    const quota = { windowStart: backend.server.now(), count: limit.max - 1 };
    await getQuotaRef(backend.db, user.id, limit.name).set(quota);
    await runAction();
  });

  test('the next one is rejected with the limit', async () => {
    const expectedError = { code: limit.error, values: { max: limit.max } };
    await expect(runAction()).rejects.toMatchObject(expectedError);
  });

  test('the count restarts in the next window', async () => {
    backend.advanceTime(limit.windowMs);
    await runAction();
    expect((await getQuotaRef(backend.db, user.id, limit.name).get()).get('count')).toBe(1);
  });
});

describe.each(['brand', 'model', 'reference', 'description', 'stockNumber'])('%s', (field) => {
  const max = LISTING_LIMITS[`${field}Length`];
  const submitText = (text) =>
    field === 'stockNumber' ? submitListing({}, text) : submitListing({ [field]: text });

  test('is stored at its maximum length', async () => {
    const { review } = await seller.readListing(await submitText('ש'.repeat(max)));
    expect({ ...review, ...review.content }[field]).toHaveLength(max);
  });

  test('is rejected with the limit when it is longer', async () => {
    const expectedError = { code: `listings.errors.tooLong.${field}`, values: { max } };
    await expect(submitText('ש'.repeat(max + 1))).rejects.toMatchObject(expectedError);
  });
});

test.each([
  ['countListingInterest', 'ids', generateId],
  ['updateStock', 'changes', () => ({ id: generateId(), action: 'pause' })],
])('%s rejects more %s than the batch size', async (name, field, buildItem) => {
  const items = Array.from({ length: STOCK_BATCH_SIZE + 1 }, () => buildItem());
  await expect(callFunction(name, { [field]: items })).rejects.toMatchObject({
    code: 'common.errors.invalid',
    values: { field },
  });
});
