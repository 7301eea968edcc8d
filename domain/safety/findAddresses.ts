import { test as isLinkable } from 'linkifyjs';
import { type PlainText, type Span, spansOf, textBefore } from './plainText';

const bracketed = (words: string) => ` {0,2}[([{<] ?(?:${words}) ?[)\\]}>] {0,2}`;

const DISGUISED_DOT = [
  bracketed('dot|נקודה|דוט|\\.'),
  ' {1,2}(?:dot|נקודה|דוט|\\.) {1,2}|[-_]dot[-_]',
  // Looser gaps count only around the two endings that are never words.
  '(?: \\.|\\. |[, ])(?=com\\b|co[. ]{1,2}il\\b)',
  '(?<=\\bco)\\.? (?=il\\b)',
].join('|');
const AT = `${bracketed('at|שטרודל|כרוכית|@')}| {0,2}(?:@|שטרודל|כרוכית|sh?trudel) {0,2}`;
const LABEL = '(?:[a-z0-9][a-z0-9-]{0,62}|קום(?![א-ת]))';
const MAILBOX = '(?<![\\w.+-])[\\w.+-]{1,64}';
const PROVIDER = "(?:gmail|hotmail|outlook|yahoo|icloud|protonmail|ג'?י ?מייל|הוטמייל|וואלה)";

// Every repeat is bounded, which keeps the search linear.
const HOST = new RegExp(
  `(?<![a-z0-9])${LABEL}(?:(?:${DISGUISED_DOT}|\\.)${LABEL}){1,8}(/\\S{1,300})?`,
  'g',
);
const ANY_DOT = new RegExp(`${DISGUISED_DOT}|\\.`);
const MAILBOX_BEFORE = new RegExp(`${MAILBOX}(${AT}| at )$`);
const AT_PROVIDER = new RegExp(`${MAILBOX}(?:${AT}| at )${PROVIDER}`, 'g');
const EXPLICIT_LINK =
  /(?:(?:h[tx]{2}ps?|ftp|whatsapp|tg) ?: ?\/\/ ?|(?<![a-z])www\.)[\p{L}\d]\S{0,300}/gu;

const SURE_ENDING = /^(?:com|קום|org|il|biz|xyz)$/;
const WORD_ENDING = /^(?:net|info|shop|store|online|site|website|app|dev|club|link|page)$/;
/** Endings that far more often start a sentence after a missing space, unless a path follows. */
const UNLIKELY_ENDING =
  /^(?:ad|am|as|at|be|by|ca|cm|do|gr|id|im|in|is|it|kg|mm|my|no|ps|pt|so|ss|st|to|us|watch|watches|top|live|click)$/;

/** Words that end a sentence in a listing: "great condition.info on request". */
const LISTING_WORD =
  /^(?:condition|set|box|papers|card|watch|strap|bracelet|dial|scratches|warranty|serviced?|new|unworn|mint|perfect|excellent|included|only|price)$/;

function isAddress(labels: string[], typed: string, hasPath: boolean): boolean {
  // References have parts that start with a digit: 103.B.SA.AUTO.
  const named = labels.every((label) => /^[a-z]|[a-z]{3}/.test(label));
  return labels.slice(1).some((ending, at) => {
    if (SURE_ENDING.test(ending)) return true;
    if (!named || !isLinkable(`name.${ending}`)) return false;
    if (UNLIKELY_ENDING.test(ending)) return hasPath;
    if (ending.length > 2 && !WORD_ENDING.test(ending)) return false;
    const name = labels[at] ?? '';
    // A capital marks a new sentence, or a reference such as V45.SC.DT.
    const caseFits =
      typed.includes(ending, name.length) || (ending.length > 2 && typed === typed.toUpperCase());
    return hasPath || (caseFits && name.length > 2 && !LISTING_WORD.test(name));
  });
}

/** Emails and links, also with "at" and "dot" spelled out. The spans may overlap. */
export function findAddresses({ plain, asTyped }: PlainText): { emails: Span[]; links: Span[] } {
  const emails = spansOf(plain, AT_PROVIDER);
  const links = spansOf(plain, EXPLICIT_LINK);
  for (const { 0: match, 1: path = '', index: start } of plain.matchAll(HOST)) {
    const end = start + match.length;
    const host = match.slice(0, match.length - path.length);
    const labels = host.split(ANY_DOT);
    const [mailbox = '', at] = MAILBOX_BEFORE.exec(textBefore(plain, start)) ?? [];
    const plainEmail = at === '@' && /^\d*[a-z].*\.[a-z]{2}/.test(labels.join('.'));
    if (!plainEmail && !isAddress(labels, asTyped({ start, end }), path !== '')) continue;
    // "More at example.com" is a link, and "seller at example dot com" an email.
    if (at && (at !== ' at ' || host.includes('dot')))
      emails.push({ start: start - mailbox.length, end });
    else links.push({ start, end });
  }
  return { emails, links };
}
