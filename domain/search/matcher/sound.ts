/**
 * Spellings by the sound they stand for. Sounds that one Hebrew letter covers (B and V, P and F)
 * are one sound. A letter that isn't here is a vowel or silent.
 */
const SPELLINGS = {
  b: 'b v wa we wi ב וו',
  d: 'd ד',
  g: 'g j ג',
  k: 'c k q ח כ ק קוו',
  kr: 'chr',
  ks: 'x',
  l: 'l ל',
  m: 'm מ',
  n: 'n נ',
  p: 'f p פ',
  r: 'r ר',
  s: 's z ce ci cy ch sch tch ts tz tio ז ס צ ש טש טס',
  t: 't ט ת',
  '': 'gh',
};

const SOUNDS = new Map(
  Object.entries(SPELLINGS).flatMap(([sound, list]) =>
    list.split(' ').map((spelling) => [spelling, sound] as const),
  ),
);

/** Letters that are heard only at the start of a word. */
const OPENINGS = Object.entries({ a: 'aeiouאע', h: 'hה', b: 'ו' });

/** A word's consonants, the same in Hebrew and Latin letters: "daytona" and "דייטונה" give "dtn". */
export function soundOf(word: string): string {
  let sound = OPENINGS.find(([, letters]) => letters.includes(word[0] ?? ' '))?.[0] ?? '';
  for (let at = 0, length = 3; at < word.length; at += length, length = 3) {
    while (length > 1 && !SOUNDS.has(word.slice(at, at + length))) length--;
    const next = SOUNDS.get(word.slice(at, at + length)) ?? '';
    if (!sound.endsWith(next)) sound += next;
  }
  return sound;
}
