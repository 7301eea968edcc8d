import { getServices } from './services';

export const resolvePhotoUrl = (url: string): string =>
  getServices().adapters.media?.resolveUrl(url) ?? url;
