import { test as isLinkable } from 'linkifyjs';
import { type PlainText, type Span, spansOf, textBefore } from './plainText';

const bracketed = (words: string) => ` {0,2}[([{<] ?(?:${words}) ?[)\\]}>] {0,2}`;

const DISGUISED_DOT = [
  bracketed('dot|נקודה|דוט|\\.'),
  ' {1,2}(?:dot|נקודה|דוט|\\.) {1,2}|[-_]dot[-_]',
  // Looser gaps count only around the two endings that are never words.
  '(?: \\.|\\. |\\.\\.|[, ])(?=com\\b|co[., ]{1,2}il\\b)',
  '(?<=\\bco)(?:\\.? |,)(?=il\\b)',
].join('|');
const AT = `${bracketed('at|שטרודל|כרוכית|@')}| {0,2}(?:@|שטרודל|כרוכית|sh?trudel) {0,2}| אט `;
const LABEL = '(?:[a-z0-9][a-z0-9-]{0,62}|קום(?![א-ת]))';
/** "Bought at Yahoo Auctions" names a shop, not a mailbox. */
const PURCHASE_VERB = '(?:bought|purchased|serviced|sold|won)[ @]';
const MAILBOX = `(?<![\\w.+-])(?!${PURCHASE_VERB})[\\w.+-]{1,64}`;
const PROVIDER = "(?:gmail|hotmail|outlook|yahoo|icloud|protonmail|ג'?י ?מייל|הוטמייל|וואלה)";

// Every repeat is bounded, which keeps the search linear.
const HOST = new RegExp(
  `(?<![a-z0-9])${LABEL}(?:(?:${DISGUISED_DOT}|\\.)${LABEL}){1,8}(/\\S{1,300})?`,
  'g',
);
const ANY_DOT = new RegExp(`${DISGUISED_DOT}|\\.`);
const MAILBOX_BEFORE = new RegExp(`${MAILBOX}(${AT}| at )$`);
/** Emails that name a provider instead of a full host. */
const PROVIDER_EMAIL = new RegExp(
  [
    `${MAILBOX}(?:${AT}| at )${PROVIDER}`,
    `${MAILBOX}(?:${AT})walla`,
    `${MAILBOX}(?<=[a-z]\\d{0,8}) (?:on |ב-?)(?:gmail|ג'?י ?מייל)`,
    `${PROVIDER} ?: ?[a-z][\\w.+-]{2,63}(?![\\w.+@-])`,
  ].join('|'),
  'g',
);
const EXPLICIT_LINK =
  /(?:(?:h[tx]{2}ps?|ftp|whatsapp|tg) ?: ?\/\/ ?|(?<![a-z])www\.)[\p{L}\d]\S{0,300}/gu;
const HEBREW_HOST = /(?<![א-ת])[א-ת]{2,63}\.(?:com|co\.il)\b/g;
const SPACED_SHORT_LINK = /\b(?:t|wa|m|fb)\.me \/ ?\w{1,64}/g;
/** A network's name and an account, which is equivalent to a link: "Telegram @example". */
const SOCIAL_HANDLE =
  /(?:\b(?:instagram|insta|ig|telegram|tiktok|facebook)|אינסטגרם|אינסטה|טלגרם|טיקטוק|פייסבוק)(?:[ :-]{1,3}@[a-z][\w.]{1,30}\w| ?: ?[a-z][a-z\d]{0,30}[._][\w.]{0,30}\w)/g;

/** A full stop before a listing phrase whose first word is also a top-level domain. */
const FULL_STOP_BEFORE_PHRASE =
  /\.(?= ?(?:co[- ]axial|de ville|net (?:price|weight)|link (?:removed|missing|included)|info (?:in chat|on request)|org (?:box|papers|strap|bracelet)|(?:store|shop|online) warranty)\b)|(?<=& ?co)\.(?= il\b)/g;

const SURE_ENDING = /^(?:com|קום|org|biz|xyz)$/;
const ISRAELI_SECOND_LEVEL = /^(?:co|org|net|ac|gov|muni)$/;
const WORD_ENDING = /^(?:net|info|shop|store|online|site|website|app|dev|club|link|page)$/;
/** Endings that far more often start a sentence after a missing space, unless a path follows. */
const UNLIKELY_ENDING =
  /^(?:ad|am|as|at|be|by|ca|cm|do|gr|id|im|in|is|it|kg|mm|my|no|ps|pt|so|ss|st|to|us|watch|watches|top|live|click)$/;

/** Words that end a sentence in a listing: "great condition.info on request". */
const LISTING_WORD =
  /^(?:condition|set|box|papers|card|watch|strap|bracelet|dial|scratches|warranty|serviced?|new|unworn|mint|perfect|excellent|included|only|price|good|great|shape|worn|once|twice|polished|clasp|bezel|case|trades?)$/;

function isAddress(labels: string[], typed: string, hasPath: boolean): boolean {
  // References have parts that start with a digit: 103.B.SA.AUTO.
  const named = labels.every((label) => /^[a-z]|[a-z]{3}/.test(label));
  return labels.slice(1).some((ending, at) => {
    const name = labels[at] ?? '';
    if (SURE_ENDING.test(ending)) return true;
    if (ending === 'il') return ISRAELI_SECOND_LEVEL.test(name);
    if (!named || !isLinkable(`name.${ending}`)) return false;
    if (UNLIKELY_ENDING.test(ending)) return hasPath && !LISTING_WORD.test(name);
    if (ending.length > 2 && !WORD_ENDING.test(ending)) return false;
    // A capital marks a new sentence, or a reference such as V45.SC.DT.
    const caseFits =
      typed.includes(ending, name.length) || (ending.length > 2 && typed === typed.toUpperCase());
    return hasPath || (caseFits && name.length > 2 && !LISTING_WORD.test(name));
  });
}

/** Emails and links, also with "at" and "dot" spelled out. The spans may overlap. */
export function findAddresses({ plain, asTyped }: PlainText): { emails: Span[]; links: Span[] } {
  const emails = spansOf(plain, PROVIDER_EMAIL);
  const links = [EXPLICIT_LINK, HEBREW_HOST, SPACED_SHORT_LINK, SOCIAL_HANDLE].flatMap((pattern) =>
    spansOf(plain, pattern),
  );
  // The replacement has the same length, so indexes into `plain` stay valid.
  const hosts = plain.replace(FULL_STOP_BEFORE_PHRASE, ';').matchAll(HOST);
  for (const { 0: match, 1: path = '', index: start } of hosts) {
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
