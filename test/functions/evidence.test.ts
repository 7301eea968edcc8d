import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { pickContent } from '@/domain/listings/pickContent';
import { EVIDENCE_MESSAGE_COUNT } from '@/domain/moderation/limits';
import { DAY, SECOND } from '@/domain/time/durations';
import { deleteListingData } from '@/functions/src/listings/deleteListing';
import { openSystemReport } from '@/functions/src/moderation/openSystemReport';
import { requestAccountDeletion } from '@/functions/src/privacy/requestAccountDeletion';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import {
  decideReport,
  fileReport,
  readReport,
  toListingTarget,
  toUserTarget,
} from '../support/moderation';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let reporter, seller, moderator, listing, photoBytes;

const readPhoto = (url) => backend.server.media.read(backend.server.media.parsePath(url));
const readEvidencePhoto = async (report) =>
  readPhoto((await readReport(backend, report)).evidence.listing.photoUrls[0]);
const deleteSourcePhoto = () =>
  backend.server.media.remove(backend.server.media.parsePath(listing.photoUrls[0]));
const reportListing = () =>
  fileReport(backend, reporter, toListingTarget(listing), { text: 'The font is wrong.' });

beforeEach(async () => {
  backend.setTime(new Date());
  [reporter, seller, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
  listing = await backend.createListing(seller, { description: 'Original description' });
  photoBytes = await readPhoto(listing.photoUrls[0]);
});

describe('listing evidence', () => {
  test('survives an edit', async () => {
    const report = await reportListing();
    const content = { ...pickContent(listing), description: 'Edited description' };
    await backend.callFunction(seller, 'submitListing', {
      id: listing.id,
      content,
      stockNumber: null,
    });
    await backend.deliverTriggers();
    expect((await readReport(backend, report)).evidence.listing.description).toBe(
      'Original description',
    );
  });

  test('keeps a photo after its source file is deleted', async () => {
    const report = await reportListing();
    await deleteSourcePhoto();
    expect(await readEvidencePhoto(report)).toEqual(photoBytes);
  });

  test("survives the deletion of the seller's account", async () => {
    const report = await reportListing();
    await requestAccountDeletion(backend.server, seller.id);
    await backend.deliverTriggers();
    await backend.runJobs();
    expect((await readReport(backend, report)).evidence.displayName).toBe(seller.displayName);
    expect(await readEvidencePhoto(report)).toEqual(photoBytes);
  });
});

describe('while photo storage is unreadable', () => {
  beforeEach(() => {
    jest.spyOn(backend.server.media, 'read').mockRejectedValue(new Error('Storage timeout'));
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => jest.restoreAllMocks());

  test('a report is accepted and its photos are left to the retry job', async () => {
    expect(await reportListing()).toMatchObject({ status: 'open', hasUncopiedPhotos: true });
  });

  test("a report does not block an unrelated account's deletion", async () => {
    const otherSeller = await backend.createUser();
    const otherListing = await backend.createListing(otherSeller);
    await reportListing();
    await requestAccountDeletion(backend.server, otherSeller.id);
    await backend.runJobs('finishAccountDeletions');
    expect(await backend.readDocument(`listings/${otherListing.id}`)).toBeNull();
  });
});

describe('system report evidence', () => {
  async function openHeldSaleReport() {
    const finding = {
      kind: 'heldSale',
      saleId: listing.id,
      priceIls: 1_000,
      minPriceIls: 40_000,
      maxPriceIls: 50_000,
    };
    await backend.db.runTransaction(async (tx) =>
      openSystemReport(backend.server, tx, listing, finding),
    );
    return (await backend.readCollection('reports'))[0];
  }

  test('keeps the photo of a listing that is deleted before the copy', async () => {
    const report = await openHeldSaleReport();
    await deleteListingData(backend.server, listing.id);
    await backend.deliverTriggers();
    expect(await readEvidencePhoto(report)).toEqual(photoBytes);
  });

  test('is stored once per finding', async () => {
    await openHeldSaleReport();
    await openHeldSaleReport();
    expect(await backend.readCollection('reports')).toHaveLength(1);
  });

  test.each([
    ['a duplicated trigger', () => backend.deliverTriggers(duplicateAndReverse)],
    ['the job if the trigger is lost', () => backend.runJobs('retryEvidenceCopies')],
  ])('gets its photos from %s', async (_name, copyPhotos) => {
    const report = await openHeldSaleReport();
    await copyPhotos();
    await deleteSourcePhoto();
    expect(await readEvidencePhoto(report)).toEqual(photoBytes);
  });
});

describe('chat evidence', () => {
  let conversation;

  async function sendMessage(sender, text) {
    await addMessage(backend.server, conversation, sender.id, text);
    backend.advanceTime(SECOND);
  }

  async function reportConversation(caller, targetUser) {
    const overrides = { conversationId: conversation.id };
    return (await fileReport(backend, caller, toUserTarget(targetUser), overrides)).evidence;
  }

  beforeEach(async () => {
    conversation = await addConversation(backend.server, listing, reporter.id);
    await sendMessage(seller, 'Send a deposit first');
  });

  test('holds messages and offers in order', async () => {
    await addOffer(backend.server, conversation, 30_000);
    expect((await reportConversation(reporter, seller)).messages).toMatchObject([
      { isFromReporter: false, text: 'Send a deposit first', offerAmountIls: null },
      { isFromReporter: true, text: '', offerAmountIls: 30_000 },
    ]);
  });

  test('holds only the most recent messages', async () => {
    const texts = Array.from({ length: EVIDENCE_MESSAGE_COUNT }, (_, index) => `Message ${index}`);
    for (const text of texts) await sendMessage(seller, text);
    const { messages } = await reportConversation(reporter, seller);
    expect(messages.map(({ text }) => text)).toEqual(texts);
  });

  test('is copied after both parties have blocked each other', async () => {
    await addBlock(backend.server, reporter.id, seller.id);
    await addBlock(backend.server, seller.id, reporter.id);
    expect((await reportConversation(reporter, seller)).messages).toHaveLength(1);
  });

  test('is omitted if the reporter is not a party', async () => {
    expect((await reportConversation(moderator, seller)).messages).toEqual([]);
  });

  test('is omitted if the reported user is not a party', async () => {
    expect((await reportConversation(reporter, moderator)).messages).toEqual([]);
  });
});

describe('eraseExpiredEvidence', () => {
  let report;

  async function runJobAfter(elapsedMs) {
    backend.advanceTime(elapsedMs);
    await backend.runJobs('eraseExpiredEvidence');
  }

  beforeEach(async () => {
    report = await reportListing();
    backend.advanceTime(DAY);
  });

  test('keeps the evidence of an open report', async () => {
    await runJobAfter(365 * DAY);
    expect(await readEvidencePhoto(report)).toEqual(photoBytes);
  });

  test('keeps the evidence for 90 days after resolution', async () => {
    await decideReport(backend, moderator, 'dismiss', report);
    await runJobAfter(90 * DAY - 1);
    expect(await readEvidencePhoto(report)).toEqual(photoBytes);
  });

  test('erases the evidence and its files 90 days after resolution', async () => {
    await decideReport(backend, moderator, 'dismiss', report);
    await runJobAfter(90 * DAY);
    expect((await readReport(backend, report)).evidence).toBeNull();
    expect(await backend.server.media.list(`evidence/${report.id}/`)).toEqual([]);
  });

  test("keeps the listing's own photos", async () => {
    await decideReport(backend, moderator, 'dismiss', report);
    await runJobAfter(90 * DAY);
    expect(await readPhoto(listing.photoUrls[0])).toEqual(photoBytes);
  });
});
