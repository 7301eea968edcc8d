import { z } from 'zod';
import { LANGUAGES } from '@/domain/language/languages';
import type { Page } from '../core/area';
import { computeSha256 } from '../core/computeSha256';
import { documentIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { PAGE_SCRIPT, PAGE_STYLE } from './pageAssets';
import { buildUnavailablePreview, readListingPreview, readSellerPreview } from './previews';
import { renderSharePage } from './renderSharePage';

/** The query string of `buildShareUrl`. A malformed id is treated as absent. */
const querySchema = z.object({
  listing: documentIdSchema.nullable().catch(null),
  seller: documentIdSchema.nullable().catch(null),
  lang: z.enum(LANGUAGES).catch('he'),
});

const hashSource = (source: string) => `'sha256-${computeSha256(source, 'base64')}'`;

const buildContentSecurityPolicy = (photoUrl?: string) =>
  [
    "default-src 'none'",
    `img-src ${photoUrl ? new URL(photoUrl).origin : "'none'"}`,
    `style-src ${hashSource(PAGE_STYLE)}`,
    `script-src ${hashSource(PAGE_SCRIPT)}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

async function readPreview(server: Server, { listing, seller, lang }: z.infer<typeof querySchema>) {
  if (listing) return readListingPreview(server, listing, lang);
  if (seller) return readSellerPreview(server, seller, lang);
  return null;
}

/** A missing target and a non-public one get identical responses. */
export const serveSharePage: Page = async (server, request, response) => {
  const query = querySchema.parse(request.query);
  const publicPreview = await readPreview(server, query);
  const preview = publicPreview ?? buildUnavailablePreview(query.lang);
  response
    .status(publicPreview ? 200 : 404)
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': buildContentSecurityPolicy(preview.photoUrl),
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
    })
    .send(renderSharePage(preview, query.lang, server.webUrl()));
};
