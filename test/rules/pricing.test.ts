import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import { sellListing } from '../support/sales';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const PUBLIC_PATHS = [
  'indexEntries/rolex--submariner_2026-03',
  'indexModels/rolex--submariner',
  'indexSales/rolex--submariner',
  'indexNames/r',
  'rates/EUR',
];
const SALE_PATH = 'sales/soldListing';

const backend = setUpIsolatedBackend();
let clients;

beforeEach(async () => {
  backend.setTime('2026-03-15T10:00:00Z');
  const seller = await backend.createUser();
  const moderator = await backend.createUser({ role: 'moderator' });
  clients = [seller, moderator, null].map((user) => backend.getClient(user));
  await sellListing(backend, seller, 43_000, { id: 'soldListing' });
  await backend.runJobs('indexPendingSales');
  await setEuroRate(backend.server, 3.85);
});

test.each(PUBLIC_PATHS)('a signed-out client can read %s', async (path) => {
  expect((await getDoc(doc(backend.getClient(null), path))).exists()).toBe(true);
});

test.each([...PUBLIC_PATHS, SALE_PATH])('no client can write %s', async (path) => {
  for (const client of clients) {
    await assertFails(setDoc(doc(client, `${path}New`), { priceIls: 1_000 }));
    await assertFails(setDoc(doc(client, path), { priceIls: 1_000 }, { merge: true }));
    await assertFails(deleteDoc(doc(client, path)));
  }
});

test('no client can read the ledger', async () => {
  for (const client of clients) {
    await assertFails(getDoc(doc(client, SALE_PATH)));
    await assertFails(getDocs(collection(client, 'sales')));
  }
});
