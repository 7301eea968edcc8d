import { searchStock } from './searchStock';

const ROLEX = {
  listing: { brand: 'Rolex', model: 'Submariner', reference: '126610LN' },
  review: { stockNumber: 'CW-1041' },
};
const OMEGA = {
  listing: { brand: 'Omega', model: 'Speedmaster', reference: null },
  review: { stockNumber: null },
};

test.each(['subm', 'רולקס', '126610', 'cw 1041', '1041'])(
  '"%s" finds only the matching listing',
  (text) => {
    expect(searchStock([ROLEX, OMEGA], text)).toEqual([ROLEX]);
  },
);

test('a blank query keeps every listing', () => {
  expect(searchStock([ROLEX, OMEGA], ' ')).toEqual([ROLEX, OMEGA]);
});
