import type { WatchTables } from '../catalogue/columns';
import { oncePer } from '../catalogue/oncePer';
import { matchWatches } from '../search/matcher/matchWatches';
import { parseQuery } from '../search/matcher/parseQuery';
import type { IndexNames } from './types';

/** Cached, because the matcher builds its index once for each `WatchTables` object. */
const getWatchTables = oncePer((names: IndexNames['names']): WatchTables => {
  const models = Object.values(names);
  const brands = [...new Set(models.map(({ brand }) => brand))];
  return {
    brands,
    names: {
      brand: models.map(({ brand }) => brands.indexOf(brand)),
      model: models.map(({ model }) => model),
    },
    watches: { name: [...models.keys()], reference: models.map(() => null) },
  };
});

/** Returns the sorted keys of the models in `names` that the catalogue's matcher finds for `query`. */
export function searchModelNames(names: IndexNames['names'], query: string): string[] {
  const matchQualities = matchWatches(parseQuery(query), getWatchTables(names));
  return Object.keys(names)
    .filter((_, index) => matchQualities[index] !== 0)
    .sort();
}
