import type { Area } from '../core/area';
import { serveCatalogue } from './serveCatalogue';
import { foldCatalogue } from './foldCatalogue';

export const catalogueArea: Area = {
  jobs: { foldCatalogue },
  pages: { catalogue: serveCatalogue },
};
