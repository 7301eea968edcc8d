import { randomPhoto } from '@/dev/pictures/randomPhoto';
import { addInspectedListing } from '@/dev/seed/addInspectedListing';
import { generateId } from '@/dev/seed/generateId';
import { anonymizeSalesOfUser } from '@/functions/src/sales/anonymizeSalesOfUser';
import {
  decideCase,
  decideReport,
  DECISION_REASON,
  readReport,
  toListingTarget,
} from '../support/moderation';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller, moderator, report;

beforeEach(async () => {
  [seller, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
});

describe('a listing held for a duplicate photo', () => {
  let listingId;

  async function submitListing(overrides) {
    const content = await backend.buildListingContent(seller, overrides);
    await backend.callFunction(seller, 'submitListing', {
      id: listingId,
      content,
      stockNumber: null,
    });
    await backend.deliverTriggers();
  }

  const readListingStatus = async () =>
    (await backend.readDocument(`listings/${listingId}`)).status;

  beforeEach(async () => {
    const owner = await backend.createUser();
    const photoBytes = await randomPhoto('original', 480);
    const originalContent = await backend.buildListingContent(owner, {
      photoUrls: [await backend.uploadPhoto(owner, photoBytes)],
    });
    await addInspectedListing(backend.server, owner.id, originalContent);
    listingId = generateId();
    await submitListing({ photoUrls: [await backend.uploadPhoto(seller, photoBytes)] });
    [report] = await backend.readCollection('reports');
  });

  test('has copies of both photos in its evidence', () => {
    const expectedUrl = expect.stringContaining(`/evidence/${report.id}/`);
    expect(report.evidence.finding.duplicatePhotos).toMatchObject([
      { photoUrl: expectedUrl, originalUrl: expectedUrl },
    ]);
  });

  test.each([
    ['approveRevision', 'active', 'dismissed'],
    ['rejectRevision', 'rejected', 'actioned'],
    ['removeListing', 'removed', 'actioned'],
    ['suspendUser', 'pending', 'open'],
  ])('after %s is %s, with its report %s', async (action, listingStatus, reportStatus) => {
    await decideReport(backend, moderator, action, report);
    expect(await readListingStatus()).toBe(listingStatus);
    expect((await readReport(backend, report)).status).toBe(reportStatus);
  });

  test('cannot be dismissed', async () => {
    await expect(decideReport(backend, moderator, 'dismiss', report)).rejects.toThrow(
      'moderation.errors.nothingToChange',
    );
  });

  test('leaves the queue when the seller replaces the held revision', async () => {
    await submitListing({});
    expect((await readReport(backend, report)).status).toBe('dismissed');
  });

  test('has one open report if the next revision is held too', async () => {
    const photoUrl = await backend.uploadPhoto(seller, await randomPhoto('original', 480));
    await submitListing({ photoUrls: [photoUrl] });
    const reports = await backend.readCollection('reports');
    expect(reports.filter(({ status }) => status === 'open')).toMatchObject([
      { evidence: { finding: { revision: 2 } } },
    ]);
  });

  test('rejects a decision on a superseded revision', async () => {
    await submitListing({});
    await expect(decideReport(backend, moderator, 'rejectRevision', report)).rejects.toThrow(
      'moderation.errors.alreadyDecided',
    );
  });
});

describe('a sale', () => {
  async function sellListing(soldPriceIls) {
    const listing = await backend.createListing(seller, { photoUrls: [] });
    await backend.callFunction(seller, 'markSold', { listingId: listing.id, soldPriceIls });
    await backend.deliverTriggers();
    return listing;
  }

  const readSaleStatus = async (id) => (await backend.readDocument(`sales/${id}`)).status;

  test.each([
    ['countSale', 'counted'],
    ['voidSale', 'voided'],
  ])('that was held is, after %s, %s', async (action, expectedStatus) => {
    for (const priceIls of [40_000, 42_000, 44_000, 1_000]) await sellListing(priceIls);
    [report] = await backend.readCollection('reports');
    await decideReport(backend, moderator, action, report);
    expect(await readSaleStatus(report.targetId)).toBe(expectedStatus);
  });

  test('that is voided without a report alerts its seller with the reason', async () => {
    const listing = await sellListing(40_000);
    await decideCase(backend, moderator, 'voidSale', toListingTarget(listing));
    expect(await readAlerts(backend, seller)).toEqual([
      { kind: 'saleReviewed', listingId: listing.id, outcome: 'voided', reason: DECISION_REASON },
    ]);
  });

  test('can be voided after its listing is deleted and its seller anonymized', async () => {
    const listing = await sellListing(40_000);
    await backend.db.doc(`listings/${listing.id}`).delete();
    await anonymizeSalesOfUser(backend.server, seller.id);
    await decideCase(backend, moderator, 'voidSale', toListingTarget(listing));
    expect(await readSaleStatus(listing.id)).toBe('voided');
  });
});
