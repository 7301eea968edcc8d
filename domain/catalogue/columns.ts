import { CONDITIONS, TIERS, type ListingSummary } from '../listings/types';

export const HAS_BOX = 1;
export const HAS_PAPERS = 2;

/** The distinct watches on sale. A number in one table is a position in the table of that name. */
export interface WatchTables {
  brands: string[];
  names: { brand: number[]; model: string[] };
  watches: { name: number[]; reference: (string | null)[] };
}

/** Listings as parallel arrays in order of id, with each repeated text stored once. */
export interface Columns extends WatchTables {
  sellers: string[];
  cities: string[];
  /** What surrounds a thumbnail's name. The folder is split where the seller's id goes. */
  places: { folder: string[]; extension: string }[];
  listings: {
    id: string[];
    thumb: (string | null)[];
  } & Record<NumberColumn, number[]>;
}

/** A missing year or expiry is 0. */
export type NumberColumn =
  | ('version' | 'seller' | 'watch' | 'year' | 'condition' | 'extras')
  | ('price' | 'city' | 'place' | 'tier' | 'tierExpiresAt' | 'createdAt');

interface VersionedListing {
  version: number;
  summary: ListingSummary;
}

export const compareIds = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** The distinct values, and the position among them of each value given. */
function intern<T>(values: T[]): [distinct: T[], positions: number[]] {
  const distinct: T[] = [];
  const seen = new Map<string, number>();
  const positions = values.map((value) => {
    const key = JSON.stringify(value);
    const position = seen.get(key) ?? distinct.push(value) - 1;
    seen.set(key, position);
    return position;
  });
  return [distinct, positions];
}

function splitThumbUrl({ thumbUrl, sellerId }: ListingSummary) {
  const url = thumbUrl ?? '';
  const start = url.lastIndexOf('/') + 1;
  const extension = /\.\w{1,5}$/.exec(url)?.[0] ?? '';
  return {
    place: { folder: url.slice(0, start).split(sellerId), extension },
    name: thumbUrl === null ? null : url.slice(start, url.length - extension.length),
  };
}

export function toColumns(entries: readonly VersionedListing[]): Columns {
  const sorted = [...entries].sort((a, b) => compareIds(a.summary.id, b.summary.id));
  const all = sorted.map(({ summary }) => summary);
  const thumbs = all.map(splitThumbUrl);

  const [watches, watch] = intern(all.map((l) => [l.brand, l.model, l.reference] as const));
  const [names, name] = intern(watches.map(([brand, model]) => [brand, model] as const));
  const [brands, brand] = intern(names.map(([text]) => text));
  const [sellers, seller] = intern(all.map((l) => l.sellerId));
  const [cities, city] = intern(all.map((l) => l.city));
  const [places, place] = intern(thumbs.map((thumb) => thumb.place));

  return {
    ...{ brands, sellers, cities, places },
    names: { brand, model: names.map(([, model]) => model) },
    watches: { name, reference: watches.map(([, , reference]) => reference) },
    listings: {
      ...{ seller, watch, city, place },
      id: all.map((l) => l.id),
      thumb: thumbs.map((thumb) => thumb.name),
      version: sorted.map(({ version }) => version),
      year: all.map((l) => l.year ?? 0),
      condition: all.map((l) => CONDITIONS.indexOf(l.condition)),
      extras: all.map((l) => (l.box ? HAS_BOX : 0) | (l.papers ? HAS_PAPERS : 0)),
      price: all.map((l) => l.priceIls),
      tier: all.map((l) => TIERS.indexOf(l.tier)),
      tierExpiresAt: all.map((l) => l.tierExpiresAt?.getTime() ?? 0),
      createdAt: all.map((l) => l.createdAt.getTime()),
    },
  };
}

export const readName = ({ brands, names }: WatchTables, name: number) => ({
  brand: brands[names.brand[name] ?? 0] ?? '',
  model: names.model[name] ?? '',
});

export function readListing(columns: Columns, position: number): ListingSummary {
  const { listings, watches } = columns;
  const cell = (column: NumberColumn) => listings[column][position] ?? 0;
  const sellerId = columns.sellers[cell('seller')] ?? '';
  const place = columns.places[cell('place')];
  const thumb = listings.thumb[position] ?? null;
  return {
    id: listings.id[position] ?? '',
    sellerId,
    ...readName(columns, watches.name[cell('watch')] ?? 0),
    reference: watches.reference[cell('watch')] ?? null,
    year: cell('year') || null,
    condition: CONDITIONS[cell('condition')] ?? 'good',
    box: (cell('extras') & HAS_BOX) > 0,
    papers: (cell('extras') & HAS_PAPERS) > 0,
    priceIls: cell('price'),
    city: columns.cities[cell('city')] ?? '',
    thumbUrl:
      place && thumb !== null ? place.folder.join(sellerId) + thumb + place.extension : null,
    tier: TIERS[cell('tier')] ?? 'none',
    tierExpiresAt: cell('tierExpiresAt') ? new Date(cell('tierExpiresAt')) : null,
    createdAt: new Date(cell('createdAt')),
  };
}
