import type { LocalAdapterContext } from '../LocalAdapterContext';

export const createLocalMedia = (_app: LocalAdapterContext) => undefined;
