import { modelKey } from '../watches/modelKey';
import { canonicalBrand } from '../watches/names';
import { nameKey } from '../watches/words';
import { referenceCode } from './compareReferences';
import type { Comparable, Watch } from './estimate';

interface Naming {
  brand: string;
  key: string;
  /** Tells apart the variants that share a key, such as two case sizes. */
  name: string;
}

export interface Filed<W extends Watch> extends Naming {
  watch: W;
  code: string;
}

function entryOf<V>(map: Map<string, V>, key: string, create: () => V): V {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

/** Rules out "N/A", "vintage" and "40", which unrelated models could share. */
const namesOneWatch = (code: string): boolean => code.length >= 5 && /\d/.test(code);

/**
 * Files the comparables once, and gives a watch's candidates: the others of its model, and
 * those with its brand and exact reference that a seller listed under another model.
 */
export function fileComparables<C extends Comparable>(
  comparables: readonly C[],
): (watch: Watch) => { subject: Filed<Watch>; candidates: Filed<C>[] } {
  const namings = new Map<string, Naming>();
  function file<W extends Watch>(watch: W): Filed<W> {
    const { brand, key, name } = entryOf(namings, `${watch.brand}\n${watch.model}`, () => ({
      brand: canonicalBrand(watch.brand),
      key: modelKey(watch.brand, watch.model),
      name: nameKey(watch.model),
    }));
    return { watch, brand, key, name, code: referenceCode(watch.reference) };
  }

  const byModel = new Map<string, Filed<C>[]>();
  const byCode = new Map<string, Filed<C>[]>();
  for (const filed of comparables.map(file)) {
    entryOf(byModel, filed.key, () => []).push(filed);
    if (namesOneWatch(filed.code)) entryOf(byCode, filed.code, () => []).push(filed);
  }

  return (watch) => {
    const subject = file(watch);
    const elsewhere = (byCode.get(subject.code) ?? []).filter(
      ({ brand, key }) => brand === subject.brand && key !== subject.key,
    );
    const candidates = (byModel.get(subject.key) ?? [])
      .concat(elsewhere)
      .filter((other) => !watch.id || other.watch.id !== watch.id);
    return { subject, candidates };
  };
}
