import { readName, type WatchTables } from '../../catalogue/columns';
import { oncePer } from '../../catalogue/oncePer';
import type { Named } from '../../watches/brands';
import { findBrand } from '../../watches/names';
import { referenceForms } from '../../watches/referenceForms';
import { describeName } from './describeName';
import { addTo, toLexicon } from './lexicon';
import { soundOf } from './sound';
import { vocabulary } from './vocabulary';

export type WatchIndex = ReturnType<typeof watchIndex>;

/** From terms to names (a brand and model), and from names and references to watches. */
export const watchIndex = oncePer((tables: WatchTables) => {
  const makers = tables.brands.map(findBrand);
  const makerOf = tables.names.brand.map((brand) => makers[brand]);

  const namesByOwner = new Map<Named, number[]>();
  const namesByTerm = new Map<string, number[]>();
  makerOf.forEach((maker, name) => {
    const { owners, terms } = describeName(maker, readName(tables, name));
    for (const owner of owners) addTo(namesByOwner, owner, name);
    for (const term of terms) addTo(namesByTerm, term, name);
  });

  const known = vocabulary().owners;
  const free = toLexicon(new Map([...namesByTerm].filter(([term]) => !known.has(term))));
  const freeBySound = new Map<string, string[]>();
  for (const term of free.terms) addTo(freeBySound, soundOf(term), term);

  const watchesByName = new Map<number, number[]>();
  const watchesByForm = new Map<string, number[]>();
  const brandOf = (watch: number) => makerOf[tables.watches.name[watch] ?? 0]?.name ?? '';
  tables.watches.name.forEach((name, watch) => {
    addTo(watchesByName, name, watch);
    const reference = tables.watches.reference[watch];
    if (!reference) return;
    for (const form of referenceForms(brandOf(watch), reference)) addTo(watchesByForm, form, watch);
  });
  const references = toLexicon(watchesByForm);
  // `brandOf` outlives this call, and would keep the map alive with it.
  watchesByForm.clear();

  return { namesByOwner, namesByTerm, free, freeBySound, watchesByName, references, brandOf };
});
