import fc from 'fast-check';
import { parseEmail } from '@/domain/account/credentials';
import { parseConversationId } from '@/domain/chat/conversation';
import { parsePriceAdjustment } from '@/domain/dealer/priceAdjustment';
import { AppError } from '@/domain/errors/AppError';
import { getCaseId, parseCaseId } from '@/domain/moderation/cases';
import { resolveDeletionLink } from '@/domain/privacy/deletionLink';
import { NO_FILTERS, SEARCH_LIMITS } from '@/domain/search/criteria';
import { fromSearchParams, toSearchParams } from '@/domain/search/criteriaParams';
import { parseYearBound } from '@/domain/search/parseBound';
import { buildShareUrl } from '@/domain/sharing/buildShareUrl';
import { isDocumentId } from '@/domain/storage/ids';
import { oddText, SEEDED } from '../support/oddText';

/** A parser that is quadratic in this length exceeds the test timeout. */
const LONG_INPUT_LENGTH = 2_000_000;
const NOW = new Date('2027-01-01');

const buildLongInput = (unit) => unit.repeat(LONG_INPUT_LENGTH / unit.length);

const idText = fc.oneof(oddText, fc.string({ unit: fc.constantFrom(...'aZ09__-./%\n') }));
const numberText = fc.oneof(oddText, fc.string({ unit: fc.constantFrom(...'01299.,% ') }));

describe('ids from links', () => {
  const isSinglePathSegment = (id) =>
    id !== '' && encodeURIComponent(id) === id && !id.startsWith('.') && !id.startsWith('__');

  test('an accepted document id is a single, unreserved path segment', () => {
    fc.assert(fc.property(idText.filter(isDocumentId), isSinglePathSegment), SEEDED);
  });

  test('an accepted conversation id consists of two document ids', () => {
    fc.assert(
      fc.property(
        idText.map(parseConversationId).filter(Boolean),
        ({ listingId, buyerId }) => isDocumentId(listingId) && isDocumentId(buyerId),
      ),
      SEEDED,
    );
  });

  test('a case id is accepted only if its target is a document id', () => {
    fc.assert(
      fc.property(fc.constantFrom('listing', 'user'), idText, (type, id) => {
        expect(parseCaseId(getCaseId({ type, id }))).toEqual(
          isDocumentId(id) ? { type, id } : null,
        );
      }),
      SEEDED,
    );
  });

  test('a share URL carries any id as exactly one parameter', () => {
    fc.assert(
      fc.property(
        idText.filter((id) => id.isWellFormed()),
        (id) => {
          const url = new URL(buildShareUrl('https://mahog.test', { type: 'listing', id }, 'he'));
          expect([...url.searchParams]).toEqual([
            ['listing', id],
            ['lang', 'he'],
          ]);
        },
      ),
      SEEDED,
    );
  });
});

describe('search URL parameters', () => {
  const params = fc.dictionary(
    fc.constantFrom('q', 'sort', ...Object.keys(NO_FILTERS)),
    fc.oneof(numberText, fc.string({ unit: fc.constantFrom(...'a,~01') }), fc.jsonValue()),
  );

  test('any parameters give a search that survives its own URL', () => {
    fc.assert(
      fc.property(params.map(fromSearchParams), (search) => {
        expect(fromSearchParams(toSearchParams(search.criteria, search.sort))).toEqual(search);
      }),
      SEEDED,
    );
  });

  test('a long list of choices is limited', () => {
    const brands = Array.from({ length: LONG_INPUT_LENGTH / 4 }, (_, index) => index).join();
    expect(fromSearchParams({ brands }).criteria.filters.brands).toHaveLength(
      SEARCH_LIMITS.choices,
    );
  });
});

describe('form fields', () => {
  test('an accepted email has one @ and no whitespace or direction marks', () => {
    const emails = fc
      .tuple(oddText, oddText)
      .map(([name, host]) => parseEmail(`${name}@${host}.il`));
    fc.assert(
      fc.property(
        emails.filter(Boolean),
        (email) => email.split('@').length === 2 && !/[\s\u200f\u202e]/.test(email),
      ),
      SEEDED,
    );
  });

  test('any percentage gives an error or a reduction of at most 90', () => {
    fc.assert(
      fc.property(numberText, (text) => {
        const result = parsePriceAdjustment({ direction: 'lower', unit: 'percent', text });
        return result instanceof AppError || (result.delta < 0 && result.delta >= -90);
      }),
      SEEDED,
    );
  });

  test('any year bound is null or a whole year up to the next', () => {
    fc.assert(
      fc.property(fc.oneof(numberText, fc.nat(2500).map(String)), (text) => {
        const { value } = parseYearBound(text, NOW);
        return value === null || (Number.isInteger(value) && value <= NOW.getFullYear() + 1);
      }),
      SEEDED,
    );
  });
});

describe.each(['1', ' ', 'a.', 'a_', '\u05b8', 'continueUrl'])(
  'a long repetition of %j',
  (unit) => {
    const text = `1${buildLongInput(unit)}!`;

    test.each([
      ['a document id', () => isDocumentId(text)],
      ['a conversation id', () => parseConversationId(text)],
      ['a case id', () => parseCaseId(`user_${text}`)],
      [
        'a deletion link',
        () => resolveDeletionLink(`/__/auth/links?${text}`) === '/delete-account',
      ],
      ['an email', () => parseEmail(`a@${text}`)],
      [
        'a percentage',
        () => parsePriceAdjustment({ direction: 'lower', unit: 'percent', text }).delta,
      ],
      ['a year', () => parseYearBound(text, NOW).value],
    ])('is not %s', (_description, parseText) => {
      expect(parseText()).toBeFalsy();
    });
  },
);
