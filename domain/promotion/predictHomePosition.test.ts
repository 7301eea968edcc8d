import { SUBMARINER } from '@/test/support/samples';
import { emptyCatalogue, mergeRows } from '../catalogue/catalogue';
import { after, DAY } from '../time/durations';
import { predictHomePosition } from './predictHomePosition';

const NOW = new Date('2027-03-01T10:00:00Z');

const buildSummary = (id, ageDays, tier, tierExpiresAt = after(NOW, DAY)) => ({
  ...SUBMARINER,
  id,
  sellerId: 'seller1',
  thumbUrl: null,
  tier,
  tierExpiresAt,
  createdAt: after(NOW, -ageDays * DAY),
});

const subject = buildSummary('subject', 5, 'none', null);
const summaries = [
  buildSummary('olderDiamond', 9, 'diamond'),
  buildSummary('newerGold', 1, 'gold'),
  buildSummary('olderGold', 9, 'gold'),
  buildSummary('newerExpired', 1, 'diamond', NOW),
  subject,
];
const catalogue = mergeRows(
  emptyCatalogue(),
  summaries.map((summary) => ({ id: summary.id, version: 1, changedAt: NOW, summary })),
);

test.each([
  ['diamond', 1],
  ['gold', 3],
  ['silver', 4],
  ['none', 5],
])('tier %s gives position %i', (tier, expectedPosition) => {
  expect(predictHomePosition(catalogue, subject, tier, NOW)).toBe(expectedPosition);
});
