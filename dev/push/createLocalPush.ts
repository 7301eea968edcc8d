import type { LocalAdapterContext } from '../LocalAdapterContext';

export const createLocalPush = (_app: LocalAdapterContext) => undefined;
