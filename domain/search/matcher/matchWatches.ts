import type { WatchTables } from '../../catalogue/columns';
import { isHebrew, isNumber } from '../../watches/words';
import { startingWith } from './lexicon';
import type { Reading } from './parseQuery';
import type { Probe, ReferenceProbe } from './probes';
import { CLOSE, EXACT, PREFIX } from './quality';
import { oneSlipFrom, startedWithSlip, twoSlipsFrom } from './typos';
import { vocabulary } from './vocabulary';
import { watchIndex, type WatchIndex } from './watchIndex';

type Found = (watches: readonly number[], quality: number) => void;

function findNames(index: WatchIndex, probes: Probe[], found: Found): void {
  const { owners } = vocabulary();
  // Many terms lead to one list of names, which is then walked only once.
  const best = new Map<number[], number>();
  const note = (names: number[] | undefined, quality: number) => {
    if (names && quality > (best.get(names) ?? 0)) best.set(names, quality);
  };
  const noteTerm = (term: string, quality: number) => note(index.namesByTerm.get(term), quality);

  for (const probe of probes) {
    if (probe.kind === 'term') {
      noteTerm(probe.text, probe.quality);
      owners.get(probe.text)?.forEach((by) => note(index.namesByOwner.get(by), probe.quality));
    } else if (probe.kind === 'freePrefix') {
      const { terms, values } = startingWith(index.free, probe.text);
      terms.forEach((term, at) => note(values[at], term === probe.text ? EXACT : PREFIX));
    } else if (probe.kind === 'freeTypo') {
      const { terms } = startingWith(index.free, probe.text.slice(0, 1));
      for (const near of [oneSlipFrom, twoSlipsFrom, startedWithSlip]) {
        for (const term of near(probe.text, terms)) noteTerm(term, CLOSE);
      }
    } else if (probe.kind === 'freeSound') {
      for (const term of index.freeBySound.get(probe.text) ?? []) {
        if (probe.hebrew || isHebrew(term)) noteTerm(term, CLOSE);
      }
    }
  }
  best.forEach((quality, names) => {
    names.forEach((name) => found(index.watchesByName.get(name) ?? [], quality));
  });
}

function findReferences(index: WatchIndex, probe: ReferenceProbe, found: Found): void {
  const { text, then, brand, quality } = probe;
  const { terms, values } = startingWith(index.references, text);
  values.forEach((watches, at) => {
    const next = terms[at]?.[text.length];
    if (next && (then === 'nothing' || (then === 'noDigit' && isNumber(next)))) return;
    found(
      brand ? watches.filter((watch) => index.brandOf(watch) === brand) : watches,
      quality ?? (next ? PREFIX : EXACT),
    );
  });
}

/** The quality with which each watch matches. One watch's never depends on the others. */
export function matchWatches(readings: Reading[], tables: WatchTables): Uint8Array {
  const count = tables.watches.name.length;
  const everything = new Uint8Array(count).fill(EXACT);
  if (count === 0 || readings.some(({ wordCount }) => wordCount === 0)) return everything;
  const index = watchIndex(tables);
  const result = new Uint8Array(count);

  for (const { wordCount, spans } of readings) {
    // For each number of words from the start, how well each watch covers them, if any does.
    const covered: (Uint8Array | undefined)[] = [everything];
    covered[wordCount] = result;

    for (const { from, to, probes } of spans) {
      const before = covered[from];
      if (!before) continue;
      const found: Found = (watches, quality) => {
        const after = (covered[to] ??= new Uint8Array(count));
        for (let at = 0; at < watches.length; at++) {
          const watch = watches[at] ?? 0;
          const sofar = before[watch] ?? 0;
          const reached = sofar < quality ? sofar : quality;
          if (reached > (after[watch] ?? 0)) after[watch] = reached;
        }
      };
      findNames(index, probes, found);
      for (const probe of probes) {
        if (probe.kind === 'reference') findReferences(index, probe, found);
        if (probe.kind === 'anything') index.watchesByName.forEach((all) => found(all, EXACT));
      }
    }
  }
  return result;
}

export interface Watch {
  brand: string;
  model: string;
  reference?: string | null;
}

export const matchesWatch = (readings: Reading[], { brand, model, reference }: Watch): boolean =>
  matchWatches(readings, {
    brands: [brand],
    names: { brand: [0], model: [model] },
    watches: { name: [0], reference: [reference ?? null] },
  })[0] !== 0;
