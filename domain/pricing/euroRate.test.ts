import { convertToEuros, isRateCurrent } from './euroRate';

const rate = { ilsPerEuro: 3.85, updatedAt: new Date('2026-03-01T10:00:00Z') };

test.each([
  ['2026-03-15T10:00:00Z', true],
  ['2026-03-15T10:00:01Z', false],
])('at %s a rate from 1 March is current: %s', (now, expected) => {
  expect(isRateCurrent(rate, new Date(now))).toBe(expected);
});

test('a price converts to whole euros', () => {
  expect(convertToEuros(45_000, rate)).toBe(11_688);
});
