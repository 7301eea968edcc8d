import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { addSavedSearch } from '@/dev/seed/addSaved';
import { after, DAY } from '@/domain/time/durations';
import { israelDay } from '@/domain/time/israel';
import { enqueueMatch } from '@/functions/src/alerts/alertSearchMatches';
import { fileReport, toUserTarget } from '../support/moderation';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const { server, db } = backend;
const START_TIME = new Date();

async function createFixture(model) {
  const [buyer, seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  const listing = await backend.createListing(seller, { model });
  return { buyer, seller, listing, conversation: await addConversation(server, listing, buyer.id) };
}

const markSold = ({ seller, listing }) =>
  backend.callFunction(seller, 'markSold', { listingId: listing.id, soldPriceIls: null });

const CASES = [
  {
    job: 'expireOffers',
    addDocument: ({ conversation }) => addOffer(server, conversation, 40_000),
    outstandingQuery: db.collection('offers').where('status', '==', 'pending'),
  },
  {
    job: 'retryUnprocessedOffers',
    addDocument: ({ conversation }) =>
      addOffer(server, conversation, 40_000, { isProcessed: false }),
    outstandingQuery: db.collection('offers').where('isProcessed', '==', false),
  },
  {
    job: 'retryUnprocessedMessages',
    addDocument: ({ conversation, buyer }) =>
      addMessage(server, conversation, buyer.id, 'Hello', { isProcessed: false }),
    outstandingQuery: db
      .collectionGroup('messages')
      .where('isProcessed', '==', false)
      .orderBy('sentAt'),
  },
  {
    job: 'expireTiers',
    addDocument: ({ seller }) =>
      backend.createListing(seller, { tier: 'silver', tierExpiresAt: after(START_TIME, DAY) }),
    outstandingQuery: db.collection('listings').where('tier', '==', 'silver'),
  },
  {
    job: 'indexPendingSales',
    addDocument: markSold,
    outstandingQuery: db.collection('sales').where('isIndexed', '==', false),
  },
  {
    job: 'refreshTrends',
    async addDocument(fixture) {
      await markSold(fixture);
      await backend.runJobs('indexPendingSales');
    },
    outstandingQuery: db.collection('indexModels').where('trendDay', '==', israelDay(START_TIME)),
  },
  {
    job: 'alertDueReports',
    async addDocument({ buyer, seller }) {
      await backend.createUser({ role: 'moderator' });
      await fileReport(backend, buyer, toUserTarget(seller));
    },
    outstandingQuery: db.collection('reports').where('isDueAlertSent', '==', false),
  },
  {
    job: 'sendDueMatches',
    async addDocument({ buyer, listing }) {
      const search = await addSavedSearch(server, buyer.id, { query: 'rolex' });
      await enqueueMatch(server, { ...search, lastNotifiedAt: START_TIME }, listing.id);
    },
    outstandingQuery: db.collection('searchMatches').where('isPending', '==', true),
  },
];

afterEach(() => jest.restoreAllMocks());

test.each(CASES)(
  '$job processes the second document after the first one fails',
  async ({ job, addDocument, outstandingQuery }) => {
    backend.setTime(START_TIME);
    for (const model of ['Submariner', 'Daytona']) await addDocument(await createFixture(model));
    backend.advanceTime(4 * DAY);
    jest.spyOn(db, 'runTransaction').mockRejectedValueOnce(new Error('Simulated failure.'));

    await expect(backend.runJobs(job)).rejects.toThrow(AggregateError);
    expect((await outstandingQuery.get()).size).toBe(1);
  },
);
