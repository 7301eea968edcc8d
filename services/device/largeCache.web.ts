import { get, set } from 'idb-keyval';

export const largeCache = {
  read: async (name: string) => get<string>(name),
  write: async (name: string, text: string) => set(name, text),
};
