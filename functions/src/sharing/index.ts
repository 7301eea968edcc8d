import type { Area } from '../core/area';
import { serveSharePage } from './serveSharePage';

export const sharingArea: Area = { pages: { share: serveSharePage } };
