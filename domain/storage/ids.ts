export const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** 71 bits: safe from collisions, and short enough to keep the catalogue small. */
export const ID_LENGTH = 12;

/** The id of a document that exists once per pair, such as a user's save of one listing. */
export const pairId = (first: string, second: string): string => `${first}_${second}`;
