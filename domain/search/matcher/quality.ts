/** How well text matches. A query is as good as its weakest word, and 0 is no match. */
export const CLOSE = 1;
export const PREFIX = 2;
export const EXACT = 3;
