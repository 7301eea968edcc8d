import { after, DAY } from '../time/durations';
import { createEstimator } from './createEstimator';

const NOW = new Date('2027-01-01');
const watch = {
  brand: 'Rolex',
  model: 'Submariner',
  reference: '126610LN',
  year: 2022,
  condition: 'excellent',
  box: true,
  papers: true,
};
const many = (count, price, changes = {}) =>
  Array.from({ length: count }, () => ({ ...watch, price, ...changes }));
const estimate = (comparables, changes = {}) =>
  createEstimator(comparables, NOW)({ ...watch, ...changes });

describe('what is comparable', () => {
  test('nothing of another brand or model, nor without a real price', () => {
    const comparables = [
      ...many(3, 15_000, { brand: 'Tudor' }),
      ...many(3, 90_000, { model: 'Daytona', reference: '116500LN' }),
      ...[0, -1, NaN, Infinity].flatMap((price) => many(1, price)),
    ];
    expect(estimate(comparables)).toBeNull();
  });

  test('other spellings of the model and reference', () => {
    const spelt = { brand: 'rolex', model: ' SUBMARINER', reference: 'Ref. m126610-ln' };
    const { low, mid, high } = estimate(many(4, 50_000));
    expect(estimate(many(4, 50_000, spelt))).toMatchObject({ low, mid, high });
  });

  test('the same reference listed under another model', () => {
    expect(estimate(many(3, 50_000, { model: 'Diver' })).mid).toBe(50_000);
  });

  test.each([undefined, null, '', 'N/A'])('a reference of %p is unknown', (reference) => {
    expect(estimate(many(3, 90_000, { model: 'Daytona', reference }), { reference })).toBeNull();
    expect(estimate(many(3, 50_000), { reference, box: null }).mid).toBe(50_000);
  });

  test('the caller gets its own objects back, most similar first', () => {
    const [far, near, same] = ['16610', '126610LV', '126610LN'].flatMap((reference) =>
      many(1, 50_000, { reference }),
    );
    const { comparables } = estimate([near, far, same]);
    expect(comparables).toEqual([same, near, far]);
    expect(comparables[0]).toBe(same);
  });

  test('unworn is as near to new as new is', () => {
    const [unworn] = many(1, 50_000, { condition: 'unworn' });
    const [older] = many(1, 50_000, { condition: 'new', year: 2021 });
    expect(estimate([older, unworn], { condition: 'new' }).comparables).toEqual([unworn, older]);
  });

  test.each([
    ['126610LN', 'good'],
    [null, 'excellent'],
  ])('with reference %p, condition against recency ranks %p first', (reference, expected) => {
    const market = [
      ...many(1, 50_000, { condition: 'good', at: NOW }),
      ...many(1, 50_000, { condition: 'excellent', at: after(NOW, -180 * DAY) }),
    ];
    expect(estimate(market, { reference }).comparables[0].condition).toBe(expected);
  });
});

describe('the middle', () => {
  test('follows the reference, or else its family', () => {
    const market = [...many(4, 50_000), ...many(20, 150_000, { reference: '116618LB' })];
    expect(estimate(market).mid).toBeCloseTo(50_000, -3);
    expect(estimate(market, { reference: '126610LV' }).mid).toBeCloseTo(50_000, -3);
  });

  test('follows a material code in the middle of a reference', () => {
    const steel = ['4500V/110A-B128', '4500V/110A-B126', '4500V/110A-B483', '7900V/110A-B334'];
    const gold = ['4500V/110R-B705', '6000V/110R-B733', '4300V/120R-B064'];
    const market = [
      ...steel.flatMap((reference) => many(1, 100_000, { reference })),
      ...gold.flatMap((reference) => many(1, 250_000, { reference })),
    ];
    expect(estimate(market, { reference: '5500V/110R-B952' }).mid).toBeGreaterThan(220_000);
  });

  test.each([{ condition: 'fair' }, { year: 2010 }, { box: false }, { papers: false }])(
    'is lower for %p',
    (changes) => {
      expect(estimate(many(5, 50_000), changes).mid).toBeLessThan(49_500);
    },
  );

  test('is 4% lower for a watch without a year than for its dated comparables', () => {
    expect(estimate(many(3, 50_000), { year: null }).mid).toBeCloseTo(48_000, -2);
  });

  test('is not adjusted when neither the watch nor its comparables have a year', () => {
    expect(estimate(many(3, 50_000, { year: null }), { year: null }).mid).toBe(50_000);
  });

  test('weighs 16 prices of one reference twice as much as 4 of an equally near one', () => {
    const market = [
      ...many(16, 50_000, { reference: '126610LV' }),
      ...many(4, 53_000, { reference: '126610LB' }),
    ];
    expect(estimate(market).mid).toBeCloseTo(51_000, -2);
  });

  test('takes less off for wear where worn watches hold their price', () => {
    const unused = many(10, 50_000, { condition: 'new' });
    const good = { condition: 'good' };
    expect(estimate(unused, good).mid).toBeLessThan(42_000);
    expect(estimate([...unused, ...many(10, 50_000)], good).mid).toBeGreaterThan(48_000);
  });

  test('leans to recent prices', () => {
    const market = [
      ...many(4, 50_000, { at: NOW }),
      ...many(8, 60_000, { at: after(NOW, -720 * DAY) }),
    ];
    expect(estimate(market).mid).toBeLessThan(51_500);
    expect(createEstimator(market)(watch)).toEqual(estimate(market));
  });

  test('ignores a mistyped price', () => {
    expect(estimate([...many(4, 50_000), ...many(1, 500_000)]).mid).toBeCloseTo(50_000, -3);
  });
});

describe('the range', () => {
  const span = (comparables) => estimate(comparables).high / estimate(comparables).low;

  test.each([
    ['fewer', many(3, 50_000)],
    ['scattered', [...many(5, 42_000), ...many(5, 58_000)]],
    ['of another reference', many(10, 50_000, { reference: '16610' })],
    ['old', many(10, 50_000, { at: after(NOW, -720 * DAY) })],
  ])('is wider when prices are %s', (_, comparables) => {
    expect(span(comparables)).toBeGreaterThan(span(many(10, 50_000)) + 0.05);
  });
});

describe('sellers', () => {
  test('a flood from one seller is one voice, even with the closest match', () => {
    const flood = many(200, 150_000, { sellerId: 'dealer' });
    const result = estimate([...flood, ...many(4, 50_000, { reference: '126610LV' })]);
    expect(result.mid).toBeLessThan(52_000);
    expect(result.comparables).toHaveLength(7);
  });

  test('three who agree are enough', () => {
    expect(estimate(many(3, 50_000)).thin).toBe(false);
  });

  test.each([
    ['two sellers', ['a', 'b'].flatMap((sellerId) => many(9, 50_000, { sellerId }))],
    ['one close match', [...many(1, 50_000), ...many(5, 50_000, { reference: '5513' })]],
    [
      'one close match and many of another reference',
      [...many(1, 50_000), ...many(40, 50_000, { reference: '5513' })],
    ],
    ['prices far apart', [10_000, 20_000, 50_000, 120_000, 300_000].flatMap((p) => many(3, p))],
  ])('evidence is thin with %s', (_, comparables) => {
    expect(estimate(comparables).thin).toBe(true);
  });
});

describe('sales and asking prices', () => {
  const beside = (count, changes = {}) =>
    estimate([
      ...many(6, 60_000, { kind: 'asking' }),
      ...many(count, 50_000, { kind: 'sale', ...changes }),
    ]);

  test('five sales stand alone, and four are joined by asking prices', () => {
    expect(beside(5)).toMatchObject({ mid: 50_000, saleCount: 5, askingCount: 0 });
    expect(beside(4)).toMatchObject({ saleCount: 4, askingCount: 6 });
  });

  test.each([{ sellerId: 'dealer' }, { reference: '5513' }, { at: after(NOW, -1500 * DAY) }])(
    'sales with %p are not enough',
    (changes) => {
      expect(beside(12, changes).askingCount).toBe(6);
    },
  );
});
