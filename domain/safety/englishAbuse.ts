import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { type Span, spansOf, textBefore } from './plainText';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Letters set apart one by one, or a word with the symbols that stand in for letters. */
const WORD = /(?<![a-z\d])[a-z](?:[-_. ][a-z](?![a-z\d])){3,20}|[a-z\d@$*]{1,40}(?:![a-z]{1,20})?/g;
/** The matcher reads digits as letters, so it would find words in references such as A55. */
const REFERENCE = /\d.*\d|^\d|\d$/;
const HARMLESS =
  /^(?:cock(?:tail|pit|erel)|(?:pea|han|hitch|wood)cock|anal[a-z]|ass(?!e?s?$|hole|hat|wipe)|cum(?!s|ming)|dick(?:ens|inson|son)|fuku|sex(?:y|t[ae])|unisex|retard(?!ed|s)|shitrit|shii?take|negroni|rapee)/;
/** In a movement, a cock is a bridge held by one screw. */
const MOVEMENT_PART = /(?:balance|pallet|wheel|escape|escapement|engraved|tourbillon)[- ]?cocks?$/;

export const englishAbuse = (plain: string): Span[] =>
  spansOf(plain, WORD).filter(({ start, end }) => {
    const word = plain.slice(start, end).replace(/[-_. ]/g, '');
    if (word.length < 3 || REFERENCE.test(word) || HARMLESS.test(word)) return false;
    return matcher.hasMatch(word) && !MOVEMENT_PART.test(textBefore(plain, end));
  });
