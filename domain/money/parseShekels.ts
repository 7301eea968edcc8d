import { plainText } from '../safety/plainText';

type ShekelsProblem =
  'empty' | 'notANumber' | 'fraction' | 'negative' | 'grouping' | 'currency' | 'range' | 'tooLarge';

type ParsedShekels = { ok: true; value: number } | { ok: false; reason: ShekelsProblem };

/** Far above any price. A form applies its own, tighter bounds. */
const LARGEST = 999_999_999;

const SHEKEL =
  /₪|(?:new )?(?:israeli )?(?:she[kq]els?|shkalim)|n\.?i\.?s\.?|ils|שקלים(?: חדשים)?|שקל(?: חדש)?|ש["'. ]{0,2}ח['.]?/g;
const OTHER_CURRENCY =
  /\p{Sc}|(?:^|[^a-z])(?:usd|eur|gbp|chf|s?fr|aed|jpy|cad|aud|hkd|cny|rub|btc|eth|usdt|yen)(?![a-z])|dollar|buck|euro|pound|franc|dirham|ro?uble|bitcoin|דולר|יורו|אירו|פאונד|ליש"?ט|לירות|פרנק|דירהם|רובל|ביטקוין/u;
const RANGE = /\d[^\d]{0,12}(?:[-~/]|\.\.|to|or|עד|או) ?\d/;
const NEGATIVE = /^(?:-|minus|מינוס) ?\d|\d ?-$|^\(\d[\d,. ]*\)$/;
/** Simplified, 10² would read as 102 and 45₪500 as 45 500. */
const NOT_PLAIN_DIGITS = /\p{No}|\d ?₪ ?\d/u;
/** "45,000.-" says that there are no agorot. */
const CLOSING_MARK = /(?:[.,] ?-{1,2}|\.)$/;
/** Copied together with a price from another listing. */
const PRICE_LABEL = /^ ?(?:price|ה?מחיר) ?:?/;
/** Phone keyboards insert a space after a comma: "45, 000". */
const SPACED_COMMA = /, (?=\d{3}(?!\d))/g;
/** "45,00" is as likely 45,000 with a missing zero as 45 with a decimal comma. */
const INCOMPLETE_GROUP = /^\d{1,3},00?$/;

const SCALES = [
  { name: /^$/, zeros: 0 },
  { name: /^(?:k|thousands?|grand|אלף|אלפים|אלפי|א'?)$/, zeros: 3 },
  { name: /^(?:m|mil|mln|millions?|מי?ליון|מי?ליונים|מיל'?|מ'?)$/, zeros: 6 },
];

const refuse = (reason: ShekelsProblem): ParsedShekels => ({ ok: false, reason });

/** One separator throughout, between groups of three. */
function isWhole(number: string): boolean {
  const separator = /\D/.exec(number)?.[0];
  if (!separator) return true;
  const [first = '', ...rest] = number.split(separator);
  return /^[1-9]\d{0,2}$/.test(first) && rest.every((group) => /^\d{3}$/.test(group));
}

/** "1.250" is a thousand and a quarter, except before a scale: "1.250m". */
function splitAtPoint(number: string, zeros: number): [whole: string, decimals: string] | null {
  const scaledDecimal =
    (zeros > 0 && /^\d+\.\d+$/.test(number)) || (zeros > 3 && /^\d+,\d+$/.test(number));
  if (!scaledDecimal && isWhole(number)) return [number, ''];
  const point = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const whole = number.slice(0, point);
  const decimals = number.slice(point + 1);
  const fits = (zeros > 0 ? /^\d+$/ : /^\d{1,2}$/).test(decimals);
  return point >= 0 && fits && isWhole(whole) && !whole.includes(number.charAt(point))
    ? [whole, decimals]
    : null;
}

/** A price as people type it, in whole shekels. Anything doubtful is refused with its cause. */
export function parseShekels(text: string): ParsedShekels {
  const typed = plainText(text).plain.replace(/\s+/g, ' ');
  const amount = typed.replace(PRICE_LABEL, '').replace(SHEKEL, ' ').replace(/ +/g, ' ').trim();
  if (amount === '') return refuse('empty');
  if (OTHER_CURRENCY.test(amount)) return refuse('currency');
  if (NEGATIVE.test(amount)) return refuse('negative');
  if (RANGE.test(amount)) return refuse('range');
  if (NOT_PLAIN_DIGITS.test(text)) return refuse('notANumber');

  const bare = amount.replace(CLOSING_MARK, '').replace(SPACED_COMMA, ',').trim();
  if (INCOMPLETE_GROUP.test(bare)) return refuse('grouping');
  const number = /^[\d.,' ]*\d/.exec(bare)?.[0] ?? '';
  const scale = SCALES.find(({ name }) => name.test(bare.slice(number.length).trim()));
  if (number === '' || !scale) return refuse('notANumber');

  const parts = splitAtPoint(number, scale.zeros);
  if (!parts) return refuse('grouping');
  const [whole, decimals] = parts;
  if (/[1-9]/.test(decimals.slice(scale.zeros))) return refuse('fraction');

  // Moving the point in the text is exact, where 1.1 * 1000 is not.
  const shifted = decimals.slice(0, scale.zeros).padEnd(scale.zeros, '0');
  const value = Number(whole.replace(/\D/g, '') + shifted);
  return value > LARGEST ? refuse('tooLarge') : { ok: true, value };
}
