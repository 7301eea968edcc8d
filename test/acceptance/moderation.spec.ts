import { HOUR } from '@/domain/time/durations';
import { readDocuments } from '@/functions/src/core/documents';
import { getOpenReportsQuery } from '@/functions/src/moderation/collections';
import { expect, generateReference, test } from '../support/browser';
import { toListingTarget } from '../support/moderation';

const formatIsraelTime = (time: Date) =>
  time.toLocaleString('en-GB', {
    timeZone: 'Asia/Jerusalem',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

test('check 10: a report appears in the queue, due 24 hours after it was filed', async ({
  backend,
  openPage,
}) => {
  const model = `Submariner ${generateReference()}`;
  const listing = await backend.createListing(await backend.createUser(), { model });

  const reporterPage = await openPage(await backend.createUser(), `/listing/${listing.id}`);
  await reporterPage.getByRole('button', { name: 'Report' }).click();
  await reporterPage.getByRole('radio', { name: 'Fake' }).click();
  await reporterPage.getByLabel('Details (optional)').fill('The dial font is wrong.');
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage.getByText('We review reports within 24 hours')).toBeVisible();

  const [report] = await readDocuments(getOpenReportsQuery(backend.db, toListingTarget(listing)));
  expect(report.dueAt.getTime() - report.createdAt.getTime()).toBe(24 * HOUR);

  const moderatorPage = await openPage(await backend.createUser({ role: 'moderator' }), '/account');
  await moderatorPage.getByRole('button', { name: 'Moderation' }).click();
  const rows = moderatorPage.getByTestId('queue-row');
  const row = rows.filter({ hasText: model });
  // The list is virtualized, and older reports of other tests precede this one.
  await rows.first().hover();
  await expect(async () => {
    await moderatorPage.mouse.wheel(0, 600);
    await expect(row).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await expect(row).toContainText(`Filed ${formatIsraelTime(report.createdAt)}`);
  await expect(row).toContainText(`Due ${formatIsraelTime(report.dueAt)}`);
  await expect(row).toContainText('24 hours left');
});
