import fc from 'fast-check';
import { flood, oddText, SEEDED } from '@/test/support/oddText';
import { cleanLine, cleanParagraphs } from './cleanText';

test('a line is trimmed, composed and rid of controls', () => {
  expect(cleanLine(' \u202eLange\u0000 \u200f &\n\tSo\u0308hne\u00a0')).toBe('Lange & Söhne');
});

test('emoji and niqqud survive', () => {
  const text = '👨‍🔧 ❤️ שָׁעוֹן'.normalize('NFC');
  expect(cleanLine(text)).toBe(text);
});

test('paragraphs keep their breaks, with one empty line at most', () => {
  expect(cleanParagraphs('\n Full  set \r\nBox\n \n\n\u200f\nPapers\u2028')).toBe(
    'Full set\nBox\n\nPapers',
  );
});

test.each([cleanLine, cleanParagraphs])('%p leaves nothing for a second pass', (clean) => {
  const settled = fc.property(oddText, (text) => {
    expect(clean(clean(text))).toBe(clean(text));
    expect(clean(text)).not.toMatch(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]| {2}/);
  });
  fc.assert(settled, SEEDED);
});

test('floods of spaces, breaks and stacked accents collapse', () => {
  expect(cleanParagraphs(`a${flood(' ')}b${flood(' \n')}c`)).toBe('a b\n\nc');
  expect(cleanLine(`x${flood('\u0301\u0316')}`)).toHaveLength(9);
});
