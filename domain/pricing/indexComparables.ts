import { groupByKey } from '../lists/groupByKey';
import { modelKey } from '../watches/modelKey';
import { canonicalBrand } from '../watches/names';
import { nameKey } from '../watches/words';
import { referenceCode } from './compareReferences';
import type { Comparable, Watch } from './estimate';

export interface IndexedWatch<W extends Watch> {
  watch: W;
  key: string;
  /** Distinguishes variants that share `key`, such as two case sizes. */
  name: string;
  code: string;
}

/** Unrelated models could share a shorter code, such as a case size. */
const MIN_UNIQUE_CODE_LENGTH = 3;

function memoizeByKey<Value>(computeValue: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Normalizes each distinct model and reference of `brand` once. */
function createBrandNormalizer(brand: string) {
  const canonicalName = canonicalBrand(brand);
  return {
    brandKey: nameKey(canonicalName),
    normalizeModel: memoizeByKey((model) => ({
      name: nameKey(model),
      key: modelKey(brand, model),
    })),
    normalizeReference: memoizeByKey((reference) => referenceCode(canonicalName, reference)),
  };
}

/**
 * Returns a lookup of a watch's candidates: the other `comparables` of its model, and those with
 * its brand and exact reference under another model. Each brand is indexed on first use.
 */
export function indexComparables<C extends Comparable>(
  comparables: readonly C[],
): (watch: Watch) => { subject: IndexedWatch<Watch>; candidates: IndexedWatch<C>[] } {
  const getNormalizer = memoizeByKey(createBrandNormalizer);

  function indexWatch<W extends Watch>(watch: W): IndexedWatch<W> {
    const { normalizeModel, normalizeReference } = getNormalizer(watch.brand);
    const { name, key } = normalizeModel(watch.model);
    return { watch, key, name, code: normalizeReference(watch.reference ?? '') };
  }

  const comparablesByBrand = groupByKey(comparables, ({ brand }) => getNormalizer(brand).brandKey);
  const getBrandIndex = memoizeByKey(
    (brandKey) => comparablesByBrand.get(brandKey)?.map(indexWatch) ?? [],
  );

  return (watch) => {
    const subject = indexWatch(watch);
    const candidates = getBrandIndex(getNormalizer(watch.brand).brandKey)
      .filter(
        ({ key, code }) =>
          key === subject.key || (code === subject.code && code.length >= MIN_UNIQUE_CODE_LENGTH),
      )
      .filter((other) => !watch.id || other.watch.id !== watch.id);
    return { subject, candidates };
  };
}
