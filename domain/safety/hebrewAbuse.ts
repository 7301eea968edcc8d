import { type Span, spansOf } from './plainText';

/**
 * Words with an everyday meaning are listed only in the phrases that make them abusive:
 * כוס is a cup, זבל is rubbish and תחת is "under".
 */
const TERMS = `זונה,זונות,בן זונה,בת זונה,בני זונות,שרמוטה,שרמוטות,שרמוט,בן שרמוטה,בן כלבה,בת כלבה
כוס אמק,כוס אמא,כוס אמאשך,כוס אמך,כוס עמק,כוס אמו,כוס אומו,כוס אוחתק,כוס אחתק,כוס של אמא
מזדיין,מזדיינת,מזדיינים,תזדיין,תזדייני,תזדיינו,להזדיין,לזיין,אזיין,זיונים,מניאק,מניאקים,מנייאק,מניאקית
חרא,חארות,מפגר מטומטם,יא מפגר,יא זבל,חתיכת זבל,חתיכת מפגר,יא כלב,יא כלבה,יא הומו,יא אפס,מטומטם,מטומטמת
מטומטמים,אידיוט,אידיוטים,דביל,דבילים,קוקסינל,מתרומם מסריח,כושי,כושים,כושון,ערבוש,ערבושים,יהודון,אשכנאצי
ערבי מסריח,רוסי מסריח,יהודי מסריח,מוות לערבים,מוות ליהודים,ארצח אותך,אהרוג אותך`.split(/[,\n]/);

const FINALS: Record<string, string> = { כ: 'ך', מ: 'ם', נ: 'ן', פ: 'ף', צ: 'ץ' };
const SAME_LETTER = [...Object.entries(FINALS).map((pair) => pair.join('')), 'ו1*', "י'*"];

const letterPattern = (letter: string) =>
  `[${SAME_LETTER.find((forms) => forms.includes(letter)) ?? letter}]`;

/** The term written solid, perhaps stretched, or with every letter set apart. */
function termPattern(term: string): string {
  const solid = term.replace(/(.)\1?/g, (_, letter: string) =>
    letter === ' ' ? '[-_. ]{0,3}' : `${letterPattern(letter)}{1,12}`,
  );
  const spaced = [...term.replace(/ /g, '')].map(letterPattern).join('[-_.* ]{1,3}');
  return `${solid}|${spaced}`;
}

const asWord = (prefixes: string, terms: string[]) =>
  new RegExp(`(?<![א-ת])(?=[א-ת])${prefixes}(?:${terms.map(termPattern).join('|')})(?![א-ת])`, 'g');

const PATTERNS = [
  // מ needs its article: מזונות is alimony, and מזין is nourishing.
  asWord('(?:יא|ו?(?:כ?ש)?(?:מ?ה|[בלכ])?)', TERMS),
  // ה is left out too: הזין means "entered".
  asWord('ו?[בל]?', ['זין', 'על הזין']),
];

export const hebrewAbuse = (plain: string): Span[] =>
  PATTERNS.flatMap((pattern) => spansOf(plain, pattern));
