import { group, path, stroked, tag } from '../../scripts/artwork/svg';

/** Strokes in a box of 10 by 14, so that pictures need no installed font. */
const GLYPHS: Record<string, string> = {
  0: 'M5 0Q.5 0 .5 5V9Q.5 14 5 14T9.5 9V5Q9.5 0 5 0Z',
  1: 'M2.5 2.5L6 0V14',
  2: 'M1 3.5Q1 0 5 0T9 3.6Q9 6 5.5 8.3T1 14H9.5',
  3: 'M1 2.5Q1.5 0 5 0Q9 0 9 3.3T4.5 6.7Q9.4 6.7 9.4 10.3T5 14Q1 14 .6 11',
  4: 'M7.5 14V0L.4 10H10',
  5: 'M8.8 0H1.8L1.2 6.4Q3 5 5 5Q9.4 5 9.4 9.5T5 14Q1.4 14 .8 11.4',
  6: 'M8.8 2Q8 0 5.2 0Q.7 0 .7 6V9Q.7 14 5 14T9.4 9.7T5 5.5Q1.5 5.5 .7 9',
  7: 'M.6 0H9.4Q4.5 6 3.6 14',
  8: 'M5 6.6Q1.2 6.6 1.2 3.3T5 0T8.8 3.3T5 6.6Q.6 6.6 .6 10.3T5 14T9.4 10.3T5 6.6',
  9: 'M1.2 12Q2 14 4.8 14Q9.3 14 9.3 8V5Q9.3 0 5 0T.6 4.3T5 8.5Q8.5 8.5 9.3 5',
  A: 'M0 14L5 0L10 14M2 9.5H8',
  C: 'M10 3Q9 0 5 0Q0 0 0 7T5 14Q9 14 10 11',
  E: 'M9 0H1V14H9M1 7H8',
  G: 'M10 3Q9 0 5 0Q0 0 0 7T5 14Q10 14 10 8H6',
  H: 'M1 0V14M9 0V14M1 7H9',
  I: 'M5 0V14M3 0H7M3 14H7',
  M: 'M0 14V0L5 11L10 0V14',
  N: 'M1 14V0L9 14V0',
  O: 'M5 0Q0 0 0 7T5 14T10 7T5 0Z',
  P: 'M1 14V0H5Q9.5 0 9.5 4T5 8H1',
  R: 'M1 14V0H5Q9 0 9 4T5 8H1M5 8L9.5 14',
  T: 'M0 0H10M5 0V14',
  U: 'M1 0V9Q1 14 5 14T9 9V0',
};

/** Centred on the origin. */
export function lettering(
  text: string | number,
  height: number,
  colour: string,
  weight = 1.9,
  stretch = 1.1,
): string {
  const letters = [...String(text)];
  const scale = height / 14;
  return tag(
    'g',
    {
      transform: `scale(${scale * stretch} ${scale}) translate(${1.5 - letters.length * 6.5} -7)`,
      ...stroked(colour, weight),
      'stroke-linejoin': 'round',
      'stroke-linecap': 'round',
    },
    ...letters.map((letter, at) =>
      path(GLYPHS[letter] ?? '', 'none', { transform: `translate(${at * 13})` }),
    ),
  );
}

const ROMAN_HOURS = 'XII I II III IIII V VI VII VIII IX X XI'.split(' ');

/** Thick downstrokes and hairlines between continuous serifs, as dial painters draw them. */
export function romanHour(hour: number, height: number, colour: string): string {
  let width = 0;
  let d = '';
  for (const letter of ROMAN_HOURS[hour] ?? '') {
    if (letter === 'I') d += `M${width + 0.6} 0h1.5v14h-1.5Z`;
    if (letter === 'V') d += `M${width + 0.3} 0h1.6l2 14h-1.4ZM${width + 5.4} 0h.6l-2.1 14h-.6Z`;
    if (letter === 'X') d += `M${width + 0.3} 0h1.7l4 14h-1.7ZM${width + 5.2} 0h.6l-4.7 14h-.6Z`;
    width += letter === 'I' ? 2.7 : 6.3;
  }
  const serifs = `M0 0h${width}v.5H0ZM0 13.5h${width}v.5H0Z`;
  return group(`scale(${height / 14}) translate(${-width / 2} -7)`, path(d + serifs, colour));
}
