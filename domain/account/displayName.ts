import { cleanLine } from '../language/cleanText';
import { findContactDetails } from '../safety/findContactDetails';
import { plainText } from '../safety/plainText';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;

type DisplayNameProblem = 'length' | 'contact' | 'controls' | 'reserved';

type CheckedName = { ok: true; value: string } | { ok: false; reason: DisplayNameProblem };

/** Bidi overrides, embeddings and isolates. `cleanLine` removes the marks that keyboards insert. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/;

const STAFF_WORDS =
  'admin|administrator|moderator|moderation|support|staff|team|system|official|security|customer|service|help|the|app|ה?(?:צוות|מנהלת?|תמיכה|תמיכת|מערכת|הנהלה|הנהלת|שירות|לקוחות|רשמי|אדמין|מודרטור|אתר|אבטחה)';

const APP_NAME_PATTERN = /(?<![a-z])mah[o0]g(?!any)/;

/** Tested against letters only. מחוג also means a watch's hand, so "מחוג הזהב" is allowed. */
const RESERVED_PATTERNS = [
  new RegExp(`^(?:${STAFF_WORDS}|maho?g|מחוג)+$`),
  /(?:צוות|מנהלת?|תמיכת|הנהלת|מערכת|נציגת?|מ)מחוג(?!ים)/,
  /^deleted$|deleted(?:user|account)|(?:user|account)deleted|(?:משתמשת?|חשבון)(?:ש?נמחק|מחוק)/,
];

function findNameProblem(name: string): DisplayNameProblem | null {
  if (name.length > DISPLAY_NAME_LENGTH.max) return 'length';
  const { plain } = plainText(name);
  if (plain.trim().length < DISPLAY_NAME_LENGTH.min) return 'length';
  if (findContactDetails(name).length > 0) return 'contact';
  const letters = plain.replace(/\P{L}/gu, '');
  return APP_NAME_PATTERN.test(plain) || RESERVED_PATTERNS.some((pattern) => pattern.test(letters))
    ? 'reserved'
    : null;
}

export function checkDisplayName(text: string): CheckedName {
  const value = cleanLine(text);
  const reason = DIRECTION_CONTROLS.test(text) ? 'controls' : findNameProblem(value);
  return reason ? { ok: false, reason } : { ok: true, value };
}
