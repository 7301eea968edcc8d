import { isolate } from './bidi';
import { detectDirection } from './detectDirection';

test.each([
  ['Rolex שמור', 'ltr'],
  ['2021, שעון Rolex', 'rtl'],
  ['مرحبا', 'rtl'],
  ['Часы', 'ltr'],
  [`${isolate('Rolex')} נמכר`, 'rtl'],
  ['01 733 7766 4185', null],
])('the direction of %p is %p', (text, expected) => {
  expect(detectDirection(text)).toBe(expected);
});
