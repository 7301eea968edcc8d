import { getServices } from '../core/services';

export const canUploadPhotos = (): boolean => getServices().adapters.media !== undefined;
