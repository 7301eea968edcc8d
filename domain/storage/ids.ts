const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** 71 bits: safe from collisions, and short enough to keep the catalogue small. */
const ID_LENGTH = 12;

export const createId = (randomBytes: (count: number) => Uint8Array): string =>
  Array.from(randomBytes(ID_LENGTH), (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join('');

/** Id of a document that is unique per pair, such as a user and a saved listing. */
export const createPairId = (first: string, second: string): string => `${first}_${second}`;

/** Validates untrusted `text` as a document id. Rejects `/`, which would address another path. */
export const isDocumentId = (text: string): boolean => /^[A-Za-z0-9][\w-]{0,199}$/.test(text);
