import { translators } from '@/locales/translators';
import { NO_FILTERS } from '../search/criteria';
import { fromSearchParams } from '../search/criteriaParams';
import { describeAlert } from './describeAlert';

const criteria = {
  query: 'A. Lange & Söhne #1',
  filters: { ...NO_FILTERS, cities: ['haifa', 'eilat'] },
};
const subjects = {
  listing: { brand: 'Rolex', model: 'Submariner' },
  search: { name: 'Dress watches', ...criteria },
};
const NO_SUBJECTS = { listing: null, search: null };
const listingId = 'listing1';
const priceDrop = { kind: 'priceDrop', listingId, fromIls: 40_000, toIls: 36_000 };
const batch = { kind: 'searchMatches', savedSearchId: 'search1', listingIds: ['a', 'b'] };

const PATH_CASES = [
  [priceDrop, '/listing/listing1'],
  [{ ...batch, listingIds: [listingId] }, '/listing/listing1'],
  [batch, '/saved?tab=searches'],
  [
    { kind: 'offer', event: 'made', conversationId: 'chat1', listingId, amountIls: 1 },
    '/inbox/chat1',
  ],
  [{ kind: 'listingReviewed', listingId, outcome: 'rejected' }, '/listing/listing1'],
  [{ kind: 'listingRemoved', listingId, reason: 'Replica' }, '/listing/listing1'],
  [{ kind: 'listingRestored', listingId }, '/listing/listing1'],
  [{ kind: 'saleReviewed', listingId, outcome: 'held', reason: null }, '/listing/listing1'],
  [{ kind: 'reportReviewed', outcome: 'actioned' }, '/alerts'],
  [{ kind: 'reportDue', reportId: 'report1' }, '/moderation'],
  [{ kind: 'accountRestored' }, '/account'],
];

test.each(PATH_CASES)('%j without subjects opens %s', (content, expectedPath) => {
  expect(describeAlert(translators.en, content, NO_SUBJECTS).path).toBe(expectedPath);
});

test.each(['en', 'he'])('no %s text has a missing key or value', (language) => {
  for (const [content] of PATH_CASES) {
    const { title, body } = describeAlert(translators[language], content, subjects);
    expect(`${title} ${body}`).not.toMatch(/alerts\.|\{\{|undefined|null/);
  }
});

test('a batch of matches opens the criteria of its search', () => {
  const { path } = describeAlert(translators.en, batch, subjects);
  const params = Object.fromEntries(new URL(path, 'https://mahog.test').searchParams);
  expect(fromSearchParams(params)).toEqual({ criteria, sort: 'newest' });
});

test('a price change stays left to right in Hebrew', () => {
  expect(describeAlert(translators.he, priceDrop, subjects).body).toContain(
    '\u206640,000 → 36,000\u2069',
  );
});

test('template syntax in a reason stays literal', () => {
  const reason = '{{body}} $t(common.sold) $&';
  const content = { kind: 'listingRemoved', listingId, reason };
  expect(describeAlert(translators.en, content, subjects).body).toContain(reason);
});
