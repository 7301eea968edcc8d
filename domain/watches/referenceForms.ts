import { isNumber, words } from './words';

/** What a maker prints before a reference, and collectors as often leave out. */
const OPTIONAL_LEADS = new Map([
  ['Rolex', ['m']],
  ['Tudor', ['m']],
  ['Omega', ['st', 'o']],
  ['Cartier', ['cr']],
  ['IWC', ['iw']],
  ['Panerai', ['pam']],
  ['Jaeger-LeCoultre', ['q']],
  ['Richard Mille', ['rm']],
  ['Longines', ['l']],
  ['Oris', ['01']],
  ['Piaget', ['g0a']],
  ['Montblanc', ['mb']],
  ['Hamilton', ['h']],
  ['Tissot', ['t']],
  ['Rado', ['r']],
]);

const LEADS = [...OPTIONAL_LEADS].flatMap(([brand, leads]) =>
  leads.map((lead) => ({ brand, lead })),
);

const LABELS = new Set(['ref', 'reference']);

export const withoutZeros = (text: string): string =>
  text[0] === '0' ? text.replace(/^0+(?=\d)/, '') : text;

/** Each maker whose optional lead starts `text`, with what follows the lead. */
export const afterLeads = (text: string): { brand: string; rest: string }[] =>
  LEADS.filter(({ lead }) => text.length > lead.length && text.startsWith(lead)).map(
    ({ brand, lead }) => ({ brand, rest: text.slice(lead.length) }),
  );

/**
 * The texts whose start finds a reference: all of it, what follows its optional lead and zeros,
 * and each of its later groups of letters, since "BLNR" alone names a watch.
 */
export function referenceForms(brand: string, reference: string): string[] {
  const parts = words(reference);
  if (LABELS.has(parts[0] ?? '')) parts.shift();
  const whole = parts.join('');
  const lead = OPTIONAL_LEADS.get(brand)?.find((start) => whole.startsWith(start));
  const rest = lead ? whole.slice(lead.length) : whole;
  const letters = parts.filter((part, at) => at > 0 && part.length > 1 && !isNumber(part));
  return [whole, rest, withoutZeros(rest), ...letters].filter(
    (form, at, all) => form !== '' && all.indexOf(form) === at,
  );
}
