import express from 'express';
import { buildShareUrl } from '@/domain/sharing/buildShareUrl';
import { pages } from '@/functions/src/registry';
import { serveOnLoopback } from '../support/serveOnLoopback';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const MARKUP = '"><i>A&B</i>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;i&gt;A&amp;B&lt;/i&gt;';

const backend = setUpIsolatedBackend();
const getFunctionsUrl = serveOnLoopback(
  express().get('/page-share', (request, response) =>
    pages.share(backend.server, request, response),
  ),
);
let seller;

beforeEach(async () => {
  seller = await backend.createUser({ displayName: 'Carmel Watches' });
});

async function fetchPage(type, id, language = 'en') {
  const response = await fetch(buildShareUrl(getFunctionsUrl(), { type, id }, language));
  const policy = response.headers.get('Content-Security-Policy');
  return { status: response.status, policy, html: await response.text() };
}

const fetchListingPage = async (overrides, language) =>
  fetchPage('listing', (await backend.createListing(seller, overrides)).id, language);

describe('a listing page', () => {
  test('has preview tags with the title, price and photo', async () => {
    const photoUrl = await backend.uploadPhoto(seller);
    const { html } = await fetchListingPage({ photoUrls: [photoUrl] });
    expect(html).toContain('<meta property="og:title" content="Rolex Submariner · ₪45,000">');
    expect(html).toContain(`<meta property="og:image" content="${photoUrl}">`);
  });

  test('links to the app and to the web version', async () => {
    const { html } = await fetchListingPage({ id: 'listing1' });
    expect(html).toContain('href="mahog://listing/listing1"');
    expect(html).toContain(`href="${backend.server.webUrl()}/listing/listing1"`);
  });

  test("uses the sharer's language", async () => {
    const { html } = await fetchListingPage({ city: 'haifa' }, 'he');
    expect(html).toContain('<html lang="he" dir="rtl">');
    expect(html).toContain('חיפה');
  });

  test('shows Sold instead of the price of a sold listing', async () => {
    const { html } = await fetchListingPage({ status: 'sold' });
    expect(html).toContain('<title>Rolex Submariner · Sold</title>');
    expect(html).not.toContain('45,000');
  });

  test.each(['brand', 'model', 'reference'])('escapes the %s', async (field) => {
    const { html } = await fetchListingPage({ [field]: MARKUP });
    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<i>');
  });

  test('allows only its own script', async () => {
    const { policy } = await fetchListingPage({});
    expect(policy).toMatch(/^default-src 'none';.* script-src 'sha256-[\w+/=]+';/);
  });

  test.each([
    { status: 'pending' },
    { status: 'paused' },
    { status: 'rejected' },
    { status: 'removed' },
    { hidden: true },
  ])('of a listing with %j is identical to that of a missing one', async (overrides) => {
    expect(await fetchListingPage(overrides)).toEqual(await fetchPage('listing', 'missing'));
  });

  test.each(['missing', '', 'a/b', MARKUP])('responds with 404 to the id %j', async (id) => {
    expect(await fetchPage('listing', id)).toMatchObject({
      status: 404,
      html: expect.stringContaining('No longer available'),
    });
  });
});

describe('a seller page', () => {
  test('has preview tags with the name and a watch', async () => {
    const { photoUrls } = await backend.createListing(seller);
    const { html } = await fetchPage('seller', seller.id);
    expect(html).toContain('<meta property="og:title" content="Carmel Watches on Mahog">');
    expect(html).toContain(`<meta property="og:image" content="${photoUrls[0]}">`);
  });

  test('omits the photo of a paused listing', async () => {
    const { photoUrls } = await backend.createListing(seller, { status: 'paused' });
    expect((await fetchPage('seller', seller.id)).html).not.toContain(photoUrls[0]);
  });

  test('escapes the name', async () => {
    const { id } = await backend.createUser({ displayName: MARKUP });
    const { html } = await fetchPage('seller', id);
    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<i>');
  });

  test('of a suspended seller is identical to that of a missing one', async () => {
    const { id } = await backend.createUser({ suspended: true });
    expect(await fetchPage('seller', id)).toEqual(await fetchPage('seller', 'missing'));
  });
});
