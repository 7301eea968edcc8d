import type { Area } from '../core/area';
import { recordDatabaseFormat } from './recordDatabaseFormat';

export const formatArea: Area = { jobs: { recordDatabaseFormat } };
