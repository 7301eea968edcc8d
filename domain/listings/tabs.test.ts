import { after, MINUTE } from '../time/durations';
import { filterByTab, findRecentSubmission, parseListingTab } from './tabs';

const NOW = new Date('2026-03-01T10:00:00Z');

const buildItem = (status, ageMinutes = 0) => ({
  listing: { status },
  review: { submittedAt: after(NOW, -ageMinutes * MINUTE) },
});

test('an unknown tab parameter selects Active', () => {
  expect(parseListingTab('drafts')).toBe('active');
});

test('the Rejected tab includes removed listings', () => {
  const removed = buildItem('removed');
  expect(filterByTab([buildItem('active'), removed], 'rejected')).toEqual([removed]);
});

test('the recent submission is the last one submitted', () => {
  const latest = buildItem('rejected', 1);
  expect(findRecentSubmission([buildItem('active', 2), latest], NOW)).toBe(latest);
});

test.each([
  ['active', 6],
  ['pending', 1],
  ['sold', 1],
])(
  'a listing that is %s, submitted %i minutes ago, is not the recent submission',
  (status, ageMinutes) => {
    expect(findRecentSubmission([buildItem(status, ageMinutes)], NOW)).toBeNull();
  },
);
