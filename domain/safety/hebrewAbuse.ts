import { type Span, spansOf, textBefore } from './plainText';

/**
 * Words with an everyday meaning are listed only in the phrases that make them abusive:
 * כוס is a cup, זבל is rubbish, and זין is how the maker Sinn is written.
 */
const TERMS = `זונה,זונות,בן זונה,בת זונה,בני זונות,שרמוטה,שרמוטות,שרמוט,בן שרמוטה,בן כלבה,בת כלבה
כוס אמק,כוס אמא,כוס אמאשך,כוס אמך,כוס עמק,כוס אמו,כוס אומו,כוס אוחתק,כוס אחתק,כוס של אמא
מזדיין,מזדיינת,מזדיינים,תזדיין,תזדייני,תזדיינו,להזדיין,לזיין,אזיין,זיונים,מניאק,מניאקים,מנייאק,מניאקית
חרא,חארות,מפגר מטומטם,יא מפגר,יא זבל,חתיכת זבל,חתיכת מפגר,יא כלב,יא כלבה,יא הומו,יא אפס,מטומטם,מטומטמת
מטומטמים,אידיוט,אידיוטים,דביל,דבילים,קוקסינל,מתרומם מסריח,כושי,כושים,כושון,ערבוש,ערבושים,יהודון,אשכנאצי
ערבי מסריח,רוסי מסריח,יהודי מסריח,מוות לערבים,מוות ליהודים,ארצח אותך,אהרוג אותך
על הזין,זין עליך,זין עליכם,זין בעין,זין בתחת,שם זין,יא זין,חתיכת זין,תמצוץ לי,תמצצי לי`.split(
  /[,\n]/,
);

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

/** מ needs its article, because מזונות is alimony. */
const PREFIXES = '(?:יא|ו?(?:כ?ש)?(?:מ?ה|[בלכ])?)';

const ABUSE = new RegExp(
  `(?<![א-ת])(?=[א-ת])${PREFIXES}(?:${TERMS.map(termPattern).join('|')})(?![א-ת])`,
  'g',
);

/** The Söhne of A. Lange & Söhne is spelled like a curse. */
const LANGE_UND_SOHNE = /(?:לא?נגה?|lange)[- &]{0,3}(?:אונד|אנד|und|and)?[- ]?ו?-?זונה$/;

export const hebrewAbuse = (plain: string): Span[] =>
  spansOf(plain, ABUSE).filter(({ end }) => !LANGE_UND_SOHNE.test(textBefore(plain, end)));
