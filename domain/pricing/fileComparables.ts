import { modelKey } from '../watches/modelKey';
import { canonicalBrand } from '../watches/names';
import { nameKey } from '../watches/words';
import { referenceCode } from './compareReferences';
import type { Comparable, Watch } from './estimate';

export interface Filed<W extends Watch> {
  watch: W;
  key: string;
  /** Tells apart the variants that share a model key, such as two case sizes. */
  name: string;
  code: string;
}

/** Unrelated models could share a shorter code, such as a case size. */
const MIN_TELLING_CODE = 3;

function entryOf<V>(map: Map<string, V>, key: string, create: () => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

/**
 * Gives a watch's candidates: the others of its model, and those with its brand and exact
 * reference that a seller listed under another model. A brand is filed when first asked for.
 */
export function fileComparables<C extends Comparable>(
  comparables: readonly C[],
): (watch: Watch) => { subject: Filed<Watch>; candidates: Filed<C>[] } {
  const brands = new Map<string, { name: string; key: string }>();
  const brandOf = ({ brand }: Watch) =>
    entryOf(brands, brand, () => {
      const name = canonicalBrand(brand);
      return { name, key: nameKey(name) };
    });

  const models = new Map<string, { name: string; key: string }>();
  function file<W extends Watch>(watch: W): Filed<W> {
    const { name, key } = entryOf(models, `${watch.brand}\n${watch.model}`, () => ({
      name: nameKey(watch.model),
      key: modelKey(watch.brand, watch.model),
    }));
    return { watch, key, name, code: referenceCode(brandOf(watch).name, watch.reference ?? '') };
  }

  const byBrand = new Map<string, C[]>();
  for (const comparable of comparables) {
    entryOf(byBrand, brandOf(comparable).key, () => []).push(comparable);
  }

  const filed = new Map<string, Filed<C>[]>();
  return (watch) => {
    const subject = file(watch);
    const brand = brandOf(watch).key;
    const candidates = entryOf(filed, brand, () => byBrand.get(brand)?.map(file) ?? [])
      .filter(
        ({ key, code }) =>
          key === subject.key || (code === subject.code && code.length >= MIN_TELLING_CODE),
      )
      .filter((other) => !watch.id || other.watch.id !== watch.id);
    return { subject, candidates };
  };
}
