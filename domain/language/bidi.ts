/** Keeps a price, a range or a reference left to right inside a Hebrew sentence. */
export const leftToRight = (text: string): string => `\u2066${text}\u2069`;

/** Keeps a user's words, in either direction, from reordering the sentence around them. */
export const isolate = (text: string): string => `\u2068${text}\u2069`;
