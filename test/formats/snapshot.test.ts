import { mergeRows } from '@/domain/catalogue/catalogue';
import { decodeSnapshot } from '@/domain/catalogue/decodeSnapshot';
import { homeListings } from '@/domain/catalogue/homeListings';
import format1 from './snapshot.v1.json';

const now = new Date('2027-01-01T00:00:00Z');
const LISTINGS = [
  {
    id: 'b7Kq2ZpX91aa',
    sellerId: 'carmelWatches',
    brand: 'Rolex',
    model: 'Submariner',
    reference: '126610LN',
    year: 2022,
    condition: 'excellent',
    box: true,
    papers: false,
    priceIls: 48_500,
    city: 'haifa',
    thumbUrl: 'https://mahog.example/media/users/carmelWatches/thumbs/Xy12Ab34Cd56.webp',
    tier: 'gold',
    tierExpiresAt: new Date('2027-01-08T00:00:00Z'),
    createdAt: new Date('2026-12-20T10:30:00.123Z'),
  },
  {
    id: 'A1b2C3d4E5f6',
    sellerId: 'northCollector',
    brand: 'אדי',
    model: 'צלילה',
    reference: null,
    year: null,
    condition: 'fair',
    box: false,
    papers: true,
    priceIls: 1_200,
    city: 'eilat',
    thumbUrl: null,
    tier: 'none',
    tierExpiresAt: null,
    createdAt: new Date('2026-12-30T08:00:00Z'),
  },
];

// Devices hold snapshots of this format. The fixture never changes; a new format adds its own.
test('a snapshot of format 1 opens, with its versions and tombstones', () => {
  const catalogue = decodeSnapshot(JSON.stringify(format1));
  expect(catalogue).toMatchObject({ epoch: 'first', asOf: now });
  expect(homeListings(catalogue, { now, limit: 10 })).toEqual(LISTINGS);

  const stale = ['soldJustNow1', LISTINGS[0].id].map((id) => ({
    ...{ id, version: 3, changedAt: now },
    summary: { ...LISTINGS[1], id },
  }));
  expect(mergeRows(catalogue, stale)).toBe(catalogue);
});
