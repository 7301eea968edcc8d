import { israelDay, israelMonth } from './israel';

test('22:30 UTC on 31 January is already February in Israel', () => {
  expect(israelMonth(new Date('2027-01-31T22:30:00Z'))).toBe('2027-02');
  expect(israelMonth(new Date('2027-01-31T21:59:59Z'))).toBe('2027-01');
});

test('the day turns an hour earlier in summer', () => {
  expect(israelDay(new Date('2027-07-14T21:00:00Z'))).toBe('2027-07-15');
  expect(israelDay(new Date('2027-07-14T20:59:59Z'))).toBe('2027-07-14');
});
