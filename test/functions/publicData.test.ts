import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { DOCUMENT_ACCESS, isExpectedToPass } from '../rules/access/accessTable';
import { IsolatedBackend } from '../support/IsolatedBackend';
import {
  findPathsContaining,
  getCollectionName,
  readAllStoredData,
} from '../support/readAllStoredData';
import { SellerDriver } from '../support/SellerDriver';

const EMAIL = 'private.seller@mahog.test';
const BUYER_ID = 'privateBuyer';
const STOCK_NUMBER = 'STOCK-7';
const UNCHECKED_TEXT = 'Call 050-1234567';
const AGREED_AMOUNT_ILS = 4_321_987;

const PUBLIC_COLLECTIONS = Object.keys(DOCUMENT_ACCESS)
  .filter((path) => isExpectedToPass(path, 'get', 'signedOut'))
  .map(getCollectionName);

const isPublicPath = (path: string) =>
  path.startsWith('snapshot/') || PUBLIC_COLLECTIONS.includes(getCollectionName(path));

const backend = new IsolatedBackend();
let storedItems;

beforeAll(async () => {
  await backend.open();
  await backend.createUser({ id: BUYER_ID });
  const seller = new SellerDriver(backend, await backend.createUser({ email: EMAIL }));
  await seller.submitListing({}, STOCK_NUMBER);
  const listingId = await seller.submitListing({ priceIls: 4_500_000 }, STOCK_NUMBER);
  await backend.deliverTriggers();

  const { listing } = await seller.readListing(listingId);
  const conversation = await addConversation(backend.server, listing, BUYER_ID);
  const offer = await addOffer(backend.server, conversation, AGREED_AMOUNT_ILS);
  await backend.callFunction(seller.account, 'answerOffer', {
    offerId: offer.id,
    action: 'accept',
  });
  await seller.editListing(listingId, { reference: UNCHECKED_TEXT }, STOCK_NUMBER);
  await backend.callFunction(seller.account, 'markSold', { listingId, soldPriceIls: null });
  await backend.deliverTriggers();
  await backend.runJobs('foldCatalogue');
  storedItems = await readAllStoredData(backend);
});
afterAll(() => backend.close());

describe('after a deal that was marked sold without a final price', () => {
  test.each([
    ["the seller's email", EMAIL],
    ['the stock number', STOCK_NUMBER],
    ['the text of an unchecked revision', UNCHECKED_TEXT],
    ['the agreed amount', String(AGREED_AMOUNT_ILS)],
  ])('%s is stored only in private data', (_description, value) => {
    const paths = findPathsContaining(storedItems, [value]);
    expect(paths).not.toEqual([]);
    expect(paths.filter(isPublicPath)).toEqual([]);
  });

  test("the buyer's id is public only in their profile", () => {
    const paths = findPathsContaining(storedItems, [BUYER_ID]);
    expect(paths.filter(isPublicPath)).toEqual([`users/${BUYER_ID}`]);
  });
});
