import { after, HOUR } from '../time/durations';
import { getCaseId, getUrgency, groupReportsByCase, parseCaseId } from './cases';

test.each([
  [24 * HOUR, 'normal'],
  [4 * HOUR, 'normal'],
  [4 * HOUR - 1, 'urgent'],
  [1, 'urgent'],
  [0, 'overdue'],
  [-HOUR, 'overdue'],
])('a report with %i ms remaining is %s', (remainingMs, expected) => {
  const now = new Date('2027-01-10T08:00:00Z');
  expect(getUrgency(after(now, remainingMs), now)).toBe(expected);
});

test('groups reports by target in the order of each oldest report', () => {
  const reports = [
    { targetType: 'listing', targetId: 'b' },
    { targetType: 'user', targetId: 'b' },
    { targetType: 'listing', targetId: 'a' },
    { targetType: 'listing', targetId: 'b' },
  ];
  const reportCounts = groupReportsByCase(reports).map((group) => [group.id, group.reports.length]);
  expect(reportCounts).toEqual([
    ['listing_b', 2],
    ['user_b', 1],
    ['listing_a', 1],
  ]);
});

test.each(['listing', 'user'])('parseCaseId inverts getCaseId for a %s', (type) => {
  expect(parseCaseId(getCaseId({ type, id: 'abc' }))).toEqual({ type, id: 'abc' });
});

test.each(['', 'abc', 'listing_', 'offer_abc', 'user_a/private'])(
  'parseCaseId rejects "%s"',
  (caseId) => {
    expect(parseCaseId(caseId)).toBeNull();
  },
);
